import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LanguageProvider } from '@/context/LanguageProvider';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import { ThemeProvider } from '@/context/ThemeProvider';
import type { Services } from '@/services/types';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <RuntimeProvider services={services}>
          <LanguageProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </LanguageProvider>
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
