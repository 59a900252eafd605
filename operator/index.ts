import { runOperator } from './program';

void runOperator(process.argv.slice(2), {
  writeOutput: (text) => process.stdout.write(text),
  writeError: (text) => process.stderr.write(text),
  getNow: Date.now,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
