import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { styled, View } from '@tamagui/core';

import { Column, Row } from './layout';
import { ListCard } from './ListRow';

export const SkeletonBlock = styled(View, { backgroundColor: 'border', borderRadius: 'small' });

/** Pulses the blocks inside it, and is one "Loading" element for screen readers. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <Column gap="3">{children}</Column>
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="3" paddingVertical="3">
            <SkeletonBlock width={40} height={40} />
            <Column flex={1} gap="2">
              <SkeletonBlock width="65%" height={13} />
              <SkeletonBlock width="35%" height={11} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </Skeleton>
  );
}
