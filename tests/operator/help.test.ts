import { connectOperator } from '../support/operator';

const { runCommand } = connectOperator();

/** The help text of `commandPath` and of every command below it. */
async function readHelpPages(commandPath: string[]): Promise<{ name: string; text: string }[]> {
  const { output } = await runCommand(...commandPath, '--help');
  const commandSection = output.split('\nCommands:\n')[1]?.split('\n\n')[0] ?? '';
  const subcommands = commandSection.match(/(?<=^ {2})(?!help )[a-z-]+/gm) ?? [];
  const pages = await Promise.all(subcommands.map((name) => readHelpPages([...commandPath, name])));
  return [{ name: commandPath.join(' '), text: output }, ...pages.flat()];
}

it('shows an example of each command in its --help', async () => {
  const pages = await readHelpPages([]);
  const pagesWithoutExample = pages.filter(
    ({ name, text }) =>
      !text.includes(`Example:\n  npm run operator -- --project PROJECT_ID ${name}`),
  );
  expect(pages.map(({ name }) => name)).toContain('content list-recipients');
  expect(pagesWithoutExample.map(({ name }) => name)).toEqual([]);
});
