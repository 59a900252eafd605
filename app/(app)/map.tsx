import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BandMap, MapSkeleton } from '@/components/map/BandMap';
import { BandPicker } from '@/components/map/BandPicker';
import { HeaderTitle, QueryFallback, Screen, ScrollBody, StackHeader, Text } from '@/components/ui';
import type { AgeBand } from '@/domain/children/age';
import { getChildBand } from '@/domain/children/ageBands';
import { useUid } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';
import { useJapanToday } from '@/hooks/common/useClock';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useAccountQuery } from '@/hooks/sync/useAccountQuery';

export default function MapScreen() {
  const { t } = useTranslation();
  const uid = useUid();
  const isOnline = useIsOnline();
  const { activeChild, isLoaded } = useChildren();
  const accountQuery = useAccountQuery();
  const today = useJapanToday();
  const [pickedBand, setPickedBand] = useState<AgeBand>('0-2');
  const band = activeChild ? getChildBand(activeChild, today) : pickedBand;

  const heading = (
    <>
      <HeaderTitle>{t('map.title')}</HeaderTitle>
      {activeChild && (
        <Text variant="detail" color="muted" textAlign="center">
          {t(`common.bands.${band}`)}
        </Text>
      )}
    </>
  );

  if (uid !== null && !isLoaded && isOnline) {
    return (
      <Screen header={<StackHeader center={heading} />}>
        <ScrollBody>
          <QueryFallback query={accountQuery} skeleton={<MapSkeleton />} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen header={<StackHeader center={heading} />}>
      {!activeChild && <BandPicker band={band} onChange={setPickedBand} />}
      <BandMap band={band} />
    </Screen>
  );
}
