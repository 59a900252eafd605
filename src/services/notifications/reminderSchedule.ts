import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/domain/time/durations';

import type { createNetworkMonitor } from '../network';
import type { createSession } from '../session';
import type { Reminder, Services } from '../types';

/** Keeps the native calls off the path of a log save, and merges changes that come together. */
const DEBOUNCE_MS = SECOND_MS;

/** Merges the reminders of every source into the device's schedule. */
export function createReminderSchedule(
  { reminders: scheduler, clock }: Services,
  session: ReturnType<typeof createSession>,
  network: ReturnType<typeof createNetworkMonitor>,
) {
  const store = createStore<Record<string, Reminder[]>>(() => ({}));
  let scheduledJson: string | null = null;
  let cancelDebounce: (() => void) | null = null;

  function setReminders(sourceId: string, reminders: Reminder[]): void {
    store.setState({ [sourceId]: reminders });
  }

  async function flushReminders(): Promise<void> {
    cancelDebounce?.();
    cancelDebounce = null;
    const reminders = Object.values(store.getState()).flat();
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = json;
    await scheduler.replaceAll(reminders).catch(() => {
      // The next change tries again.
      scheduledJson = null;
    });
  }

  function clearReminders(): Promise<void> {
    store.setState({}, true);
    return flushReminders();
  }

  function start(): () => void {
    const unsubscribeFunctions = [
      store.subscribe(() => {
        cancelDebounce ??= clock.scheduleTimeout(() => void flushReminders(), DEBOUNCE_MS);
      }),
      // Timers do not run in the background.
      network.store.subscribe(({ isForeground }) => {
        if (!isForeground && cancelDebounce) void flushReminders();
      }),
      // Covers every end of a session: sign-out, deletion and a revoked login.
      session.store.subscribe(({ uid }, previous) => {
        if (previous.uid !== null && uid !== previous.uid) void clearReminders();
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      cancelDebounce?.();
      cancelDebounce = null;
    };
  }

  return { start, setReminders };
}
