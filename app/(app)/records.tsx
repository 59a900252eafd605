import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { RecordsHub } from '@/components/reports/RecordsHub';
import { Screen, StackHeader } from '@/components/ui';

export default function RecordsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('records.title')} />}>
      <BornChildGate feature="records">{(child) => <RecordsHub child={child} />}</BornChildGate>
    </Screen>
  );
}
