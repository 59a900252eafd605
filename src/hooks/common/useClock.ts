import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { getJapanDate, getLocalDate } from '@/domain/time/calendar';
import { MINUTE_MS } from '@/domain/time/durations';

/**
 * A value derived from the clock, read again at each multiple of `intervalMs` and on return from
 * the background. The component renders only when the value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  intervalMs: number,
  getValue: (now: number) => Value,
): Value {
  const { services, network } = useRuntime();
  const { clock } = services;

  const subscribe = useCallback(
    (notify: () => void) => {
      let cancelTimeout: () => void;
      function scheduleTick(): void {
        cancelTimeout = clock.scheduleTimeout(
          () => {
            scheduleTick();
            notify();
          },
          intervalMs - (clock.getNow() % intervalMs),
        );
      }
      scheduleTick();
      const unsubscribeNetwork = network.store.subscribe(notify);
      return () => {
        cancelTimeout();
        unsubscribeNetwork();
      };
    },
    [clock, network, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => getValue(clock.getNow()));
}

/** The calendar date in the device's time zone. */
export function useToday(): string {
  return useClockValue(MINUTE_MS, getLocalDate);
}

export function useJapanToday(): string {
  return useClockValue(MINUTE_MS, getJapanDate);
}

/** The start of the current minute. While `isEnabled` is false it is 0, and causes no render. */
export function useMinuteStart(isEnabled = true): number {
  return useClockValue(MINUTE_MS, (now) => (isEnabled ? now - (now % MINUTE_MS) : 0));
}

/** The current time. The component renders again at each multiple of `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useRuntime().services;
  useClockValue(intervalMs, (now) => Math.floor(now / intervalMs));
  return clock.getNow();
}
