import { neutralColors, type Palette } from './palette';

/** The width of an A4 sheet in CSS pixels. */
export const SHEET_WIDTH_PX = 794;

/**
 * iOS prints no background without `print-color-adjust`, and lays the page out about 6% narrower and
 * shorter than Android, so widths are percentages and nothing has the height of a page. Only
 * Android prints the page margin's `documentName` and page number.
 */
export function createStyleSheet(
  { fill, textOnFill, accentText, tint }: Palette,
  documentName: string,
): string {
  const { ink, muted, rule, panel, paper, warning, warningPanel } = neutralColors;
  const marginTextCss = `color: ${muted}; font: 9px Roboto, Arial, sans-serif;`;
  return `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  color: ${ink}; background: ${paper}; overflow-wrap: anywhere;
  /* The page area clips a glyph that touches its edge. */
  padding: 0 2px;
  font: 11.5px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
}
@media screen {
  html { background: ${rule}; padding: 14px; }
  body { min-height: 1080px; padding: 40px; box-shadow: 0 2px 8px rgba(22, 32, 46, 0.18); }
  .new-page { margin-top: 56px; }
}
bdi { white-space: pre-wrap; }
a { color: ${accentText}; }
h1 { color: ${accentText}; font-size: 28px; line-height: 1.1; letter-spacing: -0.5px; }
h2 { color: ${accentText}; font-size: 14px; margin: 18px 0 6px; }
h3 { font-size: 12px; margin: 12px 0 4px; }
h2, h3, thead, .lead-in { break-after: avoid; }
tr, .unbroken, .row, figure { break-inside: avoid; }
tr:has(.long), table.unbroken:has(.long) { break-inside: auto; }
.new-page { break-before: page; }
.row { display: flex; justify-content: space-between; }
.muted { color: ${muted}; }
.small { color: ${muted}; font-size: 10px; }
.label, thead th {
  color: ${muted}; font-size: 9px; font-weight: 700; letter-spacing: 0.7px; text-transform: uppercase;
}
.warning { color: ${warning}; }

.letterhead { align-items: center; border-top: 6px solid ${fill}; padding: 14px 0 12px; }
.letterhead img { display: block; max-width: 100%; max-height: 68px; }
.brand { width: 48%; color: ${accentText}; font-size: 20px; font-weight: 700; line-height: 1.15; }
.company { font-size: 14px; }
.contact { width: 48%; text-align: right; }
.title { align-items: flex-end; border-top: 1px solid ${rule}; padding: 16px 0 12px; }
.title p { margin-top: 3px; }
.title .facts { flex: none; }
.title .fact { flex: none; padding: 0 0 0 22px; white-space: nowrap; }
.facts { display: flex; break-inside: avoid; }
.fact { flex: 1; padding-right: 14px; }
.fact .label { margin-bottom: 2px; }
.panel { background: ${tint}; border-radius: 6px; padding: 11px 14px; }
.panel > p { margin-top: 6px; }
.draft {
  background: ${warningPanel}; color: ${warning}; border-radius: 6px; padding: 8px 14px; margin-bottom: 10px;
}

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 5px 10px 5px 0; text-align: left; vertical-align: top; }
thead th { border-bottom: 1.5px solid ${accentText}; vertical-align: bottom; }
thead th:first-child { color: ${accentText}; }
td { border-bottom: 1px solid ${rule}; }
th:last-child, td:last-child { padding-right: 0; }
table + table, table + .panel, .settlement + table { margin-top: 12px; }
.number { text-align: right; font-variant-numeric: tabular-nums; }

.settlement { align-items: flex-start; margin-top: 18px; }
.settlement .aside { width: 47%; }
h2 + .settlement { margin-top: 0; }
.totals { width: 48%; }
.totals .row { padding: 3px 12px; }
.totals .number { flex: none; padding-left: 12px; }
.totals .total {
  align-items: center; background: ${fill}; color: ${textOnFill}; border-radius: 6px 6px 0 0;
  margin-top: 5px; padding: 8px 12px; font-size: 13px; font-weight: 700;
}
.total .number { font-size: 19px; }
.instalments { background: ${tint}; border-radius: 0 0 6px 6px; padding: 4px 0; font-weight: 700; }
.aside td { padding-top: 3px; padding-bottom: 3px; }

.acceptance { align-items: flex-end; border: 1px solid ${rule}; border-radius: 6px; padding: 12px 14px; }
.acceptance > div { width: 58%; }
.acceptance .facts { margin-top: 10px; }
.acceptance svg { width: 38%; height: 84px; border-bottom: 1px solid ${ink}; }

.map { align-items: center; }
.map img { width: 60%; border: 1px solid ${rule}; border-radius: 6px; }
.map > div { width: 37%; }
.map p + p { margin-top: 6px; }
.diagram { width: 74%; margin: 12px auto; }
.diagram svg { display: block; width: 100%; break-inside: avoid; }
.photos { align-items: flex-start; margin-bottom: 12px; }
.photos figure { width: 49%; }
.frame { position: relative; padding-top: 75%; background: ${panel}; border-radius: 6px; overflow: hidden; }
.frame > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
.frame p { display: flex; align-items: center; justify-content: center; }
figcaption, .caption { margin-top: 4px; }
.drawing { width: 62%; margin: 0 auto 12px; }
.drawing svg { display: block; width: 100%; border: 1px solid ${rule}; border-radius: 6px; }
.notes p + p { margin-top: 6px; }

footer {
  break-before: avoid; break-inside: avoid; border-top: 1px solid ${rule};
  margin-top: 18px; padding-top: 8px; text-align: center;
}
@page {
  @bottom-left { content: "${documentName}"; ${marginTextCss} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${marginTextCss} }
}`;
}
