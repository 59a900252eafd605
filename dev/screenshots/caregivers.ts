import { getFirestore } from 'firebase-admin/firestore';

import { INVITE_LIFETIME_MS, MAX_CAREGIVER_COUNT } from '@/domain/caregivers/schemas';
import type { FirstChild } from '@/domain/children/schemas';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';

import { handleAcceptCaregiverInvite } from '../../functions/src/caregivers/acceptInvite';
import { handleCreateCaregiverInvite } from '../../functions/src/caregivers/invites';
import { handleRemoveCaregiver } from '../../functions/src/caregivers/removeCaregiver';
import { createSceneMember } from '../browser/sceneData';
import type { Scene, SceneContext } from '../browser/scenes';
import { getSettingKey } from '../standins/settings';
import { goOffline, pressButton, waitForText } from './support/actions';

const CHILD_NAME = 'Haru';
const LONG_NICKNAME = 'Grandma Setsuko Mori';
const CAREGIVER_NICKNAMES = ['Ken', LONG_NICKNAME, 'じいじ', 'Yui'];
const UNKNOWN_CODE = '7K3M9XQ2BD4F';
const JOIN_PATH = '/children/join';

interface FamilyOptions {
  caregiverCount?: number;
  isBorn?: boolean;
}

function buildChild(isBorn: boolean): FirstChild {
  const today = getLocalDate(Date.now());
  const date = isBorn
    ? { birthDate: addCalendarDays(today, -75) }
    : { dueDate: addCalendarDays(today, 60) };
  return { name: CHILD_NAME, sex: 'f', ...date };
}

async function createFamily({ caregiverCount = 1, isBorn = true }: FamilyOptions = {}) {
  const firestore = getFirestore();
  const owner = await createSceneMember({ nickname: 'Hana', child: buildChild(isBorn) });
  const { docs } = await firestore.collection('children').where('userId', '==', owner.uid).get();
  const childId = docs[0]?.id;
  if (!childId) throw new Error(`uid=${owner.uid} has no child`);

  const caregivers = [];
  for (const nickname of CAREGIVER_NICKNAMES.slice(0, caregiverCount)) {
    const caregiver = await createSceneMember({ nickname });
    const invite = await handleCreateCaregiverInvite(firestore, Date.now(), owner.uid, { childId });
    await handleAcceptCaregiverInvite(firestore, Date.now(), caregiver.uid, invite);
    caregivers.push(caregiver);
  }
  return { owner, caregiver: caregivers[0], childId };
}

/** `:childId` in `path` stands for the family's child. */
function launchAs(role: 'owner' | 'caregiver', path: string, options?: FamilyOptions) {
  return async () => {
    const family = await createFamily(options);
    return { login: family[role], path: path.replace(':childId', family.childId) };
  };
}

function launchFamily(role: 'owner' | 'caregiver', caregiverCount = 1) {
  return launchAs(role, '/children/caregivers?childId=:childId', { caregiverCount });
}

function launchJoin(query = '') {
  return async () => ({ path: `${JOIN_PATH}${query}`, login: await createSceneMember() });
}

async function createInvite(context: SceneContext) {
  await pressButton(context, context.t('caregivers.invite.create'));
  await waitForText(context, context.t('caregivers.invite.waiting'));
}

function openCamera({ page, t }: SceneContext) {
  return page.getByRole('tab', { name: t('caregivers.join.modes.camera') }).click();
}

/** Revokes the caregiver after `beforeRevocation`, and shows the notice on Home. */
function createRevokedScene(
  name: string,
  beforeRevocation?: Scene['prepare'],
  afterNotice?: Scene['prepare'],
): Scene {
  let family: Awaited<ReturnType<typeof createFamily>>;
  return {
    name,
    hasFailedRequest: beforeRevocation !== undefined,
    async launch() {
      family = await createFamily();
      return { login: family.caregiver };
    },
    async prepare(context) {
      const { owner, caregiver, childId } = family;
      if (!caregiver) throw new Error(`childId=${childId} has no caregiver`);
      await context.page.getByText(CHILD_NAME, { exact: true }).first().waitFor();
      await beforeRevocation?.(context);
      const request = { childId, caregiverId: caregiver.uid };
      await handleRemoveCaregiver(getFirestore(), Date.now(), owner.uid, request);
      await context.page.context().setOffline(false);
      await waitForText(context, context.t('caregivers.revoked.title', { name: CHILD_NAME }));
      await afterNotice?.(context);
    },
  };
}

async function queueEntryOffline(context: SceneContext) {
  await goOffline(context);
  await pressButton(context, new RegExp(`^${context.t('log.buttons.sleep')}`));
  await context.page.getByLabel(context.t('sync.labels.pending')).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'family-alone',
    launch: launchFamily('owner', 0),
    prepare: (context) => waitForText(context, context.t('caregivers.invite.title')),
  },
  {
    name: 'family-offline',
    launch: launchFamily('owner', 0),
    async prepare(context) {
      await waitForText(context, context.t('caregivers.invite.title'));
      await goOffline(context);
      await pressButton(context, context.t('caregivers.invite.create'));
    },
  },
  { name: 'invite', launch: launchFamily('owner', 0), prepare: createInvite },
  {
    name: 'invite-expired',
    launch: launchFamily('owner'),
    async prepare(context) {
      await createInvite(context);
      await context.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: getSettingKey('clockOffsetMs'),
        value: String(INVITE_LIFETIME_MS),
      });
      await context.page.reload();
      await waitForText(context, context.t('caregivers.invite.expiredTitle'));
    },
  },
  {
    name: 'family-limit',
    launch: launchFamily('owner', MAX_CAREGIVER_COUNT),
    prepare: (context) => waitForText(context, context.t('caregivers.invite.limitMessage')),
  },
  {
    name: 'revoke',
    launch: launchFamily('owner', 2),
    prepare: (context) =>
      pressButton(context, context.t('caregivers.revoke.label', { nickname: LONG_NICKNAME })),
  },
  {
    name: 'family-caregiver',
    launch: launchFamily('caregiver'),
    prepare: (context) => waitForText(context, context.t('caregivers.leave.action')),
  },
  {
    name: 'leave-offline',
    launch: launchFamily('caregiver'),
    async prepare(context) {
      await pressButton(context, context.t('caregivers.leave.action'));
      await goOffline(context);
      await pressButton(context, context.t('caregivers.leave.confirm'));
    },
  },
  {
    name: 'join',
    launch: launchJoin(),
    prepare: (context) => waitForText(context, context.t('caregivers.join.heading')),
  },
  {
    name: 'join-link',
    launch: launchJoin(`?code=${UNKNOWN_CODE}`),
    prepare: (context) => waitForText(context, context.t('caregivers.join.ready')),
  },
  {
    name: 'join-refused',
    hasFailedRequest: true,
    launch: launchJoin(`?code=${UNKNOWN_CODE}`),
    async prepare(context) {
      await pressButton(context, context.t('caregivers.join.submit'));
      await waitForText(context, context.t('failure.inviteInvalid'));
    },
  },
  {
    name: 'join-guest',
    launch: { path: `${JOIN_PATH}?code=${UNKNOWN_CODE}` },
    prepare: (context) => waitForText(context, context.t('auth.signInToJoin')),
  },
  {
    name: 'join-camera-other-code',
    launch: launchJoin(),
    async prepare(context) {
      await openCamera(context);
      await context.page.getByTestId('sample-sticker').click();
      await waitForText(context, context.t('caregivers.join.wrongQr'));
    },
  },
  {
    name: 'join-camera-denied',
    launch: async () => ({ ...(await launchJoin()()), standIns: { cameraPermission: 'denied' } }),
    async prepare(context) {
      await openCamera(context);
      await waitForText(context, context.t('scan.camera.deniedTitle'));
    },
  },
  {
    name: 'list-owner',
    launch: launchAs('owner', '/children', { caregiverCount: 2 }),
    prepare: (context) => waitForText(context, context.t('caregivers.join.title')),
  },
  {
    name: 'list-caregiver',
    launch: launchAs('caregiver', '/children'),
    prepare: (context) => waitForText(context, context.t('caregivers.details.action')),
  },
  {
    name: 'switcher',
    launch: launchAs('caregiver', '/'),
    prepare: (context) => pressButton(context, new RegExp(`^${CHILD_NAME}`)),
  },
  {
    name: 'details',
    launch: launchAs('caregiver', '/children/:childId'),
    prepare: (context) => waitForText(context, context.t('children.birthDate')),
  },
  {
    name: 'before-birth',
    launch: launchAs('caregiver', '/log', { isBorn: false }),
    prepare: (context) => waitForText(context, context.t('children.lockedTitle')),
  },
  {
    name: 'delete-child',
    launch: launchAs('owner', '/children/:childId'),
    prepare: (context) => pressButton(context, context.t('children.delete')),
  },
  {
    name: 'delete-account-owner',
    launch: launchAs('owner', '/account/delete'),
    prepare: (context) => waitForText(context, context.t('settings.deletion.caregivers')),
  },
  {
    name: 'delete-account-caregiver',
    launch: launchAs('caregiver', '/account/delete'),
    prepare: (context) => waitForText(context, context.t('settings.deletion.sharedEntriesDetail')),
  },
  createRevokedScene('revoked'),
  createRevokedScene('revoked-unsynced', queueEntryOffline),
  createRevokedScene('revoked-discard', queueEntryOffline, (context) =>
    pressButton(context, context.t('caregivers.revoked.dismiss')),
  ),
];
