import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText } from '@/components/ui';
import {
  EMPTY_PROFILE_FORM,
  profileFormSchema,
  type ProfileFormValues,
} from '@/hooks/auth/signUpForm';
import { useCompleteProfile, useSignOut } from '@/hooks/auth/useAccountActions';
import { useInviteReturnPath } from '@/hooks/caregivers/useInviteReturnPath';

import { ProfileFields } from './ProfileFields';

export function CompleteProfileForm({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const completeProfile = useCompleteProfile();
  const signOut = useSignOut();
  const invitePath = useInviteReturnPath();
  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: EMPTY_PROFILE_FORM,
  });

  return (
    <FormProvider {...form}>
      <ProfileFields asksForChild={!invitePath} />
      <ErrorText message={completeProfile.failureText ?? signOut.failureText} />
      <Button
        label={t('auth.completeSubmit')}
        isBusy={completeProfile.isBusy}
        onPress={form.handleSubmit(completeProfile.run)}
      />
      <Button variant="plain" label={t('settings.signOut')} onPress={() => signOut.run(uid)} />
    </FormProvider>
  );
}
