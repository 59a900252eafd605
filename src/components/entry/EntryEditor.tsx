import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { ListSkeleton, QueryFallback, Screen, ScrollBody, StackHeader } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { moveToDate } from '@/domain/log/entryTimes';
import type { EntryType } from '@/domain/log/schemas';
import { useChildren } from '@/hooks/children/useChildren';
import { useLogEntries } from '@/hooks/log/useLogEntries';

import { EntryForm } from './EntryForm';

export function EditorFallback({ children }: { children: ReactNode }) {
  return (
    <Screen header={<StackHeader exit="close" />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

/** A new entry for the active child: now, or at this time of day on `date`. */
export function NewEntryEditor({ type, date }: { type: EntryType; date?: string }) {
  const { clock } = useServices();
  const { activeChild } = useChildren();
  if (!activeChild?.birthDate) {
    return (
      <Screen header={<StackHeader exit="close" />}>
        <BornChildGate feature="log">{() => null}</BornChildGate>
      </Screen>
    );
  }
  const startAt = date ? moveToDate(clock.getNow(), date) : clock.getNow();
  return <EntryForm initial={{ type, childId: activeChild.id, startAt }} />;
}

interface StoredEntryEditorProps {
  childId: string;
  date: string;
  entryId: string;
}

export function StoredEntryEditor({ childId, date, entryId }: StoredEntryEditorProps) {
  const { t } = useTranslation();
  const { children, isLoaded } = useChildren();
  const isChildUnknown = isLoaded && !children.some(({ id }) => id === childId);
  const { entries, status, retry } = useLogEntries(childId, date, date);
  const liveEntry = entries.find(({ id }) => id === entryId);
  // The form stays when the entry leaves this day, as it does when it is moved or deleted.
  const [entry, setEntry] = useState(liveEntry);
  if (liveEntry && liveEntry !== entry) setEntry(liveEntry);

  if (entry) return <EntryForm initial={entry} entry={entry} />;
  return (
    <EditorFallback>
      {status === 'ready' || isChildUnknown ? (
        <NotFoundState title={t('log.editor.notFound')} />
      ) : (
        <QueryFallback
          query={{ isError: status === 'error', refetch: retry }}
          skeleton={<ListSkeleton rowCount={3} />}
        />
      )}
    </EditorFallback>
  );
}
