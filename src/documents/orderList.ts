import { formatCount, formatQuantity } from '../domain/format';
import { MILLI } from '../domain/numbers';
import { writeCsv } from '../domain/prices/writeCsv';
import { formatQuoteNumber } from '../domain/sales/quotation';
import { html, type HtmlValue } from './html';
import { listOrderItems, type OrderItem } from './orderItems';
import { listReferenceFacts } from './quotes';
import { renderFacts, renderSection, renderTable, renderUserText, type Column } from './sections/elements';
import { renderDraftNotice, renderTitle } from './sections/letterhead';
import { MISSING_VALUE } from './sections/measurements';
import type { Quote } from './types';

const orderColumns: Column<OrderItem>[] = [
  {
    title: 'SKU',
    widthPercent: 24,
    renderCell: ({ sku }) => html`<b>${renderUserText(sku ?? MISSING_VALUE)}</b>`,
  },
  { title: 'Description', widthPercent: 61, renderCell: ({ description }) => renderUserText(description) },
  {
    title: 'Quantity',
    widthPercent: 15,
    isNumeric: true,
    renderCell: ({ quantityMilli, unit }) => html`<b>${formatQuantity(quantityMilli, unit)}</b>`,
  },
];

export function renderOrderList({ quotation, variant }: Quote): HtmlValue {
  const items = listOrderItems(variant);
  const renderItems = (title: string, isEquipment: boolean): HtmlValue => {
    const table = renderTable(
      orderColumns,
      items.filter(({ kind }) => (kind === 'equipment') === isEquipment),
    );
    return table && renderSection(title, table);
  };
  const facts = renderFacts([
    ['Job reference', html`<b>${renderUserText(quotation.customer.customerName)}</b>`],
    ['Site', renderUserText(quotation.customer.siteAddress || MISSING_VALUE)],
    ['Brand', renderUserText(variant.brand)],
  ]);
  return [
    renderTitle('Order list', formatCount(items.length, 'item'), listReferenceFacts(quotation)),
    !variant.result.isComplete && renderDraftNotice('Some items are still to be confirmed.'),
    html`<div class="panel">${facts}</div>`,
    renderItems('Equipment', true),
    renderItems('Materials and accessories', false),
  ];
}

export function writeOrderCsv({ quotation, variant }: Quote): string {
  const reference = [formatQuoteNumber(quotation.quoteNumber), quotation.customer.customerName];
  return writeCsv([
    ['SKU', 'Description', 'Quantity', 'Unit', 'Quote', 'Job reference'],
    ...listOrderItems(variant).map((item) => [
      item.sku ?? '',
      item.description,
      item.quantityMilli / MILLI,
      item.unit,
      ...reference,
    ]),
  ]);
}
