import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import en from '@/locales/en.json';
import ja from '@/locales/ja.json';

export type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: language === 'ja' ? ja : en } },
    initAsync: false,
    showSupportNotice: false,
    // React renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
