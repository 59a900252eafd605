import { useLocales } from 'expo-localization';
import { createContext, type ReactNode, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n, type Language } from '@/i18n';

import { useRuntime } from './RuntimeProvider';

const LanguageContext = createContext<Language>('en');

export function LanguageProvider({ children }: { children: ReactNode }) {
  const preference = useStore(useRuntime().preferences.store, (state) => state.language);
  const deviceLanguage = useLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
  const language = preference === 'system' ? deviceLanguage : preference;
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
