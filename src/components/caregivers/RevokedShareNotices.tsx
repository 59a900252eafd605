import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, ConfirmSheet, ErrorText, Icon, Row, Text } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import { useRevokedShares } from '@/hooks/caregivers/useRevokedShares';
import { useAction } from '@/hooks/common/useAction';
import { useEntriesText } from '@/hooks/reports/useEntriesText';
import type { RevokedShare } from '@/services/care';

function RevokedShareCard({ share }: { share: RevokedShare }) {
  const { t } = useTranslation();
  const { care, services } = useRuntime();
  const { formatEntries } = useEntriesText();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = share.childName || t('children.unnamed');
  const count = share.entries.length;

  const dismissal = useAction(async () => care.dismissRevokedShare(share.childId));
  const sharing = useAction(() => {
    const title = t('caregivers.revoked.shareTitle', { name });
    return services.shareText({ title, message: `${title}\n\n${formatEntries(share.entries)}` });
  });

  return (
    <Card gap="2" paddingBottom="2">
      <Row gap="2.5" alignItems="flex-start" marginBottom="1" aria-live="polite">
        <Icon name="information-outline" color="muted" />
        <Column flex={1} gap="0.5">
          <Text variant="strong">{t('caregivers.revoked.title', { name })}</Text>
          <Text variant="detail" color="muted">
            {count > 0
              ? t('caregivers.revoked.unsynced', { count })
              : t('caregivers.revoked.message')}
          </Text>
        </Column>
      </Row>
      <ErrorText message={sharing.failureText ?? dismissal.failureText} />
      {count > 0 && (
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('caregivers.revoked.share')}
          onPress={() => sharing.run()}
        />
      )}
      <Button
        variant="plain"
        label={t('caregivers.revoked.dismiss')}
        onPress={() => (count > 0 ? setIsConfirming(true) : dismissal.run())}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('caregivers.revoked.discardTitle', { count })}
          message={t('caregivers.revoked.discardMessage')}
          confirmLabel={t('caregivers.revoked.discardConfirm')}
          isBusy={dismissal.isBusy}
          errorMessage={dismissal.failureText}
          onConfirm={dismissal.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

/** Access also ends when a child is deleted after a loss, so these give no cause and no mascot. */
export function RevokedShareNotices() {
  return useRevokedShares().map((share) => <RevokedShareCard key={share.childId} share={share} />);
}
