import { z } from 'zod';

import type { AgeBand } from '../children/age';
import { ageBandSchema } from '../children/ageBands';
import { getSquareCode } from './mesh';

const MIN_PUBLISHED_COUNT = 3;

/** Numbers of families by mesh code. */
export type MeshCounts = Record<string, number>;

/** What one family adds to the map. */
export interface MapPosition {
  ageBand: AgeBand;
  cellId: string;
}

/** `mapTallies/{ageBand}_{squareCode}`: the exact counts of one 80 km square. Server-only. */
export const mapTallySchema = z.object({
  ageBand: ageBandSchema,
  cellCounts: z.record(z.string(), z.int().positive()),
});
export type MapTally = z.infer<typeof mapTallySchema>;

export function getTallyId({ ageBand, cellId }: MapPosition): string {
  return `${ageBand}_${getSquareCode(cellId)}`;
}

/** Omits the cell once it is empty. */
export function addToCell(cellCounts: MeshCounts, cellId: string, delta: number): MeshCounts {
  const { [cellId]: previousCount = 0, ...otherCounts } = cellCounts;
  const count = previousCount + delta;
  return count > 0 ? { ...otherCounts, [cellId]: count } : otherCounts;
}

/** Cells under `MIN_PUBLISHED_COUNT` pool into their square, which is omitted if under it too. */
export function getPublishedCounts(cellCounts: MeshCounts): MeshCounts {
  const pooledCounts: MeshCounts = {};
  for (const [cellId, count] of Object.entries(cellCounts)) {
    const code = count >= MIN_PUBLISHED_COUNT ? cellId : getSquareCode(cellId);
    pooledCounts[code] = (pooledCounts[code] ?? 0) + count;
  }
  return Object.fromEntries(
    Object.entries(pooledCounts).filter(([, count]) => count >= MIN_PUBLISHED_COUNT),
  );
}
