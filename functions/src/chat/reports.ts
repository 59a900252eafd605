import { type DocumentReference, FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { chatMessageSchema, reportReasonSchema } from '../../../src/domain/chat/schemas';
import { containsBlockedWord } from '../../../src/domain/chat/wordFilter';
import { ageBandSchema } from '../../../src/domain/children/ageBands';
import { parseDocument, parseOptionalDocument } from '../shared/documents';
import { runTransaction } from '../shared/transaction';

const HIDING_REPORT_COUNT = 3;

/** `reports/{messageId}_{reporterId}`. The ID allows a member one report of a message. */
export const reportSchema = z.object({
  messageId: z.string(),
  roomId: ageBandSchema,
  reporterId: z.string(),
  reason: reportReasonSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** The app refuses to send such a message, so it comes from a modified or outdated client. */
async function hasBlockedWord(messageRef: DocumentReference): Promise<boolean> {
  const message = parseOptionalDocument(chatMessageSchema, await messageRef.get());
  return message !== null && containsBlockedWord(message.text);
}

/**
 * Hides a message that has enough reports or a blocked word, and opens its review. The review is
 * never deleted, so neither a retry nor a later report hides a message that an operator restored.
 */
export async function handleReportCreated(
  firestore: Firestore,
  { roomId, messageId }: Pick<Report, 'roomId' | 'messageId'>,
): Promise<void> {
  // Needs no lock: each report is committed before its trigger runs, so the last trigger sees all.
  const reports = await firestore
    .collection('reports')
    .where('roomId', '==', roomId)
    .where('messageId', '==', messageId)
    .limit(HIDING_REPORT_COUNT)
    .get();
  const messageRef = firestore.doc(`chatRooms/${roomId}/messages/${messageId}`);
  if (reports.size < HIDING_REPORT_COUNT && !(await hasBlockedWord(messageRef))) return;

  // The author chooses `messageId`, so it is unique only within a room.
  const reviewRef = firestore.doc(`chatReviews/${roomId}_${messageId}`);
  await runTransaction(firestore, async (transaction) => {
    const [messageSnapshot, reviewSnapshot] = await transaction.getAll(messageRef, reviewRef);
    const message = parseOptionalDocument(chatMessageSchema, messageSnapshot);
    if (!message || message.deleted || reviewSnapshot?.exists) return;

    transaction.update(messageRef, { hidden: true });
    transaction.create(reviewRef, {
      roomId,
      messageId,
      state: 'pending',
      // Copied, because a report is deleted with its reporter's account.
      reasons: reports.docs.map((snapshot) => parseDocument(reportSchema, snapshot).reason),
      hiddenAt: FieldValue.serverTimestamp(),
    });
  });
}
