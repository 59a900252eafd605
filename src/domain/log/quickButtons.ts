import { type EntryType, entryTypeSchema } from './schemas';

/** With "More", seven 44 pt targets fill a screen that is 320 pt wide. */
export const MAX_QUICK_BUTTON_COUNT = 6;

export const DEFAULT_QUICK_BUTTONS: EntryType[] = [
  'sleep',
  'milk',
  'breast',
  'diaper',
  'bath',
  'note',
];

export const quickButtonsSchema = entryTypeSchema
  .array()
  .min(1)
  .max(MAX_QUICK_BUTTON_COUNT)
  .refine((types) => new Set(types).size === types.length);

/** The types under "More". */
export function listOtherTypes(quickButtons: EntryType[]): EntryType[] {
  return entryTypeSchema.options.filter((type) => !quickButtons.includes(type));
}

export function moveQuickButton(
  quickButtons: EntryType[],
  type: EntryType,
  toIndex: number,
): EntryType[] {
  const otherButtons = quickButtons.filter((button) => button !== type);
  return [...otherButtons.slice(0, toIndex), type, ...otherButtons.slice(toIndex)];
}
