import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/chat/Avatar';
import { Chip, ConfirmSheet, ListCard, ListRow, SectionHeading } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useUid } from '@/hooks/auth/useSession';
import { useRevokeCaregiver } from '@/hooks/caregivers/useCaregiverActions';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildText } from '@/hooks/children/useChildText';

interface RevokeSheetProps {
  child: Child;
  caregiverId: string;
  onClose(): void;
}

function RevokeSheet({ child, caregiverId, onClose }: RevokeSheetProps) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  // The server removes the nickname while this sheet is still open.
  const [nickname] = useState(useFamily().getNickname(child, caregiverId));
  const revocation = useRevokeCaregiver(child.id, onClose);
  return (
    <ConfirmSheet
      title={t('caregivers.revoke.title', { nickname })}
      message={t('caregivers.revoke.message', { name: getChildName(child) })}
      confirmLabel={t('caregivers.revoke.confirm')}
      isBusy={revocation.isBusy}
      errorMessage={revocation.failureText}
      onConfirm={() => revocation.run({ caregiverId, nickname })}
      onClose={onClose}
    />
  );
}

export function MemberList({ child }: { child: Child }) {
  const { t } = useTranslation();
  const uid = useUid();
  const { isOwner, getNickname } = useFamily();
  const [revokingId, setRevokingId] = useState<string | null>(null);

  return (
    <>
      <SectionHeading>{t('caregivers.membersTitle')}</SectionHeading>
      <ListCard>
        {[child.userId, ...child.caregiverIds].map((memberId) => {
          const nickname = getNickname(child, memberId);
          const role = memberId === child.userId ? 'owner' : 'caregiver';
          return (
            <ListRow
              key={memberId}
              leading={<Avatar nickname={nickname} />}
              title={memberId === uid ? t('caregivers.you', { nickname }) : nickname}
              detail={t(`caregivers.roles.${role}`)}
              trailing={
                isOwner(child) &&
                role === 'caregiver' && (
                  <Chip
                    label={t('caregivers.revoke.action')}
                    accessibleName={t('caregivers.revoke.label', { nickname })}
                    onPress={() => setRevokingId(memberId)}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
      {revokingId && (
        <RevokeSheet child={child} caregiverId={revokingId} onClose={() => setRevokingId(null)} />
      )}
    </>
  );
}
