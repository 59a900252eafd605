import { useTranslation } from 'react-i18next';

import { ENTRY_BADGES } from '@/components/log/entryAppearance';
import { Card, Column, Divider, FigureText, IconBadge, Row, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { type EntryType, entryTypeSchema } from '@/domain/log/schemas';
import type { ImportedEntry } from '@/domain/transfer/schemas';
import { useFormat } from '@/hooks/common/useFormat';
import { useTransferText } from '@/hooks/transfer/useTransferText';

import { ChildHeading } from './ChildHeading';

function TypeCount({ type, count }: { type: EntryType; count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const name = t(`log.types.${type}`);
  return (
    <Row accessible aria-label={`${name}, ${count}`} width="50%" gap="2">
      <IconBadge {...ENTRY_BADGES[type]} size={32} />
      <Column flex={1}>
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.1}>
          {name}
        </Text>
        <Text variant="strong">{formatNumber(count)}</Text>
      </Column>
    </Row>
  );
}

/** The child, the period and the count of each type. `entries` are sorted by start. */
export function ImportSummaryCard({ child, entries }: { child: Child; entries: ImportedEntry[] }) {
  const { formatEntryCount, formatPeriod } = useTransferText();
  const [firstEntry, lastEntry] = [entries[0], entries.at(-1)];
  if (!firstEntry || !lastEntry) return null;
  const typeCounts = entryTypeSchema.options
    .map((type) => ({ type, count: entries.filter((entry) => entry.type === type).length }))
    .filter(({ count }) => count > 0);

  return (
    <Card gap="3">
      <ChildHeading child={child} detail={formatPeriod(firstEntry.startAt, lastEntry.startAt)} />
      <Divider />
      <FigureText>{formatEntryCount(entries.length)}</FigureText>
      <Row flexWrap="wrap" rowGap="3">
        {typeCounts.map((typeCount) => (
          <TypeCount key={typeCount.type} {...typeCount} />
        ))}
      </Row>
    </Card>
  );
}
