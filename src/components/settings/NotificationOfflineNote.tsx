import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useNetwork';

/** Says why the notification toggles above it are disabled. */
export function NotificationOfflineNote() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Text variant="detail" color="muted" paddingHorizontal="4">
      {t('settings.connectToChangeNotifications')}
    </Text>
  );
}
