import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  ErrorText,
  IconBadge,
  Row,
  Text,
} from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';
import { useGuestFeeds } from '@/hooks/timer/useFeedingTimers';

function OfferCard({ feedCount, bornChildren }: { feedCount: number; bornChildren: Child[] }) {
  const { t } = useTranslation();
  const { feedingTimers } = useRuntime();
  const { getChildName } = useChildText();
  const { showSuccess } = useToast();
  const [isDeclining, setIsDeclining] = useState(false);
  const deleteFeeds = useAction(feedingTimers.deleteGuestFeeds);
  const importFeeds = useAction(async (childId: string) => {
    await feedingTimers.importGuestFeeds(childId);
    showSuccess(t('timer.offer.added', { count: feedCount }));
  });

  return (
    <Card gap="2" paddingBottom="2">
      <Row gap="3" alignItems="flex-start" marginBottom="1">
        <IconBadge name="mother-nurse" tone="breast" />
        <Column flex={1} gap="0.5">
          <Text variant="strong">{t('timer.offer.title', { count: feedCount })}</Text>
          <Text variant="detail" color="muted">
            {t('timer.offer.message')}
          </Text>
        </Column>
      </Row>
      <ErrorText message={importFeeds.failureText} />
      {bornChildren.map((child) => (
        <Button
          key={child.id}
          label={t('timer.offer.add', { name: getChildName(child) })}
          isBusy={importFeeds.isBusy}
          onPress={() => importFeeds.run(child.id)}
        />
      ))}
      <Button
        variant="plain"
        label={t('timer.offer.decline')}
        isDisabled={importFeeds.isBusy}
        onPress={() => setIsDeclining(true)}
      />
      {isDeclining && (
        <ConfirmSheet
          title={t('timer.offer.declineTitle', { count: feedCount })}
          message={t('timer.offer.declineMessage')}
          confirmLabel={t('timer.offer.declineConfirm')}
          isBusy={deleteFeeds.isBusy}
          errorMessage={deleteFeeds.failureText}
          onConfirm={deleteFeeds.run}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}

/** Offers the feeds that were timed without a child, once the member has a born child. */
export function GuestFeedsOffer() {
  const feedCount = useGuestFeeds().length;
  const bornChildren = useChildren().children.filter((child) => child.birthDate);
  if (feedCount === 0 || bornChildren.length === 0) return null;
  return <OfferCard feedCount={feedCount} bornChildren={bornChildren} />;
}
