import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorText,
  Notice,
  Screen,
  StackHeader,
  Text,
  useBackOverride,
} from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { areNamesDifferent, type PastedExport } from '@/domain/transfer/pastedText';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useTransferText } from '@/hooks/transfer/useTransferText';

import { ImportSummaryCard } from './ImportSummaryCard';
import { SkippedLineList } from './SkippedLineList';

interface ImportPreviewProps {
  child: Child;
  pasted: PastedExport;
  existingCountQuery: UseQueryResult<number>;
  failureText: string | null;
  onImport(): void;
  onClose(): void;
}

function PreviewNotices({ child, pasted, existingCountQuery }: ImportPreviewProps) {
  const { t } = useTranslation();
  const { getCountValues } = useTransferText();
  const existingCount = existingCountQuery.data ?? 0;
  return (
    <>
      {pasted.entries.length === 0 && (
        <Notice tone="points" icon="information-outline" title={t('transfer.preview.noEntries')} />
      )}
      {areNamesDifferent(pasted.childName, child.name) && (
        <Notice
          tone="points"
          icon="account-question-outline"
          title={t('transfer.preview.otherNameTitle', { exportName: pasted.childName })}
          message={t('transfer.preview.otherNameMessage', { name: child.name })}
        />
      )}
      {existingCount > 0 && (
        <Notice
          tone="primary"
          icon="check-circle-outline"
          title={t('transfer.preview.existingTitle', getCountValues(existingCount))}
          message={t('transfer.preview.existingMessage')}
        />
      )}
      {existingCountQuery.isError && (
        <Notice
          tone="points"
          icon="information-outline"
          title={t('transfer.preview.checkFailedTitle')}
          message={t('transfer.preview.existingMessage')}
        />
      )}
    </>
  );
}

function PreviewActions({
  pasted,
  existingCountQuery,
  failureText,
  onImport,
  onClose,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const { getCountValues } = useTransferText();
  const isOnline = useIsOnline();
  const newCount = pasted.entries.length - (existingCountQuery.data ?? 0);
  const isChecking = isOnline && existingCountQuery.isPending;

  if (newCount === 0) return <Button label={t('transfer.preview.pasteOther')} onPress={onClose} />;
  return (
    <>
      {isOnline ? (
        <ErrorText message={failureText} />
      ) : (
        <Text variant="detail" color="muted" textAlign="center">
          {t('transfer.preview.offline')}
        </Text>
      )}
      <Button
        label={
          isChecking
            ? t('transfer.preview.checking')
            : t('transfer.preview.confirm', getCountValues(newCount))
        }
        isBusy={isChecking}
        isDisabled={!isOnline}
        onPress={onImport}
      />
      <Button variant="plain" label={t('transfer.preview.pasteOther')} onPress={onClose} />
    </>
  );
}

/** What an import would do. Nothing has been saved yet. */
export function ImportPreview(props: ImportPreviewProps) {
  const { t } = useTranslation();
  useBackOverride(true, props.onClose);
  return (
    <Screen
      header={<StackHeader title={t('transfer.preview.title')} />}
      footer={<PreviewActions {...props} />}
    >
      <SkippedLineList lines={props.pasted.skippedLines}>
        <PreviewNotices {...props} />
        <ImportSummaryCard child={props.child} entries={props.pasted.entries} />
      </SkippedLineList>
    </Screen>
  );
}
