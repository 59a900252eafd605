import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Divider, Notice, Overline, Row, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildText } from '@/hooks/children/useChildText';
import { useFormat } from '@/hooks/common/useFormat';
import { type SizeAdvice, useSizeAdvice } from '@/hooks/diapers/useSizeAdvice';

import { CardFallback } from './CardFallback';
import { PackIllustration } from './PackIllustration';

const REASON_KEYS = {
  lastPack: 'diapers.reasonLastPack',
  weight: 'diapers.reasonWeight',
  nearest: 'diapers.reasonNearest',
  age: 'diapers.reasonAge',
} as const;

function SizeScale({ sizes, currentSize }: { sizes: string[]; currentSize: string }) {
  return (
    <Row aria-hidden padding="0.5" borderRadius="pill" backgroundColor="surface-tint">
      {sizes.map((size) => {
        const isCurrent = size === currentSize;
        return (
          <Column
            key={size}
            flex={1}
            paddingVertical="1"
            borderRadius="pill"
            backgroundColor={isCurrent ? 'primary' : 'transparent'}
          >
            <Text
              variant={isCurrent ? 'detailStrong' : 'detailMedium'}
              color={isCurrent ? 'on-primary' : 'muted'}
              textAlign="center"
            >
              {size}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

function WeightPrompt({ weight }: Pick<SizeAdvice, 'weight'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <Divider />
      <Text variant="detail">
        {weight
          ? t('diapers.weightOld', { date: formatDate(weight.measuredAt, 'full') })
          : t('diapers.weightMissing')}
      </Text>
      <Button
        variant="secondary"
        icon="scale-bathroom"
        label={t('diapers.logWeight')}
        onPress={() => router.navigate('/entry/weight')}
      />
    </>
  );
}

/** The product that fits `child`, and a notice when its size is about to be outgrown. */
export function RecommendationCard({ uid, child }: { uid: string; child: Child }) {
  const { t } = useTranslation();
  const { selectText } = useFormat();
  const { getChildName, getAgeText } = useChildText();
  const { advice, ...query } = useSizeAdvice(uid, child);
  const name = getChildName(child);
  const title = t('diapers.recommendedFor', { name });
  if (advice === undefined) return <CardFallback title={title} height={224} query={query} />;
  if (advice === null) return null;

  const { product, weight, sizeLimit } = advice;
  const { size, minWeightKg: min, maxWeightKg: max } = product;
  return (
    <>
      <Card gap="3">
        <Overline>{title}</Overline>
        <Row gap="3">
          <PackIllustration size={size} />
          <Column flex={1} gap="0.5">
            <Text variant="subtitle" role="heading">
              {selectText(product.name, product.nameJa)}
            </Text>
            <Text variant="detail" color="muted">
              {t(min > 0 ? 'diapers.sizeRange' : 'diapers.sizeUpTo', { size, min, max })}
            </Text>
          </Column>
        </Row>
        <SizeScale sizes={advice.sizes} currentSize={size} />
        <Text variant="detail" color="muted">
          {t(REASON_KEYS[advice.reason], { weightKg: weight?.weightKg, age: getAgeText(child) })}
        </Text>
        {advice.isWeightNeeded && <WeightPrompt weight={weight} />}
      </Card>
      {sizeLimit && (
        <Notice
          tone="points"
          icon="trending-up"
          title={t('diapers.sizeLimitTitle', { size })}
          message={t('diapers.sizeLimitMessage', {
            name,
            max,
            count: sizeLimit.weekCount,
            nextSize: sizeLimit.nextSize,
          })}
        />
      )}
    </>
  );
}
