import { XMLHttpRequest } from './firestoreTransport';

const { send } = XMLHttpRequest.prototype;

export function resumeFirestore(): void {
  XMLHttpRequest.prototype.send = send;
}

/**
 * Drops each Firestore request whose body contains `text`, without an error. The stream that sent
 * it stays stalled after `resumeFirestore`, as it does behind a dead connection.
 */
export function stallFirestore(text: string): void {
  XMLHttpRequest.prototype.send = function sendUnlessStalled(body?: string) {
    if (!body?.includes(text)) send.call(this, body);
  };
}

afterEach(resumeFirestore);
