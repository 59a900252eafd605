import { parseISO } from 'date-fns/parseISO';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { entryFieldsSchema } from '../../src/domain/log/schemas';
import { addCalendarDays, getLocalDate } from '../../src/domain/time/calendar';
import { DAY_MS } from '../../src/domain/time/durations';
import { LOGGED_DAY_COUNT, readChildren, writeEntries } from './logs';
import { getSampleUid } from './members';

/** Brings the generated 4 changes a day to the 6 to 8 of a 4-month-old. */
const EXTRA_CHANGE_TIMES = ['15:40', '19:55', '08:20', '11:35'];
const EXTRA_CHANGE_COUNTS = [3, 4, 3, 2, 4];

export async function writeStockAnchor(
  firestore: Firestore,
  uid: string,
  remainingCount: number,
  countedAt: number,
): Promise<void> {
  const fields = { userId: uid, remainingCount, countedAt: Timestamp.fromMillis(countedAt) };
  await firestore.doc(`diaperStocks/${uid}`).set(fields);
}

async function addExtraChanges(firestore: Firestore, uid: string, now: number): Promise<void> {
  const [child] = await readChildren(firestore, uid);
  if (!child) return;
  const startTimes = Array.from({ length: LOGGED_DAY_COUNT + 1 }, (_, daysAgo) => {
    const date = addCalendarDays(getLocalDate(now), -daysAgo);
    const changeCount = EXTRA_CHANGE_COUNTS[daysAgo % EXTRA_CHANGE_COUNTS.length];
    return EXTRA_CHANGE_TIMES.slice(0, changeCount).map((time) =>
      parseISO(`${date}T${time}`).getTime(),
    );
  });
  const entries = startTimes
    .flat()
    .filter((startAt) => startAt <= now)
    .map((startAt) =>
      entryFieldsSchema.parse({ childId: child.id, type: 'diaper', diaperKind: 'wet', startAt }),
    );
  await writeEntries(firestore, uid, entries);
}

/** `hana` has about 5 days of diapers, and `twins` few enough for the note on Home. */
export async function seedDiapers(firestore: Firestore, now: number): Promise<void> {
  await addExtraChanges(firestore, getSampleUid('hana'), now);
  await writeStockAnchor(firestore, getSampleUid('hana'), 9, now - 13 * DAY_MS);
  await writeStockAnchor(firestore, getSampleUid('twins'), 30, now - DAY_MS);
}
