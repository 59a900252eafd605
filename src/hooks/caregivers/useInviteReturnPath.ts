import { useLocalSearchParams } from 'expo-router';

import { JOIN_PATH } from '@/domain/caregivers/routes';

/** The `returnTo` of a sign-in or sign-up screen if an invite link led to it, otherwise null. */
export function useInviteReturnPath(): string | null {
  const { returnTo } = useLocalSearchParams();
  return typeof returnTo === 'string' && returnTo.startsWith(JOIN_PATH) ? returnTo : null;
}
