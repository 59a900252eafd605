import path from 'node:path';
import { parseArgs } from 'node:util';

import { captureScene, type Device, OUTPUT_DIRECTORY, type Variant } from '../browser/captureScene';
import { launchBrowser } from '../browser/launchBrowser';
import { listUnvisitedRoutes } from '../browser/routes';
import type { Scene } from '../browser/scenes';
import { getAfternoonTimeZone } from '../browser/timeZone';
import { readLogTimeZone, seedEmulators } from '../seed';
import { importArea, listAreas, selectNames } from './areas';
import { ensureTestEmulators } from './emulators';
import { addCleanupTask, DEV_DIRECTORY, runScript } from './processes';
import { serveWebBuild } from './webBuild';

const SCENES_DIRECTORY = path.join(DEV_DIRECTORY, 'screenshots');
const WORKER_COUNT = 3;
const SMALL_DEVICE: Device = { viewport: { width: 320, height: 640 }, fontScale: 1.3 };

/** The variants of one device share a page. */
const DEVICES: { device: Device; variants: Variant[] }[] = [
  {
    device: {},
    variants: [
      { name: 'light', colorScheme: 'light' },
      { name: 'dark', colorScheme: 'dark' },
    ],
  },
  { device: { language: 'ja' }, variants: [{ name: 'ja', colorScheme: 'light' }] },
  {
    device: { ...SMALL_DEVICE, language: 'ja' },
    variants: [{ name: 'small', colorScheme: 'light' }],
  },
  { device: SMALL_DEVICE, variants: [{ name: 'small-en', colorScheme: 'light' }] },
];
const VARIANT_NAMES = DEVICES.flatMap(({ variants }) => variants.map(({ name }) => name));

async function loadScenes(area: string): Promise<Scene[]> {
  const { scenes } = await importArea<{ scenes: Scene[] }>(SCENES_DIRECTORY, area);
  return scenes.map((scene) => ({ ...scene, name: `${area}-${scene.name}` }));
}

function selectScenes(scenes: Scene[], namePattern = ''): Scene[] {
  const selectedScenes = scenes.filter(({ name }) => new RegExp(namePattern).test(name));
  if (selectedScenes.length === 0) throw new Error(`--scene=${namePattern} matches no scene`);
  return selectedScenes;
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      only: { type: 'string' },
      scene: { type: 'string' },
      variant: { type: 'string', default: 'light,dark,ja,small' },
      scale: { type: 'string', default: '1' },
      'app-url': { type: 'string' },
    },
  });
  const areas = selectNames('only', options.only, await listAreas(SCENES_DIRECTORY));
  const variantNames = selectNames('variant', options.variant, VARIANT_NAMES);
  const deviceScaleFactor = Number(selectNames('scale', options.scale, ['1', '2', '3'])[0]);

  await ensureTestEmulators();
  // At any hour, the screens show an afternoon. Reused emulators keep the time zone of their seed.
  process.env.TZ = getAfternoonTimeZone(Date.now());
  await seedEmulators();
  process.env.TZ = await readLogTimeZone();
  const scenes = selectScenes((await Promise.all(areas.map(loadScenes))).flat(), options.scene);
  const appUrl = options['app-url'] ?? (await serveWebBuild('screenshots'));
  const browser = await launchBrowser();
  addCleanupTask(() => browser.close());

  const pendingCaptures = DEVICES.map(({ device, variants }) => ({
    device: { ...device, deviceScaleFactor },
    variants: variants.filter(({ name }) => variantNames.includes(name)),
  }))
    .filter(({ variants }) => variants.length > 0)
    .flatMap((target) => scenes.map((scene) => ({ ...target, scene })));
  const findings: string[] = [];
  const visitedPaths: string[] = [];
  function reportFinding(finding: string): void {
    findings.push(finding);
    console.error(finding);
  }
  async function runWorker(): Promise<void> {
    for (let capture; (capture = pendingCaptures.shift());) {
      const { scene, device, variants } = capture;
      const label = `${variants.map(({ name }) => name).join('+')}/${scene.name}`;
      try {
        const result = await captureScene(browser, appUrl, scene, device, variants);
        visitedPaths.push(...result.visitedPaths);
        for (const finding of result.findings) reportFinding(`${label} ${finding}`);
      } catch (error) {
        reportFinding(`${label} capture failed: ${String(error)}`);
      }
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));

  if (!options.only && !options.scene) {
    const routes = await listUnvisitedRoutes(visitedPaths);
    for (const route of routes) reportFinding(`route=${route} has no scene`);
  }
  console.log(`${scenes.length} scenes, ${findings.length} findings: ${OUTPUT_DIRECTORY}`);
  return findings.length > 0 ? 1 : 0;
});
