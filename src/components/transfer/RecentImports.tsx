import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, SectionHeading } from '@/components/ui';
import type { ImportSummary } from '@/domain/transfer/schemas';
import { useFormat } from '@/hooks/common/useFormat';
import { useRecentImports } from '@/hooks/transfer/useImports';
import { useTransferText } from '@/hooks/transfer/useTransferText';

import { UndoImportSheet } from './UndoImportSheet';

/** Takes no space while loading, since most members have no import to list. */
export function RecentImports({ uid, childId }: { uid: string; childId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatEntryCount, formatPeriod } = useTransferText();
  const { data: imports = [], isError, refetch } = useRecentImports(uid, childId);
  const [selected, setSelected] = useState<ImportSummary | null>(null);

  function renderImport(summary: ImportSummary) {
    const period = formatPeriod(summary.firstEntryAt, summary.lastEntryAt);
    return (
      <ListRow
        key={summary.id}
        title={period}
        detail={t('transfer.undo.listDetail', {
          entries: formatEntryCount(summary.entryCount),
          date: formatDate(summary.createdAt, 'monthDay'),
        })}
        trailing={
          <Button
            variant="plain"
            paddingHorizontal="1"
            label={t('transfer.undo.short')}
            aria-label={t('transfer.undo.label', { period })}
            onPress={() => setSelected(summary)}
          />
        }
      />
    );
  }

  return (
    <>
      {imports.length > 0 && (
        <>
          <SectionHeading>{t('transfer.undo.listTitle')}</SectionHeading>
          <ListCard>{imports.map(renderImport)}</ListCard>
        </>
      )}
      {isError && (
        <Button variant="plain" label={t('transfer.undo.listRetry')} onPress={() => refetch()} />
      )}
      {selected && (
        <UndoImportSheet
          uid={uid}
          importId={selected.id}
          entryCount={selected.entryCount}
          onUndone={() => setSelected(null)}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
