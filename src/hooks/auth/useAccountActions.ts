import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/context/LanguageProvider';
import { useRuntime } from '@/context/RuntimeProvider';
import type { Credentials } from '@/domain/accounts/schemas';
import { useAction } from '@/hooks/common/useAction';
import {
  completeSignUp,
  createLogin,
  requestPasswordReset,
  signIn,
  signOutMember,
} from '@/services/accounts';

import { buildSignUpRequest, type JoinFormValues, type ProfileFormValues } from './signUpForm';

export function useSignIn() {
  const { t } = useTranslation();
  const { services } = useRuntime();
  return useAction((credentials: Credentials) => signIn(services, credentials), {
    offlineText: t('auth.connectToSignIn'),
  });
}

export function useJoin(onJoined: () => void) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useAction(
    async (values: JoinFormValues) => {
      await createLogin(runtime.services, values.email, values.password);
      await completeSignUp(runtime, buildSignUpRequest(values));
      onJoined();
    },
    { offlineText: t('auth.connectToJoin') },
  );
}

export function useCompleteProfile() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useAction(
    (values: ProfileFormValues) => completeSignUp(runtime, buildSignUpRequest(values)),
    { offlineText: t('auth.connectToJoin') },
  );
}

export function usePasswordReset(onSent: (email: string) => void) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const language = useLanguage();
  return useAction(
    async (email: string) => {
      await requestPasswordReset(services, email, language);
      onSent(email);
    },
    { offlineText: t('auth.connectToReset') },
  );
}

export function useSignOut(onSignedOut?: () => void) {
  const runtime = useRuntime();
  return useAction(async (uid: string) => {
    await signOutMember(runtime, uid);
    onSignedOut?.();
  });
}
