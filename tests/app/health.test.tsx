import { addCalendarDays, addCalendarMonths, getLocalDate } from '@/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import {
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
} from '../support/app';
import { createMember } from '../support/backend';
import { createChild, createEntries, readEntries } from '../support/backendLog';

/** The app's "today" is the real yesterday, so that no test depends on the hour at which it runs. */
const TODAY = addCalendarDays(getLocalDate(Date.now()), -1);
const NOW = new Date(`${TODAY}T14:00`).getTime();
const BIRTH_DATE = addCalendarDays(TODAY, -300);
const SYRUP = { type: 'medicine', title: 'Syrup', dose: '2 ml', startAt: NOW - 3 * HOUR_MS };

/** With `partnerEntries`, the child is shared with a caregiver nicknamed Ken. */
async function openApp({ path = '/log', entries = [], partnerEntries = null } = {}) {
  const member = await createMember();
  const partner = partnerEntries && (await createMember());
  const child = await createChild(member.uid, {
    birthDate: BIRTH_DATE,
    ...(partner && {
      caregiverIds: [partner.uid],
      memberNicknames: { [member.uid]: 'Yui', [partner.uid]: 'Ken' },
    }),
  });
  if (entries.length > 0) await createEntries(member.uid, child.id, entries);
  if (partnerEntries?.length) await createEntries(partner.uid, child.id, partnerEntries);
  const device = createDevice();
  device.clock.setNow(NOW);
  await renderApp({ member, path, device });
  return { ...device, child };
}

async function openEditor(typeName, options) {
  const app = await openApp(options);
  await press('More');
  await press(typeName);
  await findControl('Save');
  return app;
}

async function waitForServerEntries(child, expectedEntries) {
  await waitFor(async () => expect(await readEntries(child.id)).toMatchObject(expectedEntries));
}

describe('the editors', () => {
  it('saves a temperature typed in full-width characters', async () => {
    const { child } = await openEditor('Temperature');

    await fillField('Temperature (°C)', '３７．５℃');
    await press('Save');

    await waitForServerEntries(child, [{ type: 'temperature', temperatureC: 37.5 }]);
  });

  it('steps from a preset temperature', async () => {
    await openEditor('Temperature');

    await press('38.0', 'radio');
    await press('0.1 °C higher');

    expect(screen.getByLabelText('Temperature (°C)')).toHaveDisplayValue('38.1');
  });

  it('names the limits of a height and keeps the input', async () => {
    await openEditor('Height');

    await fillField('Height (cm)', '625');
    await press('Save');

    await waitForText('Enter a height from 20 to 150 cm');
    expect(screen.getByLabelText('Height (cm)')).toHaveDisplayValue('625');
  });

  it('saves several foods and a reaction without typing', async () => {
    const { child } = await openEditor('Solids');

    await press('Carrot', 'checkbox');
    await press('Tofu', 'checkbox');
    await press('Liked it', 'radio');
    await press('Save');

    await waitForServerEntries(child, [{ title: 'Carrot, Tofu', reaction: 'liked' }]);
  });

  it('dates a vaccination by the month of age', async () => {
    const { child } = await openEditor('Vaccination');

    await press('BCG', 'checkbox');
    await press('At 2 months', 'radio');
    await press('Save');

    const startAt = new Date(`${addCalendarMonths(BIRTH_DATE, 2)}T14:00`).getTime();
    await waitForServerEntries(child, [{ title: 'BCG', startAt }]);
  });

  it('empties the form and keeps its date after "Save and add another"', async () => {
    await openEditor('Height');
    await press('At birth', 'radio');
    await fillField('Height (cm)', '49.5cm');

    await press('Save and add another');

    await waitForText(/^Height saved for/);
    await waitFor(() => expect(screen.getByLabelText('Height (cm)')).toHaveDisplayValue(''));
    expect(await findControl('At birth', 'radio')).toBeChecked();
  });

  it('does not suggest a milestone that the child has reached', async () => {
    const entries = [{ type: 'milestone', title: 'First smile', startAt: NOW - 250 * DAY_MS }];
    await openEditor('Milestone', { entries });

    await findControl('Crawls', 'radio');

    expect(screen.queryByText('First smile')).toBeNull();
  });

  it('edits an imported medicine that has no name', async () => {
    const { child } = await openApp({ entries: [{ type: 'medicine', startAt: NOW - HOUR_MS }] });
    await press(/Medicine/);

    await fillField('Note (optional)', 'After lunch');
    await press('Save');

    await waitForServerEntries(child, [{ title: null, note: 'After lunch' }]);
  });
});

describe('the last dose', () => {
  it('is that of the same medicine, whoever gave it', async () => {
    const entries = [{ type: 'medicine', title: 'Cream', startAt: NOW - HOUR_MS }];
    await openEditor('Medicine', { entries, partnerEntries: [SYRUP] });

    await press('Syrup', 'checkbox');

    await waitForText('Last given 3h ago');
    await waitForText(/^Syrup · 2 ml · .* · Ken$/);
  });

  it('does not fill in the amount', async () => {
    await openEditor('Medicine', { entries: [SYRUP] });

    await press('Syrup', 'checkbox');

    expect(screen.getByLabelText('Amount given (optional)')).toHaveDisplayValue('');
  });

  it('is marked as possibly outdated while a shared child is offline', async () => {
    const { connectivity } = await openEditor('Medicine', { partnerEntries: [SYRUP] });
    await waitForText('Last medicine of any kind: 3h ago');

    connectivity.setOnline(false);

    await waitForText(/^Doses logged on another phone may be missing/);
  });
});

describe('pumping', () => {
  const entries = [
    { type: 'milk', amountMl: 140, startAt: NOW - 2 * HOUR_MS },
    { type: 'pumping', amountMl: 90, startAt: NOW - HOUR_MS },
  ];

  it('is left out of the feed total', async () => {
    await openApp({ entries });

    await waitForText('90 ml');

    expect(await screen.findByLabelText('Feeds · 140 ml: 1')).toBeOnTheScreen();
  });

  it('is not offered as the last milk amount', async () => {
    await openApp({ entries });
    await waitForText('90 ml');

    pressElement(screen.getByLabelText('Milk'));

    await findControl('Same as last time (140 ml)');
  });
});

describe('quick buttons', () => {
  it('keeps a changed choice and order through an app kill', async () => {
    await openApp({ path: '/quick-buttons' });
    await press('Remove Bath');
    await press('Add Temperature');
    await press('Move Temperature up');

    await restartApp({ path: '/quick-buttons' });

    await screen.findByLabelText('Preview: Sleep, Milk, Breast, Diaper, Temp, Note, More');
  });

  it('does not add a seventh button', async () => {
    await openApp({ path: '/quick-buttons' });

    expect(await findControl('Add Weight')).toBeDisabled();
  });

  it('logs a removed type from More', async () => {
    const { child } = await openApp();
    await press('More');
    await press('Edit buttons');
    await press('Remove Diaper');
    await press('Back');
    await waitForPath('/log');

    await press('More');
    await press('Diaper');
    await press('Wet');

    await waitForServerEntries(child, [{ diaperKind: 'wet' }]);
  });
});

describe('the timeline', () => {
  const bath = { type: 'bath', startAt: NOW - HOUR_MS };

  it('names the author of each entry of a shared child', async () => {
    await openApp({ entries: [bath], partnerEntries: [SYRUP] });

    await screen.findByLabelText('Logged by: Ken');
    await screen.findByLabelText('Logged by: You');
  });

  it('names no author for a child that was never shared', async () => {
    await openApp({ entries: [bath] });

    await screen.findByTestId('entry-row');

    expect(screen.queryByLabelText(/^Logged by/)).toBeNull();
  });

  it('does not credit the owner with the entry of a former caregiver', async () => {
    await openApp({ entries: [{ ...bath, isAuthorRemoved: true }] });

    await screen.findByLabelText('Logged by: Ex-caregiver');
  });

  it('shares the summary of the day shown', async () => {
    const { shareText } = await openApp({ entries: [{ ...SYRUP, startAt: NOW - DAY_MS }] });
    await press('Previous day');

    await press('Share this day’s summary');

    await waitFor(() =>
      expect(shareText).toHaveBeenCalledWith(
        expect.objectContaining({ message: expect.stringContaining('Syrup') }),
      ),
    );
  });
});

describe('the health history', () => {
  it('lists a vaccination older than the stored months, with the age', async () => {
    const startAt = new Date(`${addCalendarMonths(BIRTH_DATE, 2)}T10:00`).getTime();
    await openApp({ path: '/health', entries: [{ type: 'vaccination', title: 'BCG', startAt }] });

    await press('Vaccines', 'tab');

    await waitForText('BCG × 1');
    await waitForText(/2 months 0 days$/);
  });

  it('takes the highest temperature from the last 24 hours only', async () => {
    const entries = [
      { type: 'temperature', temperatureC: 39.5, startAt: NOW - 25 * HOUR_MS },
      { type: 'temperature', temperatureC: 38.6, startAt: NOW - 5 * HOUR_MS },
      { type: 'temperature', temperatureC: 37, startAt: NOW - HOUR_MS },
    ];
    await openApp({ path: '/health', entries });

    await waitForText('5h ago');

    expect(screen.getAllByText('38.6 °C')).toHaveLength(2);
  });

  it('shows an entry added from its empty state', async () => {
    await openApp({ path: '/health' });
    await press('Firsts', 'tab');
    await waitForText('No milestones yet');

    await press('Add a milestone');
    await press('Rolls over', 'radio');
    await press('Save');

    await waitForPath('/health');
    await findControl(/Rolls over/);
  });
});
