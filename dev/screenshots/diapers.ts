import { getFirestore } from 'firebase-admin/firestore';

import { entryFieldsSchema } from '@/domain/log/schemas';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS } from '@/domain/time/durations';

import { navigateInApp } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { writeStockAnchor } from '../seed/diapers';
import { readChildren, writeEntries } from '../seed/logs';

const launch = { path: '/diapers', login: getTestLogin('hana') };

/** A 3-month-old with `weights`, and without a stock unless `remainingCount` is given. */
async function launchWithWeights(
  weights: { daysAgo: number; weightKg: number }[],
  remainingCount?: number,
) {
  const now = Date.now();
  const birthDate = addCalendarDays(getLocalDate(now), -100);
  const login = await createSceneMember({ child: { name: 'Mei', sex: 'f', birthDate } });
  const [child] = await readChildren(getFirestore(), login.uid);
  const entries = weights.map(({ daysAgo, weightKg }) =>
    entryFieldsSchema.parse({
      childId: child?.id,
      type: 'weight',
      weightKg,
      startAt: now - daysAgo * DAY_MS,
    }),
  );
  await writeEntries(getFirestore(), login.uid, entries);
  if (remainingCount !== undefined)
    await writeStockAnchor(getFirestore(), login.uid, remainingCount, now);
  return { path: '/diapers', login };
}

function waitForPacks({ page, t }: SceneContext) {
  return page.getByRole('heading', { name: t('diapers.packsTitle') }).waitFor();
}

function findAdjustButton({ page, t }: SceneContext) {
  return page.getByRole('button', { name: t('diapers.adjust'), exact: true });
}

export const scenes: Scene[] = [
  { name: 'advice', launch, prepare: waitForPacks },
  {
    name: 'month',
    launch,
    async prepare({ page, t }) {
      await page.getByRole('tab', { name: t('diapers.period', { dayCount: 30 }) }).click();
      await page
        .getByTestId('diaper-chart')
        .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
    },
  },
  { name: 'twins-low', launch: { ...launch, login: getTestLogin('twins') }, prepare: waitForPacks },
  { name: 'empty', launch: () => launchWithWeights([]), prepare: waitForPacks },
  {
    name: 'old-weight',
    launch: () => launchWithWeights([{ daysAgo: 45, weightKg: 4.9 }], 0),
    prepare: waitForPacks,
  },
  {
    name: 'size-limit',
    launch: () =>
      launchWithWeights(
        [
          { daysAgo: 15, weightKg: 7.2 },
          { daysAgo: 1, weightKg: 7.6 },
        ],
        40,
      ),
    prepare: waitForPacks,
  },
  {
    name: 'adjust',
    launch,
    async prepare(context) {
      const { page, t } = context;
      await findAdjustButton(context).click();
      await page.getByLabel(t('diapers.adjustLabel')).fill('4.5');
      await page.getByRole('button', { name: t('common.save') }).click();
    },
  },
  {
    name: 'offline',
    launch,
    async prepare(context) {
      await findAdjustButton(context).waitFor();
      await context.page.getByTestId('diaper-chart').waitFor();
      await context.page.context().setOffline(true);
    },
  },
  {
    name: 'offline-uncached',
    launch: { login: launch.login },
    async prepare({ page, t }) {
      await page.getByRole('tab', { name: t('common.tabs.log') }).click();
      await page.getByText(t('log.totals.diapers')).first().waitFor();
      await page.context().setOffline(true);
      await navigateInApp(page, '/diapers');
      await page.getByText(t('common.offlineMessage')).filter({ visible: true }).first().waitFor();
    },
  },
  {
    name: 'before-birth',
    launch: { ...launch, login: getTestLogin('zero') },
    prepare: ({ page, t }) =>
      page.getByRole('heading', { name: t('children.lockedTitle') }).waitFor(),
  },
];
