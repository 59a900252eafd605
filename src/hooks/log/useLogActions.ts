import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { getChangedFields } from '@/domain/log/entryForm';
import {
  type EntryDraft,
  type EntryFields,
  entryFieldsSchema,
  type LogEntry,
} from '@/domain/log/schemas';
import { isSleepOverdue } from '@/domain/log/sleep';
import { getLocalDate } from '@/domain/time/calendar';
import { useToast } from '@/hooks/common/useToast';

import { useEntryText } from './useEntryText';

type Undo = () => Promise<unknown>;

export function openEntryEditor({ type, id, childId, startAt }: LogEntry): void {
  router.navigate({
    pathname: '/entry/[type]',
    params: { type, entryId: id, childId, date: getLocalDate(startAt) },
  });
}

/** Changes to the log. Each shows a toast with Undo or its error, and resolves to true once stored. */
export function useLogActions() {
  const { t } = useTranslation();
  const { care, services } = useRuntime();
  const { showSuccess, showFailure } = useToast();
  const { getSavedText } = useEntryText();

  async function applyChange(message: string, change: () => Promise<Undo>): Promise<boolean> {
    try {
      const undo = await change();
      showSuccess(message, { label: t('log.undo'), onPress: () => void undo().catch(showFailure) });
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  }

  function addEntry(draft: EntryDraft, entryId?: string): Promise<boolean> {
    return applyChange(getSavedText(draft, services.clock.getNow()), async () => {
      const entry = await care.addEntry(draft, entryId);
      return () => care.deleteEntry(entry);
    });
  }

  function updateEntry(
    entry: LogEntry,
    changes: Partial<EntryFields>,
    message: string = t('log.changesSaved'),
  ): Promise<boolean> {
    return applyChange(message, async () => {
      const updated = await care.updateEntry(entry, changes);
      return () =>
        care.updateEntry(updated, getChangedFields(updated, entryFieldsSchema.parse(entry)));
    });
  }

  function deleteEntry(entry: LogEntry): Promise<boolean> {
    return applyChange(t('log.deleted', { type: t(`log.types.${entry.type}`) }), async () => {
      await care.deleteEntry(entry);
      return () => care.restoreEntry(entry);
    });
  }

  /** Starts a sleep or ends `openSleep`. An overdue one opens the editor, which asks for its end. */
  async function toggleSleep(childId: string, openSleep: LogEntry | null): Promise<boolean> {
    const now = services.clock.getNow();
    if (!openSleep) return addEntry({ childId, type: 'sleep', startAt: now });
    if (!isSleepOverdue(openSleep, now)) {
      return updateEntry(
        openSleep,
        { endAt: Math.max(now, openSleep.startAt) },
        t('log.sleepEnded'),
      );
    }
    openEntryEditor(openSleep);
    return false;
  }

  return { addEntry, updateEntry, deleteEntry, toggleSleep };
}
