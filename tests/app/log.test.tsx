import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import {
  chooseDate,
  createDevice,
  fillField,
  findControl,
  press,
  pressElement,
  renderApp,
  restartApp,
  screen,
  waitFor,
  waitForPath,
  waitForText,
  within,
} from '../support/app';
import { createMember } from '../support/backend';
import { createChild, createEntries, readEntries } from '../support/backendLog';

/** The app's "today" is the real yesterday, so that no test depends on the hour at which it runs. */
const TODAY = addCalendarDays(getLocalDate(Date.now()), -1);
const BIRTH_DATE = addCalendarDays(TODAY, -120);
const parseTime = (time) => new Date(`${TODAY}T${time}`).getTime();

async function openApp({ entries = [], path = '/log', time = '14:00' } = {}) {
  const member = await createMember();
  const child = await createChild(member.uid, { name: 'Hana', birthDate: BIRTH_DATE });
  await createEntries(member.uid, child.id, entries);
  const device = createDevice();
  device.clock.setNow(parseTime(time));
  await renderApp({ member, path, device });
  await findControl(/^Milk/);
  return { ...device, member, child };
}

async function waitForServerEntries(child, expectedEntries) {
  await waitFor(async () => {
    const entries = await readEntries(child.id);
    expect(entries.filter((entry) => !entry.deleted)).toMatchObject(expectedEntries);
  });
}

function findRow(...texts) {
  return waitFor(() => {
    const rows = screen.getAllByTestId('entry-row');
    const row = rows.find((element) => texts.every((text) => within(element).queryByText(text)));
    if (!row) throw new Error(`No entry row has texts=${texts}`);
    return row;
  });
}

async function logMilk() {
  await press(/^Milk/);
  await press('120 ml');
}

it('check 10: milk logged offline is visible at once and reaches the server later', async () => {
  const { connectivity, child } = await openApp();
  connectivity.setOnline(false);

  await logMilk();
  await findRow('14:00', 'Milk', '120 ml');
  expect(await readEntries(child.id)).toEqual([]);
  connectivity.setOnline(true);

  await waitForServerEntries(child, [{ type: 'milk', amountMl: 120 }]);
});

describe('Home', () => {
  it('logs a diaper in two taps', async () => {
    await openApp({ path: '/' });

    await press(/^Diaper/);
    await press('Wet');

    await findControl(/^Diaper, Wet\sjust now/);
  });

  it('starts a sleep with one tap and ends it with one', async () => {
    const { clock, child } = await openApp({ path: '/' });

    await press(/^Sleep/);
    await waitForText('Sleep started');
    clock.advance(50 * MINUTE_MS);
    await press(/^Wake, Asleep\s50m/);

    await waitForServerEntries(child, [{ type: 'sleep', endAt: expect.anything() }]);
  });

  it('shows the time awake and the last feed', async () => {
    const entries = [
      { type: 'sleep', startAt: parseTime('12:00'), endAt: parseTime('13:10') },
      { type: 'milk', startAt: parseTime('11:50'), amountMl: 140 },
    ];
    await openApp({ entries, path: '/' });

    await findControl(/^Sleep, Awake\s50m/);
    await findControl(/^Milk, 140 ml\s2h 10m ago/);
  });

  it('asks for the end of a sleep that has been open for 16 hours', async () => {
    await openApp({
      entries: [{ type: 'sleep', startAt: parseTime('14:00') - 17 * HOUR_MS }],
      path: '/',
    });

    await press('Wake, Add the wake-up time');

    await waitForText('When did this sleep end?');
  });
});

describe('quick buttons', () => {
  it('removes a saved entry with Undo', async () => {
    await openApp();
    await press('Bath');

    await press('Undo');

    await waitForText('Nothing logged yet today');
  });

  it('saves once for a double tap', async () => {
    await openApp();

    await Promise.all([press('Bath'), press('Bath')]);

    await waitForText('Bath saved');
    expect(screen.getAllByTestId('entry-row')).toHaveLength(1);
  });

  it('shows an error and no entry when storage is full', async () => {
    const { storage } = await openApp();
    await waitForText('Nothing logged yet today');
    storage.setFull(true);

    await press('Bath');

    await waitForText(/Couldn’t save on this phone/);
    expect(screen.queryByText('Bath saved')).toBeNull();
    expect(screen.queryByTestId('entry-row')).toBeNull();
  });

  it('keeps an entry saved offline through an app kill', async () => {
    const { connectivity } = await openApp();
    connectivity.setOnline(false);
    await logMilk();
    await waitForText('Milk 120 ml saved');

    await restartApp({ path: '/log' });

    await findRow('Milk', '120 ml');
  });
});

describe('days', () => {
  const overnightSleep = {
    type: 'sleep',
    startAt: parseTime('21:30') - DAY_MS,
    endAt: parseTime('06:15'),
  };

  it('shows each day its part of a sleep across midnight', async () => {
    await openApp({ entries: [overnightSleep] });
    await screen.findByLabelText('Sleep: 6h 15m');

    await press('Previous day');

    await screen.findByLabelText('Sleep: 2h 30m');
  });

  it('goes to the previous day on a swipe to the right', async () => {
    await openApp();

    act(() => fireGestureHandler(getByGestureTestId('day-swipe'), [{ translationX: 120 }]));

    await waitForText(/^Yesterday/);
  });

  it('loads a day older than the stored months', async () => {
    const startAt = parseTime('09:00') - 250 * DAY_MS;
    await openApp({ entries: [{ type: 'note', startAt, note: 'First smile' }] });

    await press(/Go to a date/);
    chooseDate(new Date(startAt));

    await waitForText('First smile');
  });

  it('moves on to the new day at midnight', async () => {
    const { clock } = await openApp({
      entries: [{ type: 'bath', startAt: parseTime('19:00') }],
      time: '23:58',
    });
    await findRow('19:00', 'Bath');

    clock.advance(3 * MINUTE_MS);

    await waitForText('Nothing logged yet today');
  });
});

describe('the editor', () => {
  const milk = { type: 'milk', startAt: parseTime('00:10'), amountMl: 120 };

  it('changes an amount', async () => {
    await openApp({ entries: [milk] });
    pressElement(await findRow('Milk'));

    await fillField('Amount (ml)', '１６０');
    await press('Save');

    await waitForPath('/log');
    await findRow('Milk', '160 ml');
  });

  it('sets a recent entry to 15 minutes ago with one tap', async () => {
    const { child } = await openApp({ entries: [milk], time: '00:40' });
    pressElement(await findRow('Milk'));

    await press('15m ago');
    await press('Save');

    await waitForServerEntries(child, [{ startAt: parseTime('00:25') }]);
  });

  it('takes 23:50 set at 00:20 as yesterday', async () => {
    const { child } = await openApp({ entries: [milk], time: '00:20' });
    pressElement(await findRow('Milk'));

    await press('Time: 0:10');
    chooseDate(new Date(parseTime('23:50')));
    await press('Save');

    await waitForServerEntries(child, [{ startAt: parseTime('23:50') - DAY_MS }]);
  });

  it('saves a weight typed in grams', async () => {
    await openApp();
    await press('More');
    await press('Weight');

    await fillField('Weight (kg or g)', '3240');
    await press('Save');

    await findRow('Weight', '3.24 kg');
  });

  it('names the limit of an amount and keeps the input', async () => {
    await openApp({ entries: [milk] });
    pressElement(await findRow('Milk'));

    await fillField('Amount (ml)', '1200');
    await press('Save');

    await waitForText('Enter a whole number from 1 to 1,000 ml');
    expect(screen.getByLabelText('Amount (ml)')).toHaveDisplayValue('1200');
  });

  it('asks before discarding typed text', async () => {
    await openApp();
    await press('Note');
    await fillField('Note', 'Rolled over');

    await press('Close');

    await waitForText('Discard what you entered?');
  });

  it('brings a deleted entry back with Undo', async () => {
    await openApp({ entries: [milk] });
    pressElement(await findRow('Milk'));
    await press('Delete entry');
    await waitForText('Nothing logged yet today');

    await press('Undo');

    await findRow('Milk', '120 ml');
  });

  it('moves an entry to a sibling', async () => {
    const { member, child } = await openApp({ entries: [milk] });
    const sibling = await createChild(member.uid, {
      name: 'Sora',
      birthDate: BIRTH_DATE,
      isActive: false,
    });
    pressElement(await findRow('Milk'));

    await press('Sora', 'radio');
    await press('Save');

    await waitForServerEntries(sibling, [{ amountMl: 120 }]);
    await waitForServerEntries(child, []);
  });
});
