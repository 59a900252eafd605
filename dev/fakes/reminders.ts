import type { ReminderScheduler } from '@/services/types';

/** Delivers nothing. The scheduled reminders are in the debugger's console as `fakeReminders`. */
export function createFakeReminderScheduler(): ReminderScheduler {
  return {
    async replaceAll(reminders) {
      Object.assign(globalThis, { fakeReminders: reminders });
    },
  };
}
