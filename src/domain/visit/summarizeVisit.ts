import type { QuoteVariant } from '../quote/types';
import { formatQuoteNumber, getCurrentRevision, getRevisionVariant } from '../sales/quotation';
import type { QuoteRevision } from '../sales/types';
import { getCompleteness } from '../survey/completeness';
import { describeJob } from '../survey/descriptions';
import { normalizeSearchText } from '../text';
import type { Visit, VisitStatus, VisitSummary } from './types';

function getStatus(visit: Visit, revision: QuoteRevision | null): VisitStatus {
  if (revision) return revision.decision?.kind ?? 'sent';
  if (!getCompleteness(visit).isComplete) return 'draft';
  return visit.variants.some((variant) => variant.isOffered && variant.result.isComplete)
    ? 'quoted'
    : 'surveyed';
}

/** The variants whose totals Home shows: the accepted, sent or offered one, else all of them. */
function listShownVariants(visit: Visit, revision: QuoteRevision | null): QuoteVariant[] {
  const chosen = revision
    ? getRevisionVariant(revision)
    : visit.variants.find((variant) => variant.isOffered);
  return chosen ? [chosen] : visit.variants;
}

export function summarizeVisit(visit: Visit): VisitSummary {
  const revision = getCurrentRevision(visit);
  const variants = listShownVariants(visit, revision);
  const totals = variants.map((variant) => variant.result.totals.totalMinor);
  return {
    id: visit.id,
    customerName: visit.customerName,
    siteAddress: visit.siteAddress,
    visitDate: visit.visitDate,
    status: getStatus(visit, revision),
    jobDescription: describeJob(visit),
    currency: variants[0]?.currency ?? null,
    minTotalMinor: totals.length > 0 ? Math.min(...totals) : null,
    maxTotalMinor: totals.length > 0 ? Math.max(...totals) : null,
    validUntil: revision && !revision.decision ? revision.quotation.validUntil : null,
    acceptedAt: revision?.decision?.kind === 'accepted' ? revision.decision.decidedAt : null,
  };
}

/** The text that Home's search matches. The phone number also appears as bare digits. */
export function buildSearchText(visit: Visit): string {
  const { customerName, siteAddress, customerEmail, customerPhone, quoteNumber } = visit;
  const quoteReference = quoteNumber === null ? '' : formatQuoteNumber(quoteNumber);
  return normalizeSearchText(
    [
      customerName,
      siteAddress,
      customerEmail,
      customerPhone,
      customerPhone.replace(/\D/g, ''),
      quoteReference,
    ].join(' '),
  );
}
