import { z } from 'zod';

/**
 * `mapCounts/{ageBand}`: the published number of families by JIS X 0410 mesh code. A 7-digit code
 * is a 5 km cell, and a 4-digit code is an 80 km square that pools its smaller cells.
 */
export const mapCountsSchema = z.object({ counts: z.record(z.string(), z.int().positive()) });
export type MapCounts = z.infer<typeof mapCountsSchema>;

export interface Coordinates {
  latitude: number;
  longitude: number;
}
