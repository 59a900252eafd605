import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { SerialScanner } from '@/hooks/scan/useSerialScanner';

const REASONS_WITH_HINT = [
  'offline',
  'serialMalformed',
  'serialUnknown',
  'serialVoid',
  'serialUsed',
  'dailyLimitReached',
  'registrationLocked',
  'qrNotRecognized',
  'numberNotRecognized',
] as const;

/** Why a serial was rejected, and what to do next. */
export function ScanFailure({
  scanner,
  children,
}: {
  scanner: SerialScanner;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  if (!scanner.failureText) return null;
  const hintName = REASONS_WITH_HINT.find((reason) => reason === scanner.failureReason);
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={scanner.failureText}
      message={hintName && t(`scan.hints.${hintName}`)}
    >
      {children}
    </Notice>
  );
}

export function ScanOfflineNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="points"
      icon="cloud-off-outline"
      title={t('scan.connectToRegister')}
      message={t('scan.hints.offline')}
    />
  );
}
