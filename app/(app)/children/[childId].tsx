import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChildrenScreen } from '@/components/children/ChildrenScreen';
import { EditChildForm } from '@/components/children/EditChildForm';
import { SharedChildDetails } from '@/components/children/SharedChildDetails';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildren } from '@/hooks/children/useChildren';

export default function EditChildScreen() {
  const { t } = useTranslation();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const { isOwner } = useFamily();
  const child = useChildren().children.find(({ id }) => id === childId);

  if (child && !isOwner(child)) {
    return (
      <ChildrenScreen title={t('caregivers.details.title')}>
        <SharedChildDetails child={child} />
      </ChildrenScreen>
    );
  }
  return (
    <ChildrenScreen title={t('children.editTitle')}>
      <EditChildForm key={childId} childId={childId} />
    </ChildrenScreen>
  );
}
