import type { Command } from 'commander';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  parseDocument,
  parseOptionalDocument,
  readPages,
} from '../../functions/src/shared/documents';
import { runTransaction } from '../../functions/src/shared/transaction';
import { chatMessageSchema, reportReasonSchema } from '../../src/domain/chat/schemas';
import { ageBandSchema } from '../../src/domain/children/ageBands';
import { getJapanDate } from '../../src/domain/time/calendar';
import { instantSchema } from '../../src/domain/time/schemas';
import { addCommand, type OperatorContext, OperatorError } from '../context';
import { documentIdSchema } from '../members/documentId';
import { createChoiceCell } from '../tables/cells';
import { parseArgument } from '../tables/importCommand';
import { formatRow } from '../tables/writeTable';

const REVIEW_PAGE_SIZE = 100;
const REVIEW_STATES = ['pending', 'restored', 'upheld'] as const;
const COLUMNS = ['reviewId', 'hiddenOn', 'uid', 'nickname', 'reasons', 'text'];

/** `chatReviews/{roomId}_{messageId}` */
export const reviewSchema = z.object({
  id: z.string(),
  roomId: ageBandSchema,
  messageId: z.string(),
  reasons: reportReasonSchema.array(),
  hiddenAt: instantSchema,
});
type Review = z.infer<typeof reviewSchema>;

function getMessagePath({ roomId, messageId }: Review): string {
  return `chatRooms/${roomId}/messages/${messageId}`;
}

async function listReviews(context: OperatorContext, stateText: string): Promise<void> {
  const state = parseArgument('--state', stateText, createChoiceCell(REVIEW_STATES));
  const firestore = context.getFirestore();
  const firstPageQuery = firestore
    .collection('chatReviews')
    .where('state', '==', state)
    .limit(REVIEW_PAGE_SIZE);
  context.print(formatRow(COLUMNS));
  for await (const page of readPages(firstPageQuery, REVIEW_PAGE_SIZE)) {
    const reviews = page.map((snapshot) => parseDocument(reviewSchema, snapshot));
    const messages = await firestore.getAll(
      ...reviews.map((review) => firestore.doc(getMessagePath(review))),
    );
    reviews.forEach(({ id, hiddenAt, reasons }, index) => {
      const message = parseOptionalDocument(chatMessageSchema, messages[index]);
      const { userId = null, nickname = null, text = null } = message ?? {};
      context.print(
        formatRow([id, getJapanDate(hiddenAt), userId, nickname, reasons.join(','), text]),
      );
    });
  }
}

/** The review is kept, because its existence stops later reports from hiding the message again. */
async function decideReview(
  context: OperatorContext,
  reviewIdText: string,
  state: 'restored' | 'upheld',
): Promise<void> {
  const reviewId = parseArgument('reviewId', reviewIdText, documentIdSchema);
  const firestore = context.getFirestore();
  const reviewRef = firestore.doc(`chatReviews/${reviewId}`);
  await runTransaction(firestore, async (transaction) => {
    const review = parseOptionalDocument(reviewSchema, await transaction.get(reviewRef));
    if (!review) throw new OperatorError(`no review has reviewId=${reviewId}`);
    const message = await transaction.get(firestore.doc(getMessagePath(review)));
    if (message.exists) transaction.update(message.ref, { hidden: state === 'upheld' });
    transaction.update(reviewRef, { state, decidedAt: Timestamp.fromMillis(context.getNow()) });
  });
  context.print(`reviewId=${reviewId} has state=${state}`);
}

export function addReportCommands(program: Command, context: OperatorContext): void {
  const reports = addCommand(program, 'reports', 'review reported chat messages', 'reports list');
  addCommand(reports, 'list', 'list the review queue, by room', 'reports list')
    .option('--state <state>', REVIEW_STATES.join(', '), 'pending')
    .action(({ state }: { state: string }) => listReviews(context, state));
  addCommand(
    reports,
    'restore <reviewId>',
    'show a message again; later reports do not hide it',
    'reports restore 0-2_MESSAGE_ID',
  ).action((reviewId: string) => decideReview(context, reviewId, 'restored'));
  addCommand(
    reports,
    'remove <reviewId>',
    'uphold the reports, so that no member can read the message',
    'reports remove 0-2_MESSAGE_ID',
  ).action((reviewId: string) => decideReview(context, reviewId, 'upheld'));
}
