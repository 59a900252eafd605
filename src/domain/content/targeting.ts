import { z } from 'zod';

import { getAge, getPregnancyAge } from '../children/age';
import type { Child } from '../children/schemas';
import type { Content } from './schemas';

/** The age that content is matched to: whole months since birth, or whole weeks of pregnancy. */
export const audienceSchema = z.object({
  unit: z.enum(['months', 'weeks']),
  count: z.int().nonnegative(),
});
export type Audience = z.infer<typeof audienceSchema>;

type Targeting = Pick<
  Content,
  'minAgeMonths' | 'maxAgeMonths' | 'minPregnancyWeeks' | 'maxPregnancyWeeks'
>;

export interface TargetRange {
  unit: Audience['unit'];
  min: number | null;
  max: number | null;
}

export function getChildAudience(
  { birthDate, dueDate }: Pick<Child, 'birthDate' | 'dueDate'>,
  today: string,
): Audience {
  return birthDate
    ? { unit: 'months', count: getAge(birthDate, today).months }
    : { unit: 'weeks', count: getPregnancyAge(dueDate ?? today, today).weeks };
}

/** Empty for an item that is for everyone. */
export function getTargetRanges(content: Targeting): TargetRange[] {
  const ranges: TargetRange[] = [
    { unit: 'weeks', min: content.minPregnancyWeeks, max: content.maxPregnancyWeeks },
    { unit: 'months', min: content.minAgeMonths, max: content.maxAgeMonths },
  ];
  return ranges.filter(({ min, max }) => min !== null || max !== null);
}

function isInRange({ unit, count }: Audience, range: TargetRange): boolean {
  return unit === range.unit && count >= (range.min ?? 0) && count <= (range.max ?? Infinity);
}

/** With no `audiences`, only an item that is for everyone matches. */
export function matchesAnyAudience(content: Targeting, audiences: readonly Audience[]): boolean {
  const ranges = getTargetRanges(content);
  return (
    ranges.length === 0 ||
    ranges.some((range) => audiences.some((audience) => isInRange(audience, range)))
  );
}
