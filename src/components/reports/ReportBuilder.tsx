import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayNavigator } from '@/components/log/DayNavigator';
import {
  Button,
  Column,
  EmptyState,
  ErrorText,
  IconButton,
  Notice,
  QueryFallback,
  Screen,
  ScrollBody,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  StackHeader,
  Text,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { REPORT_DAY_COUNTS, type ReportDayCount } from '@/domain/reports/report';
import { useChildText } from '@/hooks/children/useChildText';
import { useToday } from '@/hooks/common/useClock';
import { useDaySummaryShare } from '@/hooks/reports/useDaySummaryShare';
import { useReport } from '@/hooks/reports/useReport';

import { ReportPreview } from './ReportPreview';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={420} borderRadius="card" />
  </Skeleton>
);

/** The whole screen, because its header and footer act on the chosen period. */
export function ReportBuilder({ child }: { child: Child }) {
  const { t } = useTranslation();
  const today = useToday();
  const { getChildName } = useChildText();
  const { shareDaySummary, isBusy: isSharing } = useDaySummaryShare();
  const [dayCount, setDayCount] = useState<ReportDayCount>(7);
  const [chosenDate, setChosenDate] = useState(today);
  const isOneDay = dayCount === 1;
  const lastDate = isOneDay ? chosenDate : today;
  const { periodText, preview, isConnected, canPrint, query, print } = useReport(
    child,
    lastDate,
    dayCount,
  );

  const shareButton = isOneDay && canPrint && (
    <IconButton
      icon="share-variant-outline"
      label={t('report.shareDay')}
      isBusy={isSharing}
      onPress={() => shareDaySummary(child.id, lastDate)}
    />
  );
  const footer = (
    <>
      <ErrorText message={print.failureText} />
      <Button
        icon="printer-outline"
        label={t('report.print')}
        isDisabled={!canPrint}
        isBusy={print.isBusy}
        onPress={print.run}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('report.title')} trailing={shareButton} />}
      footer={footer}
    >
      <ScrollBody>
        <SegmentedControl
          options={REPORT_DAY_COUNTS.map((value) => ({
            value,
            label: t(`report.periods.${value}`),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
        <Column paddingHorizontal="3">
          <Text variant="subtitle" textAlign="center">
            {getChildName(child)}
          </Text>
          {isOneDay ? (
            <DayNavigator date={lastDate} today={today} onChange={setChosenDate} />
          ) : (
            <Text variant="detail" color="muted" textAlign="center">
              {periodText}
            </Text>
          )}
        </Column>
        {preview && !isConnected && (
          <Notice
            tone="points"
            icon="cloud-off-outline"
            title={t('report.unsyncedTitle')}
            message={t('report.unsyncedMessage')}
          />
        )}
        {preview?.report.hasOverdueSleep && (
          <Notice tone="sleep" icon="weather-night" title={t('report.openSleepNote')} />
        )}
        {!preview && <QueryFallback query={query} skeleton={SKELETON} />}
        {preview && canPrint && <ReportPreview {...preview} />}
        {preview && !canPrint && (
          <EmptyState title={t('report.emptyTitle')} message={t('report.emptyMessage')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
