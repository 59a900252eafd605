import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useFormat } from '@/hooks/common/useFormat';

import { Text, type TextProps } from './Text';

const STEP_COUNT = 10;
const STEP_MS = 40;

type CountUpTextProps = TextProps & { value: number; initialValue?: number };

/** A whole number that counts to `value` whenever it changes. */
export function CountUpText({ value, initialValue = value, ...props }: CountUpTextProps) {
  const { formatNumber } = useFormat();
  const isMotionReduced = useReducedMotion();
  const [shownValue, setShownValue] = useState(initialValue);
  const previousValueRef = useRef(initialValue);

  useEffect(() => {
    const startValue = previousValueRef.current;
    previousValueRef.current = value;
    if (startValue === value) return;
    let step = 0;
    const intervalId = setInterval(() => {
      step += 1;
      setShownValue(Math.round(startValue + ((value - startValue) * step) / STEP_COUNT));
      if (step === STEP_COUNT) clearInterval(intervalId);
    }, STEP_MS);
    return () => {
      clearInterval(intervalId);
      setShownValue(value);
    };
  }, [value]);

  return <Text {...props}>{formatNumber(isMotionReduced ? value : shownValue)}</Text>;
}
