import { MAX_ENTRY_DURATION_MS } from '../../log/schemas';
import { MINUTE_MS } from '../../time/durations';
import type { Draft, DraftResult } from './drafts';
import { joinNotes, parseSleepMinutes, SLEEP_LABEL, WAKE_LABEL } from './labels';
import { type SkippedLine, skipLines } from './lines';

/** The stated length and the two times are rounded separately. */
const LENGTH_TOLERANCE_MS = MINUTE_MS;

export function isMarkedUnpaired({ label, value }: Draft): boolean {
  return (label === SLEEP_LABEL || label === WAKE_LABEL) && value.includes('!');
}

export function skipUnpairedLine({ label, lines }: Draft): SkippedLine[] {
  return skipLines(lines, label === SLEEP_LABEL ? 'missingWake' : 'missingSleepStart');
}

function getStatedStartAt({ value, fields }: Draft): number | null {
  const minutes = parseSleepMinutes(value);
  return minutes === null ? null : fields.startAt - minutes * MINUTE_MS;
}

/**
 * The stated length decides first, because PiyoLog can list a new sleep before a wake of the same
 * minute. Across days it must agree, since the text can lack the lines in between.
 */
function findStart(openStarts: Draft[], wake: Draft): Draft | undefined {
  const statedStartAt = getStatedStartAt(wake);
  const statedStart = openStarts.find(
    ({ fields }) =>
      statedStartAt !== null && Math.abs(fields.startAt - statedStartAt) <= LENGTH_TOLERANCE_MS,
  );
  const lastStart = openStarts.filter(({ fields }) => fields.startAt < wake.fields.startAt).at(-1);
  if (statedStart || !lastStart) return statedStart;
  const isPlausible =
    statedStartAt === null
      ? wake.fields.startAt - lastStart.fields.startAt <= MAX_ENTRY_DURATION_MS
      : lastStart.date === wake.date;
  return isPlausible ? lastStart : undefined;
}

/** The sleep keeps the wake line's source key, which is the same with and without `start`. */
function createSleep(start: Draft | undefined, wake: Draft): Draft | null {
  const startAt = start?.fields.startAt ?? getStatedStartAt(wake);
  if (startAt === null) return null;
  const note = joinNotes([start?.fields.note, wake.fields.note]);
  return {
    ...wake,
    fields: { type: 'sleep', startAt, endAt: wake.fields.startAt, note },
    lines: [...(start?.lines ?? []), ...wake.lines],
  };
}

/**
 * Replaces the sleep and wake lines of `sortedDrafts` with finished sleeps. A start without a wake
 * is skipped: the export that holds its wake line adds the sleep.
 */
export function pairSleeps(sortedDrafts: Draft[]): DraftResult {
  const drafts: Draft[] = [];
  const pairedDrafts = new Set<Draft | undefined>();
  let openStarts: Draft[] = [];
  for (const draft of sortedDrafts) {
    if (draft.label === SLEEP_LABEL) {
      openStarts.push(draft);
    } else if (draft.label === WAKE_LABEL) {
      const start = findStart(openStarts, draft);
      openStarts = openStarts.filter(
        (other) => other !== start && other.fields.startAt === draft.fields.startAt,
      );
      const sleep = createSleep(start, draft);
      if (!sleep) continue;
      drafts.push(sleep);
      pairedDrafts.add(start).add(draft);
    } else {
      drafts.push(draft);
    }
  }
  const skippedLines = sortedDrafts
    .filter((draft) => draft.fields.type === 'sleep' && !pairedDrafts.has(draft))
    .flatMap(skipUnpairedLine);
  return { drafts, skippedLines };
}
