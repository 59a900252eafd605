import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Tappable, Text, TOUCH_TARGET } from '@/components/ui';
import { useDaySummaryShare } from '@/hooks/reports/useDaySummaryShare';

interface DayShareRowProps {
  childId: string;
  date: string;
  entryCount: number;
}

/** The line between the day's totals and its entries. */
export const DayShareRow = memo(function DayShareRow({
  childId,
  date,
  entryCount,
}: DayShareRowProps) {
  const { t } = useTranslation();
  const { shareDaySummary, isBusy } = useDaySummaryShare();
  return (
    <Row justifyContent="space-between" marginVertical={-12} paddingLeft="2">
      <Text variant="detailMedium" color="muted">
        {t('log.entryCount', { count: entryCount })}
      </Text>
      <Tappable
        label={t('log.shareDay')}
        isBusy={isBusy}
        onPress={() => shareDaySummary(childId, date)}
        flexDirection="row"
        alignItems="center"
        gap="1.5"
        minHeight={TOUCH_TARGET}
        paddingHorizontal="2"
      >
        <Icon name="export-variant" color="primary" size={18} />
        <Text variant="detailStrong" color="primary">
          {t('log.share')}
        </Text>
      </Tappable>
    </Row>
  );
});
