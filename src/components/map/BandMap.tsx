import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Column,
  ListSkeleton,
  QueryFallback,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import type { AgeBand } from '@/domain/children/age';
import { listAreas } from '@/domain/map/areas';
import { AREA_ZOOM, getJapanCamera } from '@/domain/map/camera';
import { useMapCounts } from '@/hooks/map/useMapCounts';
import { useMapOrigin } from '@/hooks/map/useMapOrigin';

import { AreaList } from './AreaList';
import { LocationNotice } from './LocationNotice';
import { MapCanvas } from './MapCanvas';
import { PresenceCard } from './PresenceCard';

const PAGE_MARGIN = 16;

function useMapSize() {
  const { width, height } = useWindowDimensions();
  return useMemo(
    () => ({ width: width - 2 * PAGE_MARGIN, height: Math.round(height * 0.45) }),
    [width, height],
  );
}

export function MapSkeleton() {
  const { height } = useMapSize();
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={height} borderRadius="card" />
      </Skeleton>
      <ListSkeleton rowCount={4} />
    </>
  );
}

/** The map stays outside the scroll view, so that a drag on it never scrolls the page. */
export function BandMap({ band }: { band: AgeBand }) {
  const size = useMapSize();
  const query = useMapCounts(band);
  const { origin, ownPosition, problem, locate } = useMapOrigin();
  const originCamera = useMemo(
    () => (origin ? { ...origin, zoom: AREA_ZOOM } : getJapanCamera(size)),
    [origin, size],
  );
  const [camera, setCamera] = useState(originCamera);
  const [appliedOriginCamera, setAppliedOriginCamera] = useState(originCamera);
  // The device's position can arrive after the map has opened.
  if (originCamera !== appliedOriginCamera) {
    setAppliedOriginCamera(originCamera);
    setCamera(originCamera);
  }
  const counts = query.data?.counts;
  const areas = useMemo(() => listAreas(counts ?? {}, origin), [counts, origin]);

  function showOrigin(): void {
    setCamera(originCamera);
    locate();
  }

  if (!counts) {
    return (
      <ScrollBody>
        <QueryFallback query={query} skeleton={<MapSkeleton />} />
      </ScrollBody>
    );
  }
  return (
    <Column flex={1} gap="2" paddingTop="1">
      <MapCanvas
        key={band}
        size={size}
        camera={camera}
        counts={counts}
        ownPosition={ownPosition}
        onCameraChange={setCamera}
        onLocate={showOrigin}
      />
      <ScrollBody>
        {problem && <LocationNotice problem={problem} onRetry={showOrigin} />}
        <PresenceCard />
        <AreaList
          areas={areas}
          onSelect={({ latitude, longitude }) =>
            setCamera({ latitude, longitude, zoom: AREA_ZOOM })
          }
        />
      </ScrollBody>
    </Column>
  );
}
