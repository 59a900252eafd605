import { Agent } from 'node:http';
import NodeXmlHttpRequest from 'xhr2';

// The emulator closes a socket after each response. Reusing it fails, and Firestore then backs off.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// The emulator keeps the listeners of a closed stream and runs their queries after every commit,
// so each test that goes offline or kills the app would slow down all later ones. This transport
// follows the messages of each listen stream, and removes its listeners before the stream closes.

interface ListenStream {
  targetIds: Set<number>;
  messageCount: number;
  database?: string;
  lastRequest?: Promise<unknown>;
}

const streamsBySessionId = new Map<string | null, ListenStream>();

function recordMessages(stream: ListenStream, body: string): void {
  const fields = new URLSearchParams(body);
  for (const [name, text] of fields) {
    if (!name.endsWith('___data__')) continue;
    const { database, addTarget, removeTarget } = JSON.parse(text);
    stream.database = database;
    if (addTarget) stream.targetIds.add(addTarget.targetId);
    else stream.targetIds.delete(removeTarget);
  }
  stream.messageCount = Number(fields.get('ofs')) + Number(fields.get('count'));
}

function sendRequest(method: string, url: URL, body?: string): Promise<unknown> {
  return new Promise((resolve) => {
    const request = new NodeXmlHttpRequest();
    request.addEventListener('loadend', resolve);
    request.open(method, url.href);
    request.setRequestHeader('Content-Type', 'application/x-www-form-urlencoded');
    request.send(body);
  });
}

async function closeStream(terminateUrl: URL, stream: ListenStream): Promise<void> {
  const { database, targetIds, messageCount, lastRequest } = stream;
  await lastRequest;
  const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messageCount}` });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  const messageUrl = new URL(terminateUrl.href);
  messageUrl.searchParams.delete('TYPE');
  messageUrl.searchParams.set('AID', '0');
  await sendRequest('POST', messageUrl, body.toString());
  await sendRequest('GET', terminateUrl);
}

/** The global through which Firestore's React Native build sends its requests. */
export class XMLHttpRequest extends NodeXmlHttpRequest {
  open(method: string, url: string, ...options: unknown[]) {
    this.listenUrl = url.includes('/Listen/channel') ? new URL(url) : null;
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
      const stream = knownStream ?? { targetIds: new Set<number>(), messageCount: 0 };
      recordMessages(stream, body);
      stream.lastRequest = new Promise((resolve) => this.addEventListener('loadend', resolve));
      // Closing a stream aborts its request, and the messages in it would be lost.
      this.abort = () => {};
      // The response to a stream's first request names its session.
      this.addEventListener('readystatechange', () => {
        const sessionId = /"c","([^"]+)"/.exec(this.responseText ?? '')?.[1];
        if (sessionId) streamsBySessionId.set(sessionId, stream);
      });
    }
    // Firestore sends GET requests with an empty body, for which xhr2 logs a warning.
    super.send(body || undefined);
  }
}
