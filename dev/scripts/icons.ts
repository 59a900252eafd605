import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

import { ROOT_DIRECTORY, runScript } from './processes';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/icons');

async function listSourceFiles(directory: string): Promise<string[]> {
  const files = await readdir(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return files
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => path.join(ROOT_DIRECTORY, directory, file));
}

/** Every quoted word in the app's source. Some match an icon's name only by coincidence. */
async function findQuotedWords(): Promise<Set<string | undefined>> {
  const files = (await Promise.all(['app', 'src'].map(listSourceFiles))).flat();
  const source = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
  return new Set([...source.matchAll(/['"]([a-z0-9-]+)['"]/g)].map(([, word]) => word));
}

async function listAllIcons() {
  const css = await readFile(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  return [...css.matchAll(/\.mdi-([a-z0-9-]+)::before \{\s+content: "\\(\w+)"/g)].map(
    ([, name = '', hexCode = '']) => [name, parseInt(hexCode, 16)] as const,
  );
}

// Writes a font with only the icons that the app names. The whole font is 1.3 MB.
runScript(async () => {
  const quotedWords = await findQuotedWords();
  const icons = (await listAllIcons()).filter(([name]) => quotedWords.has(name));
  const font = await subsetFont(
    await readFile(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf')),
    String.fromCodePoint(...icons.map(([, codePoint]) => codePoint)),
    { targetFormat: 'truetype' },
  );
  await writeFile(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'glyphs.json'),
    `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
  );
  console.log(`Wrote ${icons.length} icons (${font.length} bytes) to ${OUTPUT_DIRECTORY}`);
  return 0;
});
