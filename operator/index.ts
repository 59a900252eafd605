import { runOperator } from './program';

// A reader such as `head` closes the pipe once it has its lines.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

void runOperator(process.argv.slice(2), {
  writeOutput: (text) => process.stdout.write(text),
  writeError: (text) => process.stderr.write(text),
  getNow: Date.now,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
