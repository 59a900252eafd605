import { randomUUID } from 'node:crypto';

import { getDay, STORED_DAY_COUNT } from '@/domain/sync/days';
import { addCalendarDays, getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/durations';

import {
  fillField,
  findControl,
  press,
  renderApp,
  restartApp,
  screen,
  waitFor,
  waitForPath,
  waitForText,
} from '../support/app';
import { createMember, createProduct, readDocument, writeDocument } from '../support/backend';
import { createChild, createEntries } from '../support/backendLog';

const TODAY = getLocalDate(Date.now());
const getInstant = (daysAgo, hour = 0) =>
  getLocalDayStart(addCalendarDays(TODAY, -daysAgo)) + hour * HOUR_MS;

/** 8 wet changes on each day. */
function createChanges(daysAgoList) {
  return daysAgoList.flatMap((daysAgo) =>
    Array.from({ length: 8 }, (_, index) => ({
      type: 'diaper',
      diaperKind: 'wet',
      startAt: getInstant(daysAgo, index + 1),
    })),
  );
}

/** Each pack is size M for 6 to 11 kg, with 62 pieces, unless it says otherwise. */
async function createHousehold({ entries = [], packs = [{ daysAgo: 3 }] } = {}) {
  const member = await createMember();
  const child = await createChild(member.uid, {
    name: 'Hana',
    birthDate: addCalendarDays(TODAY, -135),
  });
  await createEntries(member.uid, child.id, entries);
  for (const { daysAgo, ...fields } of packs) {
    await writeDocument(`pointTxns/${randomUUID()}`, {
      userId: member.uid,
      delta: 10,
      kind: 'earn',
      product: await createProduct(fields),
      createdAt: new Date(getInstant(daysAgo)),
    });
  }
  return member;
}

async function openDiapers(options) {
  const member = await createHousehold(options);
  return { member, device: await renderApp({ member, path: '/diapers' }) };
}

/** Until then, the device cannot know that its stored days are complete. */
async function waitForBackfill({ storage }) {
  const progressText = `"firstCompleteDay":${getDay(Date.now()) - STORED_DAY_COUNT}`;
  await waitFor(() => expect(storage.findKeys(progressText)).toHaveLength(1));
}

it('gives the weight as the reason for the recommended size', async () => {
  await openDiapers({ entries: [{ type: 'weight', weightKg: 6.8, startAt: getInstant(1) }] });

  await waitForText(/6\.8 kg/);

  expect(screen.getByText('Size M · 6–11 kg')).toBeVisible();
});

it('opens the weight editor from the prompt for a missing weight', async () => {
  await openDiapers();

  await press('Log weight');

  await waitForPath('/entry/weight');
});

it('counts the changes of every child against the packs', async () => {
  const member = await createHousehold({ entries: createChanges([3, 2]) });
  const sibling = await createChild(member.uid, { isActive: false });
  await createEntries(member.uid, sibling.id, createChanges([1]));

  await renderApp({ member, path: '/diapers' });

  await waitForText('About 38 left · 4 days');
});

it('leaves goods out of the registered packs', async () => {
  await openDiapers({ packs: [{ daysAgo: 1 }, { daysAgo: 2, category: 'goods', name: 'Wipes' }] });

  await waitForText('Size M · 62 diapers');

  expect(screen.queryByText('Wipes')).toBeNull();
});

it('replaces the count with a manual adjustment', async () => {
  await openDiapers({ entries: createChanges([1]) });

  await press('Adjust');
  await fillField('Diapers at home', '17');
  await press('Save');

  await waitForText('About 17 left · 2 days');
});

it('rolls a history older than the stored months into the anchor', async () => {
  const { member } = await openDiapers({
    packs: [{ daysAgo: 400 }, { daysAgo: 300 }],
    entries: createChanges([399, 299, 1]),
  });

  await waitForText('About 100 left · 12 days');

  await waitFor(async () =>
    expect(await readDocument(`diaperStocks/${member.uid}`)).toMatchObject({ remainingCount: 108 }),
  );
});

it('shows the cached count offline, and why it cannot be adjusted', async () => {
  const { device } = await openDiapers({ entries: createChanges([1]) });
  await waitForText('About 54 left · 6 days');
  await waitForBackfill(device);

  device.connectivity.setOnline(false);
  await restartApp({ path: '/diapers' });

  await waitForText('About 54 left · 6 days');
  expect(await findControl('Adjust')).toBeDisabled();
  expect(screen.getByText(/Adjusting needs a connection/)).toBeVisible();
});

it('describes each of 30 days for screen readers', async () => {
  await openDiapers({ entries: createChanges([20]) });

  await press('30 days', 'tab');

  await screen.findByLabelText(/8 in total, 8 wet, 0 dirty, 0 both/);
  expect(screen.getAllByLabelText(/in total/)).toHaveLength(30);
});

it('opens Diapers from the note on Home when 3 days are left', async () => {
  await renderApp({
    member: await createHousehold({
      packs: [{ daysAgo: 4 }],
      entries: createChanges([4, 3, 2, 1]),
    }),
  });

  await press(/About 30 diapers left/);

  await waitForPath('/diapers');
});
