import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFallback } from '@/components/diapers/CardFallback';
import {
  Button,
  Column,
  EmptyState,
  ListCardSegment,
  ListRow,
  QueryFallback,
  ScrollBody,
  SectionHeading,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  Text,
  usePagePadding,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { MEASURE_TYPES, type Measurement, type MeasureType } from '@/domain/growth/measurements';
import { useFormat } from '@/hooks/common/useFormat';
import { useDiaperProducts } from '@/hooks/diapers/useDiaperProducts';
import { useGrowthText } from '@/hooks/growth/useGrowthText';
import { useMeasurements } from '@/hooks/growth/useMeasurements';
import { openEntryEditor } from '@/hooks/log/useLogActions';

import { GrowthCard } from './GrowthCard';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={460} borderRadius="card" />
  </Skeleton>
);

interface MeasurementRowProps {
  child: Child;
  type: MeasureType;
  measurement: Measurement;
}

function MeasurementRow({ child, type, measurement }: MeasurementRowProps) {
  const { formatDate } = useFormat();
  const { formatValue, formatChange, formatAgeOn } = useGrowthText();
  const { entry, date, value, change } = measurement;
  return (
    <ListRow
      title={formatDate(date, 'full')}
      detail={formatAgeOn(child.birthDate ?? date, date)}
      onPress={() => openEntryEditor(entry)}
      trailing={
        <Column alignItems="flex-end">
          <Text variant="strong">{formatValue(type, value)}</Text>
          {change && (
            <Text variant="detail" color="muted">
              {formatChange(type, change.amount)}
            </Text>
          )}
        </Column>
      }
    />
  );
}

export function GrowthBody({ child }: { child: Child }) {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const [type, setType] = useState<MeasureType>('weight');
  const { measurements, status, retry } = useMeasurements(child, type);
  const productsQuery = useDiaperProducts();
  const query = { isError: status === 'error', refetch: retry };
  const addAction = {
    label: t(`growth.add.${type}`),
    onPress: () => router.navigate({ pathname: '/entry/[type]', params: { type } }),
  };
  // While it loads, the device knows only the last few measurements, which would mislead as a chart.
  const hasList = measurements.length > 0 && status !== 'loading';
  const addButton = <Button icon="plus" {...addAction} />;

  return (
    <>
      <Column paddingHorizontal="4" paddingTop="1" paddingBottom="2">
        <SegmentedControl
          options={MEASURE_TYPES.map((value) => ({ value, label: t(`log.types.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Column>
      {hasList ? (
        <FlashList
          key={type}
          data={[...measurements].reverse()}
          keyExtractor={({ entry }) => entry.id}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Column gap="3" paddingBottom="3">
              {status === 'error' && (
                <CardFallback title={t('growth.incomplete')} height={0} query={query} />
              )}
              <GrowthCard type={type} measurements={measurements} productsQuery={productsQuery} />
              {addButton}
              <SectionHeading>{t('growth.history')}</SectionHeading>
            </Column>
          }
          ListFooterComponent={
            <Text variant="label" color="muted" paddingTop="3">
              {t('growth.disclaimer')}
            </Text>
          }
          renderItem={({ item, index }) => (
            <ListCardSegment isFirst={index === 0} isLast={index === measurements.length - 1}>
              <MeasurementRow child={child} type={type} measurement={item} />
            </ListCardSegment>
          )}
        />
      ) : (
        <ScrollBody>
          {status === 'ready' ? (
            <EmptyState
              title={t(`growth.emptyTitle.${type}`)}
              message={t('growth.emptyMessage')}
              action={addAction}
            />
          ) : (
            <>
              <QueryFallback query={query} skeleton={SKELETON} />
              {addButton}
            </>
          )}
        </ScrollBody>
      )}
    </>
  );
}
