import { useTranslation } from 'react-i18next';

import { SystemSettingsButton } from '@/components/settings/SystemSettingsButton';
import { IconBadge, ListCard, ListRow, Notice, SectionHeading, SwitchRow } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import type { NotificationSettings } from '@/domain/accounts/schemas';
import { useProfile } from '@/hooks/auth/useSession';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useToast } from '@/hooks/common/useToast';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { updateProfile } from '@/services/profile';

import { NOTIFICATION_BADGES } from './appearance';

const TOGGLES = [
  { setting: 'campaigns', badge: NOTIFICATION_BADGES.campaign },
  { setting: 'chat', badge: NOTIFICATION_BADGES.chat },
  { setting: 'reminders', badge: NOTIFICATION_BADGES.reminder },
] as const;

/** The notification toggles in Settings. Renders nothing for a guest. */
export function NotificationSection() {
  const { t } = useTranslation();
  const { services, pushPermission } = useRuntime();
  const { showFailure } = useToast();
  const profile = useProfile();
  const permission = usePushPermission();
  const isOnline = useIsOnline();
  if (!profile) return null;

  const saveSetting = (setting: keyof NotificationSettings, isOn: boolean) => {
    const notifications = { ...profile.notifications, [setting]: isOn };
    updateProfile(services, profile.id, { notifications }).catch(showFailure);
    if (isOn) pushPermission.openExplanation();
  };

  return (
    <>
      <SectionHeading>{t('notifications.settingsHeading')}</SectionHeading>
      {permission === 'denied' && (
        <Notice
          tone="points"
          icon="bell-off-outline"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
        >
          <SystemSettingsButton />
        </Notice>
      )}
      <ListCard>
        {permission === 'undetermined' && (
          <ListRow
            leading={<IconBadge name="bell-outline" tone="points" />}
            title={t('notifications.allow')}
            detail={t('notifications.allowDetail')}
            onPress={pushPermission.openExplanation}
          />
        )}
        {TOGGLES.map(({ setting, badge }) => (
          <SwitchRow
            key={setting}
            icon={badge.name}
            tone={badge.tone}
            title={t(`notifications.${setting}`)}
            detail={t(`notifications.${setting}Detail`)}
            isOn={profile.notifications[setting]}
            isDisabled={!isOnline}
            onChange={(isOn) => saveSetting(setting, isOn)}
          />
        ))}
      </ListCard>
    </>
  );
}
