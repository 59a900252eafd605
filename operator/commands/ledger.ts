import type { Command } from 'commander';

import { readPages } from '../../functions/src/shared/documents';
import { addCommand, type OperatorContext, OperatorError } from '../context';
import { findMismatches, MEMBER_PAGE_SIZE } from '../members/ledgerAudit';
import { formatRow } from '../tables/writeTable';

async function verifyLedger(context: OperatorContext): Promise<void> {
  const firestore = context.getFirestore();
  const firstPageQuery = firestore.collection('users').limit(MEMBER_PAGE_SIZE);
  let memberCount = 0;
  let mismatchCount = 0;
  const pages = readPages(firstPageQuery.select(), MEMBER_PAGE_SIZE);
  for await (const page of pages) {
    const uids = page.map(({ id }) => id);
    const mismatches = await findMismatches(firestore, uids);
    for (const { uid, description } of mismatches) context.print(formatRow([uid, description]));
    memberCount += uids.length;
    mismatchCount += mismatches.length;
    context.reportProgress('Members verified', memberCount);
  }
  const summary = `memberCount=${memberCount} mismatchCount=${mismatchCount}`;
  if (mismatchCount > 0) throw new OperatorError(`The ledger is inconsistent: ${summary}`);
  context.print(`The ledger is consistent: ${summary}`);
}

export function addLedgerCommands(program: Command, context: OperatorContext): void {
  const ledger = addCommand(program, 'ledger', 'audit the points ledger', 'ledger verify');
  addCommand(
    ledger,
    'verify',
    'check every balance against its transactions and lots; exits with 1 on a mismatch',
    'ledger verify',
  ).action(() => verifyLedger(context));
}
