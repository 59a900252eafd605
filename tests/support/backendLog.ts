import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore/lite';

import { type Child, childSchema } from '../../src/domain/children/schemas';
import { type EntryDraft, type LogEntry, logEntrySchema } from '../../src/domain/log/schemas';
import { compareByStart } from '../../src/domain/sync/days';
import { readMatchingDocuments, writeDocument, writeDocuments } from './backend';

export { readChildren } from './backend';

/** Without a date in `fields`, the child was born on 2026-08-31. */
export async function createChild(uid: string, fields: Partial<Child> = {}): Promise<Child> {
  const { id, ...child } = childSchema.parse({
    id: randomUUID(),
    userId: uid,
    name: 'Haru',
    birthDate: fields.dueDate ? null : '2026-08-31',
    isActive: true,
    updatedAt: Date.now(),
    ...fields,
  });
  await writeDocument(`children/${id}`, { ...child, updatedAt: new Date(child.updatedAt) });
  return { id, ...child };
}

/** Writes entries as another device would have. */
export async function createEntries(
  uid: string,
  childId: string,
  drafts: (Omit<EntryDraft, 'childId'> & Partial<LogEntry>)[],
): Promise<LogEntry[]> {
  const defaults = { userId: uid, childId, updatedAt: Date.now(), deleted: false };
  const entries = drafts.map((draft) =>
    logEntrySchema.parse({ id: randomUUID(), ...defaults, ...draft }),
  );
  await writeDocuments(
    entries.map(({ id, ...entry }) => ({
      path: `logEntries/${id}`,
      fields: {
        ...entry,
        startAt: new Date(entry.startAt),
        endAt: entry.endAt === null ? null : new Date(entry.endAt),
        updatedAt: new Date(entry.updatedAt),
        syncedAt: serverTimestamp(),
      },
    })),
  );
  return entries;
}

/** By `startAt`, tombstones included. */
export async function readEntries(childId: string): Promise<LogEntry[]> {
  const documents = await readMatchingDocuments('logEntries', 'childId', childId);
  return logEntrySchema.array().parse(documents).sort(compareByStart);
}
