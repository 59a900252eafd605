import { getFirestore } from 'firebase-admin/firestore';

import { type EntryDraft, entryFieldsSchema } from '@/domain/log/schemas';
import { addCalendarDays, getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';

import type { LaunchOptions } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { generateLog } from '../seed/logGenerator';
import { readChildren, writeEntries } from '../seed/logs';

type Draft = Omit<EntryDraft, 'childId'>;

function getInstant(daysAgo: number, hour: number): number {
  return getLocalDayStart(addCalendarDays(getLocalDate(Date.now()), -daysAgo)) + hour * HOUR_MS;
}

/** No scene changes the log, so all of them share one member, which is created on first use. */
function defineChild(name: string, ageDays: number, listDrafts: () => Draft[]) {
  async function createLogin() {
    const birthDate = getLocalDate(getInstant(ageDays, 0));
    const login = await createSceneMember({ child: { name, sex: 'f', birthDate } });
    const [child] = await readChildren(getFirestore(), login.uid);
    const entries = listDrafts().map((draft) =>
      entryFieldsSchema.parse({ ...draft, childId: child?.id }),
    );
    await writeEntries(getFirestore(), login.uid, entries);
    return login;
  }
  let login: ReturnType<typeof createLogin> | undefined;
  return (path: string) => async (): Promise<LaunchOptions> => ({
    path,
    login: await (login ??= createLogin()),
  });
}

/** `count` measurements of each kind from the birth until yesterday, on a plausible curve. */
function listMeasurements(ageDays: number, count: number, types: ('weight' | 'height')[]): Draft[] {
  return Array.from({ length: count }, (_, index) =>
    Math.round((index * (ageDays - 1)) / (count - 1)),
  ).flatMap((day) =>
    types.map((type) => {
      const earlyGrowth = 1 - Math.exp(-day / 125);
      const weightKg = Number(
        (3.05 + 4.3 * earlyGrowth + day / 175 + Math.sin(day) / 20).toFixed(2),
      );
      const heightCm = Number((49 + 17 * earlyGrowth + day / 40).toFixed(1));
      const startAt = getInstant(ageDays - day, 10);
      return type === 'weight' ? { type, startAt, weightKg } : { type, startAt, heightCm };
    }),
  );
}

const infant = defineChild('めい', 200, () => [
  ...generateLog(
    { childId: '', seed: 'Mei', ageMonths: 6, weightKg: 7.9, dayCount: 5 },
    Date.now(),
  ).filter(({ type }) => type !== 'weight'),
  ...listMeasurements(200, 8, ['weight', 'height']),
  { type: 'vaccination', startAt: getInstant(3, 10.5), title: '五種混合 3回目' },
  { type: 'temperature', startAt: getInstant(2, 19), temperatureC: 38.4, note: '少しぐずる' },
  { type: 'temperature', startAt: getInstant(1, 7), temperatureC: 37.6 },
  { type: 'temperature', startAt: getInstant(0, 7), temperatureC: 36.8 },
  { type: 'medicine', startAt: getInstant(2, 19.5), title: 'カロナール', dose: '1包' },
  { type: 'solids', startAt: getInstant(4, 11), title: 'にんじん', reaction: 'liked' },
  {
    type: 'solids',
    startAt: getInstant(0, 11),
    title: '卵黄',
    reaction: 'symptoms',
    note: '30分後、口のまわりが赤くなった。\n1時間ほどで引いた。',
  },
  { type: 'milestone', startAt: getInstant(4, 15), title: 'おすわり' },
]);
const unlogged = defineChild('Mei', 20, () => []);
const newborn = defineChild('Mei', 1, () => [
  { type: 'weight', startAt: getInstant(1, 9), weightKg: 3.124 },
]);
const oneMonth = defineChild('Mei', 31, () => listMeasurements(31, 2, ['weight']));
const toddler = defineChild('Alexandria-Josephine', 1120, () => [
  ...listMeasurements(1120, 200, ['weight']),
  ...listMeasurements(1120, 7, ['height']).slice(-2),
]);

function waitForChart({ page, t }: SceneContext) {
  return page.getByText(t('growth.diaperSizes')).waitFor();
}

async function showHeight(context: SceneContext) {
  await context.page.getByRole('tab', { name: context.t('log.types.height') }).click();
  await context.page.getByTestId('growth-chart').waitFor();
}

function waitForPreview({ page }: SceneContext) {
  return page.getByTestId('report-preview').waitFor();
}

function choosePeriod(dayCount: 1 | 30) {
  return async (context: SceneContext) => {
    await context.page.getByRole('tab', { name: context.t(`report.periods.${dayCount}`) }).click();
    await waitForPreview(context);
  };
}

export const scenes: Scene[] = [
  {
    name: 'hub',
    launch: infant('/records'),
    prepare: ({ page }) => page.getByText(/cm/).waitFor(),
  },
  {
    name: 'hub-unlogged',
    launch: unlogged('/records'),
    prepare: ({ page, t }) => page.getByText(t('records.growthDetail')).waitFor(),
  },
  {
    name: 'hub-guest',
    launch: { path: '/records' },
    prepare: ({ page, t }) => page.getByText(t('children.features.records.title')).waitFor(),
  },
  { name: 'growth', launch: infant('/growth'), prepare: waitForChart },
  { name: 'growth-height', launch: infant('/growth'), prepare: showHeight },
  {
    name: 'growth-list',
    launch: infant('/growth'),
    prepare: ({ page, t }) => page.getByText(t('growth.disclaimer')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'growth-empty',
    launch: unlogged('/growth'),
    prepare: ({ page, t }) => page.getByText(t('growth.emptyMessage')).waitFor(),
  },
  { name: 'growth-one', launch: newborn('/growth'), prepare: waitForChart },
  { name: 'growth-two', launch: oneMonth('/growth'), prepare: waitForChart },
  { name: 'growth-toddler', launch: toddler('/growth'), prepare: waitForChart },
  { name: 'growth-toddler-height', launch: toddler('/growth'), prepare: showHeight },
  { name: 'week', launch: infant('/report'), prepare: waitForPreview },
  {
    name: 'week-contents',
    launch: infant('/report'),
    prepare: ({ page, t }) => page.getByText(t('report.sections.notes')).scrollIntoViewIfNeeded(),
  },
  { name: 'day', launch: infant('/report'), prepare: choosePeriod(1) },
  {
    name: 'month',
    launch: { path: '/report', login: getTestLogin('hana') },
    prepare: choosePeriod(30),
  },
  {
    name: 'empty',
    launch: unlogged('/report'),
    prepare: ({ page, t }) => page.getByText(t('report.emptyTitle')).waitFor(),
  },
  {
    name: 'offline',
    launch: infant('/report'),
    async prepare(context) {
      await waitForPreview(context);
      await context.page.context().setOffline(true);
      await context.page.getByText(context.t('report.unsyncedTitle')).waitFor();
    },
  },
  {
    name: 'offline-uncached',
    launch: unlogged('/report'),
    async prepare({ page, t }) {
      await page.getByText(t('report.emptyTitle')).waitFor();
      await page.context().setOffline(true);
      await page.getByRole('tab', { name: t('report.periods.1') }).click();
      await page.getByRole('button', { name: t('log.jumpToDate') }).click();
      await page.locator('input[type=date]').fill(getLocalDate(getInstant(400, 0)));
      await page.getByRole('button', { name: t('common.done') }).click();
      await page.getByText(t('common.offlineTitle')).waitFor();
    },
  },
  {
    name: 'before-birth',
    launch: { path: '/report', login: getTestLogin('zero') },
    prepare: ({ page, t }) =>
      page.getByRole('heading', { name: t('children.lockedTitle') }).waitFor(),
  },
];
