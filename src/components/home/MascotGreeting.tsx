import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Mascot, type MascotPose } from '@/components/illustrations/Mascot';
import { Column, Tappable, Text } from '@/components/ui';
import { selectDailyItem } from '@/domain/content/rotation';
import type { TimeOfDay } from '@/domain/content/schemas';
import { useToday } from '@/hooks/common/useClock';
import { useMascotMessages } from '@/hooks/content/useMascotMessages';

const POSES: Record<TimeOfDay, MascotPose> = {
  morning: 'cheering',
  daytime: 'default',
  evening: 'default',
  night: 'sleeping',
};

const MAX_MASCOT_SIZE = 112;
/** Rakko shrinks on a narrow phone, which leaves the width to the message. */
const MASCOT_WIDTH_RATIO = 0.27;

export function MascotGreeting() {
  const mascotSize = Math.min(MAX_MASCOT_SIZE, useWindowDimensions().width * MASCOT_WIDTH_RATIO);
  const { messages, timeOfDay } = useMascotMessages();
  const today = useToday();
  const [tapCount, setTapCount] = useState(0);
  const hopProgress = useSharedValue(0);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hopProgress.get() * -8 }, { rotate: `${hopProgress.get() * -6}deg` }],
  }));

  function showNextMessage(): void {
    setTapCount(tapCount + 1);
    hopProgress.set(
      withSequence(
        withTiming(1, { duration: 110 }),
        withSpring(0, { duration: 400, dampingRatio: 0.45 }),
      ),
    );
  }

  return (
    <Tappable
      onPress={showNextMessage}
      flexDirection="row"
      alignItems="flex-end"
      gap="1"
      paddingRight="1.5"
      zIndex={1}
    >
      <Column marginBottom={-10}>
        <Animated.View style={hopStyle}>
          <Mascot pose={POSES[timeOfDay]} size={mascotSize} />
        </Animated.View>
      </Column>
      <Column
        flex={1}
        minHeight={80}
        justifyContent="center"
        marginVertical="2.5"
        paddingHorizontal="3.5"
        paddingVertical="2.5"
        borderRadius="control"
        borderBottomLeftRadius={4}
        backgroundColor="surface"
      >
        <Text aria-live="polite">{selectDailyItem(messages, today, tapCount)}</Text>
      </Column>
    </Tappable>
  );
}
