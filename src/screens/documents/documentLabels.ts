import type { IconName } from '../../components/Icon';
import { formatDateTime } from '../../domain/dates';
import type { DocumentKind, StoredDocument } from '../../domain/sales/types';

export const documentKindIcons: Record<DocumentKind, IconName> = {
  short_quote: 'request-quote',
  detailed_quote: 'receipt-long',
  visit_report: 'assignment',
  full_package: 'library-books',
  signed_quote: 'draw',
  order_list: 'local-shipping',
};

export const documentKindDescriptions: Record<DocumentKind, string> = {
  short_quote: 'Totals by category, and the deposit',
  detailed_quote: 'Every line with its price',
  visit_report: 'Survey, notes and photos, no prices',
  full_package: 'Report, materials and detailed quote',
  signed_quote: 'With the customer’s signature',
  order_list: 'For your supplier, as PDF or CSV',
};

/** "Revision 2 · 10 Jan 2027, 14:05". */
export function describeDocument({ revisionNumber, createdAt }: StoredDocument): string {
  const time = formatDateTime(createdAt);
  return revisionNumber === null ? time : `Revision ${revisionNumber} · ${time}`;
}
