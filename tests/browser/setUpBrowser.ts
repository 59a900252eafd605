import type { Browser } from 'playwright-core';

import { launchBrowser } from '../../dev/browser/launchBrowser';
import { moveToBackground, openApp, type LaunchOptions } from '../../dev/browser/openApp';

export const FLOW_TIMEOUT_MS = 180_000;

/** Runs one browser for the calling test file. Returns a function that opens the app in it. */
export function setUpBrowser() {
  const appUrl = process.env.APP_URL;
  if (!appUrl) throw new Error('APP_URL is not set: run the browser tests with `npm test`');

  // As for the app tests: the Firestore emulator occasionally never tells a listener of a change.
  jest.retryTimes(1, { logErrorsBeforeRetry: true });

  let browser: Browser;
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    for (const context of browser.contexts()) {
      await Promise.all(context.pages().map(moveToBackground));
      await context.close();
    }
  });
  afterAll(() => browser.close());

  return (options?: LaunchOptions) => openApp(browser, appUrl, options);
}
