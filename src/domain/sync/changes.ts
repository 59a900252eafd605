import { z } from 'zod';

import { type Child, childSchema } from '../children/schemas';
import { logEntrySchema } from '../log/schemas';
import { getEntryId } from './versions';

const childPatchSchema = z
  .object({
    name: z.string(),
    birthDate: z.string().nullable(),
    dueDate: z.string().nullable(),
    sex: childSchema.shape.sex.unwrap(),
    isActive: z.boolean(),
    deleted: z.literal(true),
  })
  .partial();
export type ChildPatch = z.infer<typeof childPatchSchema>;

/**
 * `document` is the child as this device last saw it, and creates a child that the server lacks.
 * An existing child receives only `patch`, so that selecting a child on one device cannot revert a
 * birth date that was entered on another.
 */
const childChangeSchema = z.object({
  kind: z.literal('child'),
  document: childSchema,
  patch: childPatchSchema,
});
export type ChildChange = z.infer<typeof childChangeSchema>;

const entryChangeSchema = z.object({ kind: z.literal('entry'), document: logEntrySchema });

/** A version of a document that the server has not confirmed yet. */
export const changeSchema = z.discriminatedUnion('kind', [childChangeSchema, entryChangeSchema]);
export type Change = z.infer<typeof changeSchema>;

/** The ID of the child or entry that `change` concerns. All versions of an entry share it. */
export function getSubjectId(change: Change): string {
  return change.kind === 'child' ? change.document.id : getEntryId(change.document);
}

/** The fields of `fields` whose value differs from that of `child`. */
export function getChildPatch(child: Child, fields: ChildPatch): ChildPatch {
  const currentValues = new Map<string, unknown>(Object.entries(child));
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== currentValues.get(name),
  );
  return childPatchSchema.parse(Object.fromEntries(changedFields));
}

/** The confirmed children with the unconfirmed changes applied, tombstones included. */
export function applyChildChanges(confirmedChildren: Child[], changes: ChildChange[]): Child[] {
  const childrenById = new Map(confirmedChildren.map((child) => [child.id, child]));
  for (const { document, patch } of changes) {
    const confirmed = childrenById.get(document.id);
    childrenById.set(document.id, confirmed ? { ...confirmed, ...patch } : document);
  }
  return [...childrenById.values()];
}
