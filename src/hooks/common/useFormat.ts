import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/context/LanguageProvider';
import { getLocalDayStart } from '@/domain/time/calendar';
import type en from '@/locales/en.json';

const DATE_LOCALES = { en: enUS, ja };

type DatePattern = keyof typeof en.common.datePatterns;

/** Formatting in the app's language. It avoids `Intl`, which Hermes supports only in part. */
export function useFormat() {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(
    () => ({
      /** `value` is an instant or a calendar date. */
      formatDate(value: number | string, pattern: DatePattern): string {
        const instant = typeof value === 'string' ? getLocalDayStart(value) : value;
        return format(instant, t(`common.datePatterns.${pattern}`), {
          locale: DATE_LOCALES[language],
        });
      },
      formatNumber(wholeNumber: number): string {
        return String(wholeNumber).replace(/\B(?=(\d{3})+$)/g, ',');
      },
      /** Chooses between the two versions of an operator's text. */
      selectText(text: string, textJa: string | null): string {
        return language === 'ja' && textJa ? textJa : text;
      },
    }),
    [t, language],
  );
}
