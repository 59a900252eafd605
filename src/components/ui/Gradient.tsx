import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ThemeProvider';
import type { ColorName } from '@/theme/colors';

/** A diagonal background that fills its parent, which needs `overflow="hidden"` to round it. */
export function Gradient({ from, to }: { from: ColorName; to: ColorName }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
