import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, IconBadge, ListRow } from '@/components/ui';
import { useForecast } from '@/hooks/sleep/useForecast';
import { usePredictionText } from '@/hooks/sleep/usePredictionText';

const BADGES = {
  nap: { name: 'bed-clock', tone: 'sleep' },
  feed: { name: 'baby-bottle-outline', tone: 'milk' },
  bedtime: { name: 'weather-night', tone: 'sleep' },
} as const;

/** What comes next, soonest first. Renders nothing without a prediction. */
export function ForecastCard({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const { formatPrediction } = usePredictionText();
  const forecast = useForecast(childId);
  const [first, ...later] = (['nap', 'feed', 'bedtime'] as const)
    .flatMap((kind) => {
      const prediction = forecast[kind];
      if (!prediction) return [];
      const text = t(`sleep.forecast.${kind}`, { time: formatPrediction(prediction) });
      return [{ kind, text, expectedAt: prediction.expectedAt }];
    })
    .sort((left, right) => left.expectedAt - right.expectedAt);
  if (!first) return null;

  return (
    <Card paddingVertical="0.5" paddingHorizontal="3.5">
      <ListRow
        leading={<IconBadge {...BADGES[first.kind]} />}
        title={first.text}
        detail={later.map(({ text }) => text).join('\n')}
        onPress={() => router.navigate('/sleep')}
      />
    </Card>
  );
}
