import type { z } from 'zod';

import { AppError } from './failures';
import type { KeyValueStorage } from './types';

const KEY_PREFIX = 'dakko/v1';

/** The owner of data that belongs to no account: preferences and public content. */
export const DEVICE_OWNER = 'device';

/** `ownerId` is a member's uid or `DEVICE_OWNER`. */
export function getStorageKey(ownerId: string, name: string): string {
  return `${KEY_PREFIX}/${ownerId}/${name}`;
}

/** Null when `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredText<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseStoredText(await storage.getItem(key), schema);
}

export async function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify(value));
  } catch (cause) {
    throw new AppError('storageFailed', `Could not write storage key=${key}`, { cause });
  }
}

export async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** For writes of data that the server also holds: a failure costs only the offline copy. */
export function ignoreCacheFailure(): void {}
