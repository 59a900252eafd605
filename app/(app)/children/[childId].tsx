import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChildrenScreen } from '@/components/children/ChildrenScreen';
import { EditChildForm } from '@/components/children/EditChildForm';

export default function EditChildScreen() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return (
    <ChildrenScreen title={t('children.editTitle')}>
      <EditChildForm key={childId} childId={childId} />
    </ChildrenScreen>
  );
}
