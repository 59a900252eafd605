import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorText,
  FigureText,
  IconBadge,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryFallback,
  Screen,
  ScrollBody,
  StackHeader,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import type { CsvPart, ExportMonth } from '@/domain/transfer/logCsv';
import { useCsvShare, useExportPlan } from '@/hooks/transfer/useExport';
import { useTransferText } from '@/hooks/transfer/useTransferText';

import { ChildHeading } from './ChildHeading';
import { ExportMonthRow } from './ExportMonthRow';

function FormatHints() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge name="table" tone="primary" />}
        title={t('transfer.export.formatTitle')}
        detail={t('transfer.export.formatDetail')}
      />
      <ListRow
        leading={<IconBadge name="content-save-outline" tone="milk" />}
        title={t('transfer.export.saveTitle')}
        detail={t('transfer.export.saveDetail')}
      />
    </ListCard>
  );
}

function WholeLog({ child, part }: { child: Child; part: CsvPart }) {
  const { formatEntryCount, formatPeriod } = useTransferText();
  return (
    <>
      <Card gap="3">
        <ChildHeading child={child} detail={formatPeriod(part.firstEntryAt, part.lastEntryAt)} />
        <Divider />
        <FigureText>{formatEntryCount(part.entryCount)}</FigureText>
      </Card>
      <FormatHints />
    </>
  );
}

function WholeLogAction({ child, part }: { child: Child; part: CsvPart }) {
  const { t } = useTranslation();
  const share = useCsvShare(child);
  return (
    <>
      <ErrorText message={share.failureText} />
      <Button
        icon="export-variant"
        label={t('transfer.export.shareAll')}
        isBusy={share.isBusy}
        onPress={() => share.run(part)}
      />
    </>
  );
}

function MonthList({ child, months }: { child: Child; months: ExportMonth[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <ChildHeading child={child} detail={t('transfer.export.byMonth')} />
      </Card>
      <ListCard>
        {months.map((month) => (
          <ExportMonthRow key={month.id} child={child} month={month} />
        ))}
      </ListCard>
      <FormatHints />
    </>
  );
}

export function LogExport({ uid, child }: { uid: string; child: Child }) {
  const { t } = useTranslation();
  const query = useExportPlan(uid, child.id);
  const plan = query.data;
  return (
    <Screen
      header={<StackHeader title={t('transfer.export.title')} />}
      footer={plan?.kind === 'whole' && <WholeLogAction child={child} part={plan.part} />}
    >
      <ScrollBody>
        {!plan && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={4} />} />}
        {plan?.kind === 'whole' && <WholeLog child={child} part={plan.part} />}
        {plan?.kind === 'byMonth' && <MonthList child={child} months={plan.months} />}
        {plan?.kind === 'empty' && (
          <EmptyState
            title={t('transfer.export.emptyTitle')}
            message={t('transfer.export.emptyMessage')}
            action={{
              label: t('transfer.result.openLog'),
              onPress: () => router.dismissTo('/log'),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
