import { blockBackend, type LaunchOptions, moveToBackground } from '../../browser/openApp';
import type { Scene, SceneContext } from '../../browser/scenes';
import { goOffline, waitForText } from './actions';

interface UncachedRoute extends Pick<LaunchOptions, 'login'> {
  path: string;
  /** Also without the profile and the children, as after the first sign-in on a phone. */
  isAccountUncached?: boolean;
}

/** Runs in the page, before the app. */
function removeStoredData(isAccountUncached: boolean): void {
  for (const [key, value] of Object.entries<string>(localStorage)) {
    if (/\/(query|log\/)/.test(key)) localStorage.removeItem(key);
    if (isAccountUncached && key.endsWith('/children')) localStorage.removeItem(key);
    if (isAccountUncached && key.endsWith('/session')) {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(value), profile: null }));
    }
  }
}

/** Restarts the app on `route` without its stored data, once `interceptRequests` has run. */
function createUncachedScene(
  name: string,
  { path, login, isAccountUncached = false }: UncachedRoute,
  interceptRequests: (context: SceneContext) => Promise<unknown>,
  waitForState: (context: SceneContext) => Promise<unknown>,
): Scene {
  return {
    name,
    launch: { path: '/settings', login },
    async prepare(context) {
      const { page, t } = context;
      await waitForText(context, login?.email ?? t('settings.version'));
      if (login) {
        await page.waitForFunction(() => Object.keys(localStorage).join().includes('/children'));
      }
      await moveToBackground(page);
      await interceptRequests(context);
      await page.addInitScript(removeStoredData, isAccountUncached);
      await page.goto(path);
      await waitForState(context);
    },
  };
}

export function createLoadingScene(name: string, route: UncachedRoute): Scene {
  const scene = createUncachedScene(
    `${name}-loading`,
    route,
    ({ page }) => blockBackend(page, 'stalled'),
    ({ page, t }) =>
      page
        .getByRole('progressbar', { name: t('common.loading') })
        .first()
        .waitFor(),
  );
  return { ...scene, isLoadingState: true };
}

export function createErrorScene(name: string, route: UncachedRoute): Scene {
  const scene = createUncachedScene(
    `${name}-error`,
    route,
    ({ page }) => blockBackend(page, 'refused'),
    ({ page, t }) =>
      page
        .getByRole('button', { name: t('common.retry') })
        .last()
        .waitFor(),
  );
  return { ...scene, hasFailedRequest: true };
}

function createOfflineScene(name: string, route: UncachedRoute): Scene {
  const { launch, prepare: showSkeleton } = createLoadingScene(name, route);
  return {
    name: `${name}-offline`,
    launch,
    async prepare(context) {
      await showSkeleton(context);
      await goOffline(context);
      const message = context.page.getByText(context.t('common.offlineMessage'));
      await message.filter({ visible: true }).first().waitFor();
    },
  };
}

/** The loading, error and offline states of a route whose data has no stored copy. */
export function createFallbackScenes(name: string, route: UncachedRoute): Scene[] {
  return [createLoadingScene, createErrorScene, createOfflineScene].map((createScene) =>
    createScene(name, route),
  );
}

/** The route while its queries of `collectionId` return nothing. Other scenes need the documents. */
export function createEmptyScene(
  name: string,
  route: UncachedRoute & { collectionId: string },
  waitForState: (context: SceneContext) => Promise<unknown>,
): Scene {
  const source = `"from":[{"collectionId":"${route.collectionId}"}]`;
  const skipDocuments = ({ page }: SceneContext) =>
    page.route(/Listen\/channel/, (listenRoute) => {
      const postData = listenRoute
        .request()
        .postData()
        ?.replaceAll(encodeURIComponent(source), encodeURIComponent(`${source},"offset":10000`));
      return listenRoute.continue({ postData });
    });
  return createUncachedScene(`${name}-empty`, route, skipDocuments, waitForState);
}
