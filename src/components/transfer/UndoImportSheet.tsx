import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useUndoImport } from '@/hooks/transfer/useImports';
import { useTransferText } from '@/hooks/transfer/useTransferText';

interface UndoImportSheetProps {
  uid: string;
  importId: string;
  entryCount: number;
  onUndone(): void;
  onClose(): void;
}

export function UndoImportSheet({
  uid,
  importId,
  entryCount,
  onUndone,
  onClose,
}: UndoImportSheetProps) {
  const { t } = useTranslation();
  const { formatEntryCount } = useTransferText();
  const undo = useUndoImport(uid, importId, onUndone);
  return (
    <ConfirmSheet
      title={t('transfer.undo.title')}
      message={t('transfer.undo.message', { entries: formatEntryCount(entryCount) })}
      confirmLabel={t('transfer.undo.confirm')}
      cancelLabel={t('transfer.undo.keep')}
      isBusy={undo.isBusy}
      errorMessage={undo.failureText}
      onConfirm={() => undo.run()}
      // A failure halfway must be seen, so the sheet stays until the undo has ended.
      onClose={() => !undo.isBusy && onClose()}
    />
  );
}
