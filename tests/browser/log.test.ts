import type { Page } from 'playwright-core';

import { setDeviceOffline } from '../../dev/browser/openApp';
import { waitUntil } from '../../dev/browser/waitUntil';
import { createMember } from '../support/backend';
import { createChild, readEntries } from '../support/backendLog';
import { FLOW_TIMEOUT_MS, setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getEntryRow(page: Page, text: string) {
  return page.getByTestId('entry-row').filter({ hasText: text });
}

async function addEntry(page: Page, buttonName: string, choiceName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, choiceName).click();
  await getEntryRow(page, choiceName).waitFor();
}

/** Opens Log online, goes offline, adds a milk and a diaper entry, and reloads while offline. */
async function addEntriesOfflineAndReload() {
  const login = await createMember();
  const child = await createChild(login.uid);
  const { page } = await openApp({ path: '/log', login });
  await page.getByText('Nothing logged yet today').waitFor();

  const reconnect = await setDeviceOffline(page);
  await addEntry(page, 'Milk', '120 ml');
  await addEntry(page, 'Diaper', 'Wet');
  await page.reload();
  await getEntryRow(page, '120 ml').waitFor();
  return { page, childId: child.id, reconnect };
}

it(
  'lists entries added offline after a reload, before the server has them',
  async () => {
    const { page, childId } = await addEntriesOfflineAndReload();

    expect(await page.getByTestId('entry-row').allInnerTexts()).toEqual([
      expect.stringContaining('Wet'),
      expect.stringContaining('120 ml'),
    ]);
    expect(await readEntries(childId)).toEqual([]);
  },
  FLOW_TIMEOUT_MS,
);

it(
  'sends entries added before an offline reload once the device reconnects',
  async () => {
    const { childId, reconnect } = await addEntriesOfflineAndReload();

    await reconnect();
    await waitUntil(
      'the server has 2 entries',
      async () => (await readEntries(childId)).length >= 2,
    );

    expect(await readEntries(childId)).toMatchObject([
      { type: 'milk', amountMl: 120, deleted: false },
      { type: 'diaper', diaperKind: 'wet', deleted: false },
    ]);
  },
  FLOW_TIMEOUT_MS,
);
