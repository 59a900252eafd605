import { buildSync } from 'esbuild';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { createI18n } from '@/i18n';

import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../scripts/processes';
import { openApp, type DeviceOptions } from './openApp';
import type { Scene } from './scenes';

declare const inPage: typeof import('./inPage');

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** What Chromium and Firestore log about a request that fails. */
const REQUEST_FAILURE_PATTERN = /^Failed to load resource|@firebase\/firestore/;

const [inPageBundle] = buildSync({
  entryPoints: [path.join(DEV_DIRECTORY, 'browser/inPage/index.ts')],
  bundle: true,
  globalName: 'inPage',
  // Playwright runs an init script inside a function.
  footer: { js: 'window.inPage = inPage;' },
  write: false,
}).outputFiles;

export interface Device extends DeviceOptions {
  fontScale?: number;
}

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
}

export interface SceneResult {
  findings: string[];
  visitedPaths: string[];
}

/**
 * Prepares `scene` once on `device`, then audits and captures it for each of `variants`.
 * A failed scene is captured too, because the picture usually shows the cause.
 */
export async function captureScene(
  browser: Browser,
  appUrl: string,
  scene: Scene,
  device: Device,
  variants: Variant[],
): Promise<SceneResult> {
  const launch = typeof scene.launch === 'function' ? await scene.launch() : scene.launch;
  const textScript = `inPage.emulateNativeText(${device.fontScale ?? 1})`;
  const { page, consoleErrors, close } = await openApp(browser, appUrl, {
    ...device,
    reducedMotion: 'reduce',
    ...launch,
    initScript: [inPageBundle?.text, textScript, launch?.initScript].join(';\n'),
  });
  const { t } = createI18n(device.language ?? 'en');
  const findings: string[] = [];
  try {
    try {
      await scene.prepare({ page, t });
      await page.evaluate(() => inPage.waitForIdle());
      const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
      if (!scene.isLoadingState) await skeleton.first().waitFor({ state: 'hidden' });
    } catch (error) {
      findings.push(`scene failed: ${String(error)}`);
    }
    for (const { name, colorScheme } of variants) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => inPage.waitForIdle());
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${scene.name}.png`) });
      findings.push(...(await page.evaluate(() => inPage.auditPage())));
    }
    const isOffline = await page.evaluate(() => !navigator.onLine);
    const isFailureExpected = isOffline || scene.hasFailedRequest;
    const consoleFindings = consoleErrors
      .filter((message) => !(isFailureExpected && REQUEST_FAILURE_PATTERN.test(message)))
      .map((message) => `console: ${message.slice(0, 300)}`);
    return {
      findings: [...new Set([...findings, ...consoleFindings])],
      visitedPaths: [launch?.path ?? '/', page.url()].map((url) => new URL(url, appUrl).pathname),
    };
  } finally {
    await close();
  }
}
