import { Fragment, type ReactNode } from 'react';

import { BornChildGate } from '@/components/children/BornChildGate';
import { MemberGate } from '@/components/navigation/MemberGate';
import { Screen, StackHeader } from '@/components/ui';
import type { Child } from '@/domain/children/schemas';
import { useChildren } from '@/hooks/children/useChildren';

interface TransferGateProps {
  title: string;
  /** A whole `Screen`, since its footer depends on the child. It remounts for another child. */
  children(uid: string, child: Child): ReactNode;
}

export function TransferGate({ title, children }: TransferGateProps) {
  const { activeChild } = useChildren();
  return (
    <MemberGate>
      {(uid) =>
        activeChild?.birthDate ? (
          <Fragment key={activeChild.id}>{children(uid, activeChild)}</Fragment>
        ) : (
          <Screen header={<StackHeader title={title} />}>
            <BornChildGate feature="log">{() => null}</BornChildGate>
          </Screen>
        )
      }
    </MemberGate>
  );
}
