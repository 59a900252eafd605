import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ENTRY_BADGES } from '@/components/log/entryAppearance';
import { goBack } from '@/components/navigation/goBack';
import {
  Button,
  DiscardGuard,
  FormBody,
  FormTextField,
  HeaderTitle,
  IconBadge,
  IconButton,
  Notice,
  Row,
  Screen,
  StackHeader,
} from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import {
  createEntryFormSchema,
  type EntryFormValues,
  getChangedFields,
  getFormValues,
} from '@/domain/log/entryForm';
import { isBackfillType } from '@/domain/log/entryTimes';
import {
  type EntryDraft,
  type EntryFields,
  entryFieldsSchema,
  type LogEntry,
} from '@/domain/log/schemas';
import { isSleepOverdue } from '@/domain/log/sleep';
import { useAction } from '@/hooks/common/useAction';
import { useLogActions } from '@/hooks/log/useLogActions';

import { EntryAuthorLine } from './EntryAuthorLine';
import { EntryDetailFields } from './EntryDetailFields';
import { EntryTimeFields } from './EntryTimeFields';
import { SiblingField } from './SiblingField';

interface EntryFormProps {
  /** Read once, when the editor opens. */
  initial: EntryDraft;
  /** The latest version of the entry being edited. Omitted for a new one. */
  entry?: LogEntry;
}

export function EntryForm({ initial, entry }: EntryFormProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { addEntry, updateEntry, deleteEntry } = useLogActions();
  const [original] = useState(() => entryFieldsSchema.parse(initial));
  const [isFinished, setIsFinished] = useState(false);
  const { type } = original;
  const form = useForm<EntryFormValues, unknown, EntryFields>({
    resolver: zodResolver(
      createEntryFormSchema(original, clock.getNow, { isStored: Boolean(entry) }),
    ),
    defaultValues: getFormValues(original),
  });

  // Leaves only after a render in which the discard guard is off.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  const finish = useAction(async (applyChange: () => Promise<boolean>) => {
    if (await applyChange()) setIsFinished(true);
  });
  const addAndReset = useAction(async (fields: EntryFields) => {
    if (!(await addEntry(fields))) return;
    form.reset(getFormValues({ ...original, childId: fields.childId, startAt: fields.startAt }));
  });
  const isBusy = finish.isBusy || addAndReset.isBusy || isFinished;

  const save = form.handleSubmit((fields) =>
    finish.run(() =>
      entry ? updateEntry(entry, getChangedFields(original, fields)) : addEntry(fields),
    ),
  );

  const header = (
    <StackHeader
      exit="close"
      center={
        <Row gap="2" justifyContent="center">
          <IconBadge {...ENTRY_BADGES[type]} size={32} />
          <HeaderTitle>{t(`log.types.${type}`)}</HeaderTitle>
        </Row>
      }
      trailing={
        entry && (
          <IconButton
            icon="trash-can-outline"
            label={t('log.editor.delete')}
            isBusy={isBusy}
            onPress={() => finish.run(() => deleteEntry(entry))}
          />
        )
      }
    />
  );

  const noteField = (
    <FormTextField<EntryFormValues>
      name="note"
      label={t(type === 'note' ? 'log.types.note' : 'log.editor.optionalNote')}
      autoFocus={type === 'note' && !entry}
      multiline
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={<Button label={t('common.save')} isBusy={isBusy} onPress={save} />}
      >
        <FormBody>
          {entry && isSleepOverdue(entry, clock.getNow()) && (
            <Notice
              tone="sleep"
              icon="clock-alert-outline"
              title={t('log.editor.overdueTitle')}
              message={t('log.editor.overdueMessage')}
            />
          )}
          {type === 'note' ? noteField : <EntryDetailFields type={type} entryId={entry?.id} />}
          <EntryTimeFields type={type} />
          <SiblingField />
          {type !== 'note' && noteField}
          {entry && <EntryAuthorLine entry={entry} />}
          {!entry && isBackfillType(type) && (
            <Button
              variant="secondary"
              icon="plus"
              label={t('log.editor.saveAndAdd')}
              isBusy={isBusy}
              onPress={form.handleSubmit((fields) => addAndReset.run(fields))}
            />
          )}
        </FormBody>
        <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isFinished} />
      </Screen>
    </FormProvider>
  );
}
