import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FamilyBody } from '@/components/caregivers/FamilyBody';
import { ChildrenScreen } from '@/components/children/ChildrenScreen';
import { useUid } from '@/hooks/auth/useSession';

export default function FamilyScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return (
    <ChildrenScreen title={t('caregivers.title')}>
      {uid && <FamilyBody key={childId} uid={uid} childId={childId} />}
    </ChildrenScreen>
  );
}
