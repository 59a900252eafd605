import { RECENT_SIGN_IN_MS } from '@/domain/accounts/recentSignIn';

import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { goOffline, pressButton, waitForText } from './support/actions';
import { createErrorScene } from './support/fallbackScenes';

const LONG_NICKNAME = 'Grandma Setsuko Mori';
const FONT_PACKAGE = '@expo-google-fonts/dm-sans';
const SETTINGS_LAUNCH = { path: '/settings', login: getTestLogin('hana') };
const DELETION_LAUNCH = { ...SETTINGS_LAUNCH, path: '/account/delete' };

async function scrollToText({ page }: SceneContext, text: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
}

async function openConfirmation(context: SceneContext): Promise<void> {
  await pressButton(context, context.t('settings.deletion.start'));
  await context.page.getByText(context.t('settings.deletion.confirmTitle')).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'member',
    launch: SETTINGS_LAUNCH,
    prepare: ({ page }) => page.getByText('hana@example.com').waitFor(),
  },
  {
    name: 'map',
    launch: SETTINGS_LAUNCH,
    prepare: (context) => scrollToText(context, context.t('settings.mapShared')),
  },
  {
    name: 'account',
    launch: SETTINGS_LAUNCH,
    async prepare(context) {
      await context.page.getByText('hana@example.com').waitFor();
      await scrollToText(context, context.t('settings.deletion.title'));
    },
  },
  {
    name: 'guest',
    launch: { path: '/settings' },
    prepare: ({ page, t }) => page.getByText(t('settings.version')).waitFor(),
  },
  {
    name: 'offline',
    launch: SETTINGS_LAUNCH,
    async prepare({ page, t }) {
      await page.getByText('hana@example.com').waitFor();
      await page.context().setOffline(true);
      await page.getByText(t('settings.deletion.offline')).waitFor();
    },
  },
  {
    name: 'profile',
    launch: SETTINGS_LAUNCH,
    async prepare(context) {
      await pressButton(context, 'hana@example.com');
      await context.page.getByText(context.t('settings.editProfile')).waitFor();
    },
  },
  {
    name: 'delete',
    launch: DELETION_LAUNCH,
    prepare: (context) => waitForText(context, context.t('settings.deletion.export')),
  },
  { name: 'delete-confirm', launch: DELETION_LAUNCH, prepare: openConfirmation },
  {
    name: 'delete-password',
    launch: DELETION_LAUNCH,
    async prepare(context) {
      await context.page.getByText('Hana', { exact: true }).last().waitFor();
      await context.page.clock.setSystemTime(Date.now() + 2 * RECENT_SIGN_IN_MS);
      await openConfirmation(context);
    },
  },
  {
    name: 'deleted',
    launch: async () => ({ ...DELETION_LAUNCH, login: await createSceneMember() }),
    async prepare(context) {
      await openConfirmation(context);
      await pressButton(context, context.t('settings.deletion.confirm'));
      await context.page.getByText(context.t('settings.deletion.doneTitle')).waitFor();
    },
  },

  {
    name: 'delete-offline',
    launch: DELETION_LAUNCH,
    async prepare(context) {
      await waitForText(context, context.t('settings.deletion.export'));
      await goOffline(context);
    },
  },
  {
    name: 'long-nickname',
    launch: async () => ({
      path: '/settings',
      login: await createSceneMember({ nickname: LONG_NICKNAME }),
    }),
    prepare: (context) => waitForText(context, LONG_NICKNAME),
  },
  createErrorScene('account', { ...SETTINGS_LAUNCH, isAccountUncached: true }),
  {
    name: 'licenses',
    launch: { path: '/licenses' },
    prepare: (context) => waitForText(context, FONT_PACKAGE),
  },
  {
    name: 'license',
    launch: { path: '/licenses' },
    prepare: (context) => pressButton(context, FONT_PACKAGE),
  },
];
