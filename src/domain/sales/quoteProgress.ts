import { formatLongDate, toIsoDate } from '../dates';
import type { Visit } from '../visit/types';
import { formatQuoteNumber, getAcceptedVariant, getCurrentRevision, getRevisionNumber } from './quotation';
import type { QuoteRevision } from './types';

export type QuoteStage = 'unsent' | 'sent' | 'expired' | 'accepted' | 'declined';

export interface QuoteProgress {
  stage: QuoteStage;
  /** "Q-0001 · Revision 2". */
  title: string;
  detail: string;
}

function formatRevisionTitle(quoteNumber: number, revisionNumber: number): string {
  return `${formatQuoteNumber(quoteNumber)} · Revision ${revisionNumber}`;
}

/** A quote is valid through the whole of its `validUntil` date. */
export function describeRevision(revision: QuoteRevision, today: string): QuoteProgress {
  const { quotation, decision } = revision;
  const title = formatRevisionTitle(quotation.quoteNumber, quotation.revisionNumber);
  if (!decision) {
    const date = formatLongDate(quotation.validUntil);
    return quotation.validUntil < today
      ? { stage: 'expired', title, detail: `Expired on ${date}` }
      : { stage: 'sent', title, detail: `Valid until ${date}` };
  }
  const date = formatLongDate(toIsoDate(decision.decidedAt));
  if (decision.kind === 'declined') return { stage: 'declined', title, detail: `Declined on ${date}` };
  const action = decision.signature ? `signed for by ${decision.signature.signerName}` : 'accepted';
  return { stage: 'accepted', title, detail: `${getAcceptedVariant(revision)?.brand} ${action} on ${date}` };
}

/** Where the visit's current revision stands. */
export function getQuoteProgress(visit: Visit, today: string): QuoteProgress {
  const revision = getCurrentRevision(visit);
  if (revision) return describeRevision(revision, today);
  const previousNumber = visit.revisions.length;
  return {
    stage: 'unsent',
    title:
      visit.quoteNumber === null
        ? 'New quote'
        : formatRevisionTitle(visit.quoteNumber, getRevisionNumber(visit)),
    detail:
      previousNumber > 0
        ? `Revision ${previousNumber} is kept as the customer saw it`
        : 'Not with the customer yet',
  };
}
