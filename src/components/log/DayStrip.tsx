import { memo, type ReactNode } from 'react';

import { Column, Row, Text } from '@/components/ui';
import type { TimeRange } from '@/domain/log/schemas';
import type { ColorName } from '@/theme/colors';

const AXIS_HOURS = [0, 6, 12, 18, 24];

function getDayPercent(day: TimeRange, durationMs: number): `${number}%` {
  return `${(100 * durationMs) / (day.endAt - day.startAt)}%`;
}

/** A day from midnight to midnight, as a track for `StripBar` and `StripDot`. */
export function DayStrip({ height, children }: { height: number; children: ReactNode }) {
  return (
    <Column height={height} borderRadius={7} backgroundColor="surface-tint" overflow="hidden">
      {children}
    </Column>
  );
}

export function StripBar({
  day,
  range,
  color,
}: {
  day: TimeRange;
  range: TimeRange;
  color: ColorName;
}) {
  return (
    <Column
      position="absolute"
      top={0}
      bottom={0}
      minWidth={2}
      borderRadius={5}
      backgroundColor={color}
      style={{
        left: getDayPercent(day, range.startAt - day.startAt),
        width: getDayPercent(day, range.endAt - range.startAt),
      }}
    />
  );
}

export function StripDot({
  day,
  instant,
  color,
}: {
  day: TimeRange;
  instant: number;
  color: ColorName;
}) {
  return (
    <Column
      position="absolute"
      top="50%"
      width={11}
      height={11}
      margin={-5.5}
      borderRadius="pill"
      borderWidth={1.5}
      borderColor="surface"
      backgroundColor={color}
      style={{ left: getDayPercent(day, instant - day.startAt) }}
    />
  );
}

export const HourAxis = memo(function HourAxis() {
  return (
    <Row justifyContent="space-between">
      {AXIS_HOURS.map((hour) => (
        <Text key={hour} variant="label" color="muted" maxFontSizeMultiplier={1.2}>
          {hour}
        </Text>
      ))}
    </Row>
  );
});
