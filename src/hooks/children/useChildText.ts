import { useTranslation } from 'react-i18next';

import { getAge, getPregnancyAge } from '@/domain/children/age';
import type { Child } from '@/domain/children/schemas';
import { useToday } from '@/hooks/common/useClock';

export function useChildText() {
  const { t } = useTranslation();
  const today = useToday();

  function getChildName(child: Child): string {
    return child.name || t('children.unnamed');
  }

  /** "4 months 12 days", or "26 weeks 0 days" before birth. */
  function getAgeText({ birthDate, dueDate }: Child): string {
    if (birthDate) {
      const { months, days } = getAge(birthDate, today);
      return t('children.age', {
        months: t('children.months', { count: months }),
        days: t('children.days', { count: days }),
      });
    }
    const { weeks, days } = getPregnancyAge(dueDate ?? today, today);
    return t('children.pregnancyAge', {
      weeks: t('children.weeks', { count: weeks }),
      days: t('children.days', { count: days }),
    });
  }

  return { getChildName, getAgeText };
}
