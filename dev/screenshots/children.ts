import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { MAX_CHILD_COUNT } from '@/hooks/children/childForm';
import { getOutboxKeyPrefix } from '@/services/care/careContext';
import { getTimerStateKey } from '@/services/timerStorage';

import { blockBackend } from '../browser/openApp';
import { createSceneMember } from '../browser/sceneData';
import { getTestLogin, type Scene, type SceneContext } from '../browser/scenes';
import { goOffline, pressButton } from './support/actions';
import { createFallbackScenes } from './support/fallbackScenes';

const CHILD_NAME = 'Haru';
const LONG_CHILD_NAME = 'Maximiliana Sakurako';

const twins = getTestLogin('twins');

function createParent(name = CHILD_NAME) {
  const birthDate = addCalendarDays(getLocalDate(Date.now()), -75);
  return createSceneMember({ child: { name, birthDate, sex: 'unset' } });
}

async function readChildDocuments(uid: string) {
  return (await getFirestore().collection('children').where('userId', '==', uid).get()).docs;
}

async function createParentAtLimit() {
  const login = await createParent();
  const [firstChild] = await readChildDocuments(login.uid);
  if (!firstChild) throw new Error(`uid=${login.uid} has no child`);
  for (let childCount = 1; childCount < MAX_CHILD_COUNT; childCount += 1) {
    await firstChild.ref.parent.add({ ...firstChild.data(), isActive: false });
  }
  return login;
}

function openSwitcher(context: SceneContext) {
  const labelEnd = context.t('children.switcherLabel', { name: '', age: '' }).slice(-10);
  return pressButton(context, labelEnd);
}

async function openFirstChild({ page, t }: SceneContext) {
  await page.getByText(t('children.edit'), { exact: true }).first().click();
  await page.getByText(t('children.delete')).waitFor();
}

/** One tap on Home's Sleep tile, which queues one entry. */
function startSleep(context: SceneContext) {
  return pressButton(context, new RegExp(`^${context.t('log.buttons.sleep')}`));
}

async function queueEntryOffline(context: SceneContext) {
  await context.page.getByText(CHILD_NAME, { exact: true }).first().waitFor();
  await goOffline(context);
  await startSleep(context);
}

async function deleteChildrenOnServer(uid: string) {
  const docs = await readChildDocuments(uid);
  const now = FieldValue.serverTimestamp();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ deleted: true, updatedAt: now, syncedAt: now })),
  );
}

function createDroppedScene(): Scene {
  let uid: string;
  return {
    name: 'sync-dropped',
    hasFailedRequest: true,
    async launch() {
      const login = await createParent();
      uid = login.uid;
      return { login };
    },
    async prepare(context) {
      await queueEntryOffline(context);
      await deleteChildrenOnServer(uid);
      await context.page.context().setOffline(false);
      await pressButton(context, context.t('sync.labels.dropped'));
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'list',
    launch: { path: '/children', login: twins },
    prepare: ({ page, t }) => page.getByText(t('children.listHint')).waitFor(),
  },
  {
    name: 'list-empty',
    launch: async () => ({ path: '/children', login: await createSceneMember() }),
    prepare: ({ page, t }) => page.getByText(t('children.emptyTitle')).waitFor(),
  },
  {
    name: 'add',
    launch: async () => ({ path: '/children/new', login: await createParent() }),
    prepare: ({ page, t }) => page.getByText(t('children.twinHint')).waitFor(),
  },
  {
    name: 'add-errors',
    launch: async () => ({ path: '/children/new', login: await createSceneMember() }),
    async prepare(context) {
      await context.page.getByLabel(context.t('children.name')).fill(`${LONG_CHILD_NAME} II`);
      await pressButton(context, context.t('common.save'));
      await context.page.getByText(context.t('validation.childNameTooLong')).waitFor();
    },
  },
  {
    name: 'add-limit',
    launch: async () => ({ path: '/children/new', login: await createParentAtLimit() }),
    prepare: ({ page, t }) => page.getByText(t('children.limitMessage')).waitFor(),
  },
  {
    name: 'not-found',
    launch: { path: '/children/missing', login: twins },
    prepare: ({ page, t }) => page.getByText(t('children.notFound')).waitFor(),
  },
  { name: 'edit', launch: { path: '/children', login: twins }, prepare: openFirstChild },
  {
    name: 'delete',
    launch: { path: '/children', login: twins },
    async prepare(context) {
      await openFirstChild(context);
      await pressButton(context, context.t('children.delete'));
    },
  },
  { name: 'switcher', launch: { login: twins }, prepare: openSwitcher },
  {
    name: 'switcher-long-name',
    launch: async () => ({ login: await createParent(LONG_CHILD_NAME) }),
    prepare: openSwitcher,
  },
  {
    name: 'home-no-child',
    launch: async () => ({ login: await createSceneMember() }),
    prepare: ({ page, t }) => page.getByText(t('children.addFirst')).first().waitFor(),
  },
  {
    name: 'gate-guest',
    launch: { path: '/log' },
    prepare: ({ page, t }) => page.getByText(t('children.features.log.title')).waitFor(),
  },
  {
    name: 'gate-no-child',
    launch: async () => ({ path: '/log', login: await createSceneMember() }),
    prepare: ({ page, t }) => page.getByText(t('children.features.log.title')).waitFor(),
  },
  {
    name: 'gate-before-birth',
    launch: { path: '/log', login: getTestLogin('zero') },
    prepare: ({ page, t }) => page.getByText(t('children.lockedTitle')).waitFor(),
  },
  {
    name: 'sync-slow',
    launch: async () => ({ login: await createParent() }),
    async prepare(context) {
      await context.page.getByText(CHILD_NAME, { exact: true }).first().waitFor();
      await blockBackend(context.page, 'stalled');
      await startSleep(context);
      await context.page.getByLabel(context.t('sync.labels.pending')).first().waitFor();
    },
  },
  {
    name: 'sync-offline',
    launch: async () => ({ login: await createParent() }),
    async prepare(context) {
      await queueEntryOffline(context);
      await pressButton(context, context.t('sync.labels.pending'));
    },
  },
  {
    name: 'sync-refused',
    hasFailedRequest: true,
    launch: async () => ({ login: await createParent() }),
    async prepare(context) {
      await context.page.route(/documents:commit/, (route) =>
        route.fulfill({
          status: 403,
          json: { error: { code: 403, status: 'PERMISSION_DENIED', message: 'Refused' } },
        }),
      );
      await startSleep(context);
      await pressButton(context, context.t('sync.labels.refused'));
    },
  },
  createDroppedScene(),
  {
    name: 'sync-unreadable',
    async launch() {
      const login = await createParent();
      const recordKey = `${getOutboxKeyPrefix(login.uid)}1`;
      return { login, initScript: `localStorage.setItem('${recordKey}', 'corrupt')` };
    },
    prepare: (context) => pressButton(context, context.t('sync.labels.refused')),
  },
  {
    name: 'timer-damaged',
    async launch() {
      const login = await createParent();
      const stateKey = getTimerStateKey(login.uid);
      return { login, initScript: `localStorage.setItem('${stateKey}', 'corrupt')` };
    },
    prepare: (context) => context.page.getByText(context.t('timer.damagedTitle')).waitFor(),
  },
  {
    name: 'sign-out-timer',
    launch: async () => ({ path: '/timer', login: await createParent() }),
    async prepare(context) {
      await pressButton(context, context.t('timer.sides.L'));
      await pressButton(context, context.t('common.back'));
      await pressButton(context, context.t('settings.title'));
      await pressButton(context, context.t('settings.signOut'));
      await context.page.getByText(context.t('settings.signOutFeed')).waitFor();
    },
  },
  {
    name: 'sign-out-unsynced',
    launch: async () => ({ login: await createParent() }),
    async prepare(context) {
      await queueEntryOffline(context);
      await pressButton(context, context.t('settings.title'));
      await pressButton(context, context.t('settings.signOut'));
      await context.page.getByText(context.t('settings.signOutUnsynced')).waitFor();
    },
  },

  {
    name: 'list-long-name',
    launch: async () => ({ path: '/children', login: await createParent(LONG_CHILD_NAME) }),
    prepare: ({ page, t }) => page.getByText(t('caregivers.notShared')).waitFor(),
  },
  ...createFallbackScenes('list', {
    path: '/children',
    login: twins,
    isAccountUncached: true,
  }),
];
