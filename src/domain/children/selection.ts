import type { Child } from './schemas';

/** Oldest first. The ID keeps twins in a fixed order. */
export function compareChildren(first: Child, second: Child): number {
  const getSortKey = (child: Child) => `${child.birthDate ?? child.dueDate}/${child.id}`;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

/** The device's own selection. `isActive` counts only while the device has none. */
export function findActiveChild(children: Child[], selectedChildId: string | null): Child | null {
  return (
    children.find((child) => child.id === selectedChildId) ??
    children.find((child) => child.isActive) ??
    children[0] ??
    null
  );
}
