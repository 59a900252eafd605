import { ChildSwitcher } from '@/components/children/ChildSwitcher';
import { Column, StackHeader } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

/** The header of a screen about the active child. With siblings, it names and switches the child. */
export function ChildStackHeader({ title }: { title: string }) {
  const { children } = useChildren();
  return (
    <>
      <StackHeader title={title} />
      {children.length > 1 && (
        <Column paddingHorizontal="4" paddingBottom="2">
          <ChildSwitcher variant="chip" />
        </Column>
      )}
    </>
  );
}
