import type { Command } from 'commander';

import { parseDocument } from '../../functions/src/shared/documents';
import { isExpired, isInPublicationPeriod } from '../../src/domain/content/publication';
import { type Content, contentSchema } from '../../src/domain/content/schemas';
import { getJapanDate } from '../../src/domain/time/calendar';
import { formatJapanTime } from '../catalog/cells';
import {
  addCatalogImportOptions,
  type CatalogCollection,
  type CatalogImportOptions,
  fetchItem,
  importItems,
  printItems,
  withdrawItem,
} from '../catalog/collection';
import { readContentFiles } from '../catalog/contentFiles';
import { readRecipientTokens } from '../catalog/recipients';
import { addCommand, type OperatorContext, OperatorError } from '../context';
import { formatRow } from '../tables/writeTable';

const CONTENT: CatalogCollection = {
  name: 'content',
  initialFields: [],
  // Without `expiresAt`, the scheduled job would publish the item again.
  getWithdrawalFields: (now) => ({ expiresAt: new Date(now), isPublished: false }),
};

async function importContent(
  context: OperatorContext,
  filePaths: string[],
  options: CatalogImportOptions,
) {
  const rows = await readContentFiles(filePaths, options.encoding);
  const items = rows.map((row) => ({
    ...row,
    publishedAt: new Date(row.publishedAt),
    expiresAt: row.expiresAt === null ? null : new Date(row.expiresAt),
    isPublished: isInPublicationPeriod(row, context.getNow()),
  }));
  await importItems(context, CONTENT, items, options);
}

function printContent(context: OperatorContext) {
  function getStatus(content: Content): string {
    if (isExpired(content, context.getNow())) return 'expired';
    return content.isPublished ? 'published' : 'scheduled';
  }
  return printItems(context, CONTENT, contentSchema, getStatus, {
    kind: ({ kind }) => kind,
    locale: ({ locale }) => locale,
    publishedAt: ({ publishedAt }) => formatJapanTime(publishedAt),
    expiresAt: ({ expiresAt }) => (expiresAt === null ? null : formatJapanTime(expiresAt)),
    title: ({ title }) => title,
  });
}

async function printRecipients(context: OperatorContext, idText: string) {
  const now = context.getNow();
  const campaign = parseDocument(contentSchema, await fetchItem(context, CONTENT, idText));
  if (campaign.kind !== 'campaign') {
    throw new OperatorError(`content: id=${campaign.id} has kind=${campaign.kind}, not campaign`);
  }
  if (isExpired(campaign, now)) {
    throw new OperatorError(`content: id=${campaign.id} is expired or withdrawn`);
  }
  const targetDate = getJapanDate(Math.max(now, campaign.publishedAt));
  let tokenCount = 0;
  for await (const token of readRecipientTokens(context.getFirestore(), campaign, targetDate)) {
    context.print(formatRow([token]));
    tokenCount += 1;
    context.reportProgress('recipients', tokenCount);
  }
}

export function addContentCommands(program: Command, context: OperatorContext): void {
  const group = addCommand(
    program,
    'content',
    'news, campaigns, tips, videos and mascot messages',
    'content list',
  );
  addCatalogImportOptions(
    addCommand(
      group,
      'import <files...>',
      'create or update items from CSV files, or Markdown files with front matter',
      'content import tips.csv spring-campaign.md --dry-run',
    ),
  ).action((filePaths: string[], options: CatalogImportOptions) =>
    importContent(context, filePaths, options),
  );
  addCommand(group, 'list', 'list every item, with times in Japan time', 'content list').action(
    () => printContent(context),
  );
  addCommand(
    group,
    'withdraw <id>',
    'unpublish an item now',
    'content withdraw spring-campaign',
  ).action((id: string) => withdrawItem(context, CONTENT, id));
  addCommand(
    group,
    'list-recipients <id>',
    'print the push tokens that a campaign targets, one a line',
    'content list-recipients spring-campaign',
  ).action((id: string) => printRecipients(context, id));
}
