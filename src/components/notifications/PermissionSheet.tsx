import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, IconBadge, MascotPortrait, Row, Sheet, Text } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';

import { NOTIFICATION_BADGES } from './appearance';

const BENEFITS = [
  { textKey: 'explanationPoints', badge: NOTIFICATION_BADGES.expiry },
  { textKey: 'explanationCampaigns', badge: NOTIFICATION_BADGES.campaign },
  { textKey: 'explanationQuiet', badge: { name: 'weather-night', tone: 'sleep' } },
] as const;

/** The explanation that precedes the system's permission prompt. */
export function PermissionSheet() {
  const { t } = useTranslation();
  const { store, closeExplanation, requestPermission } = useRuntime().pushPermission;
  const isOpen = useStore(store, (state) => state.isExplanationOpen);
  if (!isOpen) return null;

  return (
    <Sheet title={t('notifications.explanationTitle')} onClose={closeExplanation}>
      <MascotPortrait pose="cheering" size={96} />
      {BENEFITS.map(({ textKey, badge }) => (
        <Row key={textKey} gap="3">
          <IconBadge {...badge} size={36} />
          <Text flex={1}>{t(`notifications.${textKey}`)}</Text>
        </Row>
      ))}
      <Text variant="detail" color="muted" textAlign="center">
        {t('notifications.explanationNote')}
      </Text>
      <Button label={t('notifications.continue')} onPress={requestPermission} />
      <Button variant="plain" label={t('notifications.notNow')} onPress={closeExplanation} />
    </Sheet>
  );
}
