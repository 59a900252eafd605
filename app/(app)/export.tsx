import { useTranslation } from 'react-i18next';

import { LogExport } from '@/components/transfer/LogExport';
import { TransferGate } from '@/components/transfer/TransferGate';

export default function ExportScreen() {
  const { t } = useTranslation();
  return (
    <TransferGate title={t('transfer.export.title')}>
      {(uid, child) => <LogExport uid={uid} child={child} />}
    </TransferGate>
  );
}
