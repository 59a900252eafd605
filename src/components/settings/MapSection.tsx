import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptInSheet } from '@/components/map/OptInSheet';
import { Card, Column, ErrorText, SectionHeading, SwitchRow, Text } from '@/components/ui';
import type { Profile } from '@/domain/accounts/schemas';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useOptOut } from '@/hooks/map/useMapVisibility';

export function MapSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const optOut = useOptOut(profile.id);
  const [isOptInOpen, setIsOptInOpen] = useState(false);

  return (
    <>
      <SectionHeading>{t('settings.map')}</SectionHeading>
      <Card paddingTop="1">
        <Column gap="1">
          <SwitchRow
            icon="map-marker-radius-outline"
            tone="breast"
            title={t('settings.mapVisible')}
            detail={isOnline ? undefined : t('settings.connectToChange')}
            isOn={profile.mapVisible}
            isDisabled={!isOnline || optOut.isBusy}
            onChange={(isOn) => (isOn ? setIsOptInOpen(true) : optOut.run())}
          />
          <Text variant="detail" color="muted">
            {t('settings.mapShared')}
          </Text>
          <ErrorText message={optOut.failureText} />
        </Column>
      </Card>
      {isOptInOpen && <OptInSheet uid={profile.id} onClose={() => setIsOptInOpen(false)} />}
    </>
  );
}
