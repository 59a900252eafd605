import { getFirestore } from 'firebase-admin/firestore';

import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { createFallbackScenes } from './support/fallbackScenes';

const login = getTestLogin('hana');

function findUnreadBell({ page, t }: SceneContext) {
  const name = new RegExp(t('notifications.bellUnread', { unreadCount: '[0-9]+' }));
  return page.getByRole('button', { name });
}

async function createMemberWithoutCampaigns() {
  const member = await createSceneMember();
  const notifications = { campaigns: false, chat: true, reminders: false };
  await getFirestore().doc(`users/${member.uid}`).update({ notifications });
  return member;
}

export const scenes: Scene[] = [
  { name: 'bell', launch: { login }, prepare: (context) => findUnreadBell(context).waitFor() },
  {
    name: 'banner',
    launch: { login },
    async prepare(context) {
      await findUnreadBell(context).waitFor();
      await context.page.evaluate('emitPushMessage()');
      await context.page.getByLabel(context.t('notifications.dismiss')).waitFor();
    },
  },
  {
    name: 'inbox',
    launch: { path: '/notifications', login },
    prepare: ({ page, t }) => page.getByText(t('notifications.orderShipped')).first().waitFor(),
  },
  {
    name: 'empty',
    launch: async () => ({ path: '/notifications', login: await createMemberWithoutCampaigns() }),
    prepare: ({ page, t }) => page.getByText(t('notifications.emptyTitle')).waitFor(),
  },
  {
    name: 'explanation',
    launch: { path: '/settings', login },
    async prepare({ page, t }) {
      await page.getByText(t('notifications.allow'), { exact: true }).click();
      await page.getByText(t('notifications.explanationTitle')).waitFor();
    },
  },
  {
    name: 'denied',
    launch: {
      path: '/settings',
      login,
      initScript: "localStorage.setItem('fake.pushPermission', 'denied')",
    },
    prepare: ({ page, t }) =>
      page.getByText(t('notifications.remindersDetail')).scrollIntoViewIfNeeded(),
  },
  ...createFallbackScenes('inbox', { path: '/notifications', login }),
];
