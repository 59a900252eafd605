import { useTranslation } from 'react-i18next';

import type { Content } from '@/domain/content/schemas';
import { type Audience, getTargetRanges, type TargetRange } from '@/domain/content/targeting';
import { useFormat } from '@/hooks/common/useFormat';

export function useContentText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  /** "4 months" or "Week 26". */
  function getAgeText({ unit, count }: Audience): string {
    return t(`content.${unit}.exact`, { count });
  }

  function getRangeText({ unit, min, max }: TargetRange): string {
    const first = min ?? 0;
    if (max === null) {
      return first === 0 ? t(`content.${unit}.any`) : t(`content.${unit}.from`, { min: first });
    }
    if (first === max) return getAgeText({ unit, count: max });
    return t(`content.${unit}.range`, { min: first, max });
  }

  /** "For 4-month-olds". */
  function getAudienceHeading(audience: Audience | null): string {
    if (!audience) return t('content.forEveryone');
    const { unit, count } = audience;
    if (unit === 'weeks') return t('content.forWeek', { week: count });
    if (count === 0) return t('content.forNewborns');
    if (count < 24) return t('content.forMonths', { months: count });
    return t('content.forYears', { years: Math.floor(count / 12) });
  }

  /** "News · Jan 9" or "Tip · 4–6 months". */
  function getCaption(content: Content): string {
    const details =
      content.kind === 'news' || content.kind === 'campaign'
        ? [formatDate(content.publishedAt, 'monthDay')]
        : getTargetRanges(content).map(getRangeText);
    return [t(`content.kinds.${content.kind}`), ...details].join(' · ');
  }

  return { getAgeText, getAudienceHeading, getCaption };
}
