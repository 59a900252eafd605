import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/services/types';

type FetchResponse = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain' | 'status'>>;

/**
 * Android reports the status `denied` while it would still show its prompt: after a one-time grant
 * has expired, after one refusal, and for notifications before the first prompt. That state counts
 * as `undetermined` until the first request of a launch. Closing the prompt returns the app to the
 * foreground, where the permission is read again, and must not open the next prompt.
 */
export function createPermission(getResponse: FetchResponse, requestResponse: FetchResponse) {
  let wasRequested = false;
  return {
    async getPermission(): Promise<PermissionState> {
      const { granted, canAskAgain, status } = await getResponse();
      if (granted) return 'granted';
      const canPrompt = canAskAgain && (status === 'undetermined' || !wasRequested);
      return canPrompt ? 'undetermined' : 'denied';
    },
    async requestPermission(): Promise<PermissionState> {
      wasRequested = true;
      return (await requestResponse()).granted ? 'granted' : 'denied';
    },
  };
}
