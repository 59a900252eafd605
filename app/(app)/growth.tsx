import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { GrowthBody } from '@/components/growth/GrowthBody';
import { Screen, StackHeader } from '@/components/ui';

export default function GrowthScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('growth.title')} />}>
      <BornChildGate feature="growth">{(child) => <GrowthBody child={child} />}</BornChildGate>
    </Screen>
  );
}
