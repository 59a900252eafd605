import { foldText } from '../input/foldText';
import type { LogEntry } from './schemas';

// The `title` of a medicine, vaccination or solids entry is a list of names, such as "Rice, Carrot".

/** A comma between digits is a decimal separator, as in "Syrup 0,5%". */
const NAME_SEPARATOR = /[、，]|,(?!\d)/;

/** Ignores case, width, spaces and the kana script, in which two parents' spellings can differ. */
function getNameKey(name: string): string {
  return foldText(name).replace(/\s/g, '');
}

export function splitNames(title: string | null): string[] {
  return (title ?? '')
    .split(NAME_SEPARATOR)
    .map((name) => name.trim())
    .filter(Boolean);
}

function isSameName(first: string, second: string): boolean {
  return getNameKey(first) === getNameKey(second);
}

export function hasName(title: string | null, name: string): boolean {
  return splitNames(title).some((listedName) => isSameName(listedName, name));
}

/** Adds `name` to the names in `title`, or removes it if it is there. */
export function toggleName(title: string, name: string, separator: string): string {
  const otherNames = splitNames(title).filter((listedName) => !isSameName(listedName, name));
  return (hasName(title, name) ? otherNames : [...otherNames, name]).join(separator);
}

export interface NameUsage {
  name: string;
  entryCount: number;
  latestEntry: LogEntry;
}

/** Each name in `entries` once, the most recently used first. */
export function listNameUsages(entries: LogEntry[]): NameUsage[] {
  const usagesByKey = new Map<string, NameUsage>();
  for (const entry of [...entries].sort((first, second) => second.startAt - first.startAt)) {
    for (const name of splitNames(entry.title)) {
      const key = getNameKey(name);
      const usage = usagesByKey.get(key) ?? { name, entryCount: 0, latestEntry: entry };
      usagesByKey.set(key, { ...usage, entryCount: usage.entryCount + 1 });
    }
  }
  return [...usagesByKey.values()];
}

/** The names in `entries`, the most recent first, and then the other `commonNames`. */
export function listSuggestedNames(entries: LogEntry[], commonNames: string[] = []): string[] {
  const ownNames = listNameUsages(entries).map(({ name }) => name);
  const ownKeys = new Set(ownNames.map(getNameKey));
  return [...ownNames, ...commonNames.filter((name) => !ownKeys.has(getNameKey(name)))];
}
