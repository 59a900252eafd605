import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { isInPublicationPeriod } from '../../../src/domain/content/publication';
import { contentSchema } from '../../../src/domain/content/schemas';
import { parseDocument, readPages } from '../shared/documents';
import { runJob } from '../shared/job';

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

/** Sets `isPublished` from `publishedAt` and `expiresAt`. */
export function handleSyncPublication(firestore: Firestore, now: number): Promise<void> {
  return runJob('publication', async (runTask) => {
    for (const firstPageQuery of createCandidateQueries(firestore, new Date(now))) {
      for await (const page of readPages(firstPageQuery, CONTENT_PAGE_SIZE)) {
        await Promise.all(
          page.map((item) => runTask(`contentId=${item.id}`, () => syncItem(item, now))),
        );
      }
    }
  });
}
