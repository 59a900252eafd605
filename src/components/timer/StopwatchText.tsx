import { Row, Text } from '@/components/ui';
import { useDurationText } from '@/hooks/common/useDurationText';
import type { ColorName } from '@/theme/colors';

const DIGIT_WIDTH_EM = 0.66;
const COLON_WIDTH_EM = 0.3;

interface StopwatchTextProps {
  seconds: number;
  fontSize: number;
  color?: ColorName;
}

/** The figure font has proportional digits, so each character gets a cell of fixed width. */
export function StopwatchText({ seconds, fontSize, color = 'text' }: StopwatchTextProps) {
  const text = useDurationText().formatStopwatch(seconds);
  return (
    <Row accessible role="timer" aria-label={text}>
      {[...text].map((character, index) => (
        <Text
          key={index}
          variant="hero"
          color={color}
          fontSize={fontSize}
          width={Math.ceil(fontSize * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM))}
          textAlign="center"
          allowFontScaling={false}
        >
          {character}
        </Text>
      ))}
    </Row>
  );
}
