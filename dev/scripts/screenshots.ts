import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';

import { createI18n } from '@/i18n';

import { launchBrowser } from '../browser/launchBrowser';
import { openApp, type DeviceOptions } from '../browser/openApp';
import type { Scene } from '../browser/scenes';
import { getAfternoonTimeZone } from '../browser/timeZone';
import { readLogTimeZone, seedEmulators } from '../seed';
import { importArea, listAreas, selectNames } from './areas';
import { ensureTestEmulators } from './emulators';
import { addCleanupTask, DEV_DIRECTORY, ROOT_DIRECTORY, runScript } from './processes';
import { serveWebBuild } from './webBuild';

const SCENES_DIRECTORY = path.join(DEV_DIRECTORY, 'screenshots');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** Longer than the app's transitions and the balance's count-up. */
const ANIMATION_DELAY_MS = 900;
const WORKER_COUNT = 3;

const VARIANTS: Record<string, DeviceOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  ja: { language: 'ja' },
  small: { language: 'ja', viewport: { width: 320, height: 640 } },
};

async function loadScenes(area: string): Promise<Scene[]> {
  const { scenes } = await importArea<{ scenes: Scene[] }>(SCENES_DIRECTORY, area);
  return scenes.map((scene) => ({ ...scene, name: `${area}-${scene.name}` }));
}

/** A failed scene is captured too, because the picture usually shows the cause. */
async function captureScene(browser: Browser, appUrl: string, scene: Scene, variant: string) {
  const device = { deviceScaleFactor: 2, ...VARIANTS[variant] };
  const launch = typeof scene.launch === 'function' ? await scene.launch() : scene.launch;
  const { page, consoleErrors, close } = await openApp(browser, appUrl, { ...device, ...launch });
  const { t } = createI18n(device.language ?? 'en');
  try {
    await scene.prepare({ page, t });
    if (!scene.isLoadingState) {
      const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
      await skeleton.first().waitFor({ state: 'hidden' });
    }
    await page.waitForTimeout(ANIMATION_DELAY_MS);
  } finally {
    for (const message of new Set(consoleErrors)) {
      console.error(`${variant}/${scene.name} console error: ${message.slice(0, 600)}`);
    }
    await page
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${scene.name}.png`) })
      .finally(close);
  }
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      only: { type: 'string' },
      variant: { type: 'string' },
      'app-url': { type: 'string' },
    },
  });
  const areas = selectNames('only', options.only, await listAreas(SCENES_DIRECTORY));
  const variants = selectNames('variant', options.variant, Object.keys(VARIANTS));

  await ensureTestEmulators();
  // At any hour, the screens show an afternoon. Reused emulators keep the time zone of their seed.
  process.env.TZ = getAfternoonTimeZone(Date.now());
  await seedEmulators();
  process.env.TZ = await readLogTimeZone();
  const scenes = (await Promise.all(areas.map(loadScenes))).flat();
  const appUrl = options['app-url'] ?? (await serveWebBuild('screenshots'));
  const browser = await launchBrowser();
  addCleanupTask(() => browser.close());

  const failedNames: string[] = [];
  const pendingCaptures = variants.flatMap((variant) =>
    scenes.map((scene) => ({ variant, scene })),
  );
  async function runWorker(): Promise<void> {
    for (let capture; (capture = pendingCaptures.shift());) {
      const name = `${capture.variant}/${capture.scene.name}.png`;
      await captureScene(browser, appUrl, capture.scene, capture.variant).catch(
        (error: unknown) => {
          failedNames.push(name);
          console.error(`${name} failed: ${String(error)}`);
        },
      );
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  if (failedNames.length > 0) console.error(`Failed scenes: ${failedNames.join(', ')}`);
  return failedNames.length > 0 ? 1 : 0;
});
