import { createHash } from 'node:crypto';

const DERIVED_ID_LENGTH = 32;

/** SHA-256, in hexadecimal. */
export function getDigest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** A document ID that is the same for every call with this `scopeId` and `key`. */
export function deriveId(scopeId: string, key: string): string {
  return getDigest(`${scopeId}/${key}`).slice(0, DERIVED_ID_LENGTH);
}
