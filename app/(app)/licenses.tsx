import { useTranslation } from 'react-i18next';

import { LicenseList } from '@/components/settings/LicenseList';
import { Screen, StackHeader } from '@/components/ui';

export default function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('licenses.title')} />}>
      <LicenseList />
    </Screen>
  );
}
