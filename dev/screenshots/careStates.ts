import { addCalendarDays, getJapanDate } from '@/domain/time/calendar';

import { blockBackend, navigateInApp } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';

const ROUTES = ['log', 'sleep', 'diapers', 'growth', 'health', 'report', 'export'];

/** The list of children loads none of the log, so each route has nothing stored. */
async function launchChildList() {
  const birthDate = addCalendarDays(getJapanDate(Date.now()), -100);
  const login = await createSceneMember({ child: { name: 'Mei', sex: 'f', birthDate } });
  return { path: '/children', login };
}

async function openWithoutBackend(
  { page }: SceneContext,
  route: string,
  mode: 'refused' | 'stalled',
) {
  await page.getByText('Mei').first().waitFor();
  await blockBackend(page, mode);
  await navigateInApp(page, `/${route}`);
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
