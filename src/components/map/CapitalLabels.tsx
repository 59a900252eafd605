import { Column, Text } from '@/components/ui';
import { getViewPoint, type Point } from '@/domain/map/camera';
import { CAPITALS } from '@/domain/map/capitals';
import { useMapText } from '@/hooks/map/useMapText';
import type { MapViewProps } from '@/services/types';

const MIN_LABEL_ZOOM = 6;
const LABEL_WIDTH = 88;
const LABEL_HEIGHT = 16;
const EDGE_MARGIN = 32;
/** Tried in order: on the capital, then below and above a heart that covers it. */
const VERTICAL_OFFSETS = [0, 20, -20, 36, -36];

function isOverlapping(first: Point, second: Point): boolean {
  return Math.abs(first.x - second.x) < 48 && Math.abs(first.y - second.y) < 28;
}

/** Prefecture names on the outline, wherever a heart or another name leaves room. */
export function CapitalLabels({
  camera,
  size,
  markers,
}: Pick<MapViewProps, 'camera' | 'size' | 'markers'>) {
  const { getPrefectureName } = useMapText();
  if (camera.zoom < MIN_LABEL_ZOOM) return null;

  const occupiedPoints = markers.map((marker) => getViewPoint(marker, camera, size));
  const labels: (Point & { prefecture: string })[] = [];
  for (const capital of CAPITALS) {
    const { x, y } = getViewPoint(capital, camera, size);
    const isInside = x > EDGE_MARGIN && x < size.width - EDGE_MARGIN && y > 0 && y < size.height;
    if (!isInside) continue;
    const point = VERTICAL_OFFSETS.map((offset) => ({ x, y: y + offset })).find(
      (candidate) => !occupiedPoints.some((occupied) => isOverlapping(occupied, candidate)),
    );
    if (!point) continue;
    occupiedPoints.push(point);
    labels.push({ ...point, prefecture: capital.prefecture });
  }

  return labels.map(({ prefecture, x, y }) => (
    <Column
      key={prefecture}
      aria-hidden
      pointerEvents="none"
      position="absolute"
      left={x - LABEL_WIDTH / 2}
      top={y - LABEL_HEIGHT / 2}
      width={LABEL_WIDTH}
    >
      <Text variant="label" color="muted" textAlign="center" maxFontSizeMultiplier={1.15}>
        {getPrefectureName(prefecture)}
      </Text>
    </Column>
  ));
}
