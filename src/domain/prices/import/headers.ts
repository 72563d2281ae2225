import type { PriceField } from '../types';
import { columns, priceFields } from './columns';
import { normalizeTerm } from './vocabulary';

const MAX_HEADER_LENGTH = 60;

/** Folds case, spacing and punctuation, and drops a trailing currency or "ex VAT". */
export function normalizeHeader(header: string): string {
  return normalizeTerm(header).replace(/(gbp|eur|usd|aud|nzd|cad|ex(cl?)?(vat|gst|tax))+$/, '');
}

/** The normalized headings that name `field`, most specific first. */
export function listHeaderNames(field: PriceField): string[] {
  return [normalizeHeader(columns[field].header), ...columns[field].synonyms];
}

const fieldsByHeader = new Map(
  priceFields.flatMap((field) => listHeaderNames(field).map((name) => [name, field] as const)),
);

export function findFieldForHeader(header: string): PriceField | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  return fieldsByHeader.get(normalizeHeader(header));
}

/** The heading, or the spreadsheet's letter for a column without one: "Column AB". */
export function getColumnName(headers: string[], columnIndex: number): string {
  let letters = '';
  for (let rest = columnIndex; rest >= 0; rest = Math.floor(rest / 26) - 1) {
    letters = String.fromCharCode(65 + (rest % 26)) + letters;
  }
  return headers[columnIndex] || `Column ${letters}`;
}
