import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, after the content above them is painted. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
