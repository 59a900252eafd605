import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

export function readSetting(name: string): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value !== '' ? value : null;
}

export function readRequiredSetting(name: string): string {
  const value = readSetting(name);
  if (value === null) {
    throw new Error(`${name} is not set. Add it to .env (see .env.example) and build again.`);
  }
  return value;
}

export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: readRequiredSetting('FIREBASE_API_KEY'),
    projectId: readRequiredSetting('FIREBASE_PROJECT_ID'),
    appId: readRequiredSetting('FIREBASE_APP_ID'),
  };
}
