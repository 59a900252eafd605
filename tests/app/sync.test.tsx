import { cleanupAsync, renderHook, waitFor } from '@testing-library/react-native';

import { RuntimeProvider, useRuntime } from '@/context/RuntimeProvider';
import { getLocalDate } from '@/domain/time/calendar';
import { DAY_MS } from '@/domain/time/durations';
import { useChildren } from '@/hooks/children/useChildren';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useSyncStatus } from '@/hooks/log/useSyncStatus';
import { completeSignUp, signIn, signOutMember } from '@/services/accounts';
import type { FirebaseHandles } from '@/services/types';

import { createDevice } from '../support/app/device';
import { connectFirebase, disconnectFirebase } from '../support/app/firebase';
import type { Login } from '../support/app/renderApp';
import { createAuthUser, createMember } from '../support/backend';
import { createChild, createEntries, readEntries } from '../support/backendLog';

let firebase: FirebaseHandles;

afterEach(async () => {
  await cleanupAsync();
  await disconnectFirebase(firebase);
});

/** Runs the care hooks on a real runtime, with the log of `childId` on the day of `instant`. */
async function renderCare(login: Login, childId = 'none', instant = Date.now()) {
  const device = createDevice();
  firebase = connectFirebase(device);
  const services = { ...device, firebase };
  const date = getLocalDate(instant);
  const { result } = renderHook(
    () => ({
      runtime: useRuntime(),
      ...useChildren(),
      ...useSyncStatus(),
      log: useLogEntries(childId, date, date),
    }),
    {
      wrapper: ({ children }) => <RuntimeProvider services={services}>{children}</RuntimeProvider>,
    },
  );
  await waitFor(() => expect(result.current).toBeTruthy());
  const { runtime } = result.current;

  async function signInAs({ email, password }: Login): Promise<void> {
    await signIn(services, { loginId: email, password });
    await waitFor(() => expect(runtime.care.store.getState().replica).not.toBeNull());
  }
  await signInAs(login);
  return { device, result, runtime, signInAs };
}

it('has the first child as soon as sign-up completes', async () => {
  const { runtime } = await renderCare(await createAuthUser());
  const child = { name: 'Haru', birthDate: getLocalDate(Date.now()), sex: 'unset' } as const;

  await completeSignUp(runtime, {
    nickname: 'Hana',
    prefecture: '13',
    hasAcceptedTerms: true,
    child,
  });

  expect(runtime.care.store.getState().activeChild).toMatchObject(child);
});

it('reports an error for an old day offline, and loads it after reconnecting', async () => {
  const member = await createMember();
  const child = await createChild(member.uid);
  const startAt = Date.now() - 300 * DAY_MS;
  const entries = await createEntries(member.uid, child.id, [{ type: 'bath', startAt }]);
  const { device, result, runtime, signInAs } = await renderCare(member, child.id, startAt);
  await signOutMember(runtime, member.uid);
  device.connectivity.setOnline(false);
  await signInAs(member);
  await waitFor(() => expect(result.current.log.status).toBe('error'));

  device.connectivity.setOnline(true);

  await waitFor(() => expect(result.current.log).toMatchObject({ status: 'ready', entries }));
});

describe('sign-out with an unsent entry', () => {
  async function signOutWithUnsentEntry() {
    const member = await createMember();
    const childId = (await createChild(member.uid)).id;
    const app = await renderCare(member, childId);
    await waitFor(() => expect(app.result.current.log.status).toBe('ready'));
    app.device.connectivity.setOnline(false);
    await app.runtime.care.addEntry({ childId, type: 'bath', startAt: Date.now() });
    await signOutMember(app.runtime, member.uid);
    app.device.connectivity.setOnline(true);
    return { ...app, member, childId };
  }

  it('keeps only the outbox', async () => {
    const { device, member } = await signOutWithUnsentEntry();

    expect(device.storage.findKeys(member.uid)).toEqual([`dakko/v1/${member.uid}/outbox/1`]);
  });

  it('shows the next account none of it', async () => {
    const { result, signInAs } = await signOutWithUnsentEntry();

    await signInAs(await createMember());

    // The rules deny a stranger's query for the child's entries.
    await waitFor(() => expect(result.current.log.status).toBe('error'));
    expect(result.current).toMatchObject({ children: [], pendingCount: 0, log: { entries: [] } });
  });

  it('sends the entry when the member signs in again', async () => {
    const { member, childId, signInAs } = await signOutWithUnsentEntry();

    await signInAs(member);

    await waitFor(async () => expect(await readEntries(childId)).toHaveLength(1));
  });
});
