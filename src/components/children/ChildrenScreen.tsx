import type { ReactNode } from 'react';

import { MemberGate } from '@/components/navigation/MemberGate';
import { Screen, StackHeader } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

import { ChildrenFallback } from './ChildrenFallback';

/** The frame of the routes under /children: for members, once their children have loaded. */
export function ChildrenScreen({ title, children }: { title: string; children: ReactNode }) {
  const { isLoaded } = useChildren();
  return (
    <MemberGate>
      {() => (
        <Screen header={<StackHeader title={title} />}>
          {isLoaded ? children : <ChildrenFallback />}
        </Screen>
      )}
    </MemberGate>
  );
}
