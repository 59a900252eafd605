import { randomUUID } from 'node:crypto';

import { hashSync } from 'bcryptjs';

import { getLegacyRecordPath } from '../../functions/src/legacy/records';
import type { LegacySource } from '../../src/domain/legacy/schemas';
import { writeDocument } from './backend';

const MIN_BCRYPT_COST = 4;

export function hashPassword(password: string): string {
  return hashSync(password, MIN_BCRYPT_COST);
}

export interface LegacyMemberOptions {
  source?: LegacySource;
  memberId?: string;
  password?: string;
  pointBalance?: number;
}

/** Writes a record as `legacy import` does. The default `backend` is the shared project. */
export async function createLegacyMember(
  options: LegacyMemberOptions = {},
  backend = { writeDocument },
) {
  const {
    source = 'program',
    memberId = `DK-${randomUUID()}`,
    password = 'legacy-password',
    pointBalance = 320,
  } = options;
  const path = getLegacyRecordPath(source, memberId);
  const passwordHash = hashPassword(password);
  await backend.writeDocument(path, { source, memberId, passwordHash, pointBalance });
  return { memberId, password, path };
}
