import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from '@/components/settings/LegalDocument';
import { Screen, StackHeader } from '@/components/ui';

export default function LegalScreen() {
  const { t } = useTranslation();
  const name = useLocalSearchParams().document === 'privacy' ? 'privacy' : 'terms';
  return (
    <Screen header={<StackHeader title={t(`legal.${name}.title`)} />}>
      <LegalDocument name={name} />
    </Screen>
  );
}
