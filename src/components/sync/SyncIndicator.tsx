import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Tappable, TOUCH_TARGET } from '@/components/ui';
import { useSyncAlert } from '@/hooks/sync/useSyncAlert';

import { SyncSheet } from './SyncSheet';

const APPEARANCES = {
  pending: { icon: 'cloud-upload-outline', color: 'muted', backgroundColor: 'transparent' },
  dropped: { icon: 'information-outline', color: 'points', backgroundColor: 'points-tint' },
  refused: { icon: 'cloud-alert-outline', color: 'danger', backgroundColor: 'danger-tint' },
} as const;

/** A header control that is hidden while everything is in sync. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const alert = useSyncAlert();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {alert && (
        <Tappable
          label={t(`sync.labels.${alert}`)}
          onPress={() => setIsOpen(true)}
          width={TOUCH_TARGET}
          height={TOUCH_TARGET}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor={APPEARANCES[alert].backgroundColor}
        >
          <Icon name={APPEARANCES[alert].icon} color={APPEARANCES[alert].color} />
        </Tappable>
      )}
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
