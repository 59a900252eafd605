import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '@/domain/log/entryForm';
import { listSuggestedNames, splitNames } from '@/domain/log/names';
import { useEntriesOfType } from '@/hooks/log/useLogEntries';

import { NameField } from './NameField';

export function VaccinationSection() {
  const { t } = useTranslation();
  const childId = useWatch<EntryFormValues, 'childId'>({ name: 'childId' });
  const { entries } = useEntriesOfType(childId, 'vaccination');
  return (
    <NameField
      isMultiple
      label={t('log.editor.vaccines')}
      placeholder={t('log.editor.namesPlaceholder')}
      suggestions={listSuggestedNames(entries, splitNames(t('log.suggestions.vaccines')))}
    />
  );
}
