import type { Browser } from 'playwright-core';

import { launchBrowser } from '../../dev/browser/launchBrowser';
import { type AppPage, openApp, type LaunchOptions } from '../../dev/browser/openApp';
import { enableListenerRetry } from '../support/listenerRetry';

export const FLOW_TIMEOUT_MS = 180_000;

/** Runs one browser for the calling test file. Returns a function that opens the app in it. */
export function setUpBrowser() {
  const appUrl = process.env.APP_URL;
  if (!appUrl) throw new Error('APP_URL is not set: run the browser tests with `npm test`');

  enableListenerRetry();

  let browser: Browser;
  const openedApps: AppPage[] = [];
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    for (const app of openedApps.splice(0)) await app.close();
  });
  afterAll(() => browser.close());

  return async (options?: LaunchOptions) => {
    const app = await openApp(browser, appUrl, options);
    openedApps.push(app);
    return app;
  };
}
