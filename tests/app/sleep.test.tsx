import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { createDevice, findControl, renderApp, screen, waitForText } from '../support/app';
import { createMemberWithTwins } from '../support/app/children';
import { createMember } from '../support/backend';
import { createChild, createEntries } from '../support/backendLog';

const TODAY = addCalendarDays(getLocalDate(Date.now()), -1);
const parseTime = (time, daysAgo = 0) => new Date(`${TODAY}T${time}`).getTime() - daysAgo * DAY_MS;

function createSleep(startAt, durationMs) {
  return { type: 'sleep', startAt, endAt: startAt + durationMs };
}

/** For each bedtime, latest day first: a 10-hour night and naps at 9:00 and 13:00. */
function createDays(bedtimes) {
  return bedtimes.flatMap((bedtime, index) => [
    createSleep(parseTime('09:00', index + 1), 90 * MINUTE_MS),
    createSleep(parseTime('13:00', index + 1), 2 * HOUR_MS),
    createSleep(parseTime(bedtime, index + 1), 10 * HOUR_MS),
  ]);
}

const REGULAR_WEEK = createDays(['20:00', '20:30', '20:10', '20:15', '20:20', '20:05', '20:25']);

async function openApp({ entries = [], path = '/sleep', time = '12:00', ageDays = 150 }) {
  const member = await createMember();
  const birthDate = addCalendarDays(TODAY, -ageDays);
  const child = await createChild(member.uid, { name: 'Hana', birthDate });
  await createEntries(member.uid, child.id, entries);
  const device = createDevice();
  device.clock.setNow(parseTime(time));
  return renderApp({ member, path, device });
}

it('check 9: bedtimes from 20:00 to 20:30 predict a bedtime between them', async () => {
  await openApp({ entries: REGULAR_WEEK });

  await waitForText('Predicted bedtime');

  expect(screen.getByText('20:15')).toBeVisible();
});

it('describes each day of the chart for screen readers', async () => {
  await openApp({ entries: REGULAR_WEEK });

  expect(await screen.findAllByLabelText(/night sleep .*, naps 3h 30m/)).toHaveLength(6);
});

it('quotes the spread in the advice for irregular bedtimes', async () => {
  await openApp({ entries: createDays(['19:30', '21:30', '20:00', '20:30']) });

  await waitForText('Keep a consistent bedtime');

  expect(screen.getByText(/varied by 2h/)).toBeVisible();
});

it('says that irregular sleep is normal under 3 months', async () => {
  await openApp({ entries: REGULAR_WEEK, ageDays: 50 });

  await waitForText('Irregular sleep is normal at this age');
});

it('shows progress toward 3 logged days', async () => {
  await openApp({ entries: [createSleep(parseTime('13:00', 1), HOUR_MS)] });

  await waitForText('1 of 3 days logged');
});

it('names the twin that it shows, with the age in days in the first month', async () => {
  const { member } = await createMemberWithTwins();

  await renderApp({ member, path: '/sleep' });

  expect(await findControl('Haru, 10 days old. Switch child')).toBeVisible();
});

it('is locked before birth', async () => {
  const member = await createMember();
  await createChild(member.uid, { dueDate: addCalendarDays(TODAY, 60) });
  await renderApp({ member, path: '/sleep' });

  await waitForText('Available after your baby arrives');
});

describe('Home', () => {
  const entries = [...REGULAR_WEEK, createSleep(parseTime('09:00'), 90 * MINUTE_MS)];

  it('shows the next nap', async () => {
    await openApp({ entries, path: '/', time: '10:45' });

    await waitForText('Next nap around 13:00');
  });

  it('drops a nap that is long past', async () => {
    const { clock } = await openApp({ entries, path: '/', time: '10:45' });
    await waitForText(/Next nap/);

    clock.setNow(parseTime('17:00'));

    await findControl('Bedtime around 20:15');
    expect(screen.queryByText(/Next nap/)).toBeNull();
  });
});
