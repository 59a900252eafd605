import { memo } from 'react';

import { AuthorLabel } from '@/components/log/AuthorLabel';
import { ENTRY_BADGES } from '@/components/log/entryAppearance';
import { Column, IconBadge, ListCardSegment, Tappable, Text } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { isBackfillType } from '@/domain/log/entryTimes';
import type { LogEntry } from '@/domain/log/schemas';
import { getLocalDate } from '@/domain/time/calendar';
import { useChildText } from '@/hooks/children/useChildText';
import { useFormat } from '@/hooks/common/useFormat';
import { joinDetails, useEntryText } from '@/hooks/log/useEntryText';
import { openEntryEditor } from '@/hooks/log/useLogActions';

interface HealthRowProps {
  entry: LogEntry;
  child: Child;
  authorName: string | null;
  isFirst: boolean;
  isLast: boolean;
}

export const HealthRow = memo(function HealthRow({
  entry,
  child,
  authorName,
  ...position
}: HealthRowProps) {
  const { formatDate } = useFormat();
  const { getAgeText } = useChildText();
  const { title, detail, value } = useEntryText().describeEntry(entry, entry.startAt);
  const dateText = formatDate(entry.startAt, isBackfillType(entry.type) ? 'full' : 'monthDayTime');
  const age = getAgeText(child, getLocalDate(entry.startAt));

  return (
    <ListCardSegment {...position}>
      <Tappable
        testID="health-row"
        onPress={() => openEntryEditor(entry)}
        flexDirection="row"
        alignItems="center"
        gap="3"
        paddingVertical="3"
      >
        <IconBadge {...ENTRY_BADGES[entry.type]} size={38} />
        <Column flex={1} gap="0.5">
          <Text variant="strong">{value || detail || title}</Text>
          <Text variant="detail" color="muted">
            {joinDetails([dateText, age])}
          </Text>
          {entry.note ? (
            <Text variant="detail" numberOfLines={3}>
              {entry.note}
            </Text>
          ) : null}
          {authorName ? <AuthorLabel name={authorName} /> : null}
        </Column>
      </Tappable>
    </ListCardSegment>
  );
});
