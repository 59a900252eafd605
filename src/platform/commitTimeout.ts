import { NETWORK_TIMEOUT_MS } from '@/services/timeout';

/**
 * Firestore runs nothing else while a transaction's commit is pending, and sets no timeout on that
 * request. Nor does React Native on Android, where a stalled commit would block every retry.
 */
export function installCommitTimeout(): void {
  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL, isAsync = true): void {
      super.open(method, url, isAsync);
      if (String(url).includes('/documents:commit')) this.timeout = NETWORK_TIMEOUT_MS;
    }
  };
}
