import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'expo-router/testing-library';

// Expo Router installs Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

// A function's first call starts a process in the emulator, which takes seconds.
configure({ asyncUtilTimeout: 20_000 });

// The query cache's 5-minute garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeAll(() => {
  // The emulators update the app at times that no act() scope can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
