import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { ProfileChanges } from '@/domain/accounts/schemas';
import { useAction } from '@/hooks/common/useAction';
import { updateProfile } from '@/services/profile';

export function useProfileUpdate(uid: string, onSaved?: () => void) {
  const { t } = useTranslation();
  const services = useServices();
  return useAction(
    async (changes: ProfileChanges) => {
      await updateProfile(services, uid, changes);
      onSaved?.();
    },
    { offlineText: t('settings.connectToChange') },
  );
}
