import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Column, Text } from '@/components/ui';
import { useColors } from '@/context/ThemeProvider';
import { getHeartSize, type Heart } from '@/domain/map/hearts';
import type { ColorName } from '@/theme/colors';

/** The side of the square that holds a marker of any size, centered. */
const MARKER_FRAME_SIZE = 68;

const HEART_PATH =
  'M24 44C21 44 3 32.5 3 18.5 3 11 8.5 6 14.5 6 18.5 6 22 8 24 11 26 8 29.5 6 33.5 6 39.5 6 45 11 45 18.5 45 32.5 27 44 24 44Z';

export function HeartShape({ size, color }: { size: number; color: ColorName }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d={HEART_PATH}
        fill={colors[color]}
        stroke={colors.surface}
        strokeWidth={96 / size}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export const HeartMarker = memo(function HeartMarker({
  familyCount,
  isOwn,
  isSelected,
}: Pick<Heart, 'familyCount' | 'isOwn'> & { isSelected: boolean }) {
  const size = getHeartSize(familyCount);
  const isCluster = familyCount > 0;
  const badgeOffset = Math.max(0, (MARKER_FRAME_SIZE - size) / 2 - 10);
  const tone = isCluster ? 'breast' : 'primary';
  return (
    <Column
      width={MARKER_FRAME_SIZE}
      height={MARKER_FRAME_SIZE}
      alignItems="center"
      justifyContent="center"
      pointerEvents="none"
      collapsable={false}
      position="relative"
      borderRadius="pill"
      borderWidth={2}
      borderColor={isSelected ? tone : 'transparent'}
      backgroundColor={isSelected ? `${tone}-tint` : 'transparent'}
    >
      <HeartShape size={size} color={tone} />
      {isCluster && (
        <Column position="absolute" paddingBottom={2}>
          <Text variant="labelStrong" color="on-primary" maxFontSizeMultiplier={1.15}>
            {familyCount}
          </Text>
        </Column>
      )}
      {isCluster && isOwn && (
        <Column position="absolute" bottom={badgeOffset} right={badgeOffset}>
          <HeartShape size={24} color="primary" />
        </Column>
      )}
    </Column>
  );
});
