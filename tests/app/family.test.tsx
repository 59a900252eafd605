import { getInviteLink, parseInviteCode } from '@/domain/caregivers/inviteCode';
import { INVITE_LIFETIME_MS, MAX_CAREGIVER_COUNT } from '@/domain/caregivers/schemas';
import { MINUTE_MS } from '@/domain/time/durations';

import {
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { findSwitcher, getDateFromToday } from '../support/app/children';
import { type Couple, createCouple, createFamily, readCaregiverIds } from '../support/app/family';
import { createMember, createProduct, updateDocument } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { addCaregiver } from '../support/backendCaregivers';
import { createChild, readEntries } from '../support/backendLog';

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;
const REVOKED_TITLE = 'Haru’s log is no longer shared with you';

async function findShownCode(): Promise<string> {
  const code = parseInviteCode((await screen.findByText(CODE_PATTERN)).props.children);
  if (!code) throw new Error('The screen shows no invite code');
  return code;
}

async function openInvite() {
  const couple = await createCouple();
  const device = await renderApp({ member: couple.owner, path: couple.familyPath });
  await press('Invite someone');
  return { ...couple, device, code: await findShownCode() };
}

async function acceptInvite({ partner }: Couple, code: string) {
  return (await callFunction(partner, 'acceptCaregiverInvite', { code })).outcome;
}

function revokePartner({ owner, partner, child }: Couple) {
  return callFunction(owner, 'removeCaregiver', { childId: child.id, caregiverId: partner.uid });
}

/** Opens the caregiver's Home, and starts a sleep offline. */
async function queueEntryOffline(family: Couple) {
  const device = await renderApp({ member: family.partner });
  await findSwitcher('Haru');
  device.connectivity.setOnline(false);
  await press(/^Sleep/);
  await findControl('Changes waiting to sync');
  return device;
}

describe('inviting', () => {
  it('shows a code that the partner can use', async () => {
    const invite = await openInvite();

    expect(await acceptInvite(invite, invite.code)).toBe('success');
  });

  it('replaces the code with the partner once they have joined', async () => {
    const invite = await openInvite();

    await acceptInvite(invite, invite.code);

    await waitForText('Ken has joined');
    expect(await findControl('Remove Ken')).toBeVisible();
    expect(screen.queryByText(CODE_PATTERN)).toBeNull();
  });

  it('withdraws the code when a caregiver is removed', async () => {
    const family = await createFamily();
    await renderApp({ member: family.owner, path: family.familyPath });
    await press('Invite someone');
    await findShownCode();

    await press('Remove Ken');
    await press('Remove access');
    await waitForText('Ken no longer has access');

    expect(screen.queryByText(CODE_PATTERN)).toBeNull();
  });

  it('copies the code', async () => {
    const { device, code } = await openInvite();

    await press('Copy');

    await waitForText('Code copied');
    expect(parseInviteCode(await device.clipboard.readText())).toBe(code);
  });

  it('sends the link through the share sheet', async () => {
    const { device, code } = await openInvite();

    await press('Send');

    await waitFor(() =>
      expect(device.shareText.mock.lastCall?.[0].message).toContain(getInviteLink(code)),
    );
  });

  it('shows the same code after a restart', async () => {
    const { code, familyPath } = await openInvite();

    await restartApp({ path: familyPath });

    expect(await findShownCode()).toBe(code);
  });

  it('invalidates a cancelled code', async () => {
    const invite = await openInvite();

    await press('Cancel invitation');

    await findControl('Invite someone');
    expect(await acceptInvite(invite, invite.code)).toBe('inviteInvalid');
  });

  it('invalidates a replaced code', async () => {
    const invite = await openInvite();

    await press('New code');

    await waitForText(/^New code made/);
    expect(await acceptInvite(invite, invite.code)).toBe('inviteInvalid');
  });

  it('hides an expired code', async () => {
    const { device } = await openInvite();

    device.clock.advance(INVITE_LIFETIME_MS + MINUTE_MS);

    await waitForText('The code has expired');
    expect(screen.queryByText(CODE_PATTERN)).toBeNull();
  });

  it('asks for a connection offline', async () => {
    const { owner, familyPath } = await createCouple();
    const { connectivity } = await renderApp({ member: owner, path: familyPath });
    await findControl('Invite someone');
    connectivity.setOnline(false);

    await press('Invite someone');

    expect(await screen.findByText('Connect to manage invitations')).toBeVisible();
  });

  it('offers no invite at the caregiver limit', async () => {
    const { owner, child, familyPath } = await createCouple();
    const caregiverIds = Array.from({ length: MAX_CAREGIVER_COUNT }, (_, index) => `uid-${index}`);
    await updateDocument(`children/${child.id}`, { caregiverIds });

    await renderApp({ member: owner, path: familyPath });

    await waitForText(`Shared with ${MAX_CAREGIVER_COUNT} people`);
    expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
  });
});

describe('the owner', () => {
  it('revokes a caregiver after a confirmation', async () => {
    const family = await createFamily();
    await renderApp({ member: family.owner, path: family.familyPath });

    await press('Remove Ken');
    await press('Remove access');

    await waitForText('Ken no longer has access');
    expect(await readCaregiverIds(family)).toEqual([]);
  });

  it('is told that deleting the child takes it from the caregivers', async () => {
    const { owner, child } = await createFamily();
    await renderApp({ member: owner, path: `/children/${child.id}` });

    await press('Delete this profile');

    expect(await screen.findByText(/^Ken will lose this profile and log too/)).toBeVisible();
  });

  it('is told that deleting the account ends the caregivers’ access', async () => {
    const { owner } = await createFamily();

    await renderApp({ member: owner, path: '/account/delete' });

    expect(await screen.findByText(/^The log for Haru is deleted for everyone/)).toBeVisible();
  });
});

describe('a caregiver', () => {
  it('sees whose child it is in the list', async () => {
    const { partner } = await createFamily();

    await renderApp({ member: partner, path: '/children' });

    expect(await findControl(/^Haru, .*Shared by Hana$/, 'radio')).toBeVisible();
  });

  it('sees the details without a way to change them', async () => {
    const { partner, child } = await createFamily();

    await renderApp({ member: partner, path: `/children/${child.id}` });

    await waitForText('Only Hana can change these details.');
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  it('is told before birth that the owner enters the birth date', async () => {
    const { partner } = await createFamily({ dueDate: getDateFromToday(60) });

    await renderApp({ member: partner, path: '/log' });

    await waitForText('The log opens here once Hana enters the birth date.');
    expect(screen.queryByRole('button', { name: 'Enter birth date' })).toBeNull();
  });

  it('can neither invite nor remove anyone', async () => {
    const { partner, child, familyPath } = await createFamily();
    await addCaregiver(child.id, (await createMember({ nickname: 'Yui' })).uid);

    await renderApp({ member: partner, path: familyPath });

    await waitForText('Yui');
    expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
  });

  it('is told that deleting the account leaves the entries with the owner', async () => {
    const { partner } = await createFamily();

    await renderApp({ member: partner, path: '/account/delete' });

    await waitForText('They stay with the child’s owner, without your name.');
    expect(screen.queryByText('1 child’s profile')).toBeNull();
  });
});

describe('leaving', () => {
  it('ends access and returns Home without a notice', async () => {
    const family = await createFamily();
    await renderApp({ member: family.partner, path: family.familyPath });

    await press('Leave this log');
    await press('Sync and leave');

    await waitForPath('/');
    await findControl('Add your baby');
    expect(await readCaregiverIds(family)).toEqual([]);
    expect(screen.queryByText(REVOKED_TITLE)).toBeNull();
  });

  it('keeps an entry that was saved offline', async () => {
    const family = await createFamily();
    const { connectivity } = await queueEntryOffline(family);
    await restartApp({ path: family.familyPath });
    await press('Leave this log');

    connectivity.setOnline(true);
    await press('Sync and leave');

    await waitForText('You’ve left the shared log');
    expect(await readEntries(family.child.id)).toMatchObject([{ type: 'sleep' }]);
  });

  it('is refused offline', async () => {
    const family = await createFamily();
    const { connectivity } = await renderApp({ member: family.partner, path: family.familyPath });
    await press('Leave this log');
    connectivity.setOnline(false);

    await press('Sync and leave');

    await waitForText('Connect to leave. Your entries have to sync first.');
    expect(await readCaregiverIds(family)).toEqual([family.partner.uid]);
  });
});

describe('a caregiver’s Diapers screen', () => {
  it('recommends a size without reading the owner’s packs', async () => {
    await createProduct({ category: 'diaper' });
    const { partner } = await createFamily();

    await renderApp({ member: partner, path: '/diapers' });

    expect(await screen.findByText(/^Recommended for Haru/)).toBeVisible();
  });
});

describe('a revoked caregiver', () => {
  async function revokeWithUnsyncedEntry() {
    const family = await createFamily();
    const device = await queueEntryOffline(family);
    await revokePartner(family);
    device.connectivity.setOnline(true);
    await waitForText(REVOKED_TITLE);
    return device;
  }

  it('dismisses the notice with one tap when everything had synced', async () => {
    const family = await createFamily();
    await renderApp({ member: family.partner });
    await findSwitcher('Haru');
    await revokePartner(family);

    await press('Dismiss');

    await waitFor(() => expect(screen.queryByText(REVOKED_TITLE)).not.toBeOnTheScreen());
  });

  it('is told on the Log that access has ended', async () => {
    const family = await createFamily();
    await createChild(family.partner.uid, { name: 'Aki' });
    await renderApp({ member: family.partner, path: '/log' });
    await findControl('Diaper');

    await revokePartner(family);

    expect(await screen.findByText('A log is no longer shared with you')).toBeVisible();
  });

  it('shares unsynced entries as text', async () => {
    const { shareText } = await revokeWithUnsyncedEntry();

    await press('Share as text');

    await waitFor(() =>
      expect(shareText.mock.lastCall?.[0].message).toMatch(/^Entries for Haru\n\n.+\n\d+:\d\d \w+/),
    );
  });

  it('keeps a feed that was running, to share as text', async () => {
    const family = await createFamily();
    const { clock, shareText } = await renderApp({ member: family.partner, path: '/timer' });
    await waitForText(/Haru/);
    await press(/^Left/);
    await findControl('Discard');
    await clock.advance(5 * MINUTE_MS);

    await revokePartner(family);
    await press('Back');
    await press('Share as text');

    await waitFor(() => expect(shareText.mock.lastCall?.[0].message).toContain('Breastfeed 5m'));
  });

  it('is asked before unsynced entries are deleted', async () => {
    await revokeWithUnsyncedEntry();

    await press('Dismiss');
    await waitForText('Delete this entry?');
    await press('Cancel');

    expect(await findControl('Share as text')).toBeVisible();
  });

  it('is warned of unsynced entries at sign-out', async () => {
    await revokeWithUnsyncedEntry();

    await press('Settings');
    await press('Sign out');

    expect(await screen.findByText('1 entry from a shared log will be lost')).toBeVisible();
  });
});
