import {
  doc,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { idSchema } from '@/domain/ids';

export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Null for a missing or malformed document. */
export function tryParseDocument<Value>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Value>,
): Value | null {
  if (!snapshot.exists()) return null;
  return schema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
}

/** Leaves out malformed documents, so that one of them cannot take down a whole list. */
export function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
  return snapshot.docs.flatMap((document) => tryParseDocument(document, schema) ?? []);
}

/** Rejects while offline, where `getDocs` would succeed with zero documents. */
export async function fetchDocuments<Value>(
  documentQuery: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  return parseDocuments(await getDocsFromServer(documentQuery), schema);
}

/** Null for a missing document. `id` can come from a link, so a malformed one is missing too. */
export async function fetchDocumentById<Value>(
  firestore: Firestore,
  collectionName: string,
  id: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  if (!idSchema.safeParse(id).success) return null;
  const snapshot = await getDocFromServer(doc(firestore, collectionName, id));
  return snapshot.exists() ? parseDocument(snapshot, schema) : null;
}
