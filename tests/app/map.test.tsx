import { getMapCellId } from '@/domain/map/mesh';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';
import { LAUNCH_REFRESH_DELAY_MS } from '@/services/map';

import {
  createDevice,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  waitFor,
  waitForPath,
  waitForText,
  within,
} from '../support/app';
import { createMember, readDocument, readProfile, updateDocument } from '../support/backend';
import { callFunction } from '../support/backendCallables';
import { createChild } from '../support/backendLog';

const TOKYO_STATION_CELL_ID = '5339461';
const NAHA = { latitude: 26.21, longitude: 127.68 };
const OKINAWA_HEART = /^Around Okinawa: \d+ families$/;

/** A member in Tokyo whose child is in the band of 24 months and over. */
async function createParent({ mapVisible = false } = {}) {
  const member = await createMember();
  await createChild(member.uid, { birthDate: addCalendarDays(getLocalDate(Date.now()), -900) });
  await updateDocument(`users/${member.uid}`, { mapVisible });
  return member;
}

async function createVisibleParent(cellId = TOKYO_STATION_CELL_ID) {
  const member = await createParent({ mapVisible: true });
  await callFunction(member, 'updatePresence', { cellId });
  return member;
}

const readPresence = (uid) => readDocument(`mapPresence/${uid}`);

describe('with 3 families in Naha', () => {
  beforeAll(async () => {
    const cellId = getMapCellId(NAHA.latitude, NAHA.longitude);
    await Promise.all([1, 2, 3].map(() => createVisibleParent(cellId)));
  });

  it('shows a guest the count of a tapped heart in the chosen band', async () => {
    await renderApp({ path: '/map' });
    await press(/^24/, 'radio');
    await press(/^Okinawa/);

    await press(OKINAWA_HEART);

    const map = await screen.findByTestId('map-canvas');
    expect(await within(map).findByText(/^\d+ families$/)).toBeOnTheScreen();
  });

  it('centers on the prefecture when the location is denied', async () => {
    const member = await createParent();
    await updateDocument(`users/${member.uid}`, { prefecture: '47' });

    await renderApp({
      member,
      path: '/map',
      device: createDevice({ locationPermission: 'denied' }),
    });

    await findControl('Open phone settings');
    expect(await screen.findAllByRole('button', { name: OKINAWA_HEART })).not.toHaveLength(0);
    expect(screen.queryByRole('button', { name: /^Around Tokyo/ })).toBeNull();
  });

  it('shows the stored counts offline', async () => {
    const device = await renderApp({ member: await createParent(), path: '/map' });
    await waitForText('24+ months');
    await findControl(/^Okinawa/);

    device.connectivity.setOnline(false);
    await restartApp({ path: '/map' });

    expect(await findControl(/^Okinawa/)).toBeOnTheScreen();
  });
});

describe('visibility', () => {
  it('does not ask a guest for the location', async () => {
    const { location } = await renderApp({ path: '/map' });

    await findControl('Sign in to add yours');

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('sends a guest to Sign in', async () => {
    await renderApp({ path: '/map' });

    await press('Sign in to add yours');

    await waitForPath('/sign-in');
  });

  it('shares the cell after the opt-in', async () => {
    const member = await createParent();
    await renderApp({ member, path: '/map' });

    await press('Add my heart');
    await press('Share my area');

    await waitForText('Thank you for adding your heart');
    expect(await readPresence(member.uid)).toMatchObject({ cellId: TOKYO_STATION_CELL_ID });
  });

  it('does not opt in outside Japan', async () => {
    const member = await createParent();
    const device = createDevice({ position: { latitude: 21.31, longitude: -157.86 } });
    await renderApp({ member, path: '/map', device });
    await waitForText('You seem to be outside Japan');

    await press('Add my heart');
    await press('Share my area');

    await waitFor(() =>
      expect(screen.getAllByText('You seem to be outside Japan')).toHaveLength(2),
    );
    expect((await readProfile(member.uid)).mapVisible).toBe(false);
  });

  it('removes the presence after the opt-out', async () => {
    const member = await createVisibleParent();
    await renderApp({ member, path: '/map' });

    await press('Remove my heart');

    await waitFor(async () => expect(await readPresence(member.uid)).toBeFalsy());
  });
});

describe('refresh', () => {
  async function launchAndRefresh() {
    const member = await createParent({ mapVisible: true });
    const device = createDevice({ locationPermission: 'granted' });
    await renderApp({ member, device });
    device.clock.advance(LAUNCH_REFRESH_DELAY_MS);
    await waitFor(async () =>
      expect(await device.storage.getAllKeys()).toContainEqual(
        expect.stringMatching(/mapPresenceSentAt$/),
      ),
    );
    return { member, device };
  }

  it('refreshes the presence shortly after launch', async () => {
    const { member } = await launchAndRefresh();

    expect(await readPresence(member.uid)).toMatchObject({ cellId: TOKYO_STATION_CELL_ID });
  });

  it('does not refresh again within the hour', async () => {
    const { device } = await launchAndRefresh();

    await restartApp({ path: '/map' });

    await waitForText('Your heart is on the map');
    expect(device.connectivity.getCallCount('updatePresence')).toBe(1);
  });

  it('refreshes when the map opens after an hour', async () => {
    const { device } = await launchAndRefresh();
    device.clock.advance(HOUR_MS);

    await restartApp({ path: '/map' });

    await waitFor(() => expect(device.connectivity.getCallCount('updatePresence')).toBe(2));
  });
});
