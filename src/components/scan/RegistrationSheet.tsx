import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mascot } from '@/components/illustrations/Mascot';
import { Starfish } from '@/components/illustrations/Starfish';
import { Button, Column, CountUpText, FigureText, ProgressBar, Row, Text } from '@/components/ui';
import type { Registration } from '@/domain/points/schemas';
import { useNextPrize } from '@/hooks/rewards/useNextPrize';
import { usePackText } from '@/hooks/rewards/usePackText';
import { TEXT_STYLES } from '@/theme/typography';

import { Confetti } from './Confetti';

function NewBalance({ uid, points, pointBalance }: Registration & { uid: string }) {
  const { t } = useTranslation();
  const nextPrize = useNextPrize(uid, pointBalance);
  return (
    <Column gap="2" padding="4" borderRadius="card" backgroundColor="points-tint">
      <Row gap="2">
        <Text flex={1}>{t('scan.newBalance')}</Text>
        <Starfish size={22} />
        <CountUpText variant="figure" initialValue={pointBalance - points} value={pointBalance} />
      </Row>
      {nextPrize && (
        <>
          <ProgressBar
            fraction={nextPrize.fraction}
            label={nextPrize.progressText}
            trackColor="surface"
          />
          <Text variant="detail" color="muted">
            {nextPrize.progressText}
          </Text>
        </>
      )}
    </Column>
  );
}

interface RegistrationSheetProps {
  uid: string;
  registration: Registration;
  onScanAnother(): void;
  onDone(): void;
}

export function RegistrationSheet({
  uid,
  registration,
  onScanAnother,
  onDone,
}: RegistrationSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getPackText = usePackText();
  const earnedText = t('scan.earned', { count: registration.points });

  useEffect(() => AccessibilityInfo.announceForAccessibility(earnedText), [earnedText]);

  return (
    <Column position="absolute" inset={0} justifyContent="flex-end" backgroundColor="scrim">
      <Animated.View entering={FadeInDown.duration(220)}>
        <Column
          gap="3"
          paddingHorizontal="4"
          paddingBottom={insets.bottom + 16}
          borderTopLeftRadius="sheet"
          borderTopRightRadius="sheet"
          backgroundColor="surface"
        >
          <Column alignItems="center" marginTop={-76}>
            <Confetti />
            <Mascot pose="cheering" size={128} />
          </Column>
          <Column>
            <FigureText
              fontSize={TEXT_STYLES.figureLarge.fontSize}
              role="heading"
              color="points"
              textAlign="center"
              maxFontSizeMultiplier={1.1}
            >
              {earnedText}
            </FigureText>
            <Text color="muted" textAlign="center">
              {getPackText(registration.product)}
            </Text>
          </Column>
          <NewBalance uid={uid} {...registration} />
          <Button label={t('scan.scanAnother')} onPress={onScanAnother} />
          <Button variant="secondary" label={t('common.done')} onPress={onDone} />
        </Column>
      </Animated.View>
    </Column>
  );
}
