import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthIntro } from '@/components/auth/AuthIntro';
import { SignInForm } from '@/components/auth/SignInForm';
import { goBack } from '@/components/navigation/goBack';
import { Button, Card, FormBody, Screen, StackHeader, Text } from '@/components/ui';
import { useUid } from '@/hooks/auth/useSession';
import { useInviteReturnPath } from '@/hooks/caregivers/useInviteReturnPath';

/** A deep link can set `returnTo`, so only a path inside the app is followed. */
const returnToSchema = z
  .string()
  .regex(/^\/[a-z]/)
  .nullable()
  .catch(null);

export default function SignInScreen() {
  const { t } = useTranslation();
  const returnTo = returnToSchema.parse(useLocalSearchParams().returnTo);
  const uid = useUid();
  const invitePath = useInviteReturnPath();
  const message = t(returnTo === '/scan' ? 'auth.signInToScan' : 'auth.signInMessage');

  useFocusEffect(
    useCallback(() => {
      if (uid === null) return;
      if (returnTo) router.dismissTo(returnTo);
      else goBack();
    }, [uid, returnTo]),
  );

  return (
    <Screen header={<StackHeader exit="close" />}>
      <FormBody>
        <AuthIntro
          title={t('auth.signInTitle')}
          message={invitePath ? t('auth.signInToJoin') : message}
        />
        <SignInForm />
        <Card gap="3">
          <Text color="muted" textAlign="center">
            {t('auth.joinPrompt')}
          </Text>
          <Button
            variant="secondary"
            label={t('auth.join')}
            onPress={() =>
              router.navigate({
                pathname: '/join',
                params: invitePath ? { returnTo: invitePath } : {},
              })
            }
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
