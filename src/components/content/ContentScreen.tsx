import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RunningBars } from '@/components/timer/RunningBars';
import { Column, Screen, StackHeader } from '@/components/ui';

/** A screen that keeps a running feed or sleep within reach while a parent reads or watches. */
export function ContentScreen({ title, children }: { title?: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    // The toolbar covers the bottom safe area here, as the tab bar does on a tab.
    <Screen
      isTab
      header={<StackHeader title={title} />}
      toolbar={
        <Column paddingHorizontal="3" paddingBottom={insets.bottom}>
          <RunningBars />
        </Column>
      }
    >
      {children}
    </Screen>
  );
}
