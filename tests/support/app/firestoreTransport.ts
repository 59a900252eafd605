import { Agent } from 'node:http';
import NodeXmlHttpRequest from 'xhr2';

import {
  createListenStream,
  createRemovalBody,
  isListenUrl,
  type ListenStream,
  parseSessionId,
  recordMessages,
} from '../../../dev/listenStreams';

// The emulator closes a socket after each response. Reusing it fails, and Firestore then backs off.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

type TrackedStream = ListenStream & { lastRequest?: Promise<unknown> };

const streamsBySessionId = new Map<string | null, TrackedStream>();

function sendRequest(method: string, url: URL, body?: string): Promise<unknown> {
  return new Promise((resolve) => {
    const request = new NodeXmlHttpRequest();
    request.addEventListener('loadend', resolve);
    request.open(method, url.href);
    request.setRequestHeader('Content-Type', 'application/x-www-form-urlencoded');
    request.send(body);
  });
}

/** Removes the stream's listeners first. See dev/listenStreams.ts. */
async function closeStream(terminateUrl: URL, stream: TrackedStream): Promise<void> {
  await stream.lastRequest;
  const messageUrl = new URL(terminateUrl.href);
  messageUrl.searchParams.delete('TYPE');
  messageUrl.searchParams.set('AID', '0');
  await sendRequest('POST', messageUrl, createRemovalBody(stream));
  await sendRequest('GET', terminateUrl);
}

/** The global through which Firestore's React Native build sends its requests. */
export class XMLHttpRequest extends NodeXmlHttpRequest {
  open(method: string, url: string, ...options: unknown[]) {
    this.listenUrl = isListenUrl(url) ? new URL(url) : null;
    super.open(method, url, ...options);
  }

  send(body?: string) {
    const parameters = this.listenUrl?.searchParams;
    const knownStream = streamsBySessionId.get(parameters?.get('SID'));
    if (knownStream && parameters.get('TYPE') === 'terminate') {
      void closeStream(this.listenUrl, knownStream);
      return;
    }
    if (parameters && body) {
      const stream = knownStream ?? createListenStream();
      recordMessages(stream, body);
      stream.lastRequest = new Promise((resolve) => this.addEventListener('loadend', resolve));
      // Closing a stream aborts its request, and the messages in it would be lost.
      this.abort = () => {};
      this.addEventListener('readystatechange', () => {
        const sessionId = parseSessionId(this.responseText ?? '');
        if (sessionId) streamsBySessionId.set(sessionId, stream);
      });
    }
    // Firestore sends GET requests with an empty body, for which xhr2 logs a warning.
    super.send(body || undefined);
  }
}
