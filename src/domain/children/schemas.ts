import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../time/schemas';

export const CHILD_NAME_MAX_LENGTH = 20;

export const sexSchema = z.enum(['f', 'm', 'unset']);

/** Empty while the parents have not chosen a name. */
export const childNameSchema = z.string().trim().max(CHILD_NAME_MAX_LENGTH, 'childNameTooLong');

/** The child given at sign-up, with a birth date or a due date. */
export const firstChildSchema = z
  .object({
    name: childNameSchema.default(''),
    birthDate: calendarDateSchema.nullish(),
    dueDate: calendarDateSchema.nullish(),
    sex: sexSchema.default('unset'),
  })
  .refine((child) => Boolean(child.birthDate ?? child.dueDate), 'childDateRequired');
export type FirstChild = z.infer<typeof firstChildSchema>;

/** `children/{id}` */
export const childSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  birthDate: calendarDateSchema.nullable().default(null),
  dueDate: calendarDateSchema.nullable().default(null),
  sex: sexSchema.default('unset'),
  isActive: z.boolean(),
  /** The members who share the child with its owner. Written only by the server. */
  caregiverIds: z.array(z.string()).default([]),
  /** The owner's and the caregivers' nicknames by uid. Written only by the server. */
  memberNicknames: z.record(z.string(), z.string()).default({}),
  updatedAt: instantSchema.default(0),
  deleted: z.boolean().default(false),
});
export type Child = z.infer<typeof childSchema>;
