import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -16 },
  content: { gap: 8, paddingHorizontal: 16 },
});

/** One line of chips that scrolls from edge to edge of a form. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
