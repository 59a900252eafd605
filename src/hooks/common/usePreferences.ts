import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Preferences } from '@/services/preferences';

import { useToast } from './useToast';

export function usePreferences() {
  const { preferences } = useRuntime();
  const { showFailure } = useToast();
  return {
    preferences: useStore(preferences.store),
    updatePreferences: (changes: Partial<Preferences>) =>
      void preferences.update(changes).catch(showFailure),
  };
}
