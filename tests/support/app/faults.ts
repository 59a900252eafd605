import { screen, waitFor } from '@testing-library/react-native';
import { getApp } from 'firebase/app';
import { disableNetwork, getFirestore } from 'firebase/firestore';

import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

import type { Device } from './device';
import { XMLHttpRequest } from './firestoreTransport';
import { press, waitForText } from './interactions';

/**
 * - `down`: the request fails at once.
 * - `stall`: it is dropped without an error. A Firestore stream that sent it stays stalled after
 *   `clearFault`, as it does behind a dead connection.
 * - `lostResponse`: it reaches the server and stays pending.
 */
export type Fault = 'down' | 'stall' | 'lostResponse';

const { send } = XMLHttpRequest.prototype;
let restoreFetch: (() => void) | null = null;
const commitTimeouts: (() => void)[] = [];

/** Also fails each pending commit, as the timeout of src/platform/commitTimeout.ts does. */
export function clearFault(): void {
  XMLHttpRequest.prototype.send = send;
  restoreFetch?.();
  restoreFetch = null;
  commitTimeouts.splice(0).forEach((failCommit) => failCommit());
}

/** Auth and Functions use `fetch`. */
function interceptFetch({ connectivity }: Device, fault: Fault, text: string, onHit: () => void) {
  globalThis.fetch = async (input, init) => {
    if (!String(input).includes(text)) return connectivity.fetch(input, init);
    if (fault === 'lostResponse') await connectivity.fetch(input, init);
    // The app sees a rejection before the test continues.
    setTimeout(onHit);
    if (fault === 'down') throw new TypeError('Network request failed');
    return new Promise(() => {});
  };
  restoreFetch = () => Object.assign(globalThis, { fetch: connectivity.fetch });
}

function interceptFirestore(fault: Fault, text: string, onHit: () => void): void {
  XMLHttpRequest.prototype.send = function sendWithFault(body?: string) {
    if (!body?.includes(text)) return send.call(this, body);
    const onStateChange = this.onreadystatechange;
    const failRequest = () => {
      Object.assign(this, { readyState: this.DONE, status: 0 });
      onStateChange();
    };
    this.onreadystatechange = null;
    if (fault === 'down') queueMicrotask(failRequest);
    else if (body.startsWith('{"writes"')) commitTimeouts.push(failRequest);

    if (fault !== 'lostResponse') return void setTimeout(onHit);
    this.addEventListener('loadend', onHit);
    send.call(this, body);
  };
}

/**
 * Until `clearFault`, applies `fault` to each Auth or Functions request with `text` in its URL, and
 * to each Firestore request with `text` in its body. Resolves after the first such request.
 */
export function injectFault(device: Device, fault: Fault, text: string): Promise<void> {
  clearFault();
  return new Promise((resolve) => {
    interceptFetch(device, fault, text, resolve);
    interceptFirestore(fault, text, resolve);
  });
}

/** Until `clearFault`, makes the rules deny a listener on `path`. Resolves after the first one. */
export function denyListener(path: string): Promise<void> {
  const encodedPath = encodeURIComponent(path);
  return new Promise((resolve) => {
    XMLHttpRequest.prototype.send = function sendWithOtherPath(body?: string) {
      if (body?.includes(encodedPath)) resolve();
      send.call(this, body?.replace(encodedPath, `${encodedPath}-denied`));
    };
  });
}

/** Puts Firestore in the state that follows a failed connection, while the device stays online. */
export function disconnectFirestore({ id }: Device): Promise<void> {
  return disableNetwork(getFirestore(getApp(id)));
}

export interface Submission {
  /** The `text` of `injectFault`. */
  requestText: string;
  buttonName: string | RegExp;
  errorText: string | RegExp;
}

/** Submits under `fault`, and lets the request time out. */
export async function submitWithFault(device: Device, fault: Fault, submission: Submission) {
  const request = injectFault(device, fault, submission.requestText);
  await press(submission.buttonName);
  await request;
  if (fault !== 'down') {
    // The previous attempt's error must not be taken for this one's.
    await waitFor(() => expect(screen.queryByText(submission.errorText)).not.toBeOnTheScreen());
  }
  device.clock.advance(NETWORK_TIMEOUT_MS);
  clearFault();
}

/** Submits once under each of `faults`, and waits for the error each time. */
export async function failSubmission(device: Device, faults: Fault[], submission: Submission) {
  for (const fault of faults) {
    await submitWithFault(device, fault, submission);
    await waitForText(submission.errorText);
  }
}

/** Fails the submission under every fault, and then submits it without one. */
export async function retryThroughFaults(device: Device, submission: Submission) {
  await failSubmission(device, ['down', 'stall', 'lostResponse'], submission);
  await press(submission.buttonName);
}

afterEach(clearFault);
