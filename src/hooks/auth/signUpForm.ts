import { z } from 'zod';

import {
  type CompleteSignUpRequest,
  completeSignUpRequestSchema,
  emailSchema,
  newPasswordSchema,
} from '@/domain/accounts/schemas';
import { childNameSchema } from '@/domain/children/schemas';

export const profileFormSchema = completeSignUpRequestSchema.omit({ child: true }).extend({
  child: z
    .object({
      stage: z.enum(['born', 'expecting', 'later']),
      name: childNameSchema,
      date: z.string().nullable(),
    })
    .refine((child) => child.stage === 'later' || child.date !== null, {
      path: ['date'],
      message: 'childDateRequired',
    }),
});
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export const joinFormSchema = profileFormSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export type JoinFormValues = z.infer<typeof joinFormSchema>;

export const EMPTY_PROFILE_FORM: ProfileFormValues = {
  nickname: '',
  prefecture: '',
  hasAcceptedTerms: false,
  child: { stage: 'later', name: '', date: null },
};

export function buildSignUpRequest(values: ProfileFormValues): CompleteSignUpRequest {
  const { nickname, prefecture, hasAcceptedTerms, child } = values;
  if (child.stage === 'later') return { nickname, prefecture, hasAcceptedTerms };
  const date = child.stage === 'born' ? { birthDate: child.date } : { dueDate: child.date };
  return {
    nickname,
    prefecture,
    hasAcceptedTerms,
    child: { name: child.name, sex: 'unset', ...date },
  };
}
