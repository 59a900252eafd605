import { useTranslation } from 'react-i18next';

import type { Child } from '@/domain/children/schemas';
import { useProfile, useUid } from '@/hooks/auth/useSession';

/** Who shares a child, from the signed-in member's point of view. */
export function useFamily() {
  const { t } = useTranslation();
  const uid = useUid();
  const profile = useProfile();

  function isOwner(child: Child): boolean {
    return child.userId === uid;
  }

  function getNickname(child: Child, memberId: string): string {
    // `memberNicknames` is empty until the first caregiver joins.
    if (memberId === profile?.id) return profile.nickname;
    return child.memberNicknames[memberId] ?? t('caregivers.unnamedMember');
  }

  function getOwnerNickname(child: Child): string {
    return getNickname(child, child.userId);
  }

  /** Everyone with access to `child` except the signed-in member. */
  function joinOtherNicknames(child: Child): string {
    return [child.userId, ...child.caregiverIds]
      .filter((memberId) => memberId !== uid)
      .map((memberId) => getNickname(child, memberId))
      .join(t('caregivers.nicknameSeparator'));
  }

  return { isOwner, getNickname, getOwnerNickname, joinOtherNicknames };
}
