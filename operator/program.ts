import { Command, CommanderError } from 'commander';
import { HttpsError } from 'firebase-functions/https';

import { addContentCommands } from './commands/content';
import { addLedgerCommands } from './commands/ledger';
import { addLegacyCommands } from './commands/legacy';
import { addMemberCommands } from './commands/members';
import { addOrderCommands } from './commands/orders';
import { addPrizeCommands } from './commands/prizes';
import { addProductCommands } from './commands/products';
import { addReportCommands } from './commands/reports';
import { addSerialCommands } from './commands/serials';
import { connectFirestore, type ProjectAddress } from './connection';
import { type OperatorContext, OperatorError } from './context';

export interface Terminal {
  writeOutput(text: string): void;
  writeError(text: string): void;
  getNow(): number;
}

const COMMAND_GROUPS = [
  addSerialCommands,
  addProductCommands,
  addPrizeCommands,
  addContentCommands,
  addOrderCommands,
  addReportCommands,
  addMemberCommands,
  addLegacyCommands,
  addLedgerCommands,
];

const PROGRESS_INTERVAL_MS = 1000;

function createContext(program: Command, terminal: Terminal): OperatorContext {
  let lastProgressAt = terminal.getNow();
  return {
    getFirestore: () => connectFirestore(program.opts<ProjectAddress>()),
    getNow: terminal.getNow,
    print: (line) => terminal.writeOutput(`${line}\n`),
    reportProgress(label, doneCount, totalCount) {
      if (terminal.getNow() - lastProgressAt < PROGRESS_INTERVAL_MS) return;
      lastProgressAt = terminal.getNow();
      terminal.writeError(`${label}: ${doneCount}${totalCount ? ` of ${totalCount}` : ''}\n`);
    },
  };
}

/** Runs one command line, and resolves with its exit code. */
export async function runOperator(commandLine: string[], terminal: Terminal): Promise<number> {
  const program = new Command('operator')
    .description('The back office of Dakko.')
    .option('--project <id>', 'the Firebase project ID (required)')
    .option('--emulator <host:port>', 'use this Firestore emulator instead of the hosted project')
    .addHelpText('after', '\nExample:\n  npm run operator -- --project PROJECT_ID orders list')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: terminal.writeOutput, writeErr: terminal.writeError })
    .exitOverride();
  const context = createContext(program, terminal);
  for (const addCommands of COMMAND_GROUPS) addCommands(program, context);

  try {
    await program.parseAsync(commandLine, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof OperatorError || error instanceof HttpsError)) throw error;
    terminal.writeError(`${error.message}\n`);
    return 1;
  }
}
