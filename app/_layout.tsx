import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { MessageBanner } from '@/components/notifications/MessageBanner';
import { PermissionSheet } from '@/components/notifications/PermissionSheet';
import { ReminderSources } from '@/components/notifications/ReminderSources';
import { useColors, useScheme } from '@/context/ThemeProvider';
import { useRevocationToast } from '@/hooks/caregivers/useRevokedShares';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

/** A deep link opens above the tabs, so that Back leads Home. */
export const unstable_settings = { anchor: '(app)/(tabs)' };

const INTERRUPTING_SCREEN = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function RootLayout() {
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => hideSplashScreen(), []);
  useRevocationToast();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(app)/(tabs)" />
        <Stack.Screen name="(app)/scan" options={INTERRUPTING_SCREEN} />
        <Stack.Screen name="(app)/entry/[type]" options={INTERRUPTING_SCREEN} />
        <Stack.Screen name="(auth)/sign-in" options={INTERRUPTING_SCREEN} />
        <Stack.Screen name="(auth)/complete-profile" options={INTERRUPTING_SCREEN} />
      </Stack>
      <MessageBanner />
      <PermissionSheet />
      <ReminderSources />
    </ThemeProvider>
  );
}
