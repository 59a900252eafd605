import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ErrorText } from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useAccountDeletion } from '@/hooks/settings/useAccountDeletion';

import { PasswordSheet } from './PasswordSheet';

export function DeleteAccountButton({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { confirmation, openConfirmation, closeConfirmation, deletion } = useAccountDeletion(uid);

  return (
    <>
      <ErrorText message={openConfirmation.failureText} />
      <Button
        variant="danger"
        label={t(isOnline ? 'settings.deletion.start' : 'settings.deletion.offline')}
        isDisabled={!isOnline}
        isBusy={openConfirmation.isBusy || (deletion.isBusy && confirmation === null)}
        onPress={() => openConfirmation.run()}
      />
      {confirmation === 'tap' && (
        <ConfirmSheet
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.confirmMessage')}
          confirmLabel={t('settings.deletion.confirm')}
          isBusy={deletion.isBusy}
          errorMessage={deletion.failureText}
          onConfirm={() => deletion.run(null)}
          onClose={closeConfirmation}
        />
      )}
      {confirmation === 'password' && (
        <PasswordSheet deletion={deletion} onClose={closeConfirmation} />
      )}
    </>
  );
}
