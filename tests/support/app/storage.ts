import type { KeyValueStorage } from '@/services/types';

export function createTestStorage() {
  const values = new Map<string, string>();
  let isFull = false;

  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (isFull) throw new Error(`Storage is full: cannot write key=${key}`);
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };

  return {
    ...storage,
    /** While full, every write rejects. */
    setFull(value: boolean) {
      isFull = value;
    },
    /** The keys whose name or value contains `text`. */
    findKeys: (text: string) =>
      [...values].filter((entry) => entry.join().includes(text)).map(([key]) => key),
  };
}
