import { getFirestore } from 'firebase-admin/firestore';

import { entryFieldsSchema } from '@/domain/log/schemas';
import { getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { readChildren, writeEntries } from '../seed/logs';

const guestLaunch = { path: '/timer' };
const memberLaunch = { path: '/timer', login: getTestLogin('hana') };

/** Taps a side with the page's clock set `elapsedMs` in the past. */
async function pressSide({ page, t }: SceneContext, side: 'L' | 'R', elapsedMs: number) {
  const button = page.getByRole('button', { name: t(`timer.sides.${side}`) });
  await page.clock.setSystemTime(Date.now() - elapsedMs);
  await button.last().click();
  await page.clock.setSystemTime(Date.now());
}

async function timeBothSides(context: SceneContext) {
  await pressSide(context, 'L', 702 * SECOND_MS);
  await pressSide(context, 'R', 432 * SECOND_MS);
  await context.page.getByRole('timer', { name: /^1\d:/ }).last().waitFor();
}

function pressButton({ page }: SceneContext, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function waitForLastFeed({ page, t }: SceneContext) {
  const prefix = t('timer.lastFeed', { side: '|', ago: '' }).split('|')[0] ?? '';
  return page.getByText(prefix).waitFor();
}

function createParent() {
  const birthDate = getLocalDate(Date.now() - 100 * DAY_MS);
  return createSceneMember({ child: { name: 'Hana', birthDate, sex: 'f' } });
}

async function createParentWithOpenSleep(elapsedMs: number) {
  const login = await createParent();
  const entries = (await readChildren(getFirestore(), login.uid)).map(({ id }) =>
    entryFieldsSchema.parse({ childId: id, type: 'sleep', startAt: Date.now() - elapsedMs }),
  );
  await writeEntries(getFirestore(), login.uid, entries);
  return login;
}

export const scenes: Scene[] = [
  {
    name: 'guest',
    launch: guestLaunch,
    prepare: ({ page, t }) => page.getByText(t('timer.idle')).waitFor(),
  },
  { name: 'idle', launch: memberLaunch, prepare: waitForLastFeed },
  {
    name: 'running',
    launch: memberLaunch,
    async prepare(context) {
      await waitForLastFeed(context);
      await timeBothSides(context);
    },
  },
  {
    name: 'paused',
    launch: guestLaunch,
    async prepare(context) {
      await timeBothSides(context);
      await pressSide(context, 'R', 0);
      await context.page.getByText(context.t('timer.paused')).waitFor();
    },
  },
  {
    name: 'saved',
    launch: guestLaunch,
    async prepare(context) {
      await timeBothSides(context);
      await pressButton(context, context.t('timer.finish'));
      await waitForLastFeed(context);
    },
  },
  {
    name: 'save-failed',
    launch: guestLaunch,
    async prepare(context) {
      await timeBothSides(context);
      await context.page.evaluate('Storage.prototype.setItem = () => { throw new Error("Full"); }');
      await pressButton(context, context.t('timer.finish'));
      await context.page.getByText(context.t('failure.storageFailed')).waitFor();
    },
  },
  {
    name: 'discard',
    launch: guestLaunch,
    async prepare(context) {
      await timeBothSides(context);
      await pressButton(context, context.t('common.discard'));
      await context.page.getByText(context.t('timer.discardTitle')).waitFor();
    },
  },
  {
    name: 'long-feed',
    launch: guestLaunch,
    async prepare(context) {
      await pressSide(context, 'L', 3 * HOUR_MS);
      await pressSide(context, 'R', 172 * MINUTE_MS);
      await pressButton(context, context.t('timer.finish'));
      await context.page.getByText(context.t('timer.longFeed.title')).waitFor();
    },
  },
  {
    name: 'bars',
    launch: async () => ({
      path: '/timer',
      login: await createParentWithOpenSleep(47 * MINUTE_MS),
    }),
    async prepare(context) {
      await context.page.getByRole('button', { name: 'Hana' }).last().waitFor();
      await timeBothSides(context);
      await pressButton(context, context.t('common.back'));
      await context.page.getByText(context.t('timer.bars.asleep', { duration: '' })).waitFor();
    },
  },
  {
    name: 'bars-twins',
    launch: { path: '/timer', login: getTestLogin('twins') },
    async prepare(context) {
      await waitForLastFeed(context);
      await timeBothSides(context);
      await pressSide(context, 'R', 0);
      await pressButton(context, context.t('common.back'));
    },
  },
  {
    name: 'bars-overdue',
    launch: async () => ({ login: await createParentWithOpenSleep(17 * HOUR_MS) }),
    prepare: ({ page, t }) => page.getByText(t('timer.bars.overdue')).last().waitFor(),
  },
  {
    name: 'guest-feeds',
    launch: guestLaunch,
    async prepare(context) {
      const { page, t } = context;
      const { email, password } = await createParent();
      await timeBothSides(context);
      await pressButton(context, t('timer.finish'));
      await waitForLastFeed(context);
      await page.goto('/sign-in');
      await page.getByLabel(t('auth.loginId')).fill(email);
      await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
      await pressButton(context, t('auth.signIn'));
      await page.getByText(t('timer.offer.decline')).first().scrollIntoViewIfNeeded();
    },
  },
];
