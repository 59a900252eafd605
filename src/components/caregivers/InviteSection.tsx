import { useTranslation } from 'react-i18next';

import { Button, Card, Column, ErrorText, MascotPortrait, Notice, Text } from '@/components/ui';
import { MAX_CAREGIVER_COUNT } from '@/domain/caregivers/schemas';
import type { Child } from '@/domain/children/schemas';
import { useInvite } from '@/hooks/caregivers/useInvite';
import { useChildText } from '@/hooks/children/useChildText';

import { InviteCard } from './InviteCard';

function InviteIntro() {
  const { t } = useTranslation();
  return (
    <Column gap="1">
      <MascotPortrait pose="cheering" size={104} />
      <Text variant="subtitle" role="heading" textAlign="center" marginTop="2">
        {t('caregivers.invite.title')}
      </Text>
      <Text color="muted" textAlign="center">
        {t('caregivers.invite.message')}
      </Text>
    </Column>
  );
}

/** The owner's open invite, or the way to create one. */
export function InviteSection({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const { openInvite, isLoading, isExpired, creation, cancellation } = useInvite(child);

  if (isLoading) return null;
  if (child.caregiverIds.length >= MAX_CAREGIVER_COUNT) {
    return (
      <Notice
        tone="primary"
        icon="information-outline"
        title={t('caregivers.invite.limitTitle', { limit: MAX_CAREGIVER_COUNT })}
        message={t('caregivers.invite.limitMessage')}
      />
    );
  }
  if (openInvite) {
    return (
      <InviteCard
        invite={openInvite}
        childName={getChildName(child)}
        creation={creation}
        cancellation={cancellation}
      />
    );
  }

  const controls = (
    <>
      {isExpired && (
        <Notice
          tone="points"
          icon="clock-alert-outline"
          title={t('caregivers.invite.expiredTitle')}
          message={t('caregivers.invite.expiredMessage')}
        />
      )}
      <ErrorText message={creation.failureText} />
      <Button
        icon="account-plus-outline"
        label={t('caregivers.invite.create')}
        isBusy={creation.isBusy}
        onPress={() => creation.run()}
      />
    </>
  );
  if (child.caregiverIds.length > 0) return controls;
  return (
    <Card gap="3">
      <InviteIntro />
      {controls}
    </Card>
  );
}
