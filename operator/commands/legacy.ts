import type { Command } from 'commander';
import { z } from 'zod';

import { getLegacyRecordPath, type ImportedLegacyMember } from '../../functions/src/legacy/records';
import { LEGACY_SOURCES, legacyMemberIdSchema } from '../../src/domain/legacy/schemas';
import { addCommand, type OperatorContext } from '../context';
import { createChoiceCell, integerCell } from '../tables/cells';
import { addImportOptions, writeInBatches } from '../tables/importCommand';
import { type ImportOptions, readTable } from '../tables/readTable';

const MAX_POINT_BALANCE = 1_000_000;

/** Above cost 14, the two comparisons of a sign-in approach the app's network timeout. */
const BCRYPT_HASH_PATTERN = /^\$2[aby]\$(0[4-9]|1[0-4])\$[./A-Za-z0-9]{53}$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d(\.\d+)?E\+\d+$/i;

const rowSchema = z.object({
  source: createChoiceCell(LEGACY_SOURCES),
  memberId: legacyMemberIdSchema.refine(
    (text) => !SCIENTIFIC_NOTATION_PATTERN.test(text),
    'was rounded by a spreadsheet. Format the column as text',
  ),
  // The message omits the value, which could be a plaintext password.
  passwordHash: z
    .string()
    .regex(BCRYPT_HASH_PATTERN, 'is not a bcrypt hash ($2a$, $2b$ or $2y$, cost 4 to 14)'),
  pointBalance: integerCell.pipe(z.int().min(0).max(MAX_POINT_BALANCE)),
});

function readMembers(filePath: string, encoding: string): Promise<ImportedLegacyMember[]> {
  return readTable(filePath, encoding, {
    schema: rowSchema,
    keyColumn: 'memberId',
    // An ID is unique only within its source.
    getKey: ({ source, memberId }) => getLegacyRecordPath(source, memberId),
  });
}

async function importMembers(context: OperatorContext, filePath: string, options: ImportOptions) {
  const members = await readMembers(filePath, options.encoding);
  if (!options.dryRun) {
    await writeInBatches(context, 'Importing members', members, (batch, batchItems, firestore) => {
      for (const member of batchItems) {
        // Merging keeps `uid` and `isCredited`, so a rerun neither unlinks nor credits again.
        const recordRef = firestore.doc(getLegacyRecordPath(member.source, member.memberId));
        batch.set(recordRef, member, { merge: true });
      }
    });
  }
  context.print(options.dryRun ? 'Dry run: nothing was written.' : 'Imported.');
  for (const source of LEGACY_SOURCES) {
    const sourceMembers = members.filter((member) => member.source === source);
    const totalPoints = sourceMembers.reduce((sum, member) => sum + member.pointBalance, 0);
    context.print(`${source}: members=${sourceMembers.length} points=${totalPoints}`);
  }
}

export function addLegacyCommands(program: Command, context: OperatorContext): void {
  const legacy = addCommand(
    program,
    'legacy',
    'Members of the earlier program and of the partner service.',
    'legacy import members.csv',
  );
  addImportOptions(
    addCommand(
      legacy,
      'import <file>',
      'Import or update members from CSV: source, memberId, passwordHash, pointBalance.',
      'legacy import members.csv --dry-run',
    ),
  ).action((filePath: string, options: ImportOptions) => importMembers(context, filePath, options));
}
