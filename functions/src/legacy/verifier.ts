import { compare } from 'bcryptjs';
import type { Firestore } from 'firebase-admin/firestore';

import { LEGACY_SOURCES } from '../../../src/domain/legacy/schemas';
import { parseOptionalDocument } from '../shared/documents';
import { getLegacyRecordPath, type LegacyRecord, legacyRecordSchema } from './records';

export interface LegacyCredentialVerifier {
  /** The records that accept the credentials, in the order of `LEGACY_SOURCES`. */
  verifyCredentials(memberId: string, password: string): Promise<LegacyRecord[]>;
}

/** Compared when a source lacks the ID, so that the response time does not reveal who is a member. */
const DUMMY_HASH = `$2b$10$${'.'.repeat(53)}`;

/** Verifies against the bcrypt hashes that `legacy import` stored. */
export function createImportedHashVerifier(firestore: Firestore): LegacyCredentialVerifier {
  return {
    async verifyCredentials(memberId, password) {
      const snapshots = await firestore.getAll(
        ...LEGACY_SOURCES.map((source) => firestore.doc(getLegacyRecordPath(source, memberId))),
      );
      const matchingRecords: LegacyRecord[] = [];
      for (const snapshot of snapshots) {
        const record = parseOptionalDocument(legacyRecordSchema, snapshot);
        const isMatch = await compare(password, record?.passwordHash ?? DUMMY_HASH);
        if (record && isMatch) matchingRecords.push(record);
      }
      return matchingRecords;
    },
  };
}
