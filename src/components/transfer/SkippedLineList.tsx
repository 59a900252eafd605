import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListCardSegment, SectionHeading, Text, usePagePadding } from '@/components/ui';
import type { SkippedLine } from '@/domain/transfer/piyoLog/lines';
import { useTransferText } from '@/hooks/transfer/useTransferText';

/** Bounds the layout work for a line of any length. */
const MAX_SHOWN_LENGTH = 400;

function SkippedLineRow({ lineNumber, text, reason }: SkippedLine) {
  const { t } = useTranslation();
  return (
    <Column gap="0.5" paddingVertical="2.5">
      <Text userSelect="text">
        {text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text}
      </Text>
      <Text variant="detail" color="muted">
        {t('transfer.skipped.line', {
          lineNumber,
          reason: t(`transfer.skipped.reasons.${reason}`),
        })}
      </Text>
    </Column>
  );
}

/** A page that shows `children`, and below them every skipped line. */
export function SkippedLineList({
  lines,
  children,
}: {
  lines: SkippedLine[];
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { getCountValues } = useTransferText();
  const padding = usePagePadding();
  return (
    <FlashList
      data={lines}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="3" paddingBottom="3">
          {children}
          {lines.length > 0 && (
            <SectionHeading>
              {t('transfer.skipped.title', getCountValues(lines.length))}
            </SectionHeading>
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === lines.length - 1}>
          <SkippedLineRow {...item} />
        </ListCardSegment>
      )}
    />
  );
}
