import { useTranslation } from 'react-i18next';

import { getAge, getPregnancyAge } from '@/domain/children/age';
import type { Child } from '@/domain/children/schemas';
import { useToday } from '@/hooks/common/useClock';
import { useFormat } from '@/hooks/common/useFormat';

import { useChildren } from './useChildren';

export function useChildText() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormat();
  const { children } = useChildren();

  /** Several children without a name are numbered, so that twins can be told apart. */
  function getChildName(child: Child): string {
    if (child.name) return child.name;
    const unnamedIds = children.filter(({ name }) => !name).map(({ id }) => id);
    if (unnamedIds.length < 2 || !unnamedIds.includes(child.id)) return t('children.unnamed');
    return t('children.unnamedNumbered', { number: unnamedIds.indexOf(child.id) + 1 });
  }

  /** "Born Aug 31, 2026", or "Due Apr 20, 2027" before birth. */
  function getDateText({ birthDate, dueDate }: Child): string {
    const date = formatDate(birthDate ?? dueDate ?? today, 'full');
    return t(birthDate ? 'children.bornOn' : 'children.dueOn', { date });
  }

  /** "20 days old", "4 months 12 days" or "1 year 2 months". */
  function formatAge({ months, days }: ReturnType<typeof getAge>): string {
    if (months === 0) return t('children.ageInDays', { count: days });
    if (months >= 12) {
      return t('children.ageInYears', {
        years: t('children.years', { count: Math.floor(months / 12) }),
        months: t('children.months', { count: months % 12 }),
      });
    }
    return t('children.age', {
      months: t('children.months', { count: months }),
      days: t('children.days', { count: days }),
    });
  }

  /** "4 months 12 days", or "26 weeks 0 days" before birth. */
  function getAgeText({ birthDate, dueDate }: Child, date = today): string {
    if (birthDate) return formatAge(getAge(birthDate, date));
    const { weeks, days } = getPregnancyAge(dueDate ?? date, date);
    return t('children.pregnancyAge', {
      weeks: t('children.weeks', { count: weeks }),
      days: t('children.days', { count: days }),
    });
  }

  return { getChildName, getDateText, formatAge, getAgeText };
}
