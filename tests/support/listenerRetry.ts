/**
 * Retries each failed test of the calling file once, and prints its first error. Only for files that
 * open a listen stream: a concurrent commit occasionally makes the Firestore emulator skip a change
 * or corrupt the stream (https://github.com/firebase/firebase-tools/issues/8654).
 */
export function enableListenerRetry(): void {
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
}
