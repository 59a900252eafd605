import type { DocumentData, Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

export async function writeDocuments(
  firestore: Firestore,
  documents: { path: string; fields: DocumentData }[],
): Promise<void> {
  for (let startIndex = 0; startIndex < documents.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const { path, fields } of documents.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.doc(path), fields);
    }
    await batch.commit();
  }
}
