import type { Command } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';

/** A failure that the operator can fix. It is printed without a stack trace. */
export class OperatorError extends Error {}

export interface OperatorContext {
  /** Connects to the project that the command line names. */
  getFirestore(): Firestore;
  getNow(): number;
  /** Writes a result line to standard output. */
  print(line: string): void;
  /** Writes to standard error, so that progress stays out of piped results. */
  reportProgress(label: string, doneCount: number, totalCount?: number): void;
}

/** Adds a subcommand whose `--help` ends with `example`, which is what follows the project options. */
export function addCommand(
  parent: Command,
  nameAndArguments: string,
  description: string,
  example: string,
): Command {
  return parent
    .command(nameAndArguments)
    .description(description)
    .addHelpText('after', `\nExample:\n  npm run operator -- --project PROJECT_ID ${example}`);
}
