import { useTranslation } from 'react-i18next';

import { QuickButtonsEditor } from '@/components/log/QuickButtonsEditor';
import { QuickButtonsPreview } from '@/components/log/QuickButtonsPreview';
import { Screen, StackHeader } from '@/components/ui';

export default function QuickButtonsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('log.quickButtons.title')} />}>
      <QuickButtonsPreview />
      <QuickButtonsEditor />
    </Screen>
  );
}
