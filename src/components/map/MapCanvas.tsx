import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CARD_STYLE, Column, IconButton, Row, Text } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM, type Size, zoomCamera } from '@/domain/map/camera';
import { addOwnHeart, createHeartIndex, type Heart, listHearts } from '@/domain/map/hearts';
import type { Coordinates, MapCounts } from '@/domain/map/schemas';
import { useMapText } from '@/hooks/map/useMapText';
import { SHADOWS } from '@/theme/colors';

import { HeartMarker } from './HeartMarker';

/** Leaves room for the credit of a native map. */
const BOTTOM_MARGIN = 28;

interface HeartCalloutProps {
  heart: Heart;
  edge: 'top' | 'bottom';
  onClose(): void;
}

function HeartCallout({ heart, edge, onClose }: HeartCalloutProps) {
  const { t } = useTranslation();
  const { getAreaName, getFamilyText } = useMapText();
  const isCluster = heart.familyCount > 0;
  return (
    <Row
      {...CARD_STYLE}
      position="absolute"
      {...(edge === 'top' ? { top: 8 } : { bottom: BOTTOM_MARGIN })}
      left="2"
      right={60}
      paddingLeft="3.5"
      paddingVertical="2"
      borderRadius="control"
      boxShadow={SHADOWS.floating}
    >
      <Column flex={1} aria-live="polite">
        <Text variant="heading">
          {isCluster ? getFamilyText(heart.familyCount) : t('map.ownHeart')}
        </Text>
        <Text variant="detail" color="muted">
          {isCluster ? getAreaName(heart) : t('map.ownHeartDetail')}
        </Text>
        {isCluster && heart.isOwn && (
          <Text variant="detailMedium" color="primary">
            {t('map.ownHeartNearby')}
          </Text>
        )}
      </Column>
      <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

interface MapCanvasProps {
  size: Size;
  camera: MapCamera;
  counts: MapCounts['counts'];
  ownPosition: Coordinates | null;
  onCameraChange(camera: MapCamera): void;
  onLocate(): void;
}

export function MapCanvas({
  size,
  camera,
  counts,
  ownPosition,
  onCameraChange,
  onLocate,
}: MapCanvasProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { getHeartLabel } = useMapText();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const index = useMemo(() => createHeartIndex(counts), [counts]);

  const publishedHearts = listHearts(index, camera, size);
  const hearts = ownPosition
    ? addOwnHeart(publishedHearts, ownPosition, camera.zoom)
    : publishedHearts;
  const markers = hearts.map((heart) => ({
    ...heart,
    label: getHeartLabel(heart),
    content: (
      <HeartMarker
        familyCount={heart.familyCount}
        isOwn={heart.isOwn}
        isSelected={heart.id === selectedId}
      />
    ),
  }));
  const selectedHeart = hearts.find((heart) => heart.id === selectedId);

  return (
    <Column
      {...size}
      testID="map-canvas"
      position="relative"
      alignSelf="center"
      overflow="hidden"
      borderRadius="card"
      backgroundColor="milk-tint"
    >
      <MapView
        size={size}
        camera={camera}
        markers={markers}
        onCameraChange={onCameraChange}
        onMarkerPress={setSelectedId}
      />
      <Column
        position="absolute"
        {...size}
        pointerEvents="none"
        borderRadius="card"
        borderWidth={1}
        borderColor="border"
      />
      <Column position="absolute" right="2" bottom={BOTTOM_MARGIN} gap="1.5">
        <IconButton
          icon="plus"
          label={t('map.zoomIn')}
          isDisabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onCameraChange(zoomCamera(camera, 1))}
        />
        <IconButton
          icon="minus"
          label={t('map.zoomOut')}
          isDisabled={camera.zoom <= MIN_ZOOM}
          onPress={() => onCameraChange(zoomCamera(camera, -1))}
        />
        <IconButton icon="crosshairs-gps" label={t('map.locate')} onPress={onLocate} />
      </Column>
      {selectedHeart && (
        <HeartCallout
          heart={selectedHeart}
          edge={selectedHeart.latitude > camera.latitude ? 'bottom' : 'top'}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Column>
  );
}
