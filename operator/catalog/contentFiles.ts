import path from 'node:path';
import { parseDocument as parseYaml } from 'yaml';
import { z } from 'zod';

import { OperatorError } from '../context';
import {
  assertNoErrors,
  createImportError,
  parseFields,
  readTable,
  readTextFile,
} from '../tables/readTable';
import { type ContentRow, contentRowSchema } from './rows';

const MARKDOWN_EXTENSION = /\.(md|markdown)$/i;
const FRONT_MATTER = /^\s*---\s*\n(.*?)\n---[ \t]*(?:\n|$)(.*)$/s;
/** A heading, bold text or a link. The app shows a body as plain text, so it would show the marks. */
const UNSUPPORTED_MARKUP = /^#{1,6} .*|\*\*.+?\*\*|\[.*?\]\(.+?\)/m;

async function readMarkdownFile(filePath: string, encoding: string): Promise<ContentRow> {
  const [, frontMatter, body = ''] =
    FRONT_MATTER.exec(await readTextFile(filePath, encoding)) ?? [];
  if (!frontMatter) throw new OperatorError(`${filePath}: no front matter between two --- lines`);

  // The failsafe schema leaves every value as text, like a CSV cell.
  const yamlDocument = parseYaml(frontMatter, { schema: 'failsafe' });
  assertNoErrors(
    filePath,
    yamlDocument.errors.map(({ message }) => `front matter: ${message}`),
  );
  const mapping = z.record(z.string(), z.unknown()).safeParse(yamlDocument.toJS());
  if (!mapping.success) throw new OperatorError(`${filePath}: front matter is not "field: value"`);

  const [markup] = UNSUPPORTED_MARKUP.exec(body) ?? [];
  if (markup) {
    throw new OperatorError(`${filePath}: "${markup}" is markup, but the app shows plain text`);
  }

  const fields = { id: path.parse(filePath).name, ...mapping.data, body: body.trim() };
  const filledFields = Object.entries(fields).filter(([, value]) => value);
  const result = parseFields(contentRowSchema, Object.fromEntries(filledFields));
  if (result.success) return result.data;
  throw createImportError(
    filePath,
    result.error.issues.map(
      (issue) => `field ${String(issue.path[0] ?? 'name')}: ${issue.message}`,
    ),
  );
}

async function readContentFile(filePath: string, encoding: string): Promise<ContentRow[]> {
  if (MARKDOWN_EXTENSION.test(filePath)) return [await readMarkdownFile(filePath, encoding)];
  return readTable(filePath, encoding, { schema: contentRowSchema, keyColumn: 'id' });
}

/** Reads CSV and Markdown files. Rejects with the errors of all of them. */
export async function readContentFiles(
  filePaths: string[],
  encoding: string,
): Promise<ContentRow[]> {
  const rowsById = new Map<string, ContentRow>();
  const errors: string[] = [];
  for (const filePath of filePaths) {
    try {
      for (const row of await readContentFile(filePath, encoding)) {
        if (rowsById.has(row.id)) errors.push(`${filePath}: id=${row.id} is in an earlier file`);
        rowsById.set(row.id, row);
      }
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      errors.push(error.message);
    }
  }
  if (errors.length > 0) throw new OperatorError(errors.join('\n'));
  return [...rowsById.values()];
}
