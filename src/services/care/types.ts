import type { Child } from '@/domain/children/schemas';
import type { EntryDraft, EntryFields, LogEntry } from '@/domain/log/schemas';

export type ChildFields = Pick<Child, 'name' | 'birthDate' | 'dueDate' | 'sex'>;

/**
 * Changes to the signed-in member's children and logs. Each resolves once the change is stored on
 * the device and visible in the store, and rejects with `storageFailed` otherwise. None waits for
 * the network.
 */
export interface CareActions {
  /** The new child becomes the active one. */
  addChild(fields: ChildFields): Promise<Child>;
  updateChild(childId: string, changes: Partial<ChildFields>): Promise<void>;
  deleteChild(childId: string): Promise<void>;
  selectChild(childId: string): Promise<void>;
  /** Repeating a call with the same `entryId` leaves one entry. */
  addEntry(draft: EntryDraft, entryId?: string): Promise<LogEntry>;
  /** A change of `childId` deletes the entry and adds one with a new ID. */
  updateEntry(entry: LogEntry, changes: Partial<EntryFields>): Promise<LogEntry>;
  deleteEntry(entry: LogEntry): Promise<void>;
  /** Undoes `deleteEntry`. */
  restoreEntry(entry: LogEntry): Promise<void>;
  /** Sends the outbox now, refused changes included. */
  retrySync(): void;
}
