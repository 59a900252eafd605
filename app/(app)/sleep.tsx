import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { SleepInsightBody } from '@/components/sleep/SleepInsightBody';
import { Screen, StackHeader } from '@/components/ui';

export default function SleepInsightScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('sleep.title')} />}>
      <BornChildGate feature="sleep">{(child) => <SleepInsightBody child={child} />}</BornChildGate>
    </Screen>
  );
}
