import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  ListSkeleton,
  Notice,
  QueryFallback,
  ScrollBody,
  Text,
  usePagePadding,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import type { LogEntry } from '@/domain/log/schemas';
import { useRetry } from '@/hooks/common/useRetry';
import {
  HEALTH_HISTORY_DAY_COUNT,
  useRecentEntriesOfType,
} from '@/hooks/health/useRecentEntriesOfType';
import { useEntryAuthor } from '@/hooks/log/useEntryAuthor';
import { type LogStatus, useEntriesOfType } from '@/hooks/log/useLogEntries';

import { HealthRow } from './HealthRow';
import { MedicineSummary, TemperatureSummary, VaccinationSummary } from './summaries';

export const HEALTH_TYPES = ['temperature', 'medicine', 'vaccination', 'milestone'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

interface HealthHistoryProps {
  child: Child;
  type: HealthType;
}

interface HistoryListProps extends HealthHistoryProps {
  periodText: string;
  entries: LogEntry[];
  status: LogStatus;
  retry(): void;
}

function HistoryList({ child, type, periodText, entries, status, retry }: HistoryListProps) {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const { getAuthorName } = useEntryAuthor(child.id);
  const reload = useRetry({ refetch: retry });

  if (entries.length === 0) {
    return (
      <ScrollBody>
        {status === 'ready' ? (
          <EmptyState
            title={t(`health.${type}.emptyTitle`, { dayCount: HEALTH_HISTORY_DAY_COUNT })}
            message={t(`health.${type}.emptyMessage`)}
          />
        ) : (
          <QueryFallback
            query={{ isError: status === 'error', refetch: retry }}
            skeleton={<ListSkeleton />}
          />
        )}
      </ScrollBody>
    );
  }

  const header = (
    <Column gap="3" paddingBottom="2">
      {status === 'error' && (
        <Notice tone="points" icon="cloud-alert-outline" title={t('health.incomplete')}>
          <Button variant="secondary" label={t('common.retry')} onPress={reload} />
        </Notice>
      )}
      {type === 'temperature' && <TemperatureSummary entries={entries} />}
      {type === 'medicine' && <MedicineSummary entries={entries} />}
      {type === 'vaccination' && <VaccinationSummary entries={entries} />}
      <Text variant="detailMedium" color="muted" role="heading" marginTop="1">
        {periodText}
      </Text>
    </Column>
  );

  return (
    <FlashList
      data={[...entries].reverse()}
      keyExtractor={(entry) => entry.id}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <HealthRow
          entry={item}
          child={child}
          authorName={getAuthorName(item)}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
    />
  );
}

function RecentHistory(props: HealthHistoryProps) {
  const { t } = useTranslation();
  const query = useRecentEntriesOfType(props.child.id, props.type);
  const periodText = t('health.recent', { dayCount: HEALTH_HISTORY_DAY_COUNT });
  return <HistoryList {...props} {...query} periodText={periodText} />;
}

function AllTimeHistory(props: { child: Child; type: 'vaccination' | 'milestone' }) {
  const { t } = useTranslation();
  const query = useEntriesOfType(props.child.id, props.type);
  return <HistoryList {...props} {...query} periodText={t('health.allTime')} />;
}

export function HealthHistory({ child, type }: HealthHistoryProps) {
  return type === 'vaccination' || type === 'milestone' ? (
    <AllTimeHistory key={type} child={child} type={type} />
  ) : (
    <RecentHistory key={type} child={child} type={type} />
  );
}
