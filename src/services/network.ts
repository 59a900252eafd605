import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Services } from './types';

export interface NetworkState {
  isOnline: boolean;
  isForeground: boolean;
}

export function createNetworkMonitor({ connectivity, firebase }: Services) {
  const store = createStore<NetworkState>(() => ({ isOnline: true, isForeground: true }));

  function setOnline(isOnline: boolean): void {
    if (isOnline === store.getState().isOnline) return;
    // Left alone, Firestore notices a reconnect only after a backoff of up to a minute.
    void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
    onlineManager.setOnline(isOnline);
    store.setState({ isOnline });
  }

  function start(): () => void {
    onlineManager.setOnline(store.getState().isOnline);
    const unsubscribeConnectivity = connectivity.subscribe(setOnline);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      const isForeground = appState !== 'background';
      focusManager.setFocused(isForeground);
      store.setState({ isForeground });
    });
    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  }

  return { store, start };
}
