import { act } from '@testing-library/react-native';

interface Timeout {
  dueAt: number;
  callback(): void;
}

/**
 * Real time plus an offset. Its timeouts fire only in `advance` and `setNow`, so that a slow
 * emulator cannot trigger one.
 */
export function createTestClock() {
  const timeouts = new Set<Timeout>();
  let offsetMs = 0;
  const getNow = () => Date.now() + offsetMs;

  function advance(durationMs: number): void {
    offsetMs += durationMs;
    const dueTimeouts = [...timeouts]
      .filter(({ dueAt }) => dueAt <= getNow())
      .sort((first, second) => first.dueAt - second.dueAt);
    for (const timeout of dueTimeouts) {
      // An earlier callback can have cancelled this timeout.
      if (timeouts.delete(timeout)) act(() => timeout.callback());
    }
  }

  return {
    getNow,
    scheduleTimeout(callback: () => void, delayMs: number) {
      const timeout = { dueAt: getNow() + delayMs, callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },
    advance,
    setNow: (instant: number) => advance(instant - getNow()),
  };
}
