import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { parseDocument } from '../../functions/src/shared/documents';
import { getAge } from '../../src/domain/children/age';
import { childSchema, type Child } from '../../src/domain/children/schemas';
import type { EntryFields } from '../../src/domain/log/schemas';
import { getLocalDate } from '../../src/domain/time/calendar';
import { writeDocuments } from './batches';
import { generateLog } from './logGenerator';
import { getSampleUid } from './members';
import type { TestLoginKey } from './samples';

export const LOGGED_DAY_COUNT = 21;

const SAMPLE_LOGS: { key: TestLoginKey; childName: string; weightKg: number }[] = [
  { key: 'hana', childName: 'Hana', weightKg: 6.8 },
  { key: 'twins', childName: 'Aoi', weightKg: 7.1 },
  { key: 'twins', childName: 'Haru', weightKg: 7.6 },
];

export async function readChildren(firestore: Firestore, uid: string): Promise<Child[]> {
  const { docs } = await firestore.collection('children').where('userId', '==', uid).get();
  return docs.map((snapshot) => parseDocument(childSchema, snapshot));
}

/** Undefined if the child was renamed or deleted in the app. */
export async function findSampleChild(firestore: Firestore, key: TestLoginKey, childName: string) {
  const children = await readChildren(firestore, getSampleUid(key));
  return children.find(({ name }) => name === childName);
}

function getEntryId({ childId, type, startAt }: EntryFields): string {
  return `${childId}-${type}-${startAt}`;
}

/** Writes each entry as if it had been synced when it ended. Repeating a call adds none. */
export function writeEntries(firestore: Firestore, uid: string, entries: EntryFields[]) {
  const documents = entries.map((entry) => {
    const savedAt = Timestamp.fromMillis(entry.endAt ?? entry.startAt);
    return {
      path: `logEntries/${getEntryId(entry)}`,
      fields: {
        ...entry,
        userId: uid,
        supersedesEntryId: null,
        isAuthorRemoved: false,
        startAt: Timestamp.fromMillis(entry.startAt),
        endAt: entry.endAt === null ? null : Timestamp.fromMillis(entry.endAt),
        updatedAt: savedAt,
        syncedAt: savedAt,
        deleted: false,
      },
    };
  });
  return writeDocuments(firestore, documents);
}

export async function seedLogs(firestore: Firestore, now: number): Promise<void> {
  for (const { key, childName, weightKg } of SAMPLE_LOGS) {
    const child = await findSampleChild(firestore, key, childName);
    // Existing development data may have been edited in the app.
    if (!child?.birthDate) continue;
    const ageMonths = getAge(child.birthDate, getLocalDate(now)).months;
    const entries = generateLog(
      { childId: child.id, seed: childName, ageMonths, weightKg, dayCount: LOGGED_DAY_COUNT },
      now,
    );
    await writeEntries(firestore, child.userId, entries);
  }
}
