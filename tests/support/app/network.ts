import { act } from '@testing-library/react-native';

/** The app reaches the emulators by this name and the factories by 127.0.0.1. */
export const APP_HOST = 'localhost';

export const realFetch = globalThis.fetch;

/** The device's connectivity, and a `fetch` that obeys it. Auth and Functions use `fetch`. */
export function createTestNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const calledFunctionNames: string[] = [];
  const dropCallbacks = new Map<string, () => void>();
  let isOnline = true;

  const fetch: typeof realFetch = async (input, init) => {
    const url = String(input);
    if (!url.startsWith(`http://${APP_HOST}:`)) return realFetch(input, init);
    if (!isOnline) throw new TypeError('Network request failed');

    const functionName = url.slice(url.lastIndexOf('/') + 1);
    calledFunctionNames.push(functionName);
    const response = await realFetch(input, init);
    const onDropped = dropCallbacks.get(functionName);
    if (!onDropped) return response;
    dropCallbacks.delete(functionName);
    onDropped();
    return new Promise(() => {});
  };

  return {
    fetch,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      act(() => listeners.forEach((listener) => listener(value)));
    },
    getCallCount: (functionName: string) =>
      calledFunctionNames.filter((name) => name === functionName).length,
    /** The next call reaches the server but stays pending. Resolves once the server has answered. */
    dropNextResponse: (functionName: string) =>
      new Promise<void>((resolve) => dropCallbacks.set(functionName, resolve)),
  };
}
