import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '@/components/ui';
import type { EntryFormValues } from '@/domain/log/entryForm';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';

/** Whose entry it is. Shown only when there is a sibling to move it to. */
export function SiblingField() {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const { field } = useController<EntryFormValues, 'childId'>({ name: 'childId' });
  const bornChildren = useChildren().children.filter((child) => child.birthDate);
  if (bornChildren.length < 2) return null;

  return (
    <Field label={t('log.editor.child')}>
      <Row flexWrap="wrap" columnGap="2">
        {bornChildren.map((child) => (
          <Chip
            key={child.id}
            label={getChildName(child)}
            isChecked={child.id === field.value}
            onPress={() => field.onChange(child.id)}
          />
        ))}
      </Row>
    </Field>
  );
}
