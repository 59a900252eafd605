import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, type IconName, Row } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { listSuggestedNames, splitNames } from '@/domain/log/names';
import { type Reaction, reactionSchema } from '@/domain/log/schemas';
import { useRecentEntriesOfType } from '@/hooks/health/useRecentEntriesOfType';

import { NameField } from './NameField';

const REACTION_ICONS: Record<Reaction, IconName> = {
  liked: 'emoticon-happy-outline',
  neutral: 'emoticon-neutral-outline',
  disliked: 'emoticon-sad-outline',
  symptoms: 'alert-circle-outline',
};

export function SolidsSection() {
  const { t } = useTranslation();
  const childId = useWatch<EntryFormValues, 'childId'>({ name: 'childId' });
  const { field } = useController<EntryFormValues, 'reaction'>({ name: 'reaction' });
  const { entries } = useRecentEntriesOfType(childId, 'solids');
  return (
    <>
      <NameField
        isMultiple
        label={t('log.editor.foods')}
        placeholder={t('log.editor.namesPlaceholder')}
        suggestions={listSuggestedNames(entries, splitNames(t('log.suggestions.foods')))}
      />
      <Field
        label={t('log.editor.reaction')}
        hint={field.value === 'symptoms' ? t('log.editor.symptomsHint') : undefined}
      >
        <Row flexWrap="wrap" columnGap="2">
          {reactionSchema.options.map((reaction) => (
            <Chip
              key={reaction}
              icon={REACTION_ICONS[reaction]}
              label={t(`log.reactions.${reaction}`)}
              isChecked={reaction === field.value}
              onPress={() => field.onChange(reaction === field.value ? null : reaction)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
