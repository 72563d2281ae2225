import { formatQuoteNumber } from '../domain/sales/quotation';
import type { DocumentKind } from '../domain/sales/types';
import { isDraft } from './documentContent';
import type { DocumentContent } from './types';

export const documentKindLabels: Record<DocumentKind, string> = {
  short_quote: 'Short quote',
  detailed_quote: 'Detailed quote',
  visit_report: 'Visit report',
  full_package: 'Full package',
  signed_quote: 'Signed quote',
  order_list: 'Order list',
};

/** The names that the recipient reads. */
export const documentTitles: Record<DocumentKind, string> = {
  short_quote: 'Quotation',
  detailed_quote: 'Detailed quotation',
  visit_report: 'Site visit report',
  full_package: 'Survey and quotation',
  signed_quote: 'Signed quotation',
  order_list: 'Order list',
};

const MAX_CUSTOMER_NAME_LENGTH = 40;
/** Keeps a whole file name under the limit of 255 bytes. iOS stores the name decomposed. */
const MAX_CUSTOMER_NAME_BYTES = 180;

/** ASCII other than letters, digits and `&'-`, then control, invisible and text-direction characters. */
const unsafeCharacters = /(?:[^A-Za-z0-9&'\u00a1-\uffff-]|[\u200b-\u200f\u2028-\u202f\u2060-\u206f\ufeff])+/g;

function toFileNamePart(text: string): string {
  const safeText = text.normalize('NFC').replace(unsafeCharacters, ' ').trim();
  const characters = Array.from(safeText).slice(0, MAX_CUSTOMER_NAME_LENGTH);
  // A UTF-16 code unit takes at most three bytes in UTF-8.
  while (characters.join('').normalize('NFD').length * 3 > MAX_CUSTOMER_NAME_BYTES) characters.pop();
  return characters.join('').trim();
}

/** "Q-0001", or "Q-0001 rev 2" after the first revision. */
export function formatQuoteReference(quoteNumber: number, revisionNumber: number): string {
  return formatQuoteNumber(quoteNumber) + (revisionNumber > 1 ? ` rev ${revisionNumber}` : '');
}

/** "Quotation Q-0001 - Priya Raman". It is safe as a file name and in a CSS string. */
export function getDocumentName(content: DocumentContent): string {
  const quotation = content.kind === 'visit_report' ? null : content.quotation;
  const { customerName } = content.kind === 'visit_report' ? content.visit : content.quotation.customer;
  const titleWords = [
    isDraft(content) && 'DRAFT',
    documentTitles[content.kind],
    quotation && formatQuoteReference(quotation.quoteNumber, quotation.revisionNumber),
  ];
  return [titleWords.filter(Boolean).join(' '), toFileNamePart(customerName)].filter(Boolean).join(' - ');
}
