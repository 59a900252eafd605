import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 60_000;

export async function waitUntil(description: string, isMet: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`condition="${description}" was not met in timeoutMs=${TIMEOUT_MS}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
