import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { parsePiyoLogExport } from '@/domain';
import { entryFieldsSchema, NOTE_MAX_LENGTH } from '@/domain/log/schemas';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';

import { handleImportEntries } from '../../functions/src/imports/importEntries';
import { blockBackend, setDeviceOffline } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import type { Scene, SceneContext } from '../browser/scenes';
import { readChildren, writeEntries } from '../seed/logs';
import { createPiyoLogDays, formatPiyoLogExport } from '../seed/piyoLog';

const getPastDate = (daysAgo: number) => addCalendarDays(getLocalDate(Date.now()), -daysAgo);

const FIRST_DAY = createPiyoLogDays(getPastDate(40), 1);
const SECOND_DAY = {
  date: getPastDate(39),
  lines: [
    '05:40   起きる (9時間10分)',
    '08:00   体温 36.9°C',
    '09:30   体重 6.12kg',
    '10:20   起きる ( ! )',
    '12:00   ミルク 0ml',
    '15:00   予防接種 (予定)',
    '16:30   さんぽ   公園まで',
  ],
  diary: ['はじめて声を出して笑った。おばあちゃんに動画を送ったら、すぐに電話がかかってきた。'],
};
const EXPORT_TEXT = formatPiyoLogExport([...FIRST_DAY, SECOND_DAY]);

async function createFamily() {
  const child = { name: 'めい', sex: 'f' as const, birthDate: getPastDate(130) };
  const login = await createSceneMember({ child });
  const [{ id: childId = '' } = {}] = await readChildren(getFirestore(), login.uid);
  return { login, childId };
}

function launchEmpty(path: string) {
  return async () => ({ path, login: (await createFamily()).login });
}

/** With `FIRST_DAY` imported. */
function launchImported(path: string) {
  return async () => {
    const { login, childId } = await createFamily();
    const { entries } = parsePiyoLogExport(formatPiyoLogExport(FIRST_DAY));
    const request = { childId, importId: randomUUID(), entries };
    await handleImportEntries(getFirestore(), Date.now(), login.uid, request);
    return { path, login };
  };
}

/** This month exceeds one share, and the log began three months earlier. */
async function launchLongLog() {
  const { login, childId } = await createFamily();
  const now = Date.now();
  const note = 'あ'.repeat(NOTE_MAX_LENGTH);
  const recentTimes = Array.from({ length: 100 }, (_, index) => now - index * MINUTE_MS);
  const entries = [now - 95 * DAY_MS, ...recentTimes].map((startAt) =>
    entryFieldsSchema.parse({ childId, type: 'note', note, startAt }),
  );
  await writeEntries(getFirestore(), login.uid, entries);
  return { path: '/export', login };
}

function findButton({ page }: SceneContext, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function findImportButton(context: SceneContext, count: number) {
  return findButton(context, context.t('transfer.preview.confirm', { count, number: count }));
}

async function paste(context: SceneContext, text: string): Promise<void> {
  const { page, t } = context;
  await findButton(context, t('transfer.import.paste')).waitFor();
  // Scenes run in parallel, and the browser has one clipboard for all of them.
  await page.evaluate(`navigator.clipboard.readText = async () => ${JSON.stringify(text)}; null`);
  await findButton(context, t('transfer.import.paste')).click();
}

async function openPreview(context: SceneContext, count = 14, text = EXPORT_TEXT) {
  await paste(context, text);
  await findImportButton(context, count).waitFor();
  return findImportButton(context, count);
}

function createProblemScene(name: string, text: string): Scene {
  return {
    name,
    launch: launchEmpty('/import'),
    async prepare(context) {
      await paste(context, text);
      await context.page.getByRole('alert').waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'import-start',
    launch: launchImported('/import'),
    prepare: ({ page, t }) => page.getByText(t('transfer.undo.listTitle')).waitFor(),
  },
  createProblemScene('import-other-text', 'Buy diapers'),
  createProblemScene('import-too-many', formatPiyoLogExport(createPiyoLogDays('2026-01-01', 320))),
  {
    name: 'import-preview',
    launch: launchEmpty('/import'),
    prepare: (context) => openPreview(context),
  },
  {
    name: 'import-skipped',
    launch: launchEmpty('/import'),
    async prepare(context) {
      await openPreview(context);
      await context.page.getByText(/はじめて声を/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'import-warnings',
    launch: launchImported('/import'),
    prepare: (context) => openPreview(context, 4, EXPORT_TEXT.replaceAll('めい', 'りく')),
  },
  {
    name: 'import-nothing-new',
    launch: launchImported('/import'),
    async prepare(context) {
      await paste(context, formatPiyoLogExport(FIRST_DAY));
      await context.page.getByText(context.t('transfer.preview.existingMessage')).waitFor();
    },
  },
  {
    name: 'import-offline',
    launch: launchEmpty('/import'),
    async prepare(context) {
      await openPreview(context);
      await setDeviceOffline(context.page);
      await context.page.getByText(context.t('transfer.preview.offline')).waitFor();
    },
  },
  {
    name: 'import-progress',
    launch: launchEmpty('/import'),
    isLoadingState: true,
    async prepare(context) {
      const importButton = await openPreview(context);
      await blockBackend(context.page, 'stalled');
      await importButton.click();
      await context.page.getByText(context.t('transfer.progress.message')).waitFor();
    },
  },
  {
    name: 'import-interrupted',
    hasFailedRequest: true,
    launch: launchEmpty('/import'),
    async prepare(context) {
      const importButton = await openPreview(context);
      await blockBackend(context.page);
      await importButton.click();
      await context.page.getByText(context.t('transfer.import.interrupted')).waitFor();
    },
  },
  {
    name: 'import-result',
    launch: launchEmpty('/import'),
    async prepare(context) {
      await (await openPreview(context)).click();
      await findButton(context, context.t('transfer.undo.action')).waitFor();
    },
  },
  {
    name: 'import-undo',
    launch: launchImported('/import'),
    async prepare(context) {
      await context.page.getByText(context.t('transfer.undo.short'), { exact: true }).click();
      await findButton(context, context.t('transfer.undo.confirm')).waitFor();
    },
  },
  {
    name: 'export-whole',
    launch: launchImported('/export'),
    prepare: (context) => findButton(context, context.t('transfer.export.shareAll')).waitFor(),
  },
  {
    name: 'export-months',
    launch: launchLongLog,
    async prepare(context) {
      await context.page.getByRole('button', { name: /\d{4}/ }).first().click();
      const label = context.t('transfer.export.sharePart', { partNumber: 1, partCount: 2 });
      await findButton(context, label).waitFor();
    },
  },
  {
    name: 'export-empty',
    launch: launchEmpty('/export'),
    prepare: ({ page, t }) => page.getByText(t('transfer.export.emptyTitle')).waitFor(),
  },
  {
    name: 'export-offline',
    launch: launchEmpty('/export'),
    async prepare({ page, t }) {
      await page.getByText(t('transfer.export.emptyTitle')).waitFor();
      await setDeviceOffline(page);
      await page.reload();
      await page.getByText(t('common.offlineMessage')).waitFor();
    },
  },
];
