import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScrollBody, StackHeader } from '@/components/ui';
import { useTransferText } from '@/hooks/transfer/useTransferText';

import { UndoImportSheet } from './UndoImportSheet';

interface ImportResultProps {
  uid: string;
  importId: string;
  addedCount: number;
  totalCount: number;
  onClose(): void;
}

export function ImportResult({
  uid,
  importId,
  addedCount,
  totalCount,
  onClose,
}: ImportResultProps) {
  const { t } = useTranslation();
  const { getCountValues } = useTransferText();
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const existingCount = totalCount - addedCount;

  const footer = (
    <>
      <Button label={t('transfer.result.openLog')} onPress={() => router.dismissTo('/log')} />
      <Button variant="secondary" label={t('transfer.result.importMore')} onPress={onClose} />
      {addedCount > 0 && (
        <Button
          variant="plain"
          label={t('transfer.undo.action')}
          onPress={() => setIsUndoOpen(true)}
        />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('transfer.import.title')} />} footer={footer}>
      <ScrollBody>
        <EmptyState
          pose="cheering"
          title={t('transfer.result.title', getCountValues(addedCount))}
          message={
            existingCount > 0
              ? t('transfer.result.existing', getCountValues(existingCount))
              : t('transfer.result.message')
          }
        />
      </ScrollBody>
      {isUndoOpen && (
        <UndoImportSheet
          uid={uid}
          importId={importId}
          entryCount={addedCount}
          onUndone={onClose}
          onClose={() => setIsUndoOpen(false)}
        />
      )}
    </Screen>
  );
}
