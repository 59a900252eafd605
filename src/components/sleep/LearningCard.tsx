import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, MascotPortrait, ProgressBar, Text } from '@/components/ui';

interface LearningCardProps {
  loggedDayCount: number;
  requiredDayCount: number;
}

/** Progress toward the days of logs that the insight needs. */
export function LearningCard({ loggedDayCount, requiredDayCount }: LearningCardProps) {
  const { t } = useTranslation();
  const progressText = t('sleep.learningProgress', { loggedDayCount, requiredDayCount });
  return (
    <Card gap="3">
      <MascotPortrait pose="sleeping" size={120} />
      <Text variant="subtitle" role="heading" textAlign="center">
        {t('sleep.learningTitle')}
      </Text>
      <Text color="muted" textAlign="center">
        {t('sleep.learningMessage', { requiredDayCount })}
      </Text>
      <ProgressBar fraction={loggedDayCount / requiredDayCount} label={progressText} />
      <Text variant="detailStrong" textAlign="center">
        {progressText}
      </Text>
      <Button label={t('sleep.openLog')} onPress={() => router.dismissTo('/log')} />
    </Card>
  );
}
