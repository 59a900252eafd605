import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_QUICK_BUTTONS, quickButtonsSchema } from '@/domain/log/quickButtons';

import { DEVICE_OWNER, getStorageKey, readStoredValue, writeStoredValue } from './storage';
import type { KeyValueStorage } from './types';

const STORAGE_KEY = getStorageKey(DEVICE_OWNER, 'preferences');

const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'ja']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  quickButtons: quickButtonsSchema.catch(DEFAULT_QUICK_BUTTONS),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of this device, kept across sign-outs. */
export function createPreferences(storage: KeyValueStorage) {
  const store = createStore<Preferences>(() => preferencesSchema.parse({}));

  async function restore(): Promise<void> {
    const stored = await readStoredValue(storage, STORAGE_KEY, preferencesSchema);
    if (stored) store.setState(stored);
  }

  async function update(changes: Partial<Preferences>): Promise<void> {
    store.setState(changes);
    await writeStoredValue(storage, STORAGE_KEY, store.getState());
  }

  return { store, restore, update };
}
