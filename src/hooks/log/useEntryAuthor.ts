import { useTranslation } from 'react-i18next';

import type { LogEntry } from '@/domain/log/schemas';
import { useUid } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';

export function useEntryAuthor(childId: string) {
  const { t } = useTranslation();
  const uid = useUid();
  const child = useChildren().children.find(({ id }) => id === childId);
  const isShared = Boolean(child?.caregiverIds.length);

  /** Who wrote this version of the entry. Null where it can only be this member. */
  function getAuthorName({ userId, isAuthorRemoved }: LogEntry): string | null {
    if (isAuthorRemoved) return t('log.author.removed');
    if (!isShared) return null;
    if (userId === uid) return t('log.author.self');
    return child?.memberNicknames[userId] ?? t('log.author.removed');
  }

  return { isShared, getAuthorName };
}
