import { useTranslation } from 'react-i18next';

import { getAge } from '@/domain/children/age';
import type { MeasureType } from '@/domain/growth/measurements';
import { useChildText } from '@/hooks/children/useChildText';
import { useFormat } from '@/hooks/common/useFormat';

const GRAMS_PER_KG = 1000;

function getSign(amount: number): string {
  if (amount === 0) return '±';
  return amount > 0 ? '+' : '−';
}

export function useGrowthText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatAge } = useChildText();

  function formatValue(type: MeasureType, value: number): string {
    return t(`growth.values.${type}`, { value });
  }

  /** "+1.5 cm", or "+240 g" as a checkup states a change of weight. */
  function formatChange(type: MeasureType, amount: number): string {
    if (type === 'height') return getSign(amount) + formatValue(type, Math.abs(amount));
    const grams = Math.round(amount * GRAMS_PER_KG);
    return getSign(grams) + t('growth.grams', { value: formatNumber(Math.abs(grams)) });
  }

  function formatAgeOn(birthDate: string, date: string): string {
    if (date < birthDate) return t('growth.beforeBirth');
    if (date === birthDate) return t('growth.atBirth');
    return formatAge(getAge(birthDate, date));
  }

  return { formatValue, formatChange, formatAgeOn };
}
