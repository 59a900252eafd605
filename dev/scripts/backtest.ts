import path from 'node:path';

import { predictBedtime, predictNextFeed, predictNextNap } from '@/domain';

import { InputError, readCareLogs, type CareLog } from '../backtest/careLogs';
import { listBedtimeCases, listFeedCases, listNapCases } from '../backtest/cases';
import { scoreLog, summarizeScores, type Backtest } from '../backtest/scoring';

const USAGE = `Usage: npm run backtest -- DIRECTORY
DIRECTORY holds index.json and one CSV file for each log. See docs/predictions.md.`;

const BACKTESTS: Backtest[] = [
  { name: 'Bedtime', listCases: listBedtimeCases, predict: predictBedtime },
  { name: 'Next nap', listCases: listNapCases, predict: predictNextNap },
  { name: 'Next feed', listCases: listFeedCases, predict: predictNextFeed },
];

function printRow([name = '', ...cells]: string[]): void {
  console.log(name.padEnd(18) + cells.map((cell) => cell.padStart(15)).join(''));
}

function printReport(logs: CareLog[]): void {
  console.log('Absolute error in minutes, median / mean\n');
  printRow(['Prediction', 'Cases', 'Dakko', 'Baseline', 'Null']);
  for (const backtest of BACKTESTS) {
    const results = logs.map((log) => ({ id: log.id, scores: scoreLog(log, backtest) }));
    printRow([backtest.name, ...summarizeScores(results.flatMap(({ scores }) => scores))]);
    for (const { id, scores } of results) printRow([`  ${id}`, ...summarizeScores(scores)]);
  }
}

// The logs hold wall-clock times, so a zone without clock changes gives the same result anywhere.
process.env.TZ = 'UTC';

const [directory, ...extraArguments] = process.argv.slice(2);
try {
  if (!directory || directory.startsWith('-') || extraArguments.length > 0) {
    throw new InputError(USAGE);
  }
  // npm runs scripts in the project root; INIT_CWD is where the command was typed.
  printReport(readCareLogs(path.resolve(process.env.INIT_CWD ?? '', directory)));
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
