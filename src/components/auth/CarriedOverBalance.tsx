import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Starfish } from '@/components/illustrations/Starfish';
import { Confetti } from '@/components/scan/Confetti';
import { Button, Column, CountUpText, MascotPortrait, Row, Text } from '@/components/ui';
import type { Profile } from '@/domain/accounts/schemas';
import { getLotExpiryDate } from '@/domain/points/expiry';
import { useFormat } from '@/hooks/common/useFormat';

interface CarriedOverBalanceProps {
  /** A profile that was just created, so that its whole balance is the imported lot. */
  profile: Profile;
  onDone(): void;
}

export function CarriedOverBalance({ profile, onDone }: CarriedOverBalanceProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const title = t('auth.carriedOverTitle');
  const expiryDate = formatDate(getLotExpiryDate(profile.createdAt), 'full');

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <Column flexGrow={1} justifyContent="center" gap="2" paddingTop="6">
        <Column>
          <Confetti />
          <MascotPortrait pose="cheering" />
        </Column>
        <Text variant="title" role="heading" textAlign="center" marginTop="3">
          {title}
        </Text>
        <Text color="muted" textAlign="center">
          {t('auth.carriedOverMessage', { nickname: profile.nickname })}
        </Text>
        <Column
          alignItems="center"
          gap="1"
          marginTop="3"
          padding="4"
          borderRadius="card"
          backgroundColor="points-tint"
        >
          <Text variant="strong">{t('auth.carriedOverLabel')}</Text>
          <Row gap="2">
            <Starfish size={36} />
            <CountUpText
              variant="figureLarge"
              color="points"
              maxFontSizeMultiplier={1.1}
              initialValue={0}
              value={profile.pointBalance}
            />
          </Row>
          <Text variant="detail" color="muted" textAlign="center">
            {t('auth.carriedOverValidThrough', { date: expiryDate })}
          </Text>
        </Column>
      </Column>
      <Button label={t('auth.carriedOverDone')} onPress={onDone} />
    </>
  );
}
