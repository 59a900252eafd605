import { z } from 'zod';

import { type AgeBand, getAge, getAgeBand } from './age';
import type { Child } from './schemas';

export const ageBandSchema = z.enum([
  'prenatal',
  '0-2',
  '3-5',
  '6-8',
  '9-11',
  '12-17',
  '18-23',
  '24+',
]) satisfies z.ZodType<AgeBand>;

export const AGE_BANDS = ageBandSchema.options;

export function getChildBand({ birthDate }: Pick<Child, 'birthDate'>, today: string): AgeBand {
  return birthDate ? getAgeBand(getAge(birthDate, today).months) : 'prenatal';
}
