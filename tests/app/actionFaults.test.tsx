import { HOUR_MS } from '@/domain/time/durations';
import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

import { createPiyoLogDays, formatPiyoLogExport } from '../../dev/seed/piyoLog';
import {
  createMemberWithOrder,
  createTemporaryPrize,
  fillField,
  fillJoinForm,
  fillProfile,
  fillShippingAddress,
  findControl,
  press,
  renderApp,
  screen,
  typeSerial,
  waitForPath,
  waitForText,
} from '../support/app';
import { findSwitcher, getDateFromToday } from '../support/app/children';
import type { Device } from '../support/app/device';
import {
  createCouple,
  createFamily,
  createInviteCode,
  readCaregiverIds,
} from '../support/app/family';
import {
  failSubmission,
  injectFault,
  retryThroughFaults,
  type Submission,
  submitWithFault,
} from '../support/app/faults';
import {
  createAuthUser,
  createMember,
  createSerial,
  readDocument,
  readOrders,
  readPointBalance,
  readPointTxns,
  readProfile,
} from '../support/backend';
import { createLegacyMember } from '../support/backendLegacy';
import { readEntries } from '../support/backendLog';

async function openAsParent(path: string) {
  const { owner, child } = await createCouple();
  return { device: await renderApp({ member: owner, path }), uid: owner.uid, childId: child.id };
}

describe('a retry, after a backend that is down, stalls and loses the response,', () => {
  it('signs in', async () => {
    const { email, password } = await createMember({ pointBalance: 50 });
    const device = await renderApp({ path: '/sign-in' });
    await fillField('E-mail or member ID', email);
    await fillField('Password', password);

    await retryThroughFaults(device, {
      requestText: 'signInWithPassword',
      buttonName: 'Sign in',
      errorText: 'Connect to sign in',
    });

    expect(await findControl(/^50 points/)).toBeVisible();
  });

  it('signs in a legacy member', async () => {
    const { memberId, password } = await createLegacyMember();
    const device = await renderApp({ path: '/sign-in' });
    await fillField('E-mail or member ID', memberId);
    await fillField('Password', password);

    await retryThroughFaults(device, {
      requestText: 'signInLegacyMember',
      buttonName: 'Sign in',
      errorText: 'Connect to sign in',
    });

    expect(await screen.findByText(/We found your membership/)).toBeVisible();
  });

  it('confirms a deletion with the password', async () => {
    const member = await createMember();
    const device = await renderApp({ member, path: '/account/delete' });
    device.clock.advance(HOUR_MS);
    await press('Delete my account');
    await fillField('Password', member.password);

    await retryThroughFaults(device, {
      requestText: 'signInWithPassword',
      buttonName: 'Delete permanently',
      errorText: 'Connect to delete your account',
    });

    expect(await screen.findByText('Your account is deleted')).toBeVisible();
  });

  it('creates the account', async () => {
    const device = await renderApp({ path: '/join' });
    await fillJoinForm();

    await retryThroughFaults(device, {
      requestText: 'accounts:signUp',
      buttonName: 'Create account',
      errorText: 'Connect to join',
    });

    await waitForPath('/');
    expect(await screen.findByText('Mio')).toBeVisible();
  });

  it('sends the link that resets the password', async () => {
    const { email } = await createAuthUser();
    const device = await renderApp({ path: '/forgot-password' });
    await fillField('E-mail', email);

    await retryThroughFaults(device, {
      requestText: 'sendOobCode',
      buttonName: 'Send link',
      errorText: 'Connect to reset your password',
    });

    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });

  it('credits a typed serial once', async () => {
    const { code } = await createSerial({ points: 10 });
    const { device, uid } = await openAsParent('/scan');
    await typeSerial(code);

    await retryThroughFaults(device, {
      requestText: 'registerSerial',
      buttonName: 'Register',
      errorText: 'Connect to register points',
    });

    await waitForText('+10 points');
    expect(await readPointTxns(uid)).toHaveLength(1);
  });

  it('places one order', async () => {
    const member = await createMember({ pointBalance: 200 });
    const prize = await createTemporaryPrize({ cost: 80 });
    const device = await renderApp({ member, path: `/exchange/${prize.id}` });
    await fillShippingAddress();

    await retryThroughFaults(device, {
      requestText: 'placeOrder',
      buttonName: 'Confirm exchange',
      errorText: 'Connect to exchange prizes',
    });

    await findControl('Cancel order');
    expect(await readOrders(member.uid)).toHaveLength(1);
  });

  it('shows an invitation', async () => {
    const { owner, familyPath } = await createCouple();
    const device = await renderApp({ member: owner, path: familyPath });

    await retryThroughFaults(device, {
      requestText: 'createCaregiverInvite',
      buttonName: 'Invite someone',
      errorText: 'Connect to manage invitations',
    });

    expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  });

  it('cancels an invitation', async () => {
    const { owner, familyPath } = await createCouple();
    const device = await renderApp({ member: owner, path: familyPath });
    await press('Invite someone');

    await retryThroughFaults(device, {
      requestText: 'cancelCaregiverInvite',
      buttonName: 'Cancel invitation',
      errorText: 'Connect to manage invitations',
    });

    expect(await findControl('Invite someone')).toBeVisible();
  });

  it('joins with the code that an earlier attempt used up', async () => {
    const couple = await createCouple();
    const path = `/children/join?code=${await createInviteCode(couple)}`;
    const device = await renderApp({ member: couple.partner, path });

    await retryThroughFaults(device, {
      requestText: 'acceptCaregiverInvite',
      buttonName: 'Join',
      errorText: 'Connect to join',
    });

    await findSwitcher('Haru');
    expect(await readCaregiverIds(couple)).toEqual([couple.partner.uid]);
  });

  it('removes the caregiver', async () => {
    const { owner, familyPath } = await createFamily();
    const device = await renderApp({ member: owner, path: familyPath });
    await press('Remove Ken');

    await retryThroughFaults(device, {
      requestText: 'removeCaregiver',
      buttonName: 'Remove access',
      errorText: 'Connect to remove someone',
    });

    expect(await screen.findByText('Ken no longer has access')).toBeVisible();
  });

  it('saves the count of diapers', async () => {
    const { device, uid } = await openAsParent('/diapers');
    await press('Enter');
    await fillField('Diapers at home', '17');

    await retryThroughFaults(device, {
      requestText: '"remainingCount"',
      buttonName: 'Save',
      errorText: /^Adjusting needs a connection/,
    });

    await waitForText(/^About 17 left/);
    expect(await readDocument(`diaperStocks/${uid}`)).toMatchObject({ remainingCount: 17 });
  });

  it('adds the heart to the map', async () => {
    const { device, uid } = await openAsParent('/map');
    await press('Add my heart');

    await retryThroughFaults(device, {
      requestText: 'updatePresence',
      buttonName: 'Share my area',
      errorText: 'Connect to change this',
    });

    await waitForText('Thank you for adding your heart');
    expect((await readProfile(uid)).mapVisible).toBe(true);
  });

  describe('for an import,', () => {
    async function openPreview() {
      const app = await openAsParent('/import');
      const days = createPiyoLogDays(getDateFromToday(-1), 1);
      await app.device.clipboard.writeText(formatPiyoLogExport(days, 'Haru'));
      await press('Paste');
      return app;
    }

    it('adds each entry once', async () => {
      const { device, childId } = await openPreview();

      await retryThroughFaults(device, {
        requestText: 'importEntries',
        buttonName: 'Import 10 entries',
        errorText: /^The connection dropped/,
      });

      await waitForText('10 entries imported');
      expect(await readEntries(childId)).toHaveLength(10);
    });

    it('undoes it', async () => {
      const { device, childId } = await openPreview();
      await press('Import 10 entries');
      await press('Undo this import');

      await retryThroughFaults(device, {
        requestText: 'undoImport',
        buttonName: 'Remove the entries',
        errorText: /^Undoing needs a connection/,
      });

      await waitForText('Import undone');
      expect((await readEntries(childId)).filter(({ deleted }) => !deleted)).toEqual([]);
    });
  });
});

describe('a retry that loses its response, after a backend that is down and stalls,', () => {
  /** The screen learns of these results from a listener or a refresh. */
  async function retryWithoutResponse(device: Device, submission: Submission) {
    await failSubmission(device, ['down', 'stall'], submission);
    await submitWithFault(device, 'lostResponse', submission);
  }

  it('cancels the order and refunds it once', async () => {
    const { member, orderId } = await createMemberWithOrder();
    const device = await renderApp({ member, path: `/orders/${orderId}` });
    await press('Cancel order');

    await retryWithoutResponse(device, {
      requestText: 'cancelOrder',
      buttonName: 'Yes, cancel it',
      errorText: 'Connect to cancel this order',
    });

    await waitForText('Cancelled');
    expect(await readPointBalance(member.uid)).toBe(100);
  });

  it('leaves the shared log', async () => {
    const { partner, familyPath } = await createFamily();
    const device = await renderApp({ member: partner, path: familyPath });
    await press('Leave this log');

    await retryWithoutResponse(device, {
      requestText: 'removeCaregiver',
      buttonName: 'Sync and leave',
      errorText: /^Connect to leave/,
    });

    expect(await screen.findByText('This profile isn’t available')).toBeVisible();
  });

  it('deletes the account', async () => {
    const device = await renderApp({ member: await createMember(), path: '/account/delete' });
    await press('Delete my account');

    await retryWithoutResponse(device, {
      requestText: 'deleteAccount',
      buttonName: 'Delete permanently',
      errorText: 'Connect to delete your account',
    });

    expect(await screen.findByText('Your account is deleted')).toBeVisible();
  });
});

it.each(['down', 'stall'] as const)(
  'saves the profile on a retry after fault=%s',
  async (fault) => {
    const { device, uid } = await openAsParent('/account/profile');
    await fillField('Nickname', 'Mikan');
    await failSubmission(device, [fault], {
      requestText: 'Mikan',
      buttonName: 'Save',
      errorText: 'Connect to change this',
    });

    await press('Save');

    await waitForPath('/settings');
    expect((await readProfile(uid)).nickname).toBe('Mikan');
  },
);

it('completes the profile on a retry, after a backend that is down and stalls', async () => {
  const device = await renderApp({ member: await createAuthUser() });
  await fillProfile('Mio');
  await failSubmission(device, ['down', 'stall'], {
    requestText: 'completeSignUp',
    buttonName: 'Finish',
    errorText: 'Connect to join',
  });

  await press('Finish');

  await waitForPath('/');
  expect(await screen.findByText('Mio')).toBeVisible();
});

it('offers an import although the check for duplicates stalls', async () => {
  const { device } = await openAsParent('/import');
  const days = createPiyoLogDays(getDateFromToday(-1), 1);
  await device.clipboard.writeText(formatPiyoLogExport(days, 'Haru'));
  const request = injectFault(device, 'stall', 'previewImport');
  await press('Paste');
  await request;

  device.clock.advance(NETWORK_TIMEOUT_MS);

  await waitForText('We couldn’t check for earlier imports');
  expect(await findControl('Import 10 entries')).toBeEnabled();
});
