import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { TEST_LOGINS, TEST_PASSWORD, type TestLoginKey } from '../seed/samples';
import type { Login } from './authStorage';
import type { LaunchOptions } from './openApp';

export interface SceneContext {
  page: Page;
  /** The app's text in the variant's language. */
  t: TFunction;
}

/** One screenshot. A file in dev/screenshots exports `scenes: Scene[]`; its name is the area. */
export interface Scene {
  name: string;
  /** A function runs once for each page, so it can create data that the scene uses up. */
  launch?: LaunchOptions | (() => Promise<LaunchOptions>);
  /** Drives the app to the state to capture, and resolves once that state is visible. */
  prepare(context: SceneContext): Promise<unknown>;
  /** Capture the skeletons instead of waiting until they are gone. */
  isLoadingState?: boolean;
  /** The scene makes a request fail, so its console message is expected. Implied when offline. */
  hasFailedRequest?: boolean;
}

export function getTestLogin(key: TestLoginKey): Login {
  const login = TEST_LOGINS.find((candidate) => candidate.key === key);
  if (!login) throw new Error(`TEST_LOGINS has no login with key=${key}`);
  return { email: login.email, password: TEST_PASSWORD };
}
