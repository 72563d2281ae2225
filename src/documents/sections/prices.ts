import { formatMoney, formatPercent, formatQuantity } from '../../domain/format';
import { groupQuoteLines } from '../../domain/quote/groupLines';
import type { QuoteLine, QuoteVariant } from '../../domain/quote/types';
import { html, type Html, type HtmlValue } from '../html';
import { renderTable, renderUserText } from './elements';
import { MISSING_VALUE } from './measurements';

function isAwaitingPrice(line: QuoteLine): boolean {
  return line.pricing === 'unpriced' || line.pricing === 'unmatched';
}

function renderLineDescription({ description, location }: QuoteLine): HtmlValue {
  return [
    renderUserText(description),
    location && html`<span class="muted"> · ${renderUserText(location)}</span>`,
  ];
}

function renderLineAmount(line: QuoteLine, currency: string): HtmlValue {
  if (isAwaitingPrice(line)) return html`<span class="warning">To be confirmed</span>`;
  return line.pricing === 'not_charged' ? 'No charge' : formatMoney(line.totalMinor, currency);
}

/** One table per kind of line, since iOS does not repeat a table's header on the next page. */
export function renderLineTables({ result, currency }: QuoteVariant): HtmlValue {
  return groupQuoteLines(result.lines).map((group) =>
    renderTable<QuoteLine>(
      [
        {
          title: group.title,
          widthPercent: 55,
          renderCell: renderLineDescription,
        },
        {
          title: 'Quantity',
          widthPercent: 13,
          isNumeric: true,
          renderCell: (line) => formatQuantity(line.quantityMilli, line.unit),
        },
        {
          title: 'Unit price',
          widthPercent: 16,
          isNumeric: true,
          renderCell: (line) =>
            line.pricing === 'priced' ? formatMoney(line.unitPriceMinor, currency) : MISSING_VALUE,
        },
        {
          title: 'Amount',
          widthPercent: 16,
          isNumeric: true,
          renderCell: (line) => renderLineAmount(line, currency),
        },
      ],
      group.lines,
    ),
  );
}

/** The total of each kind of line. */
function renderPriceSummary({ result, currency }: QuoteVariant): HtmlValue {
  return renderTable(
    [
      {
        title: 'Price summary',
        widthPercent: 60,
        renderCell: ({ title, lines }) =>
          html`${title}${lines.some(isAwaitingPrice) && html` <span class="warning">(to be confirmed)</span>`}`,
      },
      {
        title: 'Amount',
        widthPercent: 40,
        isNumeric: true,
        renderCell: ({ totalMinor }) => formatMoney(totalMinor, currency),
      },
    ],
    groupQuoteLines(result.lines),
  );
}

/** The price summary beside the totals, deposit and balance. */
export function renderTotals(variant: QuoteVariant): Html {
  const { totals, isComplete } = variant.result;
  const renderAmount = (label: string, amountMinor: number, className = ''): Html =>
    html`<div class="row ${className}">
      <span>${label}</span> <span class="number">${formatMoney(amountMinor, variant.currency)}</span>
    </div>`;
  const discountLabel =
    variant.discount?.kind === 'percent'
      ? `Discount (${formatPercent(variant.discount.milliPercent)})`
      : 'Discount';
  const rows = [
    renderAmount('Subtotal', totals.subtotalMinor),
    totals.discountMinor !== 0 && renderAmount(discountLabel, -totals.discountMinor),
    renderAmount(`${variant.taxName} (${formatPercent(variant.taxRateMilliPercent)})`, totals.taxMinor),
    renderAmount(isComplete ? 'Total' : 'Draft total', totals.totalMinor, 'total'),
  ];
  const instalments = [
    renderAmount(`Deposit (${formatPercent(variant.depositMilliPercent)})`, totals.depositMinor),
    renderAmount('Balance', totals.balanceMinor),
  ];
  return html`<div class="settlement row">
    <div class="aside">${renderPriceSummary(variant)}</div>
    <div class="totals">
      ${rows}
      <div class="instalments">${instalments}</div>
    </div>
  </div>`;
}
