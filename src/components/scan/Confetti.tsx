import { useEffect } from 'react';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Column } from '@/components/ui';
import { CONFETTI_COLORS } from '@/theme/colors';

/** Where each piece comes to rest, in points from the center, with its rotation in degrees. */
const PIECES = [
  { x: -112, y: -52, rotation: -20 },
  { x: -158, y: -12, rotation: 110 },
  { x: -128, y: 48, rotation: 60 },
  { x: -74, y: -78, rotation: 140 },
  { x: 106, y: -44, rotation: 25 },
  { x: 152, y: -6, rotation: 70 },
  { x: 130, y: 52, rotation: -15 },
  { x: 66, y: -84, rotation: 100 },
];

interface PieceProps {
  piece: (typeof PIECES)[number];
  color?: string;
  progress: SharedValue<number>;
}

function Piece({ piece, color, progress }: PieceProps) {
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: piece.x * progress.get() },
      { translateY: piece.y * progress.get() },
      { rotate: `${piece.rotation + 360 * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 14, height: 8, borderRadius: 3, backgroundColor: color },
        motionStyle,
      ]}
    />
  );
}

/** One burst from the center of its parent. With Reduce Motion the pieces appear at rest. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 700, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <Column pointerEvents="none" position="absolute" top="50%" left="50%">
      {PIECES.map((piece, index) => (
        <Piece
          key={index}
          piece={piece}
          color={CONFETTI_COLORS[index % CONFETTI_COLORS.length]}
          progress={progress}
        />
      ))}
    </Column>
  );
}
