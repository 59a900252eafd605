import type { Command } from 'commander';
import { z } from 'zod';

import { adjustPoints } from '../../functions/src/points/adjustPoints';
import { requireProfile } from '../../functions/src/shared/documents';
import { runTransaction } from '../../functions/src/shared/transaction';
import type { Profile } from '../../src/domain/accounts/schemas';
import { getJapanDate } from '../../src/domain/time/calendar';
import type { Cell } from '../../src/domain/transfer/csv';
import { addCommand, type OperatorContext, OperatorError } from '../context';
import { documentIdSchema } from '../members/documentId';
import { findMembers, readRecentTxns } from '../members/lookup';
import { integerCell } from '../tables/cells';
import { parseArgument } from '../tables/importCommand';
import { formatRow } from '../tables/writeTable';

const MAX_ADJUSTMENT_POINTS = 100_000;
const REASON_MAX_LENGTH = 500;

const deltaSchema = integerCell.pipe(
  z
    .int()
    .min(-MAX_ADJUSTMENT_POINTS)
    .max(MAX_ADJUSTMENT_POINTS)
    .refine((delta) => delta !== 0, 'must not be 0'),
);
const reasonSchema = z.string().trim().min(1, 'must not be blank').max(REASON_MAX_LENGTH);
const identifierSchema = z.string().trim().min(1, 'must not be blank').max(320);

async function printMember(context: OperatorContext, member: Profile): Promise<void> {
  const txns = await readRecentTxns(context.getFirestore(), member.id);
  const rows: Cell[][] = [
    ['uid', member.id],
    ['email', member.email],
    ['legacyMemberId', member.legacyMemberId],
    ['nickname', member.nickname],
    ['prefecture', member.prefecture],
    ['pointBalance', member.pointBalance],
    ['isBanned', String(member.isBanned)],
    [],
    ['date', 'kind', 'delta', 'detail'],
    ...txns.map(({ createdAt, kind, delta, reason, serialCode, orderId }) => [
      getJapanDate(createdAt),
      kind,
      delta,
      reason ?? serialCode ?? orderId,
    ]),
    [],
  ];
  for (const row of rows) context.print(formatRow(row));
}

async function lookUpMember(context: OperatorContext, identifierText: string): Promise<void> {
  const identifier = parseArgument('identifier', identifierText, identifierSchema);
  const { profiles, uncreditedRecords } = await findMembers(context.getFirestore(), identifier);
  if (profiles.length === 0 && uncreditedRecords.length === 0) {
    throw new OperatorError(`no member has identifier=${identifier}`);
  }
  for (const profile of profiles) await printMember(context, profile);
  for (const { source, memberId, pointBalance } of uncreditedRecords) {
    context.print(
      `source=${source} memberId=${memberId} has not completed sign-up; its imported pointBalance=${pointBalance}`,
    );
  }
}

async function setBan(context: OperatorContext, uidText: string, isBanned: boolean): Promise<void> {
  const uid = parseArgument('uid', uidText, documentIdSchema);
  const firestore = context.getFirestore();
  const profileRef = firestore.doc(`users/${uid}`);
  await runTransaction(firestore, async (transaction) => {
    requireProfile(await transaction.get(profileRef));
    transaction.update(profileRef, { isBanned });
  });
  context.print(`uid=${uid} has isBanned=${isBanned}`);
}

async function adjustBalance(
  context: OperatorContext,
  uidText: string,
  options: { points: string; reason: string },
): Promise<void> {
  const uid = parseArgument('uid', uidText, documentIdSchema);
  const pointBalance = await adjustPoints(context.getFirestore(), context.getNow(), uid, {
    delta: parseArgument('--points', options.points, deltaSchema),
    reason: parseArgument('--reason', options.reason, reasonSchema),
  });
  context.print(`uid=${uid} has pointBalance=${pointBalance}`);
}

export function addMemberCommands(program: Command, context: OperatorContext): void {
  const members = addCommand(
    program,
    'members',
    'look up members, ban them and adjust their points',
    'members lookup hana@example.com',
  );
  addCommand(
    members,
    'lookup <identifier>',
    'show the members with a uid, e-mail address or legacy member ID',
    'members lookup hana@example.com',
  ).action((identifier: string) => lookUpMember(context, identifier));
  addCommand(
    members,
    'ban <uid>',
    'stop a member from sending and reporting chat messages',
    'members ban UID',
  ).action((uid: string) => setBan(context, uid, true));
  addCommand(members, 'unban <uid>', 'lift a ban', 'members unban UID').action((uid: string) =>
    setBan(context, uid, false),
  );
  addCommand(
    members,
    'adjust <uid>',
    'credit or debit points; each run is a new transaction',
    'members adjust UID --points 120 --reason "Unreadable sticker, ticket 4821"',
  )
    .requiredOption('--points <number>', 'positive to credit, negative to debit')
    .requiredOption('--reason <text>', 'an internal note, which the member cannot read')
    .action((uid: string, options: { points: string; reason: string }) =>
      adjustBalance(context, uid, options),
    );
}
