import { getFirestore } from 'firebase-admin/firestore';

import type { AgeBand } from '@/domain/children/age';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';

import { blockBackend } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { createFallbackScenes } from './support/fallbackScenes';

const ROOM_PATH = '/chat/3-5';
const login = getTestLogin('fifty');
const launch = { path: ROOM_PATH, login };

function createParent(ageDays = 100) {
  const birthDate = addCalendarDays(getLocalDate(Date.now()), -ageDays);
  return createSceneMember({ child: { name: 'Sora', birthDate, sex: 'unset' } });
}

/** A member who has blocked every author of `roomId`. */
async function createBlockingParent(roomId: AgeBand) {
  const member = await createParent();
  const firestore = getFirestore();
  const { docs } = await firestore.collection(`chatRooms/${roomId}/messages`).get();
  for (const message of docs.filter((document) => document.get('userId'))) {
    await firestore.doc(`blocks/${member.uid}_${message.get('userId')}`).set({
      userId: member.uid,
      blockedUserId: message.get('userId'),
      blockedNickname: message.get('nickname'),
      createdAt: new Date(),
    });
  }
  return member;
}

function waitForMessages({ page }: SceneContext) {
  return page.getByTestId('chat-message').last().waitFor();
}

async function typeMessage(context: SceneContext, text: string) {
  await waitForMessages(context);
  await context.page.getByLabel(context.t('chat.message'), { exact: true }).fill(text);
}

async function submitMessage(context: SceneContext, text: string) {
  await typeMessage(context, text);
  await context.page.getByLabel(context.t('chat.send'), { exact: true }).click();
}

async function openOptions({ page, t }: SceneContext, actionLabel?: string) {
  const name = new RegExp(t('chat.options', { nickname: '.+' }));
  await page.getByRole('button', { name }).last().click();
  if (actionLabel) await page.getByText(actionLabel, { exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'tab',
    launch: { path: '/parents', login },
    prepare: ({ page, t }) => page.getByText(t('chat.otherRooms')).waitFor(),
  },
  {
    name: 'tab-guest',
    launch: { path: '/parents' },
    prepare: ({ page, t }) => page.getByText(t('chat.guestMessage')).waitFor(),
  },
  { name: 'room', launch, prepare: waitForMessages },
  { name: 'read-only', launch: { path: '/chat/24+', login }, prepare: waitForMessages },
  {
    name: 'no-child',
    launch: async () => ({ path: ROOM_PATH, login: await createSceneMember() }),
    prepare: waitForMessages,
  },
  {
    name: 'banned',
    async launch() {
      const member = await createParent();
      await getFirestore().doc(`users/${member.uid}`).update({ isBanned: true });
      return { path: ROOM_PATH, login: member };
    },
    prepare: waitForMessages,
  },
  {
    name: 'empty',
    launch: async () => ({ path: '/chat/18-23', login: await createParent(570) }),
    prepare: ({ page, t }) => page.getByText(t('chat.emptyTitle')).waitFor(),
  },
  {
    name: 'loading',
    launch: { path: '/parents', login },
    isLoadingState: true,
    async prepare({ page, t }) {
      await page.getByText(t('chat.otherRooms')).waitFor();
      await blockBackend(page, 'stalled');
      await page.getByText(t('common.bands.3-5'), { exact: true }).last().click();
      await page.getByRole('progressbar').first().waitFor();
    },
  },
  {
    name: 'error',
    hasFailedRequest: true,
    launch: { path: '/parents', login },
    async prepare({ page, t }) {
      await page.getByText(t('chat.otherRooms')).waitFor();
      await blockBackend(page);
      await page.getByText(t('common.bands.3-5'), { exact: true }).last().click();
      await page.getByText(t('common.loadErrorTitle')).last().waitFor();
    },
  },
  {
    name: 'offline',
    launch,
    async prepare(context) {
      await waitForMessages(context);
      await context.page.context().setOffline(true);
      await context.page.getByText(context.t('chat.offline')).waitFor();
    },
  },
  {
    name: 'too-long',
    launch,
    prepare: (context) => typeMessage(context, 'We were up all night again. '.repeat(19)),
  },
  { name: 'filtered', launch, prepare: (context) => submitMessage(context, 'シネ') },
  {
    name: 'send-failed',
    hasFailedRequest: true,
    async launch() {
      const member = await createParent();
      const sentAt = new Date(addCalendarDays(getLocalDate(Date.now()), 2));
      await getFirestore().doc(`chatRateLimits/${member.uid}`).set({ sentAt });
      return { path: ROOM_PATH, login: member };
    },
    async prepare(context) {
      await submitMessage(context, 'Same here. Good to know it ends!');
      await context.page.getByText(context.t('chat.sendFailed')).waitFor();
    },
  },
  {
    name: 'cooldown',
    launch: async () => ({ path: '/chat/9-11', login: await createParent(300) }),
    async prepare(context) {
      await submitMessage(context, 'Same here. Good to know it ends, thank you!');
      await context.page.getByText(context.t('chat.cooldown', { seconds: 3 })).waitFor();
    },
  },
  {
    name: 'delete',
    launch: async () => ({ path: '/chat/6-8', login: await createParent(210) }),
    async prepare(context) {
      await submitMessage(context, 'Oops, wrong room!');
      await context.page.getByLabel(context.t('chat.ownOptions')).click();
    },
  },
  { name: 'options', launch, prepare: (context) => openOptions(context) },
  { name: 'report', launch, prepare: (context) => openOptions(context, context.t('chat.report')) },
  { name: 'block', launch, prepare: (context) => openOptions(context, context.t('chat.block')) },
  {
    name: 'blocked-members',
    launch: async () => ({ path: '/chat/blocked', login: await createBlockingParent('24+') }),
    prepare: ({ page, t }) => page.getByText(t('chat.blocksMessage')).waitFor(),
  },
  {
    name: 'blocked-members-empty',
    launch: { path: '/chat/blocked', login },
    prepare: ({ page, t }) => page.getByText(t('chat.noBlocksTitle')).waitFor(),
  },
  ...createFallbackScenes('blocked-members', { path: '/chat/blocked', login }),
];
