import type { Coordinates } from './schemas';

/** A Web Mercator view, in which the world is `TILE_SIZE * 2 ** zoom` points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 3;
/** The first level at which neighboring 5 km cells are separate hearts. */
export const MAX_ZOOM = 11;
export const AREA_ZOOM = 8;

const RADIANS_PER_DEGREE = Math.PI / 180;
/** The height of Hokkaido to Okinawa with a margin, in points at zoom 0. */
const JAPAN_EXTENT = 20.5;

export function projectCoordinates({ latitude, longitude }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
  return {
    x: (longitude / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    latitude: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x / worldSize - 0.5) * 360,
  };
}

/** The position of `coordinates` from the top left corner of the view. */
export function getViewPoint(coordinates: Coordinates, camera: MapCamera, size: Size): Point {
  const point = projectCoordinates(coordinates, camera.zoom);
  const center = projectCoordinates(camera, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

export function getPointDistance(first: Coordinates, second: Coordinates, zoom: number): number {
  const firstPoint = projectCoordinates(first, zoom);
  const secondPoint = projectCoordinates(second, zoom);
  return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** The camera after a drag by `translation`. Its center stays around Japan. */
export function panCamera(camera: MapCamera, translation: Point): MapCamera {
  const { x, y } = projectCoordinates(camera, camera.zoom);
  const center = unprojectPoint({ x: x - translation.x, y: y - translation.y }, camera.zoom);
  return {
    latitude: clampValue(center.latitude, 24, 46),
    longitude: clampValue(center.longitude, 122, 146),
    zoom: camera.zoom,
  };
}

export function zoomCamera(camera: MapCamera, zoomDelta: number): MapCamera {
  return { ...camera, zoom: clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM) };
}

export function getJapanCamera({ width, height }: Size): MapCamera {
  const zoom = Math.log2(Math.min(width, height) / JAPAN_EXTENT);
  return { latitude: 36.2, longitude: 136.8, zoom };
}

export function getCameraRegion(camera: MapCamera, size: Size): MapRegion {
  const { latitude, longitude, zoom } = camera;
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    latitude,
    longitude,
    latitudeDelta: size.height * degreesPerPoint * Math.cos(latitude * RADIANS_PER_DEGREE),
    longitudeDelta: size.width * degreesPerPoint,
  };
}

export function getRegionCamera(region: MapRegion, size: Size): MapCamera {
  const { latitude, longitude, longitudeDelta } = region;
  return {
    latitude,
    longitude,
    zoom: Math.log2((360 * size.width) / (TILE_SIZE * longitudeDelta)),
  };
}
