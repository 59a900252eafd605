import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { type FailureReason, getFailureReason } from '@/services/failures';

interface ActionOptions {
  /** Marks an action that needs the server: offline it fails at once, with this text. */
  offlineText?: string;
  onFailure?(reason: FailureReason): void;
}

/** Runs a user's action with busy and failure state. A call made while one is running is ignored. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  { offlineText, onFailure }: ActionOptions = {},
) {
  const { t } = useTranslation();
  const { network } = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);

  function fail(reason: FailureReason): void {
    setFailureReason(reason);
    onFailure?.(reason);
  }

  async function run(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    if (offlineText && !network.store.getState().isOnline) return fail('offline');
    isRunningRef.current = true;
    setIsBusy(true);
    setFailureReason(null);
    try {
      await perform(input);
    } catch (error) {
      fail(getFailureReason(error));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  const failureText =
    failureReason === 'offline' && offlineText
      ? offlineText
      : failureReason && t(`failure.${failureReason}`);

  return { run, isBusy, failureReason, failureText, clearFailure: () => setFailureReason(null) };
}
