import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { formatInviteCode, parseInviteCode } from '@/domain/caregivers/inviteCode';
import { playHaptic } from '@/hooks/common/useToast';

import { InviteScanner } from './InviteScanner';
import { JoinCodeForm } from './JoinCodeForm';

const MODES = ['typing', 'camera'] as const;

/** A link or a scan only fills in the code. Joining always takes a tap. */
export function JoinFlow({ linkedText }: { linkedText: string }) {
  const { t } = useTranslation();
  const linkedCode = parseInviteCode(linkedText);
  const [text, setText] = useState(linkedCode ? formatInviteCode(linkedCode) : linkedText);
  const [mode, setMode] = useState<(typeof MODES)[number]>('typing');

  const modeSwitch = (
    <SegmentedControl
      options={MODES.map((value) => ({ value, label: t(`caregivers.join.modes.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );

  function fillScannedCode(code: string): void {
    playHaptic('success');
    setText(formatInviteCode(code));
    setMode('typing');
  }

  if (mode === 'camera') {
    return (
      <InviteScanner
        modeSwitch={modeSwitch}
        onScan={fillScannedCode}
        onTypeInstead={() => setMode('typing')}
      />
    );
  }
  return (
    <Screen header={<StackHeader exit="close" center={modeSwitch} />}>
      <JoinCodeForm text={text} onChangeText={setText} />
    </Screen>
  );
}
