import { useState } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/context/ThemeProvider';
import { type MapCamera, type Point, projectCoordinates, type Size } from '@/domain/map/camera';

// Made with Natural Earth (1:10m, public domain), simplified. Each string is one island: pairs of
// longitude and latitude in units of 1/200 degree, each relative to the pair before it.
import islands from './coastline.json';

const UNITS_PER_DEGREE = 200;
/** The zoom level at which one unit of the path is one point. */
const PATH_ZOOM = 8;

function decodeIsland(island: string): Point[] {
  const deltas = island.split(' ').map((delta) => Number(delta) / UNITS_PER_DEGREE);
  const position = { longitude: 0, latitude: 0 };
  const points: Point[] = [];
  for (let index = 0; index < deltas.length; index += 2) {
    position.longitude += deltas[index] ?? 0;
    position.latitude += deltas[index + 1] ?? 0;
    points.push(projectCoordinates(position, PATH_ZOOM));
  }
  return points;
}

/** Curves through the midpoints of the edges, so that a close view shows no corners. */
function createRoundedPath(points: Point[]): string {
  const formatPoint = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const commands = [...points, ...points.slice(0, 1)].map((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    const midpoint = formatPoint((point.x + next.x) / 2, (point.y + next.y) / 2);
    return index === 0 ? `M${midpoint}` : `Q${formatPoint(point.x, point.y)} ${midpoint}`;
  });
  return `${commands.join('')}Z`;
}

function createCoastlinePath(): string {
  return islands.map(decodeIsland).map(createRoundedPath).join('');
}

/** The land of Japan on a transparent sea. */
export function JapanOutline({ camera, size }: { camera: MapCamera; size: Size }) {
  const colors = useColors();
  const [path] = useState(createCoastlinePath);
  const scale = 2 ** (camera.zoom - PATH_ZOOM);
  const center = projectCoordinates(camera, camera.zoom);
  const offset = `${size.width / 2 - center.x} ${size.height / 2 - center.y}`;

  return (
    <Svg {...size} aria-hidden>
      <G
        transform={`translate(${offset}) scale(${scale})`}
        stroke={colors.milk}
        strokeLinejoin="round"
      >
        <Path d={path} fill="none" strokeOpacity={0.1} strokeWidth={7 / scale} />
        <Path d={path} fill={colors.surface} strokeOpacity={0.45} strokeWidth={0.8 / scale} />
      </G>
    </Svg>
  );
}
