import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import type { PushMessage, PushService } from '@/services/types';

const FAKE_TOKEN = 'fake-push-token';
const PERMISSION_KEY = 'fake.pushPermission';
const TEST_MESSAGE_DELAY_MS = 3000;

const permissionSchema = z.enum(['granted', 'denied', 'undetermined']).catch('undetermined');

function createTestMessage(): PushMessage {
  const text =
    getLocales()[0].languageCode === 'ja'
      ? { title: 'テスト通知', body: '景品のお届け状況は、このようにお知らせします。' }
      : { title: 'Test message', body: 'Order updates will arrive like this.' };
  // No toggle and no time of day hides the category `order`.
  return { ...text, category: 'order', path: '/orders', wasTapped: false };
}

/**
 * Grants the permission when asked, and emits a test message shortly afterwards. For more, call
 * `emitPushMessage({ category: 'chat', title: 'Hello' })` in the debugger's console.
 */
export function createFakePushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();

  function emitPushMessage(fields: Partial<PushMessage> = {}): void {
    listeners.forEach((listener) => listener({ ...createTestMessage(), ...fields }));
  }
  Object.assign(globalThis, { emitPushMessage });

  async function getPermission() {
    return permissionSchema.parse(await AsyncStorage.getItem(PERMISSION_KEY));
  }

  return {
    getPermission,
    async requestPermission() {
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
      setTimeout(() => emitPushMessage(), TEST_MESSAGE_DELAY_MS);
      return 'granted';
    },
    getToken: async () => ((await getPermission()) === 'granted' ? FAKE_TOKEN : null),
    revokeToken: () => Promise.resolve(),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
