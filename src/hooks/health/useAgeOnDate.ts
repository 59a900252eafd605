import { useTranslation } from 'react-i18next';

import { getAge } from '@/domain/children/age';

export function useAgeOnDate() {
  const { t } = useTranslation();

  /** "4 months 12 days". Undefined for a `date` before `birthDate`. */
  function formatAgeOnDate(birthDate: string | null | undefined, date: string): string | undefined {
    if (!birthDate || date < birthDate) return undefined;
    const { months, days } = getAge(birthDate, date);
    return t('children.age', {
      months: t('children.months', { count: months }),
      days: t('children.days', { count: days }),
    });
  }

  return { formatAgeOnDate };
}
