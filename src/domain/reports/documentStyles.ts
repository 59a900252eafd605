import { type Markup, markup } from './markup';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 34 };

export type DocumentColors = Record<
  | 'text'
  | 'muted'
  | 'border'
  | 'surface'
  | 'background'
  | 'primary'
  | 'sleep'
  | 'nap'
  | 'milk'
  | 'points'
  | 'star'
  | 'breast'
  | 'danger',
  string
>;

/** The layout is fluid, because each platform prints at its own scale. */
export function renderStyles(colors: DocumentColors): Markup {
  return markup`<style>
@page { size: A4; margin: ${PAGE.margin}pt; }
@media screen { body { max-width: 186mm; margin: 12mm auto; } }
@media print { body { margin: 0; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${colors.text};
  font: 12px/1.45 -apple-system, Roboto, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
h1, h2, p, dl, dd { margin: 0; }
h1 { font-size: 26px; line-height: 1.25; }
h2 { margin: 12px 0 4px; font-size: 14px; color: ${colors.primary}; page-break-after: avoid; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 20px; padding-bottom: 10px; border-bottom: 2px solid ${colors.primary}; }
header dl { flex: none; display: grid; grid-template-columns: auto auto; gap: 2px 10px; align-items: baseline; }
header dt { text-align: right; }
header dd { font-size: 13px; font-weight: 700; }
.source { margin-top: 3px; text-align: right; }
dt, .source, small, .muted { font-size: 10.5px; font-weight: 400; color: ${colors.muted}; }
.overline { font-weight: 700; letter-spacing: 0.06em; color: ${colors.primary}; }
.warning { margin-top: 8px; padding: 6px 10px; border: 1px solid ${colors.danger}; border-radius: 6px; color: ${colors.danger}; }
.figures { display: flex; gap: 8px; margin-bottom: 4px; }
.figures > div { flex: 1; padding: 8px 11px; border-radius: 10px; background: ${colors.background}; }
.figures .value { font-size: 20px; font-weight: 700; line-height: 1.3; }
.sleep { color: ${colors.sleep}; }
.milk { color: ${colors.milk}; }
.diaper { color: ${colors.points}; }
.temperature { color: ${colors.breast}; }
table { width: 100%; border-collapse: collapse; }
tr, .unbroken { page-break-inside: avoid; }
th, td { padding: 3px 8px 3px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { font-weight: 400; white-space: nowrap; }
.rhythm th, .rhythm td { padding: 2px 0 2px 8px; font-size: 11px; text-align: right; vertical-align: middle; white-space: nowrap; }
.rhythm thead th { font-size: 10px; color: ${colors.muted}; }
.rhythm tr > :first-child { padding-left: 0; text-align: left; }
.rhythm .strip { width: 100%; padding-right: 4px; text-align: center; }
.rhythm .average > * { border-top: 1.5px solid ${colors.muted}; border-bottom: 0; font-weight: 700; }
.rhythm small { display: block; font-size: 9px; line-height: 1.1; }
svg { display: block; overflow: visible; }
svg text { font-size: 9px; fill: ${colors.muted}; text-anchor: middle; }
.track { fill: ${colors.background}; }
.hour { stroke: ${colors.border}; }
.asleep { fill: ${colors.nap}; }
.feed { fill: ${colors.milk}; stroke: ${colors.surface}; }
.stool { fill: ${colors.star}; stroke: ${colors.points}; stroke-width: 0.8; }
.legend { float: right; margin-top: 3px; }
.legend svg { display: inline; margin: 0 3px -1px 10px; }
.entries { table-layout: fixed; }
.entries .day { width: 98px; }
.entries .time { width: 62px; color: ${colors.muted}; }
.entries .type { width: 104px; font-weight: 700; }
.note { white-space: pre-wrap; }
.symptoms { color: ${colors.danger}; }
</style>`;
}
