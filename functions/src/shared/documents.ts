import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import { profileSchema, type Profile } from '../../../src/domain/accounts/schemas';
import { waitForAll } from './concurrency';
import { Refusal } from './refusal';

/** Parses the fields together with the document's `id`. Throws if the document is missing. */
export function parseDocument<Output>(
  schema: z.ZodType<Output>,
  snapshot: DocumentSnapshot | undefined,
): Output {
  if (!snapshot?.exists) throw new Error(`document path=${snapshot?.ref.path} is missing`);
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function parseOptionalDocument<Output>(
  schema: z.ZodType<Output>,
  snapshot: DocumentSnapshot | undefined,
): Output | null {
  return snapshot?.exists ? parseDocument(schema, snapshot) : null;
}

export function requireProfile(snapshot: DocumentSnapshot | undefined): Profile {
  const profile = parseOptionalDocument(profileSchema, snapshot);
  if (!profile) throw new Refusal('profileMissing', `uid=${snapshot?.id} has no profile`);
  return profile;
}

/** Yields the pages of `firstPageQuery`, whose limit is `pageSize`, as the caller consumes them. */
export async function* readPages(
  firstPageQuery: Query,
  pageSize: number,
  transaction?: Transaction,
) {
  let pageQuery: Query | null = firstPageQuery;
  while (pageQuery) {
    const { docs }: QuerySnapshot = await (transaction?.get(pageQuery) ?? pageQuery.get());
    if (docs.length > 0) yield docs;
    pageQuery = docs.length === pageSize ? firstPageQuery.startAfter(docs.at(-1)) : null;
  }
}

/** Like `readPages`, one document at a time. */
export async function* readDocuments(
  firstPageQuery: Query,
  pageSize: number,
  transaction?: Transaction,
) {
  for await (const page of readPages(firstPageQuery, pageSize, transaction)) yield* page;
}

export const WRITE_PAGE_SIZE = 400;

/** Commits one batch for each page of `firstPageQuery`, whose limit is `WRITE_PAGE_SIZE`. */
export async function writeInPages(
  firstPageQuery: Query,
  addWrite: (batch: WriteBatch, documentRef: DocumentReference) => void,
): Promise<void> {
  const pages = readPages(firstPageQuery.select(), WRITE_PAGE_SIZE);
  let page = await pages.next();
  while (!page.done) {
    const batch = firstPageQuery.firestore.batch();
    for (const { ref } of page.value) addWrite(batch, ref);
    // The next page starts after this one's last document, so it need not wait for the commit.
    const nextPage = pages.next();
    await waitForAll([batch.commit(), nextPage]);
    page = await nextPage;
  }
}

export function deleteDocuments(firstPageQuery: Query): Promise<void> {
  return writeInPages(firstPageQuery, (batch, documentRef) => batch.delete(documentRef));
}
