import { randomUUID } from 'node:crypto';

import { formatInviteCode, getInviteLink } from '@/domain/caregivers/inviteCode';

import {
  createDevice,
  fillField,
  findControl,
  press,
  pressElement,
  renderApp,
  screen,
  submitSignIn,
  waitForPath,
  waitForText,
} from '../support/app';
import { findSwitcher } from '../support/app/children';
import { createCouple, createInviteCode, readCaregiverIds } from '../support/app/family';
import { createMember } from '../support/backend';
import { createChild } from '../support/backendLog';

const JOIN_PATH = '/children/join';
const CODE_LABEL = 'Invitation code';
const UNKNOWN_CODE = '7K3M9XQ2BD4F';

async function createInvitedCouple() {
  const couple = await createCouple();
  const code = await createInviteCode(couple);
  return { ...couple, code, linkPath: `${JOIN_PATH}?code=${code}` };
}

function findFilledCode(code: string) {
  return screen.findByDisplayValue(formatInviteCode(code));
}

describe('entering a code', () => {
  it('joins with a code typed in lower case', async () => {
    const couple = await createInvitedCouple();
    await renderApp({ member: couple.partner, path: JOIN_PATH });

    await fillField(CODE_LABEL, couple.code.toLowerCase());
    await press('Join');

    await findSwitcher('Haru');
    expect(await readCaregiverIds(couple)).toEqual([couple.partner.uid]);
  });

  it('selects the shared child over the member’s own', async () => {
    const { partner, linkPath } = await createInvitedCouple();
    await createChild(partner.uid, { name: 'Aki', birthDate: '2025-01-01' });
    await renderApp({ member: partner, path: linkPath });

    await press('Join');

    expect(await findSwitcher('Haru')).toBeVisible();
  });

  it('takes the code from a pasted message', async () => {
    const { clipboard } = await renderApp({ member: await createMember(), path: JOIN_PATH });
    await clipboard.writeText(`Join us!\n\n${getInviteLink(UNKNOWN_CODE)}`);

    await press('Paste');

    expect(await findFilledCode(UNKNOWN_CODE)).toBeVisible();
  });

  it('says when the clipboard holds no code', async () => {
    await renderApp({ member: await createMember(), path: JOIN_PATH });

    await press('Paste');

    expect(await screen.findByText(/^There’s no code on the clipboard/)).toBeVisible();
  });

  it('refuses a partial code without using up an attempt', async () => {
    const { connectivity } = await renderApp({ member: await createMember(), path: JOIN_PATH });

    await fillField(CODE_LABEL, '7K3M-9X');
    await press('Join');

    await waitForText(/^That isn’t a whole code/);
    expect(connectivity.getCallCount('acceptCaregiverInvite')).toBe(0);
  });

  it('keeps an unknown code in the field beside its refusal', async () => {
    await renderApp({ member: await createMember(), path: `${JOIN_PATH}?code=${UNKNOWN_CODE}` });

    await press('Join');

    await waitForText(/^This code is wrong, used or expired/);
    expect(await findFilledCode(UNKNOWN_CODE)).toBeVisible();
  });

  it('refuses the owner’s own code', async () => {
    const { owner, linkPath } = await createInvitedCouple();
    await renderApp({ member: owner, path: linkPath });

    await press('Join');

    expect(await screen.findByText('You already have this child.')).toBeVisible();
  });

  it('sends one request for a double tap', async () => {
    const { partner, linkPath } = await createInvitedCouple();
    const { connectivity } = await renderApp({ member: partner, path: linkPath });
    const button = await findControl('Join');

    pressElement(button);
    pressElement(button);

    await findSwitcher('Haru');
    expect(connectivity.getCallCount('acceptCaregiverInvite')).toBe(1);
  });
});

describe('an invite link', () => {
  it('fills in the code without joining', async () => {
    const { partner, code, linkPath } = await createInvitedCouple();

    const { connectivity } = await renderApp({ member: partner, path: linkPath });

    await findFilledCode(code);
    expect(connectivity.getCallCount('acceptCaregiverInvite')).toBe(0);
  });

  it('keeps the code while a guest signs in', async () => {
    const { partner, code, linkPath } = await createInvitedCouple();
    await renderApp({ path: linkPath });

    await submitSignIn(partner);

    expect(await findFilledCode(code)).toBeVisible();
  });

  it('keeps the code while a guest creates an account', async () => {
    await renderApp({ path: `${JOIN_PATH}?code=${UNKNOWN_CODE}` });
    await waitForPath('/sign-in');
    await press('Join');

    await fillField('E-mail', `${randomUUID()}@example.com`);
    await fillField('Password', 'test-password');
    await fillField('Nickname', 'Ken');
    await press('Prefecture: Choose');
    await press('Hokkaido', 'radio');
    await press(/^I agree/, 'checkbox');
    await press('Create account');

    expect(await findFilledCode(UNKNOWN_CODE)).toBeVisible();
  });

  it('leaves the child out of the sign-up form', async () => {
    await renderApp({ path: `${JOIN_PATH}?code=${UNKNOWN_CODE}` });
    await waitForPath('/sign-in');

    await press('Join');

    await findControl('Create account');
    expect(screen.queryByText('Your baby')).toBeNull();
  });
});

describe('scanning', () => {
  async function openCamera(device = createDevice()) {
    await renderApp({ member: await createMember(), path: JOIN_PATH, device });
    await press('Scan QR', 'tab');
    return device;
  }

  it('fills in the code without joining', async () => {
    const { camera, connectivity } = await openCamera();

    await camera.emitQrCode(getInviteLink(UNKNOWN_CODE), 3);

    await findFilledCode(UNKNOWN_CODE);
    expect(connectivity.getCallCount('acceptCaregiverInvite')).toBe(0);
  });

  it('says that another QR code is not an invitation', async () => {
    const { camera } = await openCamera();

    await camera.emitQrCode('490731265884');

    expect(await screen.findByText(/^This isn’t an invitation/)).toBeVisible();
  });

  it('offers the system settings when the camera is denied', async () => {
    const { openSystemSettings } = await openCamera(createDevice({ cameraPermission: 'denied' }));

    await press('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('offers typing when the camera fails', async () => {
    const { camera } = await openCamera();
    await camera.emitError();

    await press('Type the code');

    expect(await screen.findByLabelText(CODE_LABEL)).toBeVisible();
  });

  it('opens Join from the sticker scanner', async () => {
    const { camera } = await renderApp({ member: await createMember(), path: '/scan' });

    await camera.emitQrCode(getInviteLink(UNKNOWN_CODE), 3);

    expect(await findFilledCode(UNKNOWN_CODE)).toBeVisible();
  });
});

it.each(['/', '/log', '/children', '/children/new'])(
  'offers Join with a code on %s to a member without a child',
  async (path) => {
    await renderApp({ member: await createMember(), path });

    await press(/^Join with a code/);

    await waitForPath(JOIN_PATH);
  },
);
