import { useTranslation } from 'react-i18next';

import en from '@/locales/en.json';

function isValidationKey(message: string): message is keyof typeof en.validation {
  return message in en.validation;
}

/** The text for a form error, whose `message` is a key under `validation` in the locale files. */
export function useValidationText(error: { message?: string } | undefined): string | null {
  const { t } = useTranslation();
  if (!error) return null;
  const message = error.message ?? '';
  return t(`validation.${isValidationKey(message) ? message : 'invalid'}`);
}
