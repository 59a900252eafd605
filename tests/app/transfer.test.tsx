import { getLocalDayStart } from '@/domain/time/calendar';
import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

import { createPiyoLogDays, formatPiyoLogExport } from '../../dev/seed/piyoLog';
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
import { getDateFromToday } from '../support/app/children';
import { createMember } from '../support/backend';
import { createChild, createEntries, readEntries } from '../support/backendLog';

const DAY_TEXT = formatPiyoLogExport(createPiyoLogDays(getDateFromToday(-1), 1), 'Haru');

async function openScreen(path: string, entries = []) {
  const member = await createMember();
  const child = await createChild(member.uid, { birthDate: getDateFromToday(-400) });
  await createEntries(member.uid, child.id, entries);
  return { child, device: await renderApp({ member, path }) };
}

async function paste(device, text: string) {
  await device.clipboard.writeText(text);
  await press('Paste');
}

async function openPreview(text = DAY_TEXT) {
  const { child, device } = await openScreen('/import');
  await paste(device, text);
  return { child, device };
}

async function importDay(text = DAY_TEXT) {
  const { child, device } = await openPreview(text);
  await press('Import 10 entries');
  await waitForText('10 entries imported');
  return { child, device };
}

async function countLiveEntries(childId: string): Promise<number> {
  return (await readEntries(childId)).filter(({ deleted }) => !deleted).length;
}

describe('import', () => {
  it('sends a guest to Sign in', async () => {
    await renderApp({ path: '/import' });

    await waitForPath('/sign-in');
  });

  it('previews the counts and the skipped lines, and saves nothing', async () => {
    const { child } = await openPreview();

    await findControl('Import 10 entries');

    expect(screen.getByLabelText('Diaper, 3')).toBeOnTheScreen();
    expect(screen.getByText(/^Line 18 · No wake-up here/)).toBeOnTheScreen();
    expect(await countLiveEntries(child.id)).toBe(0);
  });

  it('goes back from the preview to the paste step', async () => {
    await openPreview();
    await findControl('Import 10 entries');

    await press('Back');

    expect(await findControl('Paste')).toBeVisible();
  });

  it('names the cause for other text', async () => {
    await openPreview('Buy milk');

    await waitForText('That isn’t a PiyoLog export');
  });

  it("warns when the export has another child's name", async () => {
    await openPreview(DAY_TEXT.replace('Haru', 'Riku'));

    await waitForText('This export is for “Riku”');
  });

  it('shows imported entries in the Log', async () => {
    const lines = ['00:00   さんぽ   公園まで'];
    await openPreview(formatPiyoLogExport([{ date: getDateFromToday(0), lines }], 'Haru'));
    await press('Import 1 entry');

    await press('Open the Log');

    await waitForText(/さんぽ 公園まで/);
  });

  it('offers nothing to import for the same text again', async () => {
    const { device } = await importDay();
    await press('Import another month');

    await paste(device, DAY_TEXT);

    await waitForText('10 entries were imported before');
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('says why it is disabled offline', async () => {
    const { device } = await openPreview();
    await findControl('Import 10 entries');

    device.connectivity.setOnline(false);

    await waitForText('Importing needs a connection.');
    expect(await findControl('Import 10 entries')).toBeDisabled();
  });

  it('finishes on a retry after a lost response', async () => {
    const { child, device } = await openPreview();
    const responseDropped = device.connectivity.dropNextResponse('importEntries');
    await press('Import 10 entries');
    await responseDropped;
    device.clock.advance(NETWORK_TIMEOUT_MS);
    await waitForText(/^The connection dropped/);

    await press('Import 10 entries');

    await waitForText('10 entries imported');
    expect(await countLiveEntries(child.id)).toBe(10);
  });

  it('undoes an import from its result', async () => {
    const { child } = await importDay();

    await press('Undo this import');
    await press('Remove the entries');

    await waitForText('Import undone');
    expect(await countLiveEntries(child.id)).toBe(0);
  });

  it('undoes an import after a restart, from the recent imports', async () => {
    const { child } = await importDay();
    await restartApp({ path: '/import' });

    await press(/^Undo the import of/);
    await press('Remove the entries');

    await waitFor(() => expect(screen.queryByText('Your recent imports')).not.toBeOnTheScreen());
    expect(await countLiveEntries(child.id)).toBe(0);
  });

  it('keeps imported days older than the stored months off the device', async () => {
    const oldDay = { date: getDateFromToday(-300), lines: ['09:00   さんぽ   old walk'] };
    const newDay = { date: getDateFromToday(-1), lines: ['09:00   さんぽ   new walk'] };
    const { device } = await openPreview(formatPiyoLogExport([oldDay, newDay], 'Haru'));

    await press('Import 2 entries');

    await waitFor(() => expect(device.storage.findKeys('new walk')).toHaveLength(1));
    expect(device.storage.findKeys('old walk')).toEqual([]);
  });
});

describe('export', () => {
  const createNote = (daysAgo: number, note: string) => ({
    type: 'note',
    note,
    startAt: getLocalDayStart(getDateFromToday(-daysAgo)),
  });

  async function waitForSharedText(device, shareIndex = 0): Promise<string> {
    await waitFor(() => expect(device.shareText).toHaveBeenCalledTimes(shareIndex + 1));
    return device.shareText.mock.calls[shareIndex][0].message;
  }

  it('shares the whole log, with old entries and without deleted ones', async () => {
    const { device } = await openScreen('/export', [
      createNote(300, '=1+1'),
      createNote(0, '<b>today</b>'),
      { ...createNote(1, 'deleted'), deleted: true },
    ]);

    await press('Share the whole log');

    expect((await waitForSharedText(device)).trim().split('\r\n')).toEqual([
      expect.stringMatching(/^type,startAt,/),
      expect.stringMatching(/^note,.*,"'=1\+1"$/),
      expect.stringMatching(/^note,.*,<b>today<\/b>$/),
    ]);
  });

  it('shares a month that exceeds one share in parts', async () => {
    const notes = Array.from({ length: 100 }, () => createNote(0, 'a'.repeat(1000)));
    const { device } = await openScreen('/export', notes);

    await press(/^[A-Z][a-z]+ \d{4}$/);
    await press('Share part 1 of 2');
    const firstText = await waitForSharedText(device);
    await press('Share part 2 of 2');

    expect(`${firstText}${await waitForSharedText(device, 1)}`.match(/^note,/gm)).toHaveLength(100);
  });

  it('says that an empty log has nothing to export', async () => {
    await openScreen('/export');

    await waitForText('Nothing to export yet');
  });

  it('offers no export offline, where it could be incomplete', async () => {
    const { device } = await openScreen('/export', [createNote(300, 'old')]);
    await findControl('Share the whole log');
    device.connectivity.setOnline(false);

    await restartApp({ path: '/export' });

    await waitForText('No connection');
    expect(screen.queryByRole('button', { name: 'Share the whole log' })).toBeNull();
  });
});
