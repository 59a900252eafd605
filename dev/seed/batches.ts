import type { DocumentData, Firestore, WriteBatch } from 'firebase-admin/firestore';

/** Large, because the emulator runs every listener's query again after each commit. */
const BATCH_SIZE = 5000;

export interface DocumentWrite {
  path: string;
  fields: DocumentData;
}

async function commitInBatches<Item>(
  firestore: Firestore,
  items: Item[],
  addToBatch: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const item of items.slice(startIndex, startIndex + BATCH_SIZE)) addToBatch(batch, item);
    await batch.commit();
  }
}

export function writeDocuments(firestore: Firestore, documents: DocumentWrite[]): Promise<void> {
  return commitInBatches(firestore, documents, (batch, { path, fields }) =>
    batch.set(firestore.doc(path), fields),
  );
}

export function deleteDocuments(firestore: Firestore, paths: string[]): Promise<void> {
  return commitInBatches(firestore, paths, (batch, path) => batch.delete(firestore.doc(path)));
}
