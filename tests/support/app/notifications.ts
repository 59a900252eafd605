import { act, waitFor } from '@testing-library/react-native';

import type { PermissionState, PushMessage, Reminder } from '@/services/types';

export const TEST_PUSH_TOKEN = 'test-push-token';

export function createTestPush(initialPermission: PermissionState) {
  const listeners = new Set<(message: PushMessage) => void>();
  let permission = initialPermission;

  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async (): Promise<PermissionState> => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    getToken: async () => (permission === 'granted' ? TEST_PUSH_TOKEN : null),
    revokeToken: jest.fn(() => Promise.resolve()),
    onMessage(listener: (message: PushMessage) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emitMessage(fields: Partial<PushMessage>): Promise<void> {
      const defaults = { title: 'Title', body: 'Body', path: null, wasTapped: false };
      await waitFor(() => expect(listeners.size).toBeGreaterThan(0));
      act(() => {
        listeners.forEach((listener) => listener({ category: 'order', ...defaults, ...fields }));
      });
    },
  };
}

export function createTestReminders() {
  let scheduled: Reminder[] = [];
  return {
    async replaceAll(reminders: Reminder[]): Promise<void> {
      scheduled = reminders;
    },
    getScheduled: () => scheduled,
  };
}
