import { AREA_ZOOM, getPointDistance } from './camera';
import { type Capital, CAPITALS } from './capitals';
import { getMeshCenter } from './mesh';
import type { Coordinates, MapCounts } from './schemas';

export interface MapArea extends Capital {
  familyCount: number;
}

export function findNearestCapital(coordinates: Coordinates): Capital {
  const getDistance = (capital: Capital) => getPointDistance(capital, coordinates, AREA_ZOOM);
  return CAPITALS.reduce((nearest, capital) =>
    getDistance(capital) < getDistance(nearest) ? capital : nearest,
  );
}

/** Sums `counts` by nearest capital: nearest to `origin` first, or largest first without one. */
export function listAreas(counts: MapCounts['counts'], origin: Coordinates | null): MapArea[] {
  const countsByCapital = new Map<Capital, number>();
  for (const [meshCode, familyCount] of Object.entries(counts)) {
    const capital = findNearestCapital(getMeshCenter(meshCode));
    countsByCapital.set(capital, (countsByCapital.get(capital) ?? 0) + familyCount);
  }
  const getSortKey = (area: MapArea) =>
    origin ? getPointDistance(area, origin, AREA_ZOOM) : -area.familyCount;
  return [...countsByCapital]
    .map(([capital, familyCount]) => ({ ...capital, familyCount }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
