import { addCalendarDays, getJapanDate } from '@/domain/time/calendar';

import { blockBackend, moveToBackground } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { waitForText } from './support/actions';

const ROUTES = ['log', 'sleep', 'diapers', 'growth', 'health', 'report', 'export'];

async function launchChildList() {
  const birthDate = addCalendarDays(getJapanDate(Date.now()), -100);
  const login = await createSceneMember({ child: { name: 'Mei', sex: 'f', birthDate } });
  return { path: '/children', login };
}

/** Restarts the app on `route` with the child stored, but none of its log. */
async function openWithoutBackend(
  context: SceneContext,
  route: string,
  mode: 'refused' | 'stalled',
) {
  const { page, t } = context;
  await waitForText(context, t('children.add'));
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Mei'));
  await moveToBackground(page);
  await blockBackend(page, mode);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (/\/(log\/|query)/.test(key)) localStorage.removeItem(key);
    }
  });
  await page.goto(`/${route}`);
}

function createLoadingScene(route: string): Scene {
  return {
    name: `${route}-loading`,
    launch: launchChildList,
    isLoadingState: true,
    async prepare(context) {
      const { page, t } = context;
      await openWithoutBackend(context, route, 'stalled');
      await page
        .getByRole('progressbar', { name: t('common.loading') })
        .first()
        .waitFor();
    },
  };
}

function createErrorScene(route: string): Scene {
  return {
    name: `${route}-error`,
    launch: launchChildList,
    hasFailedRequest: true,
    async prepare(context) {
      const { page, t } = context;
      await openWithoutBackend(context, route, 'refused');
      await page
        .getByRole('button', { name: t('common.retry') })
        .first()
        .waitFor();
    },
  };
}

export const scenes: Scene[] = [
  ...ROUTES.map(createLoadingScene),
  ...ROUTES.map(createErrorScene),
  {
    name: 'log-guest',
    launch: { path: '/log' },
    prepare: ({ page, t }) => page.getByRole('button', { name: t('auth.signIn') }).waitFor(),
  },
  {
    name: 'log-before-birth',
    launch: { path: '/log', login: getTestLogin('zero') },
    prepare: ({ page, t }) =>
      page.getByRole('heading', { name: t('children.lockedTitle') }).waitFor(),
  },
];
