import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/domain/time/durations';

import type { Clock } from './types';

const TOAST_DURATION_MS = 5 * SECOND_MS;

export interface Toast {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress(): void };
}

/** One toast at a time: a new one replaces the visible one. */
export function createToasts(clock: Clock) {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let cancelTimeout: (() => void) | undefined;

  function dismiss(): void {
    cancelTimeout?.();
    store.setState({ toast: null });
  }

  function show(toast: Toast): void {
    cancelTimeout?.();
    cancelTimeout = clock.scheduleTimeout(dismiss, TOAST_DURATION_MS);
    store.setState({ toast });
  }

  return { store, show, dismiss };
}
