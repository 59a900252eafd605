import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import { Column, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { useExplanationAfterScan } from '@/hooks/notifications/usePushPermission';
import { useCameraPermission } from '@/hooks/scan/useCameraPermission';
import { useSerialScanner } from '@/hooks/scan/useSerialScanner';

import type { CameraProblem } from './CameraProblemNotice';
import { CameraScanner } from './CameraScanner';
import { RegistrationSheet } from './RegistrationSheet';
import { SerialForm } from './SerialForm';

const MODES = ['camera', 'typing'] as const;
type Mode = (typeof MODES)[number];

export function ScanFlow({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const scanner = useSerialScanner(uid);
  const permission = useCameraPermission();
  const [chosenMode, setChosenMode] = useState<Mode>('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  /** The key of the form, so that each registration starts an empty one. */
  const [registrationCount, setRegistrationCount] = useState(0);
  useExplanationAfterScan(registrationCount > 0 || scanner.registration !== null);

  const failedProblem = hasCameraFailed ? 'failed' : null;
  const cameraProblem: CameraProblem | null = permission === 'denied' ? 'denied' : failedProblem;
  const mode = cameraProblem ? 'typing' : chosenMode;

  const modeSwitch = (
    <SegmentedControl
      options={MODES.map((value) => ({ value, label: t(`scan.modes.${value}`) }))}
      value={mode}
      onChange={(nextMode) => {
        setChosenMode(nextMode);
        if (nextMode === 'camera') setHasCameraFailed(false);
        scanner.retry();
      }}
    />
  );

  return (
    <Column flex={1}>
      <Column flex={1} aria-hidden={scanner.registration !== null}>
        {mode === 'camera' ? (
          <CameraScanner
            scanner={scanner}
            hasPermission={permission === 'granted'}
            modeSwitch={modeSwitch}
            onCameraError={() => setHasCameraFailed(true)}
          />
        ) : (
          <Screen header={<StackHeader exit="close" center={modeSwitch} />}>
            <SerialForm key={registrationCount} scanner={scanner} cameraProblem={cameraProblem} />
          </Screen>
        )}
      </Column>
      {scanner.registration && (
        <RegistrationSheet
          uid={uid}
          registration={scanner.registration}
          onScanAnother={() => {
            scanner.clearRegistration();
            setRegistrationCount(registrationCount + 1);
          }}
          onDone={goBack}
        />
      )}
    </Column>
  );
}
