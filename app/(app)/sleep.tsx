import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { ChildStackHeader } from '@/components/log/ChildStackHeader';
import { SleepInsightBody } from '@/components/sleep/SleepInsightBody';
import { Screen } from '@/components/ui';

export default function SleepInsightScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ChildStackHeader title={t('sleep.title')} />}>
      <BornChildGate feature="sleep">{(child) => <SleepInsightBody child={child} />}</BornChildGate>
    </Screen>
  );
}
