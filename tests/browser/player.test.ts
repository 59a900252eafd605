import type { Browser } from 'playwright-core';

import { createPlayerHtml, PLAYER_STATUS_SCRIPT } from '@/domain/content/player';

import { launchBrowser } from '../../dev/browser/launchBrowser';

// Loads the page that the phone's web view shows into a real HTML parser, with the network off.

const MEDIA_URL = 'https://media.example/a.mp4';
const HOSTILE_TEXTS = [
  '"></video><script>document.title="injected"</script>',
  `" onerror="document.title='injected'`,
  `' onerror='document.title="injected"`,
  '"><meta http-equiv="refresh" content="0;url=about:blank#injected">',
  '&quot;&gt;<img src=x>',
];

let browser: Browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

async function openPlayer(html: string) {
  const page = await browser.newPage({ offline: true });
  await page.setContent(html);
  return page;
}

async function readBodyElements(html: string) {
  const page = await openPlayer(html);
  return page.evaluate(`Array.from(document.querySelectorAll('body *'), (element) => ({
    tagName: element.tagName,
    attributes: Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  }))`);
}

function describeVideo(url: string, title: string) {
  const flags = { controls: '', controlslist: 'nodownload', autoplay: '', playsinline: '' };
  return { tagName: 'VIDEO', attributes: { src: url, 'aria-label': title, ...flags } };
}

it.each(HOSTILE_TEXTS)('keeps the title %s inside its attribute', async (title) => {
  const elements = await readBodyElements(createPlayerHtml(MEDIA_URL, title));

  expect(elements).toEqual([describeVideo(MEDIA_URL, title)]);
});

it.each(HOSTILE_TEXTS)('keeps the URL suffix %s inside its attribute', async (suffix) => {
  const elements = await readBodyElements(createPlayerHtml(MEDIA_URL + suffix, 'Lullaby'));

  expect(elements).toEqual([describeVideo(MEDIA_URL + suffix, 'Lullaby')]);
});

it('runs no script that is in the page', async () => {
  const script = '<script>document.title="injected"</script>';

  const page = await openPlayer(createPlayerHtml(MEDIA_URL, 'Lullaby') + script);

  expect(await page.title()).toBe('');
});

it('reports a media error to the app', async () => {
  const page = await openPlayer(createPlayerHtml(MEDIA_URL, 'Lullaby'));

  const message = await page.evaluate(`new Promise((postMessage) => {
    window.ReactNativeWebView = { postMessage };
    ${PLAYER_STATUS_SCRIPT}
  })`);

  expect(message).toBe('error');
});
