import { Redirect, router, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useIsProfileMissing, useUid } from '@/hooks/auth/useSession';

export function getSignInHref(returnTo?: string) {
  return { pathname: '/sign-in', params: returnTo ? { returnTo } : {} };
}

/** Renders a members' screen, or sends a guest to Sign in and from there back to this route. */
export function MemberGate({ children }: { children(uid: string): ReactNode }) {
  const uid = useUid();
  const isProfileMissing = useIsProfileMissing();
  const [returnTo] = useState(useUnstableGlobalHref());

  if (uid === null) return <Redirect href={getSignInHref(returnTo)} />;
  if (isProfileMissing) {
    return <Redirect href={{ pathname: '/complete-profile', params: { returnTo } }} />;
  }
  return children(uid);
}

/** Returns a function that opens a members' route, by way of Sign in for a guest. */
export function useOpenMemberRoute(): (path: string) => void {
  const uid = useUid();
  return (path) => router.navigate(uid === null ? getSignInHref(path) : path);
}
