import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Mascot } from '@/components/illustrations/Mascot';
import { Column, FigureText, Gradient, Icon, Row, Tappable, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildText } from '@/hooks/children/useChildText';
import { useGrowthText } from '@/hooks/growth/useGrowthText';
import { useMeasurements } from '@/hooks/growth/useMeasurements';

/** The child's latest weight and height, as the link to the growth chart. */
export function GrowthBanner({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { getChildName, getAgeText } = useChildText();
  const { formatValue } = useGrowthText();
  const weight = useMeasurements(child, 'weight').measurements.at(-1);
  const height = useMeasurements(child, 'height').measurements.at(-1);
  const valueTexts = [
    ...(weight ? [formatValue('weight', weight.value)] : []),
    ...(height ? [formatValue('height', height.value)] : []),
  ];

  return (
    <Tappable
      onPress={() => router.navigate('/growth')}
      position="relative"
      gap="2"
      padding="4"
      borderRadius="card"
      overflow="hidden"
    >
      <Gradient from="deep-green" to="deep-green-end" />
      <Row position="relative" gap="2">
        <Column flex={1} gap="0.5">
          <Text variant="subtitle" color="on-deep">
            {getChildName(child)}
          </Text>
          <Text variant="detail" color="on-deep">
            {getAgeText(child)}
          </Text>
          <Row flexWrap="wrap" columnGap="4" marginTop="2">
            {valueTexts.map((valueText) => (
              <FigureText key={valueText} color="on-deep">
                {valueText}
              </FigureText>
            ))}
            {valueTexts.length === 0 && (
              <Text variant="detail" color="on-deep">
                {t('records.growthDetail')}
              </Text>
            )}
          </Row>
        </Column>
        <Mascot pose="cheering" size={88} />
      </Row>
      <Row position="relative" gap="1.5">
        <Icon name="chart-line" color="on-deep" size={20} />
        <Text variant="strong" color="on-deep">
          {t('records.growth')}
        </Text>
        <Icon name="chevron-right" color="on-deep" size={20} />
      </Row>
    </Tappable>
  );
}
