import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NicknameField } from '@/components/auth/NicknameField';
import { PrefectureField } from '@/components/auth/PrefectureField';
import { Button, DiscardGuard, ErrorText, FormBody } from '@/components/ui';
import { type Profile, type ProfileDetails, profileDetailsSchema } from '@/domain/accounts/schemas';
import { useToast } from '@/hooks/common/useToast';
import { useProfileUpdate } from '@/hooks/settings/useProfileUpdate';

export function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm<ProfileDetails>({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: { nickname: profile.nickname, prefecture: profile.prefecture },
  });
  const update = useProfileUpdate(profile.id, () => {
    toast.showSuccess(t('settings.profileSaved'));
    router.dismissTo('/settings');
  });

  return (
    <FormProvider {...form}>
      <FormBody>
        <NicknameField />
        <PrefectureField />
        <ErrorText message={update.failureText} />
        <Button
          label={t('common.save')}
          isBusy={update.isBusy}
          onPress={form.handleSubmit(update.run)}
        />
      </FormBody>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </FormProvider>
  );
}
