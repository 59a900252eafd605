import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useServices } from '@/context/RuntimeProvider';
import type { EntryFields, EntryType } from '@/domain/log/schemas';

import { useLogActions } from './useLogActions';
import { useOpenSleep } from './useLogEntries';

/** A local save ends before the second tap of a double tap, so a busy flag would not stop it. */
const DOUBLE_TAP_MS = 400;

/** Opens the editor for a new entry, today unless `date` is given. */
export function openNewEntryEditor(type: EntryType, date?: string): void {
  router.navigate({ pathname: '/entry/[type]', params: { type, ...(date && { date }) } });
}

/** What the quick buttons do: save at once, ask one choice first, or open the editor. */
export function useQuickLog(childId: string) {
  const { clock } = useServices();
  const { addEntry, toggleSleep } = useLogActions();
  const openSleep = useOpenSleep(childId);
  const [choiceType, setChoiceType] = useState<'milk' | 'diaper' | null>(null);
  const lastSaveRef = useRef<{ type: EntryType; savedAt: number } | null>(null);

  function save(type: EntryType, fields: Partial<EntryFields> = {}): void {
    const now = clock.getNow();
    const lastSave = lastSaveRef.current;
    setChoiceType(null);
    if (lastSave?.type === type && Math.abs(now - lastSave.savedAt) < DOUBLE_TAP_MS) return;
    lastSaveRef.current = { type, savedAt: now };
    if (type === 'sleep') void toggleSleep(childId, openSleep);
    else void addEntry({ ...fields, childId, type, startAt: now });
  }

  function openEditor(type: EntryType): void {
    setChoiceType(null);
    openNewEntryEditor(type);
  }

  function start(type: EntryType): void {
    if (type === 'milk' || type === 'diaper') {
      lastSaveRef.current = null;
      setChoiceType(type);
    } else if (type === 'sleep' || type === 'breast' || type === 'bath') save(type);
    else openEditor(type);
  }

  return { openSleep, choiceType, start, save, openEditor, closeChoice: () => setChoiceType(null) };
}

export type QuickLog = ReturnType<typeof useQuickLog>;
