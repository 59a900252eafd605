import { useTranslation } from 'react-i18next';

import { ChildAvatar } from '@/components/children/ChildAvatar';
import { ChildNotFound } from '@/components/children/ChildNotFound';
import { Row, ScrollBody, Text } from '@/components/ui';
import { useLeaveChild } from '@/hooks/caregivers/useCaregiverActions';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';

import { InviteSection } from './InviteSection';
import { LeaveButton } from './LeaveButton';
import { MemberList } from './MemberList';
import { SharingScope } from './SharingScope';

export function FamilyBody({ uid, childId }: { uid: string; childId: string }) {
  const { t } = useTranslation();
  const { getChildName } = useChildText();
  const { isOwner } = useFamily();
  const child = useChildren().children.find(({ id }) => id === childId);
  // Held here, because the child disappears before the action ends.
  const leave = useLeaveChild(uid, childId);

  if (!child) return leave.isBusy || leave.hasLeft ? null : <ChildNotFound />;
  return (
    <ScrollBody>
      <Row gap="2.5">
        <ChildAvatar child={child} size={36} />
        <Text variant="heading" flex={1}>
          {t('caregivers.logOf', { name: getChildName(child) })}
        </Text>
      </Row>
      {isOwner(child) && <InviteSection child={child} />}
      <MemberList child={child} />
      <SharingScope />
      {!isOwner(child) && <LeaveButton child={child} leave={leave} />}
    </ScrollBody>
  );
}
