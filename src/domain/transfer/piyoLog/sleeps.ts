import { MAX_ENTRY_DURATION_MS } from '../../log/schemas';
import { MINUTE_MS } from '../../time/durations';
import type { Draft, DraftResult } from './drafts';
import { joinNotes, parseSleepMinutes, SLEEP_LABEL, WAKE_LABEL } from './labels';
import { type SkippedLine, skipLines } from './lines';

/** The stated length and the two times are rounded separately. */
const LENGTH_TOLERANCE_MS = 5 * MINUTE_MS;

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

/** Across days the stated length must agree, since the text can lack the lines in between. */
function isPair(start: Draft, wake: Draft): boolean {
  if (start.date === wake.date) return true;
  const statedStartAt = getStatedStartAt(wake);
  return statedStartAt === null
    ? wake.fields.startAt - start.fields.startAt <= MAX_ENTRY_DURATION_MS
    : Math.abs(statedStartAt - start.fields.startAt) <= LENGTH_TOLERANCE_MS;
}

/** The sleep keeps the wake line's source key, which is the same with and without `start`. */
function createSleep(start: Draft | null, wake: Draft): Draft | null {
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
  const unpairedDrafts: (Draft | null)[] = [];
  let openStart: Draft | null = null;
  for (const draft of sortedDrafts) {
    if (draft.label === SLEEP_LABEL) {
      unpairedDrafts.push(openStart);
      openStart = draft;
    } else if (draft.label === WAKE_LABEL) {
      const start = openStart && isPair(openStart, draft) ? openStart : null;
      if (!start) unpairedDrafts.push(openStart);
      openStart = null;
      const sleep = createSleep(start, draft);
      if (sleep) drafts.push(sleep);
      else unpairedDrafts.push(draft);
    } else {
      drafts.push(draft);
    }
  }
  const skippedLines = [...unpairedDrafts, openStart].flatMap((draft) =>
    draft ? skipUnpairedLine(draft) : [],
  );
  return { drafts, skippedLines };
}
