import { getApps, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { OperatorError } from './context';

export interface ProjectAddress {
  project?: string;
  /** `host:port` of the Firestore emulator. */
  emulator?: string;
}

/** Only the command line chooses the backend: an inherited emulator variable is ignored. */
export function connectFirestore({ project, emulator }: ProjectAddress): Firestore {
  if (!project) throw new OperatorError('--project is required, for example --project my-project');
  if (emulator) {
    process.env.FIRESTORE_EMULATOR_HOST = emulator;
    process.env.METADATA_SERVER_DETECTION = 'none';
  } else if (project.startsWith('demo-')) {
    throw new OperatorError(
      `project=${project} exists only on an emulator: add --emulator HOST:PORT`,
    );
  } else {
    delete process.env.FIRESTORE_EMULATOR_HOST;
  }
  const app = getApps().find(({ name }) => name === project);
  return getFirestore(app ?? initializeApp({ projectId: project }, project));
}
