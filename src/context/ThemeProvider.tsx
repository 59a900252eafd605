import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { TamaguiProvider, Theme } from '@tamagui/core';
import { useStore } from 'zustand';

import { type ColorName, darkColors, lightColors } from '@/theme/colors';
import { tamaguiConfig } from '@/theme/tamagui';

import { useRuntime } from './RuntimeProvider';

type Scheme = 'light' | 'dark';

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useStore(useRuntime().preferences.store, (state) => state.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? deviceScheme : preference;

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </TamaguiProvider>
  );
}

/** Gives `children` a fixed scheme, whatever the app's is. */
export function SchemeOverride({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  return (
    <Theme name={scheme}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </Theme>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** Color values, for components that take no tamagui tokens. */
export function useColors(): Record<ColorName, string> {
  return useScheme() === 'dark' ? darkColors : lightColors;
}
