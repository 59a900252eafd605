import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@/domain/time/durations';

import {
  fillField,
  press,
  renderApp,
  restartApp,
  screen,
  submitSignIn,
  waitForPath,
  waitForText,
} from '../support/app';
import { callFunction } from '../support/backendCallables';
import { createLegacyMember } from '../support/backendLegacy';

interface LegacyLogin {
  memberId: string;
  password: string;
}

async function signIn({ memberId, password }: LegacyLogin) {
  const device = await renderApp({ path: '/sign-in' });
  await submitSignIn({ email: memberId, password });
  return device;
}

async function signInAndComplete(login: LegacyLogin) {
  const device = await signIn(login);
  await fillField('Nickname', 'Mio');
  await press('Prefecture: Choose');
  await press('Hokkaido', 'radio');
  await press('I agree to the terms and the privacy policy', 'checkbox');
  await press('Finish');
  return device;
}

describe('Legacy sign-in', () => {
  it("shows a program member's carried-over balance, then Home", async () => {
    await signInAndComplete(await createLegacyMember({ pointBalance: 1280 }));

    await waitForText('Points carried over');
    await waitForText('1,280');
    await press('Get started');

    await waitForPath('/');
  });

  it("accepts a partner member's e-mail as the ID", async () => {
    const memberId = `${randomUUID()}@example.com`;

    await signIn(await createLegacyMember({ source: 'partner', memberId }));

    await waitForText(/We found your membership/);
  });

  it('rejects a wrong password', async () => {
    const { memberId } = await createLegacyMember();

    await signIn({ memberId, password: 'wrong-password' });

    await waitForText('ID or password is incorrect');
  });

  it('asks to wait after 5 wrong passwords', async () => {
    const member = await createLegacyMember();
    for (let index = 0; index < 5; index += 1) {
      await callFunction(null, 'signInLegacyMember', { memberId: member.memberId, password: 'x' });
    }

    await signIn(member);

    await waitForText(/Too many attempts/);
  });

  it('has help on Forgot password', async () => {
    await renderApp({ path: '/forgot-password' });

    expect(await screen.findByText(/Contact us with your ID/)).toBeVisible();
  });
});

describe('A legacy member', () => {
  it('sees the member ID in Settings', async () => {
    const member = await createLegacyMember({ pointBalance: 0 });
    await signInAndComplete(member);
    await waitForPath('/');

    await restartApp({ path: '/settings' });

    await waitForText(new RegExp(`Member ID: ${member.memberId}`));
  });

  it('deletes the account with the legacy password', async () => {
    const member = await createLegacyMember();
    const { clock } = await signInAndComplete(member);
    await press('Get started');
    await restartApp({ path: '/account/delete' });
    clock.advance(HOUR_MS);

    await press('Delete my account');
    await fillField('Password', member.password);
    await press('Delete permanently');

    await waitForText('Your account is deleted');
  });
});
