import { addCalendarDays, getJapanDate } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';

import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { goOffline, waitForText } from './support/actions';
import { createFallbackScenes } from './support/fallbackScenes';

async function createParent(name: string, ageDays: number) {
  const birthDate = addCalendarDays(getJapanDate(Date.now()), -ageDays);
  return createSceneMember({ child: { name, sex: 'f', birthDate } });
}

/** The progress bar appears last: it needs both the balance and the prizes. */
function waitForNextPrize({ page }: SceneContext) {
  return page.getByRole('button').getByRole('progressbar').waitFor({ state: 'attached' });
}

/** The forecast needs the log of several days. */
async function waitForForecast(context: SceneContext) {
  await waitForNextPrize(context);
  await waitForText(context, context.t('sleep.forecast.bedtime', { time: '' }).trim());
}

export const scenes: Scene[] = [
  {
    name: 'guest',
    prepare: ({ page, t }) => page.getByText(t('auth.bannerTitle')).waitFor(),
  },
  {
    name: 'guest-steps',
    prepare: ({ page, t }) =>
      page.getByText(t('home.steps.exchange.detail')).scrollIntoViewIfNeeded(),
  },
  { name: 'member', launch: { login: getTestLogin('hana') }, prepare: waitForForecast },
  { name: 'partner', launch: { login: getTestLogin('papa') }, prepare: waitForForecast },
  { name: 'pregnant', launch: { login: getTestLogin('zero') }, prepare: waitForNextPrize },
  { name: 'twins', launch: { login: getTestLogin('twins') }, prepare: waitForForecast },
  {
    name: 'no-child',
    launch: async () => ({
      login: await createSceneMember({ nickname: 'とても長いニックネーム' }),
    }),
    prepare: waitForNextPrize,
  },
  {
    name: 'newborn-night',
    launch: async () => ({
      login: await createParent('Mei', 6),
      standIns: { clockOffsetMs: -11 * HOUR_MS },
    }),
    prepare: waitForNextPrize,
  },
  {
    name: 'long-name',
    launch: async () => ({ login: await createParent('Alexandria-Josephine', 700) }),
    prepare: waitForNextPrize,
  },
  {
    name: 'offline',
    launch: { login: getTestLogin('hana') },
    async prepare(context) {
      await waitForForecast(context);
      await goOffline(context);
    },
  },
  ...createFallbackScenes('account', {
    path: '/',
    login: getTestLogin('hana'),
    isAccountUncached: true,
  }),
];
