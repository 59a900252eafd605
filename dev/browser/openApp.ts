import type { Browser, Page } from 'playwright-core';

import { TEST_PORTS } from '../emulatorConfig';
import { getSettingKey, type StandInSettings } from '../standins/settings';
import { createAuthStorageItems, type Login } from './authStorage';
import { getProcessTimeZone } from './timeZone';
import { trackListeners } from './trackListeners';

const ACTION_TIMEOUT_MS = 30_000;
/** Long enough for Metro to build the bundle on the first request. */
const NAVIGATION_TIMEOUT_MS = 180_000;
/** Long enough for Firestore to send the removal of its listeners. */
const UNSUBSCRIBE_DELAY_MS = 300;

export interface DeviceOptions {
  language?: 'en' | 'ja';
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce';
}

export interface LaunchOptions {
  /** The route to open. Defaults to Home. */
  path?: string;
  /** Omit it for a guest. */
  login?: Login;
  standIns?: Partial<StandInSettings>;
  /** JavaScript that runs before the app on every page load. */
  initScript?: string;
}

export interface AppPage {
  page: Page;
  /** Console errors, warnings and uncaught exceptions so far. */
  consoleErrors: string[];
  /** Closes the page, and removes its listeners from the emulator. */
  close(): Promise<void>;
}

/** Opens the app in a new phone-sized browser context, in this process's time zone. */
export async function openApp(
  browser: Browser,
  appUrl: string,
  options: DeviceOptions & LaunchOptions = {},
): Promise<AppPage> {
  const localStorage = Object.entries(options.standIns ?? {})
    .filter(([, value]) => value != null)
    .map(([name, value]) => ({ name: getSettingKey(name), value: String(value) }));
  if (options.login) localStorage.push(...(await createAuthStorageItems(options.login)));

  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: options.viewport ?? { width: 390, height: 844 },
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    colorScheme: options.colorScheme ?? 'light',
    reducedMotion: options.reducedMotion,
    locale: options.language === 'ja' ? 'ja-JP' : 'en-US',
    timezoneId: getProcessTimeZone(),
    isMobile: true,
    hasTouch: true,
    storageState: { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Metro's fast refresh would reset the page whenever a source file is saved.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});

  if (options.initScript) await context.addInitScript(options.initScript);

  const page = await context.newPage();
  const removeListeners = trackListeners(page);
  const close = () => context.close().then(removeListeners);
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    const isRequestError = message.text().startsWith('Failed to load resource');
    consoleErrors.push(
      isRequestError ? `${message.text()} ${message.location().url}` : message.text(),
    );
  });
  await page.goto(options.path ?? '/');
  const [startupError] = await page.pageErrors();
  if (startupError) {
    await close();
    throw new Error(`The app threw while loading: ${startupError.message}`);
  }
  return { page, consoleErrors, close };
}

/** Opens `path` without a reload, so that the app keeps its state. */
export function navigateInApp(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.pushState({}, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/**
 * Makes new requests to the emulators fail (`refused`) or never complete (`stalled`), while the
 * page still loads and the device still reports a network.
 */
export async function blockBackend(page: Page, mode: 'refused' | 'stalled' = 'refused') {
  const ports = Object.values(TEST_PORTS).map(String);
  await page.route(
    (url) => ports.includes(url.port),
    async (route) => {
      if (mode === 'refused') await route.abort('connectionrefused');
    },
  );
}

/**
 * Turns the network off, as airplane mode does. The app's own files are served from outside the
 * page, so that a reload works like a restart of an installed app. Returns a function to reconnect.
 */
export async function setDeviceOffline(page: Page): Promise<() => Promise<void>> {
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin === origin,
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a fulfilled page as public, so it needs this permission to call the emulators.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.context().setOffline(true);
  return async () => {
    await page.context().setOffline(false);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  };
}

/**
 * Sends the app to the background, where it stops its log listeners. Call it before a page is
 * reloaded: the emulator keeps an abandoned listener, and runs its query after every commit.
 */
export async function moveToBackground(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.waitForTimeout(UNSUBSCRIBE_DELAY_MS);
}
