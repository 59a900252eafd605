import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import decodeQrCode from 'jsqr';
import type { Page } from 'playwright-core';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { createPrize, createProduct, EMULATOR_HOST } from '../support/backend';
import { BLANK_IMAGE_URL, exchangePrize, joinAsNewMember, registerTypedSerial } from './flows';
import { FLOW_TIMEOUT_MS, setUpBrowser } from './setUpBrowser';

const openApp = setUpBrowser();
const directory = mkdtempSync(path.join(tmpdir(), 'dakko-shipping-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** Rejects if the exit code is not 0. */
async function runOperatorScript(...commandLine: string[]) {
  const address = [
    '--project',
    PROJECT_ID,
    '--emulator',
    `${EMULATOR_HOST}:${TEST_PORTS.firestore}`,
  ];
  await promisify(execFile)('npm', ['run', 'operator', '--', ...address, ...commandLine]);
}

/** Resolves with the HTML of the sheet. */
async function issueSticker(points: number): Promise<string> {
  const product = await createProduct();
  const sheetPath = path.join(directory, `${product.id}.html`);
  await runOperatorScript(
    'serials',
    'issue',
    `--product=${product.id}`,
    `--points=${points}`,
    '--count=1',
    `--output=${path.join(directory, `${product.id}.csv`)}`,
    `--sheet=${sheetPath}`,
  );
  return readFileSync(sheetPath, 'utf8');
}

function readPixels(page: Page, png: Buffer) {
  return page.evaluate(
    (bytes) =>
      createImageBitmap(new Blob([new Uint8Array(bytes)])).then((image) => {
        const { width, height } = image;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        if (!context) throw new Error('the canvas has no 2d context');
        context.drawImage(image, 0, 0);
        return {
          width,
          height,
          values: Array.from(context.getImageData(0, 0, width, height).data),
        };
      }),
    [...png],
  );
}

async function decodeSticker(page: Page, sheetHtml: string): Promise<string> {
  await page.setContent(sheetHtml);
  const png = await page.getByRole('img', { name: 'QRコード' }).screenshot();
  const { width, height, values } = await readPixels(page, png);
  const qrCode = decodeQrCode(new Uint8ClampedArray(values), width, height);
  if (!qrCode) throw new Error('the sticker has no readable QR code');
  return qrCode.data;
}

it(
  'follows a sticker from its issue to an order that the app shows as shipped',
  async () => {
    const sheetHtml = await issueSticker(100);
    const prize = await createPrize({ cost: 80, imageUrl: BLANK_IMAGE_URL });
    const { page } = await openApp();
    const sheetPage = await page.context().newPage();
    const payload = await decodeSticker(sheetPage, sheetHtml);
    await sheetPage.close();

    await joinAsNewMember(page);
    await registerTypedSerial(page, payload);
    await exchangePrize(page, prize.id);
    await runOperatorScript('orders', 'ship', path.posix.basename(new URL(page.url()).pathname));
    await page.goto('/orders');

    // The cached list can show the earlier state until it is refetched.
    const shippedOrder = page
      .getByRole('button', { name: prize.title })
      .filter({ hasText: 'Shipped' });
    expect(await shippedOrder.innerText()).toContain(prize.title);
  },
  FLOW_TIMEOUT_MS,
);
