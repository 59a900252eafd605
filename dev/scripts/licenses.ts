import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'prettier';
import { z } from 'zod';

import { dependencies } from '../../package.json';
import { listBundleSources, readFilesByPlatform } from './nativeExport';
import { DEV_DIRECTORY, ROOT_DIRECTORY, runScript } from './processes';

const OUTPUT_FILE = path.join(ROOT_DIRECTORY, 'assets/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;
/** A development dependency, of which `npm run icons` copies a subset into the app. */
const ICON_FONT_PACKAGE = '@mdi/font';

/** By name prefix, for the packages that publish neither a license file nor an author. */
const COPYRIGHT_HOLDERS = {
  '@react-native/': 'Meta Platforms, Inc. and affiliates.',
  '@tamagui/': 'Nate Wienert',
  'metro-': 'Meta Platforms, Inc. and affiliates.',
};

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
});
type Manifest = z.infer<typeof manifestSchema>;

/** The bundled packages, and the direct dependencies, which can consist of native code only. */
async function listPackageDirectories(): Promise<string[]> {
  const bundleFiles = Object.values(await readFilesByPlatform()).map(({ bundle }) => bundle);
  const sources = (await Promise.all(bundleFiles.map(listBundleSources))).flat();
  const directories = [
    ...sources.flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
    ...[...Object.keys(dependencies), ICON_FONT_PACKAGE].map((name) => `/node_modules/${name}`),
  ];
  return [...new Set(directories)].sort().map((directory) => path.join(ROOT_DIRECTORY, directory));
}

function readStandardText(license: string): Promise<string> {
  return readFile(path.join(DEV_DIRECTORY, 'licenses', `${license}.txt`), 'utf8');
}

function getCopyrightHolder({ name, author }: Manifest): string {
  const holder =
    author ?? Object.entries(COPYRIGHT_HOLDERS).find(([prefix]) => name.startsWith(prefix))?.[1];
  if (!holder) throw new Error(`package=${name} has no author. Add it to COPYRIGHT_HOLDERS.`);
  // An author has the form `Name <email> (url)`.
  return holder.replace(/ <.*/, '');
}

async function readLicenseTexts(directory: string, manifest: Manifest): Promise<string[]> {
  const files = (await readdir(directory)).filter((file) => LICENSE_FILE_PATTERN.test(file)).sort();
  const texts = await Promise.all(
    files.map((file) => readFile(path.join(directory, file), 'utf8')),
  );
  if (texts.length === 0) {
    return [
      `Copyright (c) ${getCopyrightHolder(manifest)}`,
      await readStandardText(manifest.license),
    ];
  }
  // The icon font's license file only links to the license's text.
  if (manifest.name === ICON_FONT_PACKAGE) texts.push(await readStandardText(manifest.license));
  return texts;
}

/** Removes the line breaks of 80-column text, and the rules and code fences between its parts. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=`]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

async function readPackage(directory: string) {
  const manifestText = await readFile(path.join(directory, 'package.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestText));
  const paragraphs = (await readLicenseTexts(directory, manifest)).flatMap(splitParagraphs);
  return { name: manifest.name, license: manifest.license, paragraphs };
}

// Writes the licenses of the packages in the output of `npm run export:native`. Most licenses differ
// only in their copyright line, so each distinct paragraph is stored once.
runScript(async () => {
  const allVersions = await Promise.all((await listPackageDirectories()).map(readPackage));
  const packages = [...new Map(allVersions.map((item) => [item.name, item])).values()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en'),
  );
  const paragraphs = [...new Set(packages.flatMap((item) => item.paragraphs))];
  const licenses = {
    packages: packages.map((item) => ({
      name: item.name,
      license: item.license,
      paragraphIndexes: item.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
  const json = await format(JSON.stringify(licenses), { parser: 'json', printWidth: 100 });
  await writeFile(OUTPUT_FILE, json);
  console.log(`Wrote ${packages.length} packages (${json.length} characters) to ${OUTPUT_FILE}`);
  return 0;
});
