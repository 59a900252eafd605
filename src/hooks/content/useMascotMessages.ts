import { useTranslation } from 'react-i18next';

import { getTimeOfDay } from '@/domain/content/rotation';
import { matchesAnyAudience } from '@/domain/content/targeting';
import { MINUTE_MS } from '@/domain/time/durations';
import { useClockValue } from '@/hooks/common/useClock';

import { useAudience } from './useAudience';
import { useContentQuery } from './useContentQuery';

/** The messages for this age and time of day, or the built-in greetings while there are none. */
export function useMascotMessages() {
  const { t } = useTranslation();
  const audience = useAudience();
  const timeOfDay = useClockValue(MINUTE_MS, (now) => getTimeOfDay(new Date(now).getHours()));
  const { matches } = useContentQuery(
    ['mascot'],
    (content) =>
      (content.timeOfDay ?? timeOfDay) === timeOfDay &&
      matchesAnyAudience(content, audience ? [audience] : []),
  );
  const messages = matches?.length
    ? matches.map(({ body }) => body)
    : t('home.greetings', { returnObjects: true });
  return { messages, timeOfDay };
}
