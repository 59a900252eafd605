import type { Page, Response } from 'playwright-core';

import {
  createListenStream,
  createRemovalBody,
  isListenUrl,
  type ListenStream,
  parseSessionId,
  recordMessages,
} from '../listenStreams';

/** Follows the page's Firestore listeners. Returns the function that removes the remaining ones. */
export function trackListeners(page: Page): () => Promise<void> {
  const sessionsById = new Map<string, { url: URL; stream: ListenStream }>();

  async function recordResponse(response: Response): Promise<void> {
    const requestBody = response.request().postData();
    if (!isListenUrl(response.url()) || !response.ok() || !requestBody) return;
    const url = new URL(response.url());
    const sessionId = url.searchParams.get('SID') ?? parseSessionId(await response.text());
    if (!sessionId) return;
    const stream = sessionsById.get(sessionId)?.stream ?? createListenStream();
    recordMessages(stream, requestBody);
    sessionsById.set(sessionId, { url, stream });
  }

  // The body of a response is gone once its page has closed.
  page.on('response', (response) => void recordResponse(response).catch(() => undefined));

  return async () => {
    for (const [sessionId, { url, stream }] of sessionsById) {
      if (stream.targetIds.size === 0) continue;
      url.searchParams.set('SID', sessionId);
      url.searchParams.set('RID', `${Number(url.searchParams.get('RID')) + 1}`);
      url.searchParams.set('AID', '0');
      await fetch(url, {
        method: 'POST',
        // The emulator closes the socket after its response, so a second request on it would fail.
        headers: { 'Content-Type': 'application/x-www-form-urlencoded', Connection: 'close' },
        body: createRemovalBody(stream),
      });
    }
  };
}
