import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Column, ErrorText, Icon, ListRow } from '@/components/ui';
import { useColors } from '@/context/ThemeProvider';
import type { Child } from '@/domain/children/schemas';
import type { CsvPart, ExportMonth } from '@/domain/transfer/logCsv';
import { useFormat } from '@/hooks/common/useFormat';
import { useMonthExport } from '@/hooks/transfer/useExport';
import { useTransferText } from '@/hooks/transfer/useTransferText';

/** Shares a month. One that is too large for a single share unfolds into its parts. */
export function ExportMonthRow({ child, month }: { child: Child; month: ExportMonth }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  const { formatDate } = useFormat();
  const { formatEntryCount } = useTransferText();
  const { parts, read, share } = useMonthExport(child, month);
  const listedParts = parts && parts.length > 1 ? parts : [];

  function describeParts(readParts: CsvPart[]): string {
    if (readParts.length === 0) return t('transfer.export.emptyMonth');
    const entries = formatEntryCount(readParts.reduce((total, part) => total + part.entryCount, 0));
    if (readParts.length === 1) return entries;
    return t('transfer.export.splitMonth', { entries, partCount: readParts.length });
  }

  return (
    <Column
      gap="2"
      paddingBottom={listedParts.length > 0 || read.failureText || share.failureText ? '3' : 0}
    >
      <ListRow
        title={formatDate(month.startAt, 'monthYear')}
        detail={parts ? describeParts(parts) : undefined}
        trailing={
          read.isBusy ? (
            <ActivityIndicator color={primary} />
          ) : (
            <Icon name="export-variant" color="primary" />
          )
        }
        onPress={() => read.run()}
      />
      {listedParts.map((part, index) => (
        <Button
          key={index}
          variant="secondary"
          icon="export-variant"
          label={t('transfer.export.sharePart', {
            partNumber: index + 1,
            partCount: listedParts.length,
          })}
          onPress={() => share.run(part)}
        />
      ))}
      <ErrorText message={read.failureText ?? share.failureText} />
    </Column>
  );
}
