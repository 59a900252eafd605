import { type DocumentData, Timestamp } from 'firebase/firestore/lite';

import documents from '../fixtures/v1/firestore.json';

export const FIXTURE_UID = 'fixture-member';

function reviveTimestamp(_key: string, value: unknown): unknown {
  const isTimestamp = typeof value === 'object' && value !== null && 'nanoseconds' in value;
  return isTimestamp ? Timestamp.fromJSON(value) : value;
}

/** The documents of tests/fixtures/v1, as the Lite SDK reads and writes them. */
export function listFixtureDocuments() {
  const fieldsByPath: Record<string, DocumentData> = JSON.parse(
    JSON.stringify(documents),
    reviveTimestamp,
  );
  return Object.entries(fieldsByPath).map(([path, fields]) => {
    const [collectionName = '', id = ''] = path.split('/').slice(-2);
    return { path, collectionName, id, fields };
  });
}

/** The first document of a collection. */
export function findFixtureDocument(collectionName: string) {
  const document = listFixtureDocuments().find((other) => other.collectionName === collectionName);
  if (!document) throw new Error(`The fixture lacks collectionName=${collectionName}`);
  return document;
}
