import { useTranslation } from 'react-i18next';

import { ImportFlow } from '@/components/transfer/ImportFlow';
import { TransferGate } from '@/components/transfer/TransferGate';

export default function ImportScreen() {
  const { t } = useTranslation();
  return (
    <TransferGate title={t('transfer.import.title')}>
      {(uid, child) => <ImportFlow uid={uid} child={child} />}
    </TransferGate>
  );
}
