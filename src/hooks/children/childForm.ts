import { z } from 'zod';

import { type Child, sexSchema } from '@/domain/children/schemas';
import { profileFormSchema } from '@/hooks/auth/signUpForm';
import type { ChildFields } from '@/services/care/types';

export const MAX_CHILD_COUNT = 20;

/** What Join and the child form both ask. Only Join offers the stage `later`. */
const childInputSchema = profileFormSchema.shape.child;
export type ChildInput = z.infer<typeof childInputSchema>;

export const childFormSchema = z.object({ child: childInputSchema, sex: sexSchema });
export type ChildFormValues = z.infer<typeof childFormSchema>;

export const EMPTY_CHILD_FORM: ChildFormValues = {
  child: { stage: 'born', name: '', date: null },
  sex: 'unset',
};

export function buildChildForm({ name, birthDate, dueDate, sex }: Child): ChildFormValues {
  return {
    child: { stage: birthDate ? 'born' : 'expecting', name, date: birthDate ?? dueDate },
    sex,
  };
}

/** A birth date leaves the stored due date as it is. */
function buildDateFields({ stage, date }: ChildInput) {
  return stage === 'born' ? { birthDate: date } : { birthDate: null, dueDate: date };
}

export function buildChildFields({ child, sex }: ChildFormValues): ChildFields {
  return { name: child.name, sex, dueDate: null, ...buildDateFields(child) };
}

/** Only the edited fields, so that a change synced while the form was open is not reverted. */
export function buildChildChanges(
  initial: ChildFormValues,
  { child, sex }: ChildFormValues,
): Partial<ChildFields> {
  const hasNewDate = child.stage !== initial.child.stage || child.date !== initial.child.date;
  return {
    ...(child.name !== initial.child.name && { name: child.name }),
    ...(sex !== initial.sex && { sex }),
    ...(hasNewDate && buildDateFields(child)),
  };
}
