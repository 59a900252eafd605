import type { LogEntry } from '../log/schemas';
import { startsInRange } from '../sync/days';
import type { Figure, ReportDay } from './days';
import { type DocumentColors, renderStyles } from './documentStyles';
import type { DocumentText } from './documentText';
import { type Markup, markup } from './markup';
import type { Report, ReportSection } from './report';
import { renderRhythmTable } from './rhythmTable';

/** A list of up to this many rows moves to the next page whole, with its heading. */
const MAX_UNBROKEN_ROW_COUNT = 12;

function renderHeader(text: DocumentText): Markup {
  return markup`<header>
<div><p class="overline">${text.title}</p><h1>${text.childName}</h1><p>${text.childDetail}</p></div>
<dl>${text.facts.map(({ label, value }) => markup`<dt>${label}</dt><dd>${value}</dd>`)}</dl>
</header>
<p class="source">${text.source}</p>
${text.warnings.map((warning) => markup`<p class="warning">${warning}</p>`)}`;
}

function renderFigure({ type, label, value, details }: Figure): Markup {
  return markup`<div><dt>${label}</dt><dd class="value ${type}">${value ?? '–'}</dd>${details.map((detail) => markup`<dd>${detail}</dd>`)}</div>`;
}

function renderEntryCells(entry: LogEntry, text: DocumentText, hasTypeCell: boolean): Markup {
  const { title, value, detail } = text.describeEntry(entry);
  // An import can create an entry that has only its type.
  const hasText = hasTypeCell || value || detail || entry.note;
  return markup`${hasTypeCell && markup`<td class="type">${title}</td>`}
<td><p class="${entry.reaction === 'symptoms' && 'symptoms'}">${value && markup`<b>${value}</b>&ensp;`}${hasText ? detail : title}</p>${entry.note && markup`<p class="note">${entry.note}</p>`}</td>`;
}

function renderList(heading: string, rows: Markup[]): Markup {
  return markup`<section class="${rows.length <= MAX_UNBROKEN_ROW_COUNT && 'unbroken'}">
<h2>${heading}</h2><table class="entries">${rows}</table>
</section>`;
}

function renderSection({ name, otherType, entries }: ReportSection, text: DocumentText): Markup {
  const rows = entries.map(
    (entry) =>
      markup`<tr><th class="day">${text.formatDay(entry.startAt)}</th><td class="time">${text.formatTime(entry.startAt)}</td>${renderEntryCells(entry, text, otherType !== null)}</tr>`,
  );
  return renderList(text.labels[name], rows);
}

function renderTimeline({ entries, range }: ReportDay, text: DocumentText): Markup {
  const rows = entries.map((entry) => {
    const time = startsInRange(entry, range)
      ? text.formatTime(entry.startAt)
      : text.labels.fromDayBefore;
    return markup`<tr><th class="time">${time}</th>${renderEntryCells(entry, text, true)}</tr>`;
  });
  return renderList(text.labels.timeline, rows);
}

/** A self-contained A4 page. A one-day report ends with the day's whole timeline. */
export function renderReportHtml(
  report: Report,
  text: DocumentText,
  colors: DocumentColors,
): string {
  const { days, sections } = report;
  return markup`<!DOCTYPE html>
<html lang="${text.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${text.title} ${text.childName} ${report.lastDate}</title>
${renderStyles(colors)}
</head>
<body>
${renderHeader(text)}
<h2>${text.labels.figures}</h2>
<dl class="figures">${text.figures.map(renderFigure)}</dl>
<p class="muted">${text.figuresNote}</p>
${renderRhythmTable(report, text)}
${sections.map((section) => renderSection(section, text))}
${days.length === 1 && days.map((day) => renderTimeline(day, text))}
</body>
</html>`.html;
}
