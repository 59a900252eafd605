import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconBadge, ListCardSegment, Tappable, Text } from '@/components/ui';
import type { LogEntry } from '@/domain/log/schemas';
import { isOpenSleep } from '@/domain/log/sleep';
import { useMinuteStart } from '@/hooks/common/useClock';
import { useFormat } from '@/hooks/common/useFormat';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { joinDetails, useEntryText } from '@/hooks/log/useEntryText';
import { openEntryEditor } from '@/hooks/log/useLogActions';

import { AuthorLabel } from './AuthorLabel';
import { ENTRY_BADGES } from './entryAppearance';

interface EntryRowProps {
  entry: LogEntry;
  /** A sleep that began on the previous day. */
  isFromDayBefore: boolean;
  /** Null for a child that is not shared. */
  authorName: string | null;
  isFirst: boolean;
  isLast: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  isFromDayBefore,
  authorName,
  ...position
}: EntryRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeEntry } = useEntryText();
  // Only the text of an open sleep depends on the time, so other rows do not render each minute.
  const now = useMinuteStart(isOpenSleep(entry));
  const { title, detail, value } = describeEntry(entry, now);
  const detailText = joinDetails([isFromDayBefore && t('log.fromDayBefore'), detail, entry.note]);
  // Beside the value, a long title would break in the middle of a word on a narrow phone.
  const isStacked = useIsNarrowWindow();
  const trailing = Boolean(value || authorName) && (
    <Column
      {...(isStacked
        ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: '2' }
        : { alignItems: 'flex-end', gap: '0.5', maxWidth: authorName ? '32%' : undefined })}
    >
      {value ? (
        <Text variant="detailMedium" color="muted" maxFontSizeMultiplier={1.1}>
          {value}
        </Text>
      ) : null}
      {authorName ? <AuthorLabel name={authorName} /> : null}
    </Column>
  );

  return (
    <ListCardSegment {...position}>
      <Tappable
        testID="entry-row"
        onPress={() => openEntryEditor(entry)}
        flexDirection="row"
        alignItems="center"
        gap="2.5"
        minHeight={58}
        paddingVertical="2"
      >
        <Text variant="detail" color="muted" minWidth={36} maxFontSizeMultiplier={1.1}>
          {formatDate(entry.startAt, 'time')}
        </Text>
        <IconBadge {...ENTRY_BADGES[entry.type]} size={38} />
        <Column flex={1}>
          <Text variant="strong">{title}</Text>
          {detailText ? (
            <Text variant="detail" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.15}>
              {detailText}
            </Text>
          ) : null}
          {isStacked && trailing}
        </Column>
        {!isStacked && trailing}
      </Tappable>
    </ListCardSegment>
  );
});
