import { NOTE_MAX_LENGTH } from '../../log/schemas';
import { type ImportedEntry, importedEntrySchema } from '../schemas';
import { splitDayBlocks } from './blocks';
import { createDrafts, type Draft, type DraftResult, getSourceKey } from './drafts';
import { joinNotes } from './labels';
import { type SkippedLine, skipLines, splitLines } from './lines';
import { isMarkedUnpaired, pairSleeps, skipUnpairedLine } from './sleeps';

export interface ParsedExport {
  /** By `startAt`. Times are read in the device's time zone. */
  entries: ImportedEntry[];
  /** By line number. Titles, separators, dates, names and totals are not among them. */
  skippedLines: SkippedLine[];
}

/** Overlapping exports repeat a day. The first copy of each event stays. */
function removeDuplicates(drafts: Draft[]): DraftResult {
  const draftsByKey = new Map<string, Draft>();
  const duplicates: Draft[] = [];
  for (const draft of drafts) {
    if (draftsByKey.has(getSourceKey(draft))) duplicates.push(draft);
    else draftsByKey.set(getSourceKey(draft), draft);
  }
  return {
    drafts: [...draftsByKey.values()],
    skippedLines: duplicates.flatMap(({ lines }) => skipLines(lines, 'duplicate')),
  };
}

function mergeDiaperPair(first: Draft, second: Draft): Draft {
  const note = joinNotes([first.fields.note, second.fields.note]);
  const lines = [...first.lines, ...second.lines];
  return { ...first, fields: { ...first.fields, diaperKind: 'both', note }, lines };
}

/** A wet line and a dirty line at one time are one change. */
function mergeDiapers(drafts: Draft[]): Draft[] {
  const draftsByKey = new Map<string, Draft>();
  for (const draft of drafts) {
    const keyedDraft = draft.fields.type === 'diaper' ? { ...draft, label: '(diaper)' } : draft;
    const sourceKey = getSourceKey(keyedDraft);
    const otherHalf = draftsByKey.get(sourceKey);
    draftsByKey.set(sourceKey, otherHalf ? mergeDiaperPair(otherHalf, keyedDraft) : keyedDraft);
  }
  return [...draftsByKey.values()];
}

/** Cuts between code points, so that an emoji is not split into invalid halves. */
function truncateNote(note: string): string {
  return note.slice(0, NOTE_MAX_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

function createEntry(draft: Draft): ParsedExport {
  const fullNote = draft.fields.note ?? '';
  const note = truncateNote(fullNote);
  const { data: entry } = importedEntrySchema.safeParse({
    ...draft.fields,
    sourceKey: getSourceKey(draft),
    note: note || null,
  });
  if (!entry) return { entries: [], skippedLines: skipLines(draft.lines, 'invalidValue') };
  const lineNumber = draft.lines[0]?.lineNumber ?? 0;
  const text = fullNote.slice(note.length);
  return {
    entries: [entry],
    skippedLines: text ? [{ lineNumber, text, reason: 'noteTooLong' }] : [],
  };
}

/** Reads one or more of PiyoLog's Japanese text exports of one child, in any order. */
export function parsePiyoLogExport(text: string): ParsedExport {
  const { blocks, leadingLines } = splitDayBlocks(splitLines(text));
  const days = blocks.map(createDrafts);
  const dayDrafts = days.flatMap(({ drafts }) => drafts);
  const unique = removeDuplicates(dayDrafts.filter((draft) => !isMarkedUnpaired(draft)));
  const paired = pairSleeps(
    unique.drafts.sort((first, second) => first.fields.startAt - second.fields.startAt),
  );
  const results = mergeDiapers(paired.drafts).map(createEntry);

  const skippedLines = [
    ...skipLines(leadingLines, 'unrecognized'),
    ...dayDrafts.filter(isMarkedUnpaired).flatMap(skipUnpairedLine),
    ...[...days, unique, paired, ...results].flatMap((result) => result.skippedLines),
  ];
  return {
    entries: results
      .flatMap(({ entries }) => entries)
      .sort((first, second) => first.startAt - second.startAt),
    skippedLines: skippedLines.sort((first, second) => first.lineNumber - second.lineNumber),
  };
}
