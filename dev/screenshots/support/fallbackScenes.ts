import { blockBackend, type LaunchOptions, moveToBackground } from '../../browser/openApp';
import type { Scene, SceneContext } from '../../browser/scenes';
import { goOffline, waitForText } from './actions';

interface FallbackRoute extends Pick<LaunchOptions, 'login'> {
  path: string;
}

/** The loading, error and offline states of a route whose query has no stored copy. */
export function createFallbackScenes(name: string, { path, login }: FallbackRoute): Scene[] {
  const launch = { path: '/settings', login };

  async function openUncachedRoute(context: SceneContext, mode: 'refused' | 'stalled') {
    const { page, t } = context;
    await waitForText(context, login?.email ?? t('settings.version'));
    await moveToBackground(page);
    await blockBackend(page, mode);
    await page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) {
        if (key.includes('/query')) localStorage.removeItem(key);
      }
    });
    await page.goto(path);
  }

  async function showSkeleton(context: SceneContext) {
    await openUncachedRoute(context, 'stalled');
    const skeleton = context.page.getByRole('progressbar', { name: context.t('common.loading') });
    await skeleton.last().waitFor();
  }

  return [
    { name: `${name}-loading`, launch, isLoadingState: true, prepare: showSkeleton },
    {
      name: `${name}-error`,
      launch,
      hasFailedRequest: true,
      async prepare(context) {
        await openUncachedRoute(context, 'refused');
        await waitForText(context, context.t('common.loadErrorTitle'));
      },
    },
    {
      name: `${name}-offline`,
      launch,
      async prepare(context) {
        await showSkeleton(context);
        await goOffline(context);
        await waitForText(context, context.t('common.offlineMessage'));
      },
    },
  ];
}
