import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip, Column, Row } from '@/components/ui';
import type { AgeBand } from '@/domain/children/age';
import { AGE_BANDS } from '@/domain/children/ageBands';

export function BandPicker({ band, onChange }: { band: AgeBand; onChange(band: AgeBand): void }) {
  const { t } = useTranslation();
  return (
    <Column>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t('map.bandLabel')} gap="2" paddingHorizontal="4">
          {AGE_BANDS.map((option) => (
            <Chip
              key={option}
              label={t(`common.bands.${option}`)}
              isChecked={option === band}
              onPress={() => onChange(option)}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
}
