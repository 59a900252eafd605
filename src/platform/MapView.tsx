import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import NativeMap, { type MapStyleElement, Marker, type Region } from 'react-native-maps';

import { useScheme } from '@/context/ThemeProvider';
import { getCameraRegion, getRegionCamera } from '@/domain/map/camera';
import type { MapViewProps, Services } from '@/services/types';
import { darkColors } from '@/theme/colors';

import { readSetting } from './configuration';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Google Maps takes these styles. Apple Maps takes `userInterfaceStyle` and `mapType` instead.
const LIGHT_STYLE: MapStyleElement[] = [
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];
const DARK_STYLE: MapStyleElement[] = [
  ...LIGHT_STYLE,
  { elementType: 'geometry', stylers: [{ color: darkColors['surface-tint'] }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkColors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkColors.background }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: darkColors.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: darkColors['milk-tint'] }] },
];

export function NativeMapView({
  size,
  camera,
  markers,
  onCameraChange,
  onMarkerPress,
}: MapViewProps) {
  const scheme = useScheme();
  const mapRef = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => getCameraRegion(camera, size));
  /** Animating to a camera that the map itself reported would interrupt the next gesture. */
  const shownCameraRef = useRef(camera);

  useEffect(() => {
    if (!isReady || camera === shownCameraRef.current) return;
    shownCameraRef.current = camera;
    mapRef.current?.animateToRegion(getCameraRegion(camera, size), 250);
  }, [isReady, camera, size]);

  function reportRegion(region: Region): void {
    if (!isReady) return;
    shownCameraRef.current = getRegionCamera(region, size);
    onCameraChange(shownCameraRef.current);
  }

  return (
    <NativeMap
      ref={mapRef}
      style={size}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={scheme}
      customMapStyle={scheme === 'dark' ? DARK_STYLE : LIGHT_STYLE}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.latitude, longitude: marker.longitude }}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={marker.label}
          onPress={() => onMarkerPress(marker.id)}
        >
          {marker.content}
        </Marker>
      ))}
    </NativeMap>
  );
}

/** Google Maps crashes the app when it is mounted without an API key. */
export function selectMapView(FallbackView: Services['MapView']): Services['MapView'] {
  const isKeyMissing = Platform.OS === 'android' && readSetting('GOOGLE_MAPS_ANDROID_KEY') === null;
  return isKeyMissing ? FallbackView : NativeMapView;
}
