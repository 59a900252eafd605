import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Icon, Tappable, Text } from '@/components/ui';
import type { Side } from '@/domain/log/schemas';
import type { FeedingTimer } from '@/domain/timer/schemas';
import { useTimerSeconds } from '@/hooks/timer/useFeedingTimers';

import { StopwatchText } from './StopwatchText';

const MAX_DIAMETER = 184;

interface SideButtonProps {
  side: Side;
  timer: FeedingTimer | undefined;
  onPress(): void;
}

export function SideButton({ side, timer, onPress }: SideButtonProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const seconds = useTimerSeconds(timer, side);
  const diameter = Math.round(Math.min(MAX_DIAMETER, width * 0.455, height * 0.25));
  const isRunning = timer?.isRunning === true && timer.side === side;
  const restingColor = timer?.isRunning ? 'muted' : 'text';
  const color = isRunning ? 'breast' : restingColor;

  return (
    <Tappable
      onPress={onPress}
      isSelected={isRunning}
      width={diameter}
      height={diameter}
      padding="1.5"
      borderRadius="pill"
      backgroundColor={isRunning ? 'breast-tint' : 'transparent'}
    >
      <Column
        flex={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        borderWidth={2}
        borderColor={isRunning ? 'breast' : 'border'}
        backgroundColor={isRunning ? 'breast-tint' : 'surface'}
      >
        <Icon name={isRunning ? 'pause' : 'play'} color={color} size={30} />
        <Text variant="heading" color={color} maxFontSizeMultiplier={1.3}>
          {t(`timer.sides.${side}`)}
        </Text>
        <StopwatchText seconds={seconds} fontSize={Math.round(diameter / 6)} color={color} />
      </Column>
    </Tappable>
  );
}
