import { blockBackend, setDeviceOffline } from '../browser/openApp';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { waitForText } from './support/actions';
import { createEmptyScene, createFallbackScenes } from './support/fallbackScenes';

const login = getTestLogin('hana');
const newsLaunch = { path: '/content', login };
const tipsLaunch = { path: '/content?section=tips', login };
const videosLaunch = { path: '/content?section=videos' };

type CardKind = 'news' | 'campaign' | 'tip' | 'video';

function getCard({ page, t }: SceneContext, kind: CardKind) {
  const name = new RegExp(`^${t(`content.kinds.${kind}`)}( ·|$)`);
  return page.getByRole('button').getByText(name).filter({ visible: true }).first();
}

function pressButton({ page }: SceneContext, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function playVideo(context: SceneContext) {
  await getCard(context, 'video').click();
  await pressButton(context, context.t('content.player.play'));
}

/** Opens Videos, which Home and News have not cached, once `disconnect` has run. */
async function openUncachedList(context: SceneContext, disconnect: () => Promise<unknown>) {
  await getCard(context, 'news').waitFor();
  await disconnect();
  await context.page.getByRole('tab', { name: context.t('content.sections.videos') }).click();
}

export const scenes: Scene[] = [
  {
    name: 'home',
    launch: { login },
    prepare: (context) => getCard(context, 'tip').scrollIntoViewIfNeeded(),
  },
  { name: 'news', launch: newsLaunch, prepare: (context) => getCard(context, 'news').waitFor() },
  { name: 'tips', launch: tipsLaunch, prepare: (context) => getCard(context, 'tip').waitFor() },
  {
    name: 'tips-guest',
    launch: { path: tipsLaunch.path },
    prepare: (context) => getCard(context, 'tip').waitFor(),
  },
  {
    name: 'age-picker',
    launch: { path: tipsLaunch.path },
    async prepare(context) {
      const { page, t } = context;
      await pressButton(context, t('content.picker.choose'));
      await page
        .getByRole('radio', { name: t('content.months.exact', { count: 4 }), exact: true })
        .click();
      await pressButton(context, t('content.picker.change'));
    },
  },
  {
    name: 'videos',
    launch: videosLaunch,
    prepare: (context) => getCard(context, 'video').waitFor(),
  },
  {
    name: 'campaign',
    launch: { path: '/content' },
    prepare: (context) => getCard(context, 'campaign').click(),
  },
  { name: 'tip', launch: tipsLaunch, prepare: (context) => getCard(context, 'tip').click() },
  { name: 'video', launch: videosLaunch, prepare: (context) => getCard(context, 'video').click() },
  {
    name: 'video-playing',
    launch: { path: '/timer' },
    async prepare(context) {
      const { page, t } = context;
      await page
        .getByRole('button', { name: t('timer.sides.L') })
        .last()
        .click();
      await page.goto(videosLaunch.path);
      await playVideo(context);
      await page.waitForFunction('document.querySelector("video")?.currentTime > 1');
    },
  },
  {
    name: 'video-loading',
    launch: videosLaunch,
    isLoadingState: true,
    async prepare(context) {
      await context.page.route('**/videos/*', () => {});
      await playVideo(context);
    },
  },
  {
    name: 'video-error',
    launch: videosLaunch,
    async prepare(context) {
      await context.page.route('**/videos/*', (route) => route.fulfill({ body: 'Not a video' }));
      await playVideo(context);
      await context.page.getByText(context.t('content.player.failed')).waitFor();
    },
  },
  {
    name: 'video-offline',
    launch: videosLaunch,
    async prepare(context) {
      await getCard(context, 'video').click();
      await setDeviceOffline(context.page);
      await context.page.getByText(context.t('content.player.offline')).waitFor();
    },
  },
  {
    name: 'loading',
    launch: { path: '/content' },
    isLoadingState: true,
    prepare: (context) => openUncachedList(context, () => blockBackend(context.page, 'stalled')),
  },
  {
    name: 'error',
    hasFailedRequest: true,
    launch: { path: '/content' },
    async prepare(context) {
      await openUncachedList(context, () => blockBackend(context.page));
      await context.page.getByText(context.t('common.loadErrorTitle')).waitFor();
    },
  },
  {
    name: 'offline',
    launch: { path: '/content' },
    async prepare(context) {
      await openUncachedList(context, () => setDeviceOffline(context.page));
      await context.page.getByText(context.t('common.offlineTitle')).waitFor();
    },
  },
  {
    name: 'unavailable',
    launch: { path: '/content/withdrawn' },
    prepare: ({ page, t }) => page.getByText(t('content.unavailable')).waitFor(),
  },
  ...createFallbackScenes('detail', { path: '/content/withdrawn' }),
  ...(['news', 'tips', 'videos'] as const).map((section) =>
    createEmptyScene(
      section,
      { path: `/content?section=${section}`, login, collectionId: 'content' },
      (context) => waitForText(context, context.t(`content.empty.${section}.title`)),
    ),
  ),
];
