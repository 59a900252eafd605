import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/log/entryForm';
import { hasName, splitNames } from '@/domain/log/names';
import { useEntriesOfType } from '@/hooks/log/useLogEntries';

import { NameField } from './NameField';

/** A milestone happens once, so those that the child has reached are not suggested. */
export function MilestoneSection({ entryId }: { entryId?: string }) {
  const { t } = useTranslation();
  const childId = useWatch<EntryFormValues, 'childId'>({ name: 'childId' });
  const { entries } = useEntriesOfType(childId, 'milestone');
  const isReached = (name: string) =>
    entries.some(({ id, title }) => id !== entryId && hasName(title, name));
  return (
    <NameField
      label={t('log.editor.milestone')}
      placeholder={t('log.editor.namePlaceholder')}
      suggestions={splitNames(t('log.suggestions.milestones')).filter((name) => !isReached(name))}
    />
  );
}
