import { isFeed } from '../log/day';
import { isDirtyDiaper, type ReportDay, type Totals } from './days';
import type { DocumentText } from './documentText';
import { type Markup, markup } from './markup';
import type { Report } from './report';

const AXIS_HOURS = [0, 3, 6, 9, 12, 15, 18, 21, 24];
const NOT_LOGGED = '–';

function formatPercent(ratio: number): string {
  return `${(100 * ratio).toFixed(2)}%`;
}

/** SVG prints even where backgrounds are off, and the marks differ in shape for a gray copy. */
function renderStrip({ range, entries, sleepRanges }: ReportDay): Markup {
  const dayMs = range.endAt - range.startAt;
  const getX = (instant: number) => formatPercent((instant - range.startAt) / dayMs);
  const hourLines = AXIS_HOURS.map((hour) => formatPercent(hour / 24)).map(
    (x) => markup`<line class="hour" x1="${x}" x2="${x}" y2="17"/>`,
  );
  const sleepBars = sleepRanges.map(({ startAt, endAt }) => {
    const width = formatPercent((endAt - startAt) / dayMs);
    return markup`<rect class="asleep" x="${getX(startAt)}" width="${width}" height="17" rx="2"/>`;
  });
  const feedMarks = entries
    .filter(isFeed)
    .map(({ startAt }) => markup`<circle class="feed" cx="${getX(startAt)}" cy="5" r="3.5"/>`);
  const stoolMarks = entries
    .filter(isDirtyDiaper)
    .map(
      ({ startAt }) =>
        markup`<rect class="stool" x="${getX(startAt)}" y="10" width="5" height="5" transform="translate(-2.5)"/>`,
    );
  return markup`<svg width="100%" height="17"><rect class="track" width="100%" height="17"/>${[hourLines, sleepBars, feedMarks, stoolMarks]}</svg>`;
}

function renderTotalCells(totals: Totals, temperatureC: number | null, text: DocumentText) {
  return [
    totals.sleepMs && text.formatDuration(totals.sleepMs),
    totals.feedCount,
    totals.milkMl || null,
    totals.wetCount,
    totals.dirtyCount,
    temperatureC?.toFixed(1),
  ].map((value) => markup`<td>${value ?? NOT_LOGGED}</td>`);
}

function renderDayRow(day: ReportDay, now: number, text: DocumentText): Markup {
  const { labels } = text;
  return markup`<tr>
<th>${text.formatDay(day.range.startAt)}${now < day.range.endAt && markup`<small>${labels.soFar}</small>`}</th>
<td class="strip">${day.entries.length > 0 ? renderStrip(day) : markup`<span class="muted">${labels.notLogged}</span>`}</td>
${renderTotalCells(day.totals, day.maxTemperatureC, text)}
</tr>`;
}

function renderLegend({ labels }: DocumentText): Markup {
  const items = [
    { label: labels.sleep, mark: markup`<rect class="asleep" width="10" height="10" rx="2"/>` },
    { label: labels.feeds, mark: markup`<circle class="feed" cx="5" cy="5" r="4"/>` },
    { label: labels.dirty, mark: markup`<rect class="stool" x="2" y="2" width="6" height="6"/>` },
  ].map(({ label, mark }) => markup`<svg width="10" height="10">${mark}</svg>${label}`);
  return markup`<span class="legend muted">${items}</span>`;
}

/** One row a day: a 24-hour strip and the day's totals. */
export function renderRhythmTable({ days, totals, createdAt }: Report, text: DocumentText): Markup {
  const { labels } = text;
  const hours = AXIS_HOURS.map(
    (hour) => markup`<text x="${formatPercent(hour / 24)}" y="10">${hour}</text>`,
  );
  const headings = (['sleep', 'feeds', 'milk', 'wet', 'dirty', 'temperature'] as const).map(
    (name) => markup`<th>${labels[name]}</th>`,
  );
  return markup`<h2>${labels.rhythm}${renderLegend(text)}</h2>
<table class="rhythm">
<thead><tr><th>${labels.date}</th><th class="strip"><svg width="100%" height="12">${hours}</svg></th>${headings}</tr></thead>
<tbody>
${days.map((day) => renderDayRow(day, createdAt, text))}
${days.length > 1 && markup`<tr class="average"><th colspan="2">${labels.average}</th>${renderTotalCells(totals, null, text)}</tr>`}
</tbody>
</table>`;
}
