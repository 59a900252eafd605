import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';

import type { LaunchOptions } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import type { Scene, SceneContext } from '../browser/scenes';

const guestLaunch = { path: '/map' };

/** A member in Osaka with a 3-month-old, who has not opted in. */
function createLaunch(standIns: LaunchOptions['standIns'] = {}) {
  return async () => {
    const birthDate = addCalendarDays(getLocalDate(Date.now()), -100);
    const child = { name: 'Mei', sex: 'f', birthDate } as const;
    return { path: '/map', standIns, login: await createSceneMember({ prefecture: '27', child }) };
  };
}

function waitForAreas({ page, t }: SceneContext) {
  return page.getByRole('heading', { name: t('map.areas') }).waitFor();
}

async function waitForOwnBand(context: SceneContext) {
  await context.page.getByRole('radiogroup').waitFor({ state: 'detached' });
  await context.page.getByText(context.t('common.bands.3-5')).waitFor();
  await waitForAreas(context);
}

async function openOptIn(context: SceneContext) {
  await waitForOwnBand(context);
  await context.page.getByRole('button', { name: context.t('map.inviteAction') }).click();
}

async function confirmOptIn(context: SceneContext) {
  await openOptIn(context);
  await context.page.getByRole('button', { name: context.t('map.optIn') }).click();
  await context.page.getByText(context.t('map.optedInToast')).waitFor();
}

function createProblemScene(
  name: string,
  problem: 'denied' | 'outsideJapan' | 'unavailable',
  standIns: LaunchOptions['standIns'],
): Scene {
  return {
    name,
    launch: createLaunch(standIns),
    async prepare(context) {
      await waitForOwnBand(context);
      await context.page.getByText(context.t(`map.problems.${problem}.title`)).waitFor();
    },
  };
}

async function chooseOtherBand({ page, t }: SceneContext) {
  await page.getByRole('radio', { name: t('common.bands.3-5') }).click();
}

export const scenes: Scene[] = [
  { name: 'guest', launch: guestLaunch, prepare: waitForAreas },
  { name: 'opt-in', launch: createLaunch(), prepare: openOptIn },
  { name: 'opted-in', launch: createLaunch(), prepare: confirmOptIn },
  { name: 'own-heart', launch: createLaunch({ position: 'wakkanai' }), prepare: confirmOptIn },
  {
    name: 'count',
    launch: guestLaunch,
    async prepare(context) {
      await waitForAreas(context);
      const map = context.page.getByTestId('outline-map');
      await map
        .getByRole('button', { name: context.t('prefectures.01') })
        .first()
        .click();
      await context.page.getByText(context.t('map.areasNote')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'dragged',
    launch: guestLaunch,
    async prepare(context) {
      const { page, t } = context;
      await waitForAreas(context);
      await page.getByRole('button', { name: t('map.zoomIn') }).click({ clickCount: 2 });
      await page.mouse.move(50, 150);
      await page.mouse.down();
      await page.mouse.move(130, 130, { steps: 8 });
      await page.mouse.up();
    },
  },
  {
    name: 'entry-card',
    launch: { path: '/parents' },
    prepare: ({ page, t }) => page.getByText(t('map.entryAction')).waitFor(),
  },
  createProblemScene('denied', 'denied', { locationPermission: 'denied' }),
  createProblemScene('outside-japan', 'outsideJapan', { position: 'honolulu' }),
  createProblemScene('no-position', 'unavailable', { position: 'unavailable' }),
  {
    name: 'offline',
    launch: guestLaunch,
    async prepare(context) {
      await waitForAreas(context);
      await context.page.context().setOffline(true);
    },
  },
  {
    name: 'offline-uncached',
    launch: guestLaunch,
    async prepare(context) {
      await waitForAreas(context);
      await context.page.context().setOffline(true);
      await chooseOtherBand(context);
      await context.page.getByText(context.t('common.offlineMessage')).waitFor();
    },
  },
  {
    name: 'loading',
    launch: guestLaunch,
    isLoadingState: true,
    async prepare(context) {
      await waitForAreas(context);
      await context.page.route('**/google.firestore.v1.Firestore/**', () => undefined);
      await chooseOtherBand(context);
      await context.page.getByRole('progressbar').first().waitFor();
    },
  },
  {
    name: 'empty',
    launch: guestLaunch,
    async prepare(context) {
      // The seed fills every band, so this stores an empty copy and opens it offline.
      const { page, t } = context;
      await waitForAreas(context);
      await page.context().setOffline(true);
      await page.evaluate(() => {
        for (const [key, text] of Object.entries<string>(localStorage)) {
          if (!key.includes('mapCounts')) continue;
          const storedQuery = JSON.parse(text.replaceAll('0-2', '3-5'));
          storedQuery.state.data = { counts: {} };
          localStorage.setItem(key.replace('0-2', '3-5'), JSON.stringify(storedQuery));
        }
      });
      await chooseOtherBand(context);
      await page.getByText(t('map.emptyTitle')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'error',
    hasFailedRequest: true,
    launch: guestLaunch,
    async prepare(context) {
      await waitForAreas(context);
      await context.page.route('**/*', (route) => route.abort());
      await chooseOtherBand(context);
      await context.page.getByText(context.t('common.loadErrorTitle')).waitFor({ timeout: 40_000 });
    },
  },
];
