import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenMemberRoute } from '@/components/navigation/MemberGate';
import { Button, Card, Column, ErrorText, IconBadge, Row, Text } from '@/components/ui';
import { useProfile, useUid } from '@/hooks/auth/useSession';
import { useOptOut } from '@/hooks/map/useMapVisibility';

import { OptInSheet } from './OptInSheet';

function PresenceSummary({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <Row gap="3">
      <IconBadge
        name={isVisible ? 'heart' : 'heart-plus-outline'}
        tone={isVisible ? 'primary' : 'breast'}
      />
      <Column flex={1}>
        <Text variant="strong">{t(isVisible ? 'map.optedIn' : 'map.inviteTitle')}</Text>
        <Text variant="detail" color="muted">
          {t(isVisible ? 'map.optedInDetail' : 'map.inviteMessage')}
        </Text>
      </Column>
    </Row>
  );
}

function MemberCard({ uid, isVisible }: { uid: string; isVisible: boolean }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optOut = useOptOut(uid);
  return (
    <Card gap="3">
      <PresenceSummary isVisible={isVisible} />
      <ErrorText message={optOut.failureText} />
      {isVisible ? (
        <Button
          variant="secondary"
          label={t('map.optOutLabel')}
          isBusy={optOut.isBusy}
          onPress={optOut.run}
        />
      ) : (
        <Button label={t('map.inviteAction')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <OptInSheet uid={uid} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

export function PresenceCard() {
  const { t } = useTranslation();
  const uid = useUid();
  const profile = useProfile();
  const openMemberRoute = useOpenMemberRoute();

  if (uid !== null) return profile && <MemberCard uid={uid} isVisible={profile.mapVisible} />;
  return (
    <Card gap="3">
      <PresenceSummary isVisible={false} />
      <Button label={t('map.guestAction')} onPress={() => openMemberRoute('/map')} />
    </Card>
  );
}
