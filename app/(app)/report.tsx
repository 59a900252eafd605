import { useTranslation } from 'react-i18next';

import { BornChildGate } from '@/components/children/BornChildGate';
import { ReportBuilder } from '@/components/reports/ReportBuilder';
import { Screen, StackHeader } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

export default function ReportScreen() {
  const { t } = useTranslation();
  const { activeChild } = useChildren();

  if (activeChild?.birthDate) return <ReportBuilder child={activeChild} />;
  return (
    <Screen header={<StackHeader title={t('report.title')} />}>
      <BornChildGate feature="report">{() => null}</BornChildGate>
    </Screen>
  );
}
