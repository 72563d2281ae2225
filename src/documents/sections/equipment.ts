import { groupBy } from '../../domain/collections';
import { formatDecimal, formatMoney } from '../../domain/format';
import { sumBy } from '../../domain/numbers';
import type { QuoteVariant } from '../../domain/quote/types';
import { listRoomEquipment, type RoomEquipment } from '../../domain/sales/roomEquipment';
import type { Survey } from '../../domain/survey/types';
import { html, type HtmlValue } from '../html';
import { renderTable, renderUserText, type Column } from './elements';
import { formatCapacity } from './measurements';

function renderModel({ line, unitLabel }: RoomEquipment): HtmlValue {
  if (!line) return `${unitLabel}, not supplied in this quotation`;
  if (line.pricing === 'unmatched') return html`<span class="warning">${unitLabel} to be confirmed</span>`;
  return renderUserText(line.description);
}

const equipmentColumns: Column<RoomEquipment>[] = [
  {
    title: 'Where',
    widthPercent: 32,
    renderCell: ({ location }) => html`<b>${renderUserText(location)}</b>`,
  },
  { title: 'Equipment', widthPercent: 54, renderCell: renderModel },
  {
    title: 'Cooling',
    widthPercent: 14,
    isNumeric: true,
    renderCell: ({ line }) => formatCapacity(line?.equipment?.capacityW ?? null),
  },
];

/** What is installed where. An outdoor unit that is part of a set has no line, and no row. */
export function renderInstalledEquipment(survey: Survey, variant: QuoteVariant): HtmlValue {
  const rows = listRoomEquipment(survey, variant).filter(({ isOutdoor, line }) => !isOutdoor || line);
  return renderTable(equipmentColumns, rows);
}

/** One line per model: "2 × Wall unit 2.5 kW". */
function summarizeEquipment(variant: QuoteVariant): string {
  const equipmentLines = variant.result.lines.filter((line) => line.kind === 'equipment');
  return Array.from(
    groupBy(equipmentLines, (line) => line.description),
    ([description, lines]) => {
      const quantityMilli = sumBy(lines, (line) => line.quantityMilli);
      return `${formatDecimal(quantityMilli, 3)} × ${description}`;
    },
  ).join('\n');
}

const optionColumns: Column<QuoteVariant>[] = [
  { title: 'Option', widthPercent: 17, renderCell: ({ brand }) => html`<b>${renderUserText(brand)}</b>` },
  {
    title: 'Equipment',
    widthPercent: 53,
    renderCell: (variant) => renderUserText(summarizeEquipment(variant)),
  },
  {
    title: 'Deposit',
    widthPercent: 14,
    isNumeric: true,
    renderCell: ({ result, currency }) => formatMoney(result.totals.depositMinor, currency),
  },
  {
    title: 'Total with tax',
    widthPercent: 16,
    isNumeric: true,
    renderCell: ({ result, currency }) => html`<b>${formatMoney(result.totals.totalMinor, currency)}</b>`,
  },
];

export function renderOptionSummary(variants: readonly QuoteVariant[]): HtmlValue {
  return renderTable(optionColumns, variants);
}
