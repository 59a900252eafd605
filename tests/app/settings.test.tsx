import { fireEvent } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/durations';
import { getOutboxKeyPrefix } from '@/services/care/careContext';

import {
  createDevice,
  fillField,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { createMember, readDocument, readProfile } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { createChild, createEntries } from '../support/backendLog';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      extra: {
        OPERATOR_NAME: 'Test operator',
        OPERATOR_ADDRESS: 'Test address',
        OPERATOR_REPRESENTATIVE: 'Test representative',
      },
    },
  },
}));

const MAP_SWITCH = /^Show my heart on the map/;

async function confirmDeletion(): Promise<void> {
  await press('Delete my account');
  await press('Delete permanently');
}

describe('settings', () => {
  it('shows a guest no account rows', async () => {
    await renderApp({ path: '/settings' });

    await waitForText('Version');
    expect(screen.queryByText(/Sign out|Delete account|Show my heart/)).toBeNull();
  });

  it('saves the nickname and the prefecture', async () => {
    const member = await createMember();
    await renderApp({ member, path: '/settings' });

    await press(/^Hana/);
    await fillField('Nickname', 'Mikan');
    await press(/^Prefecture/);
    fireEvent.press(await screen.findByText('Osaka'));
    await press('Save');

    await waitForPath('/settings');
    expect(await readProfile(member.uid)).toMatchObject({ nickname: 'Mikan', prefecture: '27' });
  });

  it('saves the map visibility after the opt-in', async () => {
    const member = await createMember();
    await createChild(member.uid);
    await renderApp({ member, path: '/settings' });

    await press(MAP_SWITCH, 'switch');
    await press('Share my area');

    await waitFor(async () => expect((await readProfile(member.uid)).mapVisible).toBe(true));
  });

  it('says offline why the account cannot be deleted', async () => {
    const { connectivity } = await renderApp({ member: await createMember(), path: '/settings' });

    connectivity.setOnline(false);

    await waitForText('Connect to delete your account');
    expect(screen.queryByRole('button', { name: /^Delete account/ })).toBeNull();
  });
});

describe('about', () => {
  it.each(['terms', 'privacy'])('names the operator in /legal/%s', async (document) => {
    await renderApp({ path: `/legal/${document}` });

    expect(screen.getByText(/Test operator \(“we”\)/)).toBeOnTheScreen();
    expect(screen.getByText(/Test operator.*Test address.*Test representative/s)).toBeOnTheScreen();
  });

  it("opens a package's license", async () => {
    await renderApp({ path: '/settings' });

    await press('Open-source licenses');
    await press(/^@expo-google-fonts\/dm-sans/);

    expect(await screen.findByText(/Copyright 2014 The DM Sans Project Authors/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it("shows the member's own figures", async () => {
    const member = await createMember({ pointBalance: 1250 });
    const child = await createChild(member.uid);
    const bath = { type: 'bath', startAt: Date.now() - HOUR_MS } as const;
    await createEntries(member.uid, child.id, [bath, bath, { ...bath, deleted: true }]);

    await renderApp({ member, path: '/account/delete' });

    await waitForText('2 log entries');
    await waitForText('1 child’s profile');
    expect(screen.getByText('1,250 points')).toBeOnTheScreen();
  });

  it('leaves nothing of the member on the device, unsent changes included', async () => {
    const member = await createMember();
    await createChild(member.uid);
    const { storage } = await renderApp({ member, path: '/account/delete' });
    await waitFor(() => expect(storage.findKeys('Haru')).not.toEqual([]));
    await storage.setItem(`${getOutboxKeyPrefix(member.uid)}unsent`, '[]');

    await confirmDeletion();

    await waitForText('Your account is deleted');
    await waitFor(() =>
      expect([member.uid, member.email, 'Haru'].flatMap(storage.findKeys)).toEqual([]),
    );
  });

  it('completes without the response to the call', async () => {
    const { connectivity } = await renderApp({
      member: await createMember(),
      path: '/account/delete',
    });
    const responseDropped = connectivity.dropNextResponse('deleteAccount');

    await confirmDeletion();
    await responseDropped;

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });

  describe('an hour after sign-in', () => {
    async function submitPassword(
      member: Awaited<ReturnType<typeof createMember>>,
      password: string,
    ) {
      const device = createDevice();
      device.clock.advance(HOUR_MS);
      await renderApp({ member, device, path: '/account/delete' });
      await press('Delete my account');
      await fillField('Password', password);
      await press('Delete permanently');
    }

    it('keeps the account after a wrong password', async () => {
      const member = await createMember();

      await submitPassword(member, 'wrong-password');

      await waitForText('Password is incorrect');
      expect(await readDocument(`users/${member.uid}`)).toBeDefined();
    });

    it('deletes the account after the correct password', async () => {
      const member = await createMember();

      await submitPassword(member, member.password);

      await waitForText('Your account is deleted');
      expect(await readDocument(`users/${member.uid}`)).toBeUndefined();
    });
  });

  describe('on a second phone', () => {
    it('signs out and clears the running app', async () => {
      const member = await createMember();
      const { storage } = await renderApp({ member });

      await callFunction(member, 'deleteAccount', {});

      await findControl('Sign in');
      await waitFor(() => expect(storage.findKeys(member.uid)).toEqual([]));
    });

    it('signs out and clears at the next start', async () => {
      const member = await createMember();
      await createChild(member.uid);
      const { storage, connectivity } = await renderApp({ member });
      await waitFor(() => expect(storage.findKeys('Haru')).not.toEqual([]));
      connectivity.setOnline(false);
      await callFunction(member, 'deleteAccount', {});

      connectivity.setOnline(true);
      await restartApp();

      await findControl('Sign in');
      await waitFor(() => expect(storage.findKeys(member.uid)).toEqual([]));
    });
  });
});
