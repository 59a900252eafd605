import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Column, FormTextField, Row } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { hasName, toggleName } from '@/domain/log/names';

const COLLAPSED_SUGGESTION_COUNT = 6;
const MAX_SUGGESTION_COUNT = 40;

interface NameFieldProps {
  label: string;
  placeholder: string;
  suggestions: string[];
  /** A suggestion is added to the names already there, instead of replacing them. */
  isMultiple?: boolean;
}

/** The entry's `title`, with suggestions that save typing. */
export function NameField({ suggestions, isMultiple = false, ...field }: NameFieldProps) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<EntryFormValues>();
  const title = useWatch<EntryFormValues, 'title'>({ name: 'title' });
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? MAX_SUGGESTION_COUNT : COLLAPSED_SUGGESTION_COUNT;

  function selectName(name: string): void {
    const nextTitle = isMultiple ? toggleName(title, name, t('log.editor.nameSeparator')) : name;
    setValue('title', nextTitle, { shouldDirty: true, shouldValidate: nextTitle !== '' });
  }

  return (
    <Column gap="1">
      <FormTextField<EntryFormValues> name="title" {...field} />
      <Row flexWrap="wrap" columnGap="2">
        {suggestions.slice(0, visibleCount).map((name) => (
          <Column key={name} maxWidth="100%">
            <Chip
              isMultiple={isMultiple}
              label={name}
              isChecked={hasName(title, name)}
              onPress={() => selectName(name)}
            />
          </Column>
        ))}
        {!isExpanded && suggestions.length > visibleCount && (
          <Button
            variant="plain"
            label={t('log.editor.moreSuggestions')}
            paddingHorizontal="1"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Column>
  );
}
