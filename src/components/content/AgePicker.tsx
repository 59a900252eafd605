import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column, Row, Sheet, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import type { Audience } from '@/domain/content/targeting';
import { usePickedAudience } from '@/hooks/content/useAudience';
import { useContentText } from '@/hooks/content/useContentText';

const AGE_GROUPS = [
  { unit: 'weeks', counts: [8, 12, 16, 20, 24, 28, 32, 36, 38, 40] },
  { unit: 'months', counts: Array.from({ length: 25 }, (_, months) => months) },
] as const;

interface AgeOptionProps {
  audience: Audience;
  isChecked: boolean;
  onPress(): void;
}

function AgeOption({ audience, isChecked, onPress }: AgeOptionProps) {
  const { getAgeText } = useContentText();
  return (
    <Column width="20%" padding="0.5">
      <Tappable
        role="radio"
        label={getAgeText(audience)}
        isChecked={isChecked}
        onPress={onPress}
        minHeight={TOUCH_TARGET}
        justifyContent="center"
        borderRadius="small"
        backgroundColor={isChecked ? 'primary' : 'surface-tint'}
      >
        <Text variant="strong" color={isChecked ? 'on-primary' : 'text'} textAlign="center">
          {audience.count}
        </Text>
      </Tappable>
    </Column>
  );
}

export function AgePicker() {
  const { t } = useTranslation();
  const { pickedAudience, pickAudience } = usePickedAudience();
  const [isOpen, setIsOpen] = useState(false);

  function confirmAudience(audience: Audience | null): void {
    pickAudience(audience);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon="tune-variant"
        label={t(pickedAudience ? 'content.picker.change' : 'content.picker.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('content.picker.title')} onClose={() => setIsOpen(false)}>
          <Row>
            <Chip
              label={t('content.picker.allAges')}
              isChecked={pickedAudience === null}
              onPress={() => confirmAudience(null)}
            />
          </Row>
          {AGE_GROUPS.map(({ unit, counts }) => (
            <Column key={unit} gap="1.5">
              <Text variant="detailMedium" color="muted" role="heading">
                {t(`content.picker.${unit}`)}
              </Text>
              <Row role="radiogroup" flexWrap="wrap" marginHorizontal={-2}>
                {counts.map((count) => (
                  <AgeOption
                    key={count}
                    audience={{ unit, count }}
                    isChecked={pickedAudience?.unit === unit && pickedAudience.count === count}
                    onPress={() => confirmAudience({ unit, count })}
                  />
                ))}
              </Row>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
