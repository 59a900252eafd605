import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

import { enableListenerRetry } from '../listenerRetry';

// Expo Router installs Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

// A function's first call starts a process in the emulator, which takes seconds.
configure({ asyncUtilTimeout: 20_000 });

enableListenerRetry();

// Firestore leaves a 45-second timeout after it terminates, and the query cache leaves 5-minute
// ones. Either would keep Jest from exiting.
const timeouts: NodeJS.Timeout[] = [];
const realSetTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout(...parameters: Parameters<typeof setTimeout>) {
    const timeout = realSetTimeout(...parameters);
    timeouts.push(timeout);
    return timeout;
  },
});
afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));

beforeAll(() => {
  // The emulators update the app at times that no act() scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
