import { getFirestore } from 'firebase-admin/firestore';

import { type EntryFields, entryFieldsSchema, type EntryType } from '@/domain/log/schemas';
import { addCalendarDays, getJapanDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { createSceneMember } from '../browser/sceneData';
import type { Scene, SceneContext } from '../browser/scenes';
import { readChildren, writeEntries } from '../seed/logs';

type SampleEntry = Partial<EntryFields> & { type: EntryType; elapsedMs: number };

const OWN_ENTRIES: SampleEntry[] = [
  { type: 'temperature', elapsedMs: 0.4 * HOUR_MS, temperatureC: 37.8 },
  { type: 'temperature', elapsedMs: 26 * HOUR_MS, temperatureC: 37, note: 'Runny nose' },
  { type: 'solids', elapsedMs: HOUR_MS, title: 'おかゆ、にんじん', reaction: 'liked' },
  { type: 'pumping', elapsedMs: 1.5 * HOUR_MS, amountMl: 90 },
  { type: 'medicine', elapsedMs: 20 * HOUR_MS, title: 'ムコダインシロップ', dose: '2 ml' },
  { type: 'medicine', elapsedMs: 9 * DAY_MS },
  {
    type: 'vaccination',
    elapsedMs: 150 * DAY_MS,
    title: '五種混合、肺炎球菌、B型肝炎、ロタウイルス',
  },
  {
    type: 'vaccination',
    elapsedMs: 120 * DAY_MS,
    title: '五種混合、肺炎球菌',
    note: '37.9 °C that night',
  },
  { type: 'vaccination', elapsedMs: 55 * DAY_MS, title: 'BCG' },
  { type: 'milestone', elapsedMs: 110 * DAY_MS, title: '首すわり' },
  { type: 'milestone', elapsedMs: 60 * DAY_MS, title: 'Rolls over', note: 'Toward the cat' },
];

const PARTNER_ENTRIES: SampleEntry[] = [
  { type: 'milk', elapsedMs: 0.7 * HOUR_MS, amountMl: 160 },
  { type: 'medicine', elapsedMs: 3.3 * HOUR_MS, title: 'カロナール', dose: '1包' },
  { type: 'temperature', elapsedMs: 3.5 * HOUR_MS, temperatureC: 38.9 },
];

async function launchWithEmptyLog(path: string) {
  const birthDate = addCalendarDays(getJapanDate(Date.now()), -215);
  return { path, login: await createSceneMember({ child: { name: 'Mei', sex: 'f', birthDate } }) };
}

async function launchWithSharedLog(path: string) {
  const firestore = getFirestore();
  const launch = await launchWithEmptyLog(path);
  const { uid } = launch.login;
  const partner = await createSceneMember();
  const [child] = await readChildren(firestore, uid);
  if (!child) throw new Error(`uid=${uid} has no child`);
  await firestore.doc(`children/${child.id}`).update({
    caregiverIds: [partner.uid],
    memberNicknames: { [uid]: 'mikan', [partner.uid]: 'Kenta' },
  });
  const toFields = ({ elapsedMs, ...fields }: SampleEntry) =>
    entryFieldsSchema.parse({
      ...fields,
      childId: child.id,
      startAt: Math.round(Date.now() - elapsedMs),
    });
  await writeEntries(firestore, uid, OWN_ENTRIES.map(toFields));
  await writeEntries(firestore, partner.uid, PARTNER_ENTRIES.map(toFields));
  return launch;
}

function pressControl({ page }: SceneContext, role: 'button' | 'checkbox' | 'tab', name: string) {
  return page.getByRole(role, { name, exact: true }).click();
}

function createEditorScene(type: EntryType, prepare: Scene['prepare']): Scene {
  return { name: `edit-${type}`, launch: () => launchWithEmptyLog(`/entry/${type}`), prepare };
}

async function selectSuggestions({ page }: SceneContext, indexes: number[]) {
  for (const index of indexes)
    await page.getByRole('radio').or(page.getByRole('checkbox')).nth(index).click();
}

function createHistoryScene(type: 'temperature' | 'medicine' | 'vaccination' | 'milestone'): Scene {
  return {
    name: `history-${type}`,
    launch: () => launchWithSharedLog('/health'),
    async prepare(context) {
      await pressControl(context, 'tab', context.t(`health.${type}.tab`));
      await context.page.getByTestId('health-row').first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'timeline',
    launch: () => launchWithSharedLog('/log'),
    prepare: ({ page }) => page.getByTestId('entry-row').first().waitFor(),
  },
  {
    name: 'more',
    launch: () => launchWithEmptyLog('/log'),
    prepare: (context) => pressControl(context, 'button', context.t('log.more')),
  },
  {
    name: 'buttons',
    launch: { path: '/quick-buttons' },
    async prepare(context) {
      const { t } = context;
      for (const type of ['breast', 'bath', 'note'] as const) {
        await pressControl(
          context,
          'button',
          t('log.quickButtons.remove', { name: t(`log.types.${type}`) }),
        );
      }
      for (const type of ['vaccination', 'medicine', 'weight'] as const) {
        await pressControl(
          context,
          'button',
          t('log.quickButtons.add', { name: t(`log.types.${type}`) }),
        );
      }
    },
  },
  createEditorScene('temperature', (context) => selectSuggestions(context, [2])),
  createEditorScene('vaccination', (context) => selectSuggestions(context, [0, 1, 8])),
  createEditorScene('solids', (context) => selectSuggestions(context, [0, 1, 9])),
  createEditorScene('pumping', (context) => selectSuggestions(context, [2])),
  createEditorScene('milestone', (context) =>
    pressControl(context, 'button', context.t('common.save')),
  ),
  createEditorScene('height', async (context) => {
    await context.page.getByLabel(context.t('log.editor.height')).fill('625');
    await pressControl(context, 'button', context.t('common.save'));
  }),
  {
    name: 'edit-medicine',
    launch: () => launchWithSharedLog('/entry/medicine'),
    prepare: (context) => pressControl(context, 'checkbox', 'カロナール'),
  },
  {
    name: 'edit-medicine-offline',
    launch: () => launchWithSharedLog('/entry/medicine'),
    async prepare({ page, t }) {
      await page.getByRole('checkbox').first().waitFor();
      await page.context().setOffline(true);
      await page.getByText(t('log.lastDose.incomplete')).waitFor();
    },
  },
  {
    name: 'edit-partner-entry',
    launch: () => launchWithSharedLog('/health'),
    prepare: ({ page }) => page.getByTestId('health-row').filter({ hasText: 'Kenta' }).click(),
  },
  createHistoryScene('temperature'),
  createHistoryScene('medicine'),
  createHistoryScene('vaccination'),
  createHistoryScene('milestone'),
  {
    name: 'history-empty',
    launch: () => launchWithEmptyLog('/health'),
    prepare: ({ page, t }) => page.getByText(t('health.temperature.emptyMessage')).waitFor(),
  },
  {
    name: 'history-guest',
    launch: { path: '/health' },
    prepare: ({ page, t }) => page.getByRole('button', { name: t('auth.signIn') }).waitFor(),
  },
];
