import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import {
  chooseDate,
  fillField,
  fillJoinForm,
  fillProfile,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  submitSignIn,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { createAuthUser, createMember, EMULATOR_HOST, readProfile } from '../support/backend';

async function fetchSentEmails(): Promise<unknown> {
  const url = `http://${EMULATOR_HOST}:${TEST_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  return (await (await fetch(url)).json()).oobCodes;
}

describe('Sign in', () => {
  it('rejects a wrong password', async () => {
    const { email } = await createMember();
    await renderApp({ path: '/sign-in' });

    await submitSignIn({ email, password: 'wrong-password' });

    await waitForText('ID or password is incorrect');
  });

  it('asks for a connection while offline', async () => {
    const member = await createMember();
    const { connectivity } = await renderApp({ path: '/sign-in' });
    connectivity.setOnline(false);

    await submitSignIn(member);

    await waitForText('Connect to sign in');
  });

  it('returns to the guarded route of a deep link', async () => {
    const member = await createMember();
    await renderApp({ path: '/orders' });
    await waitForPath('/sign-in');

    await submitSignIn(member);

    await waitForText('No orders yet');
    expect(screen).toHavePathname('/orders');
  });

  it('survives an offline restart', async () => {
    const member = await createMember({ nickname: 'Yui', pointBalance: 50 });
    const { connectivity } = await renderApp({ path: '/sign-in' });
    await submitSignIn(member);
    await findControl(/^50 points/);

    connectivity.setOnline(false);
    await restartApp();

    await waitForText('Yui');
    await findControl(/^50 points/);
  });
});

describe('Join', () => {
  it('shows the error of each invalid field', async () => {
    await renderApp({ path: '/join' });
    await fillField('E-mail', 'mio');
    await fillField('Password', '1234567');

    await press('Create account');

    await waitForText('Enter an e-mail address like name@example.com');
    expect(screen.getByText('Use at least 8 characters')).toBeVisible();
    expect(screen.getByText('Enter a nickname')).toBeVisible();
    expect(screen.getByText('Choose your prefecture')).toBeVisible();
    expect(screen.getByText('Please agree to continue')).toBeVisible();
  });

  it('leads to Home with the age of the first child', async () => {
    const { clock } = await renderApp({ path: '/join' });
    await fillJoinForm();
    await press('Born', 'tab');
    await press('Birth date: Choose a date');
    chooseDate(subDays(clock.getNow(), 12));
    await fillField('Baby’s name (optional)', 'Sora');

    await press('Create account');

    await waitForText('Sora');
    expect(screen.getByText('12 days old')).toBeVisible();
    expect(screen).toHavePathname('/');
  });

  it('rejects an e-mail that has an account', async () => {
    const { email } = await createMember();
    await renderApp({ path: '/join' });
    await fillJoinForm(email);

    await press('Create account');

    await waitForText('This e-mail already has an account. Sign in instead.');
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ path: '/join' });
    await fillField('Nickname', 'Mio');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mio');
  });

  it('completes an interrupted sign-up', async () => {
    const user = await createAuthUser();
    await renderApp({ member: user });
    await waitForText('Almost there');
    await fillProfile('Mio');

    await press('Finish');

    await waitForPath('/');
    await waitForText('Mio');
    expect(await readProfile(user.uid)).toMatchObject({ nickname: 'Mio', prefecture: '01' });
  });
});

describe('Forgot password', () => {
  it('sends a reset link', async () => {
    const { email } = await createMember();
    await renderApp({ path: '/sign-in' });
    await press('Forgot password');
    await fillField('E-mail', email);

    await press('Send link');

    await waitForText('Check your inbox');
    expect(await fetchSentEmails()).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('does not reveal that an address has no account', async () => {
    await renderApp({ path: '/forgot-password' });
    await fillField('E-mail', `${randomUUID()}@example.com`);

    await press('Send link');

    await waitForText('Check your inbox');
  });
});

describe('Settings', () => {
  it('removes the member’s data from storage at sign-out', async () => {
    const member = await createMember({ child: { name: 'Haru', birthDate: '2026-09-01' } });
    const { storage } = await renderApp({ member });
    await waitFor(() => expect(storage.findKeys('Haru')).not.toEqual([]));

    await press('Settings');
    await press('Sign out');
    await press('Yes, sign out');

    await waitForPath('/');
    await findControl('Sign in');
    expect(storage.findKeys(member.uid)).toEqual([]);
  });

  it('keeps Japanese after a restart', async () => {
    await renderApp({ path: '/settings' });

    await press('日本語', 'tab');
    await restartApp();

    await waitForText('ポイントのため方');
  });

  it('reports a preference that cannot be saved', async () => {
    const { storage } = await renderApp({ path: '/settings' });
    storage.setFull(true);

    await press('Dark', 'tab');

    await waitForText(/^Couldn’t save on this phone/);
  });
});

it('leads Home from an unknown link', async () => {
  await renderApp({ path: '/no-such-page' });
  await waitForText('Rakko can’t find that page');

  await press('Go to Home');

  await waitForText('How points work');
});
