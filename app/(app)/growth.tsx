import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { GrowthBody } from '@/components/growth/GrowthBody';
import { ChildStackHeader } from '@/components/log/ChildStackHeader';
import { Screen } from '@/components/ui';

export default function GrowthScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ChildStackHeader title={t('growth.title')} />}>
      <BornChildGate feature="growth">{(child) => <GrowthBody child={child} />}</BornChildGate>
    </Screen>
  );
}
