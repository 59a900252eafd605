import { XMLHttpRequest } from './firestoreTransport';

const nodeFetch = globalThis.fetch;

/** Loading the app blocks the thread for seconds, in which an emulator closes its idle sockets. */
function fetchWithoutKeepAlive(input: RequestInfo, init?: RequestInit) {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(input, { ...init, headers });
}

Object.assign(globalThis, { XMLHttpRequest, fetch: fetchWithoutKeepAlive });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout, so every list gets a viewport of 9 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
  };
});
