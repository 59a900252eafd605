import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { listSuggestedNames } from '@/domain/log/names';
import { useRecentEntriesOfType } from '@/hooks/health/useRecentEntriesOfType';

import { LastDoseNotice } from './LastDoseNotice';
import { NameField } from './NameField';

/** Suggests only names that the family has used, and never an amount or an interval. */
export function MedicineSection({ entryId }: { entryId?: string }) {
  const { t } = useTranslation();
  const childId = useWatch<EntryFormValues, 'childId'>({ name: 'childId' });
  const { entries, status } = useRecentEntriesOfType(childId, 'medicine');
  return (
    <>
      <NameField
        isMultiple
        label={t('log.editor.medicineName')}
        placeholder={t('log.editor.medicinePlaceholder')}
        suggestions={listSuggestedNames(entries)}
      />
      {entryId === undefined && (
        <LastDoseNotice childId={childId} doses={entries} status={status} />
      )}
      <FormTextField<EntryFormValues>
        name="dose"
        label={t('log.editor.dose')}
        hint={t('log.editor.doseHint')}
      />
    </>
  );
}
