import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { Registration } from '@/domain/points/schemas';
import { findSerialInLines, parseSerial } from '@/domain/points/serial';
import { SECOND_MS } from '@/domain/time/durations';
import { useAction } from '@/hooks/common/useAction';
import { playHaptic } from '@/hooks/common/useToast';
import { AppError, type FailureReason } from '@/services/failures';
import { registerSerial } from '@/services/points';
import type { CameraHandle } from '@/services/types';

/** A code that the camera has not reported for this long counts as a new scan. */
const OUT_OF_VIEW_MS = 3 * SECOND_MS;

/** Registers a serial from typed text, a QR payload or a picture, one at a time. */
export function useSerialScanner(uid: string) {
  const { t } = useTranslation();
  const services = useServices();
  const [registration, setRegistration] = useState<Registration | null>(null);
  /** The camera reports a code in every frame; it is handled once while it stays in view. */
  const lastSightingRef = useRef<{ payload: string; seenAt: number } | null>(null);

  const action = useAction(
    async (readCode: () => Promise<string>) => {
      const code = await readCode();
      setRegistration(await registerSerial(services, uid, code));
      playHaptic('success');
    },
    { offlineText: t('scan.connectToRegister'), onFailure: () => playHaptic('error') },
  );

  function requireCode(code: string | null, reason: FailureReason): string {
    if (code === null) throw new AppError(reason, 'Input holds no serial with a valid check digit');
    return code;
  }

  function submitText(text: string): void {
    void action.run(async () => requireCode(parseSerial(text), 'serialMalformed'));
  }

  function submitQrPayload(payload: string): void {
    const seenAt = services.clock.getNow();
    const lastSighting = lastSightingRef.current;
    const isStillInView =
      payload === lastSighting?.payload &&
      (seenAt - lastSighting.seenAt < OUT_OF_VIEW_MS || action.failureReason !== null);
    const isOccupied = action.isBusy || registration !== null;
    if (isStillInView || !isOccupied) lastSightingRef.current = { payload, seenAt };
    if (isStillInView || isOccupied) return;
    void action.run(async () => requireCode(parseSerial(payload), 'qrNotRecognized'));
  }

  function submitPicture(camera: CameraHandle): void {
    void action.run(async () => {
      const lines = await services.textRecognizer?.recognizeLines(await camera.takePicture());
      return requireCode(findSerialInLines(lines ?? []), 'numberNotRecognized');
    });
  }

  /** Clears a rejection, so that the code in view is read again. */
  function retry(): void {
    lastSightingRef.current = null;
    action.clearFailure();
  }

  return {
    registration,
    isBusy: action.isBusy,
    failureReason: action.failureReason,
    failureText: action.failureText,
    submitText,
    submitQrPayload,
    submitPicture,
    retry,
    clearRegistration: () => setRegistration(null),
  };
}

export type SerialScanner = ReturnType<typeof useSerialScanner>;
