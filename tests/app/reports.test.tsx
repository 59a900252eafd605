import { HOUR_MS } from '@/domain/time/durations';

import {
  createDevice,
  findControl,
  press,
  pressElement,
  renderApp,
  screen,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { getDateFromToday, pickDate } from '../support/app/children';
import { createMember } from '../support/backend';
import { createChild, createEntries } from '../support/backendLog';

const PRINT = 'Print or save as PDF';
const getDate = (daysAgo) => getDateFromToday(-1 - daysAgo);
const parseTime = (time, daysAgo = 0) => new Date(`${getDate(daysAgo)}T${time}`).getTime();
const createMilk = (time, daysAgo, amountMl) => ({
  type: 'milk',
  startAt: parseTime(time, daysAgo),
  amountMl,
});
const createWeight = (daysAgo, weightKg) => ({
  type: 'weight',
  startAt: parseTime('10:00', daysAgo),
  weightKg,
});
const NIGHT = {
  type: 'sleep',
  startAt: parseTime('20:00', 1),
  endAt: parseTime('20:00', 1) + 10 * HOUR_MS,
};

/** At 15:00, with a child who is 400 days old. */
async function openApp(path, entries, name = 'Hana') {
  const member = await createMember();
  const child = await createChild(member.uid, { name, birthDate: getDate(400) });
  await createEntries(member.uid, child.id, entries);
  const device = createDevice();
  device.clock.setNow(parseTime('15:00'));
  return renderApp({ member, path, device });
}

async function findEnabledPrintButton() {
  await waitFor(() => expect(screen.getByRole('button', { name: PRINT })).toBeEnabled());
  return findControl(PRINT);
}

async function printReport(device) {
  pressElement(await findEnabledPrintButton());
  await waitFor(() => expect(device.printHtml).toHaveBeenCalled());
  return device.printHtml.mock.calls[0][0];
}

describe('Records', () => {
  it('opens the growth chart from the latest weight', async () => {
    await openApp('/records', [createWeight(300, 6.1), createWeight(3, 9.4)]);

    await press(/9\.4 kg/);

    await waitForPath('/growth');
  });

  it('shares today’s totals and entries as text', async () => {
    const { shareText } = await openApp('/records', [
      NIGHT,
      createMilk('09:00', 1, 200),
      { ...createMilk('07:00', 0, 120), note: 'Spat up\r\n\r\na little' },
      { type: 'diaper', startAt: parseTime('08:30'), diaperKind: 'both' },
    ]);

    await press(/Share today’s summary/);

    await waitFor(() => expect(shareText).toHaveBeenCalled());
    expect(shareText.mock.calls[0]?.[0].message.split('\n')).toEqual([
      expect.stringMatching(/^Hana’s day: /),
      '',
      'Totals up to 15:00',
      'Sleep: 6h',
      'Feeds: 1 time (Milk 120 ml)',
      'Diapers: 1 time (Wet 1 · Dirty 1)',
      '',
      'Overnight Sleep 10h (Until 6:00)',
      '7:00 Milk 120 ml',
      '  Spat up',
      '  a little',
      '8:30 Diaper (Both)',
    ]);
  });

  it('shares the time on each breast in minutes', async () => {
    const feed = { type: 'breast', startAt: parseTime('07:00'), leftSec: 468, rightSec: 300 };
    const { shareText } = await openApp('/records', [feed]);

    await press(/Share today’s summary/);

    await waitFor(() => expect(shareText).toHaveBeenCalled());
    expect(shareText.mock.calls[0]?.[0].message).toContain('7:00 Breastfeed 12m (L 7m · R 5m)');
  });

  it('says so when the share sheet fails', async () => {
    const { shareText } = await openApp('/records', []);
    shareText.mockRejectedValueOnce(new Error('No activity'));

    await press(/Share today’s summary/);

    await waitForText('Something went wrong. Please try again.');
  });
});

describe('Growth', () => {
  it('shows the change since the previous weight', async () => {
    await openApp('/growth', [createWeight(11, 9.1), createWeight(1, 9.4)]);

    await waitForText(/^\+300 g since/);

    expect(screen.getByText('About +30 g a day')).toBeVisible();
  });

  it('describes the chart from the birth on for screen readers', async () => {
    await openApp('/growth', [createWeight(400, 3.1), createWeight(1, 9.4)]);

    expect(
      await screen.findByLabelText(/2 measurements, from 3\.1 kg on .* to 9\.4 kg on/),
    ).toBeVisible();
  });

  it('lists a weight dated before the birth without charting it', async () => {
    await openApp('/growth', [createWeight(410, 2.8), createWeight(1, 9.4)]);

    await waitForText('Before the birth date, so not charted');

    expect(screen.getByLabelText(/One measurement: 9\.4 kg/)).toBeVisible();
  });

  it('opens a year-old measurement in the editor', async () => {
    await openApp('/growth', [createWeight(400, 3.1)]);

    await press(/At birth/);

    expect(await screen.findByDisplayValue('3.1')).toBeVisible();
  });

  it('offers to add the first height', async () => {
    await openApp('/growth', [createWeight(1, 9.4)]);
    await press('Height', 'tab');
    await waitForText('No height yet');

    await press('Add height');

    await waitForPath('/entry/height');
  });
});

describe('Report', () => {
  it('previews the averages of the logged days', async () => {
    await openApp('/report', [createMilk('09:00', 1, 100), createMilk('09:00', 5, 200)]);

    expect(await screen.findByLabelText('Feeds: 1 time, Milk 150 ml')).toBeVisible();
  });

  it('prints a row for each of 30 days, and marks the unlogged ones', async () => {
    const device = await openApp('/report', [createMilk('09:00', 29, 100)]);
    await press('30 days', 'tab');

    expect((await printReport(device)).match(/Not logged/g)).toHaveLength(29);
  });

  it('prints the health entries', async () => {
    const startAt = parseTime('09:00', 2);
    const device = await openApp('/report', [
      { type: 'temperature', startAt, temperatureC: 38.4 },
      { type: 'medicine', startAt, title: 'Calonal', dose: '1 sachet' },
      { type: 'vaccination', startAt, title: 'BCG' },
      { type: 'height', startAt, heightCm: 74.5 },
      { type: 'solids', startAt, title: 'Egg', reaction: 'symptoms' },
    ]);

    expect(await printReport(device)).toMatch(
      /Temperatures.*38\.4.*Calonal · 1 sachet.*BCG.*74\.5.*Egg/s,
    );
  });

  it('names the type of an imported medicine that has no other text', async () => {
    const device = await openApp('/report', [{ type: 'medicine', startAt: parseTime('09:00', 2) }]);

    expect(await printReport(device)).toMatch(/Medicines.*9:00.*>Medicine</s);
  });

  it('prints the last weight, even from before the period', async () => {
    const device = await openApp('/report', [NIGHT, createWeight(60, 9.1)]);

    expect(await printReport(device)).toMatch(/Weight on .*9\.1 kg/);
  });

  it('prints the timeline of a chosen day', async () => {
    const device = await openApp('/report', [createMilk('09:05', 1, 130)]);
    await press('1 day', 'tab');
    await press('Previous day');

    expect(await printReport(device)).toMatch(/Timeline.*9:05.*130 ml/s);
  });

  it('keeps HTML in a name, a title and a note as text', async () => {
    const entry = {
      type: 'medicine',
      startAt: parseTime('09:00'),
      title: '<img src=x>',
      note: '<script>alert(1)</script>',
    };
    const device = await openApp('/report', [entry], '</title><i>');

    const html = await printReport(device);

    expect(html).not.toMatch(/<(script|img|i)\b/);
    expect(html).toMatch(/&lt;\/title&gt;&lt;i&gt;.*&lt;img src=x&gt;.*&lt;script&gt;alert\(1\)/s);
  });

  it('says in a document made offline that entries may be missing', async () => {
    const device = await openApp('/report', [NIGHT]);
    await findEnabledPrintButton();
    device.connectivity.setOnline(false);
    await waitForText('The latest entries may be missing');

    expect(await printReport(device)).toContain('Created without a connection');
  });

  it('cannot print a day that is not on the device while offline', async () => {
    const device = await openApp('/report', [NIGHT, createMilk('09:00', 300, 100)]);
    await findEnabledPrintButton();
    device.connectivity.setOnline(false);
    await press('1 day', 'tab');

    await pickDate(/Go to a date/, getDate(300));

    await waitForText('No connection');
    expect(await findControl(PRINT)).toBeDisabled();
  });

  it('cannot print an empty period', async () => {
    await openApp('/report', []);

    await waitForText('Nothing was logged in this period');

    expect(await findControl(PRINT)).toBeDisabled();
  });

  it('opens one dialog for a double tap', async () => {
    const { printHtml } = await openApp('/report', [NIGHT]);
    const button = await findEnabledPrintButton();

    pressElement(button);
    pressElement(button);

    await findEnabledPrintButton();
    expect(printHtml).toHaveBeenCalledTimes(1);
  });

  it('shows a failure to print', async () => {
    const device = await openApp('/report', [NIGHT]);
    device.printHtml.mockRejectedValueOnce(new Error('No print service'));

    await printReport(device);

    await waitForText('Something went wrong. Please try again.');
  });
});
