import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Starfish } from '@/components/illustrations/Starfish';
import { Button, Column, Row, Text } from '@/components/ui';

/** What joining gives, with both ways in. The parent provides the card around it. */
export function GuestBanner() {
  const { t } = useTranslation();
  return (
    <Column gap="3">
      <Row gap="3">
        <Starfish size={36} />
        <Column flex={1}>
          <Text variant="strong">{t('auth.bannerTitle')}</Text>
          <Text variant="detail" color="muted">
            {t('auth.bannerMessage')}
          </Text>
        </Column>
      </Row>
      <Row gap="2" alignItems="stretch">
        <Button
          variant="secondary"
          label={t('auth.signIn')}
          flex={1}
          onPress={() => router.navigate('/sign-in')}
        />
        <Button label={t('auth.join')} flex={1} onPress={() => router.navigate('/join')} />
      </Row>
    </Column>
  );
}
