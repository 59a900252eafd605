import Supercluster from 'supercluster';

import {
  getCameraRegion,
  getPointDistance,
  type MapCamera,
  MAX_ZOOM,
  type Size,
  TILE_SIZE,
} from './camera';
import { getMeshCenter } from './mesh';
import type { Coordinates, MapCounts } from './schemas';

export interface Heart extends Coordinates {
  id: string;
  /** 0 for the member's own heart where no published count is near. */
  familyCount: number;
  isOwn: boolean;
}

type HeartProperties = Pick<Heart, 'familyCount'>;
export type HeartIndex = Supercluster<HeartProperties, HeartProperties>;

/** In points. */
const CLUSTER_RADIUS = 48;
const MIN_HEART_SIZE = 38;
const MAX_HEART_SIZE = 60;

export function createHeartIndex(counts: MapCounts['counts']): HeartIndex {
  return new Supercluster<HeartProperties, HeartProperties>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM - 1,
    reduce(cluster, { familyCount }) {
      cluster.familyCount += familyCount;
    },
  }).load(
    Object.entries(counts).map(([meshCode, familyCount]) => {
      const { latitude, longitude } = getMeshCenter(meshCode);
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [longitude, latitude] },
        properties: { familyCount },
      };
    }),
  );
}

/** The hearts in the view, and half a view beyond each edge for the next drag. */
export function listHearts(index: HeartIndex, camera: MapCamera, size: Size): Heart[] {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = getCameraRegion(camera, size);
  const features = index.getClusters(
    [
      longitude - longitudeDelta,
      latitude - latitudeDelta,
      longitude + longitudeDelta,
      latitude + latitudeDelta,
    ],
    // A native map or a small screen can end slightly below a level, and keeps its hearts.
    Math.floor(camera.zoom + 0.25),
  );
  return features.map(({ geometry, properties }) => {
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    const { familyCount } = properties;
    return { id: `${latitude},${longitude}`, latitude, longitude, familyCount, isOwn: false };
  });
}

/** Marks the nearest heart that the member's would overlap, or else adds it on its own. */
export function addOwnHeart(hearts: Heart[], position: Coordinates, zoom: number): Heart[] {
  const getDistance = (heart: Heart) => getPointDistance(heart, position, zoom);
  const [nearestHeart] = hearts
    .filter((heart) => getDistance(heart) < MAX_HEART_SIZE)
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (!nearestHeart) return [...hearts, { ...position, id: 'own', familyCount: 0, isOwn: true }];
  return hearts.map((heart) => (heart === nearestHeart ? { ...heart, isOwn: true } : heart));
}

/** The width in points, which grows with the logarithm of `familyCount`. */
export function getHeartSize(familyCount: number): number {
  const growth = 9 * Math.log10(Math.max(1, familyCount / 3));
  return Math.min(MAX_HEART_SIZE, Math.round(MIN_HEART_SIZE + growth));
}
