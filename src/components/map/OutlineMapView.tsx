import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '@/components/ui';
import { getViewPoint, type MapCamera, panCamera, zoomCamera } from '@/domain/map/camera';
import type { MapViewProps } from '@/services/types';

import { CapitalLabels } from './CapitalLabels';
import { JapanOutline } from './JapanOutline';

/** The edge of the map would clip the count of a marker closer than this, in points. */
const MIN_EDGE_DISTANCE = 12;
const MARKER_STYLE = {
  position: 'absolute',
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  marginLeft: -TOUCH_TARGET / 2,
  marginTop: -TOUCH_TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** A map that needs no tiles and no API key. */
export function OutlineMapView({
  size,
  camera,
  markers,
  onCameraChange,
  onMarkerPress,
}: MapViewProps) {
  /** The camera during a gesture. The hearts are clustered again only when it ends. */
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  const shownCamera = gestureCamera ?? camera;

  function commitCamera(nextCamera: MapCamera): void {
    setGestureCamera(null);
    onCameraChange(nextCamera);
  }

  const getPannedCamera = (event: { translationX: number; translationY: number }) =>
    panCamera(camera, { x: event.translationX, y: event.translationY });
  const getPinchedCamera = (event: { scale: number }) => zoomCamera(camera, Math.log2(event.scale));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onUpdate((event) => setGestureCamera(getPannedCamera(event)))
      .onEnd((event) => commitCamera(getPannedCamera(event))),
    Gesture.Pinch()
      .runOnJS(true)
      .onUpdate((event) => setGestureCamera(getPinchedCamera(event)))
      .onEnd((event) => commitCamera(getPinchedCamera(event))),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={size} collapsable={false} testID="outline-map">
        <JapanOutline camera={shownCamera} size={size} />
        <CapitalLabels camera={shownCamera} size={size} markers={markers} />
        {markers.map((marker) => {
          const { x, y } = getViewPoint(marker, shownCamera, size);
          const edgeDistance = Math.min(x, y, size.width - x, size.height - y);
          if (edgeDistance < MIN_EDGE_DISTANCE) return null;
          return (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={marker.label}
              onPress={() => onMarkerPress(marker.id)}
              style={({ pressed }) => [
                MARKER_STYLE,
                { left: x, top: y, opacity: pressed ? 0.7 : 1 },
              ]}
            >
              {marker.content}
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}
