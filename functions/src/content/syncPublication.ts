import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { isInPublicationPeriod } from '../../../src/domain/content/publication';
import { contentSchema } from '../../../src/domain/content/schemas';
import { parseDocument, readPages } from '../shared/documents';

const CONTENT_PAGE_SIZE = 200;

const publicationSchema = contentSchema.pick({
  publishedAt: true,
  expiresAt: true,
  isPublished: true,
});

/** The items that are due, those that have expired, and those that the operator has postponed. */
function createCandidateQueries(firestore: Firestore, now: Date) {
  return [
    firestore
      .collection('content')
      .where('isPublished', '==', false)
      .where('publishedAt', '<=', now)
      .limit(CONTENT_PAGE_SIZE),
    firestore
      .collection('content')
      .where('isPublished', '==', true)
      .where('expiresAt', '<=', now)
      .limit(CONTENT_PAGE_SIZE),
    firestore
      .collection('content')
      .where('isPublished', '==', true)
      .where('publishedAt', '>', now)
      .limit(CONTENT_PAGE_SIZE),
  ];
}

async function syncItem(snapshot: QueryDocumentSnapshot, now: number): Promise<void> {
  const content = parseDocument(publicationSchema, snapshot);
  const isPublished = isInPublicationPeriod(content, now);
  if (isPublished === content.isPublished) return;
  // The precondition fails when the operator has edited the item since it was read.
  await snapshot.ref.update({ isPublished }, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Sets `isPublished` from `publishedAt` and `expiresAt`. A failure is thrown only after the other
 * items are done, so that one bad document delays no other.
 */
export async function handleSyncPublication(firestore: Firestore, now: number): Promise<void> {
  const errors: Error[] = [];
  for (const firstPageQuery of createCandidateQueries(firestore, new Date(now))) {
    for await (const page of readPages(firstPageQuery, CONTENT_PAGE_SIZE, (query) => query.get())) {
      await Promise.all(
        page.map((snapshot) =>
          syncItem(snapshot, now).catch((cause: unknown) => {
            errors.push(new Error(`publication failed for contentId=${snapshot.id}`, { cause }));
          }),
        ),
      );
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `publication ended with errorCount=${errors.length}`);
  }
}
