import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, use } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScheme } from '@/context/ThemeProvider';

import { Column } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { ToastHost } from './ToastHost';

/** The space that scrolling content must leave for the home bar. */
const BottomInsetContext = createContext(0);

interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom, above the keyboard, while the content scrolls. */
  footer?: ReactNode;
  /** An edge-to-edge bar between the content and the tab bar. */
  toolbar?: ReactNode;
  /** The tab bar below the screen already covers the bottom safe area. */
  isTab?: boolean;
  children: ReactNode;
}

/** The frame of every route: safe areas, status bar, offline banner and toasts. */
export function Screen({ header, footer, toolbar, isTab = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scheme = useScheme();
  const safeBottom = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : safeBottom;

  return (
    <Column flex={1} paddingTop={insets.top} backgroundColor="background">
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {header}
      <OfflineBanner />
      <Column flex={1}>
        <BottomInsetContext value={contentInset}>{children}</BottomInsetContext>
        {isFocused && <ToastHost bottomInset={contentInset} />}
      </Column>
      {footer && (
        <KeyboardStickyView offset={{ opened: safeBottom }}>
          <Column
            gap="2"
            paddingHorizontal="4"
            paddingTop="3"
            paddingBottom={safeBottom + 12}
            backgroundColor="background"
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
      {toolbar}
    </Column>
  );
}

/** The page margins, as the `contentContainerStyle` of a list inside a `Screen`. */
export function usePagePadding() {
  return { paddingHorizontal: 16, paddingTop: 4, paddingBottom: use(BottomInsetContext) + 24 };
}

export function ScrollBody({ children }: { children: ReactNode }) {
  const padding = usePagePadding();
  return (
    <ScrollView
      // Otherwise this view takes the first tap in a child `Sheet` to dismiss the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: 12 }}
    >
      {children}
    </ScrollView>
  );
}

/** Keeps the focused field, its error and the next control above the keyboard. */
export function FormBody({ children }: { children: ReactNode }) {
  const padding = usePagePadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={120}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1, gap: 16 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
