/**
 * Like `Promise.all`, but rejects only once every task has settled. A function's instance is
 * throttled after its response, so no write may outlive the call.
 */
export async function waitForAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
