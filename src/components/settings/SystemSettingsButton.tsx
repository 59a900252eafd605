import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { useToast } from '@/hooks/common/useToast';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function SystemSettingsButton() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { showFailure } = useToast();
  return (
    <Button
      variant="secondary"
      label={t('settings.openSystemSettings')}
      onPress={() => openSystemSettings().catch(showFailure)}
    />
  );
}
