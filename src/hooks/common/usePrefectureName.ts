import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that names the prefecture with the JIS `code`. */
export function usePrefectureName(): (code: string) => string {
  const { t } = useTranslation();
  return useMemo(() => {
    const namesByCode: Record<string, string> = t('prefectures', { returnObjects: true });
    return (code) => namesByCode[code] ?? code;
  }, [t]);
}
