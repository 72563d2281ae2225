import { formatMoney, formatWholeMoney, getCurrencySymbol } from '../format';
import type { VisitStatus, VisitSummary } from './types';

export interface VisitFilter {
  searchText: string;
  /** `null` matches every status. */
  status: VisitStatus | null;
}

export const emptyVisitFilter: VisitFilter = { searchText: '', status: null };

export interface CurrencyTotal {
  currency: string;
  totalMinor: number;
}

export interface SalesTotals {
  toQuoteCount: number;
  /** Sent quotes that have not expired, with one entry per currency. */
  awaitingReply: CurrencyTotal[];
  wonThisMonth: CurrencyTotal[];
}

export function isQuoteExpired({ validUntil }: VisitSummary, today: string): boolean {
  return validUntil !== null && validUntil < today;
}

/** "£5,703.72", "£5,267.22 – £5,703.72", or `null` for a visit without variants. */
export function formatVisitTotal({ currency, minTotalMinor, maxTotalMinor }: VisitSummary): string | null {
  if (currency === null || minTotalMinor === null || maxTotalMinor === null) return null;
  if (minTotalMinor === maxTotalMinor) return formatMoney(minTotalMinor, currency);
  return `${formatMoney(minTotalMinor, currency)} – ${formatMoney(maxTotalMinor, currency)}`;
}

/** "£28,310", or "£28,310 + $900 USD". A foreign currency is named, because several share a symbol. */
export function formatCurrencyTotals(totals: readonly CurrencyTotal[], companyCurrency: string): string {
  if (totals.length === 0) return formatWholeMoney(0, companyCurrency);
  const amounts = totals.map(({ currency, totalMinor }) => {
    const amount = formatWholeMoney(totalMinor, currency);
    const needsCode = currency !== companyCurrency && getCurrencySymbol(currency) !== currency;
    return needsCode ? `${amount}\u00a0${currency}` : amount;
  });
  return amounts.join(' + ');
}
