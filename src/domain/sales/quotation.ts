import { dequal } from 'dequal';

import type { CompanyProfile } from '../company/types';
import { addDaysToIsoDate } from '../dates';
import type { QuoteVariant } from '../quote/types';
import type { Customer, Visit } from '../visit/types';
import { listRoomEquipment } from './roomEquipment';
import type { Quotation, QuoteRevision } from './types';

type Offer = Pick<Quotation, 'customer' | 'variants' | 'includesOptions' | 'rooms' | 'systems'>;

/** "Q-0001". */
export function formatQuoteNumber(quoteNumber: number): string {
  return `Q-${String(quoteNumber).padStart(4, '0')}`;
}

/** The variant that documents quote: the offered one, else the first complete one, else the first. */
export function getQuotedVariant(variants: QuoteVariant[]): QuoteVariant | undefined {
  return (
    variants.find((variant) => variant.isOffered) ??
    variants.find((variant) => variant.result.isComplete) ??
    variants[0]
  );
}

/** The quoted variant first, then the other complete variants. */
export function listOptions(variants: QuoteVariant[]): QuoteVariant[] {
  const quoted = getQuotedVariant(variants);
  if (!quoted) return [];
  return [quoted, ...variants.filter((variant) => variant !== quoted && variant.result.isComplete)];
}

function getOffer(visit: Visit): Offer {
  const { customerName, customerPhone, customerEmail, siteAddress, rooms, systems, includesOptions } = visit;
  const customer: Customer = { customerName, customerPhone, customerEmail, siteAddress };
  return { customer, rooms, systems, includesOptions, variants: listOptions(visit.variants) };
}

function getFigures(variant: QuoteVariant): unknown {
  const { brand, currency, taxName, taxRateMilliPercent, depositMilliPercent, result } = variant;
  const lines = result.lines.map((line) => [
    line.sku,
    line.description,
    line.quantityMilli,
    line.unitPriceMinor,
  ]);
  return [
    brand,
    currency,
    taxName,
    taxRateMilliPercent,
    depositMilliPercent,
    result.isComplete,
    result.totals,
    lines,
  ];
}

/** The part of an offer that the customer reads. */
function getPrintedContent(offer: Offer): unknown {
  const printedVariants = offer.includesOptions ? offer.variants : offer.variants.slice(0, 1);
  return {
    customerName: offer.customer.customerName,
    siteAddress: offer.customer.siteAddress,
    variants: printedVariants.map((variant) => ({
      figures: getFigures(variant),
      locations: listRoomEquipment(offer, variant).map((row) => row.location),
    })),
  };
}

/**
 * The latest frozen revision, provided that nothing the customer reads has changed since. An acceptance
 * ends only when the accepted figures change, so renaming a room or removing another brand keeps it.
 */
export function getCurrentRevision(visit: Visit): QuoteRevision | null {
  const latest = visit.revisions[visit.revisions.length - 1];
  const quoted = getQuotedVariant(visit.variants);
  if (!latest || latest.isSuperseded || !quoted) return null;
  const accepted = getAcceptedVariant(latest);
  const isUnchanged = accepted
    ? dequal(getFigures(accepted), getFigures(quoted))
    : dequal(getPrintedContent(latest.quotation), getPrintedContent(getOffer(visit)));
  return isUnchanged ? latest : null;
}

export function getRevisionNumber(visit: Visit): number {
  return getCurrentRevision(visit)?.quotation.revisionNumber ?? visit.revisions.length + 1;
}

/** What a document prints now, with an accepted variant first. `null` until the visit has a variant and a quote number. */
export function getQuotation(visit: Visit, company: CompanyProfile, today: string): Quotation | null {
  if (visit.quoteNumber === null || visit.variants.length === 0) return null;
  const revision = getCurrentRevision(visit);
  if (revision) {
    const first = getRevisionVariant(revision);
    const others = revision.quotation.variants.filter((variant) => variant !== first);
    return { ...revision.quotation, variants: [first, ...others] };
  }
  return {
    ...getOffer(visit),
    quoteNumber: visit.quoteNumber,
    revisionNumber: visit.revisions.length + 1,
    issueDate: today,
    validUntil: addDaysToIsoDate(today, company.validityDays),
    company,
  };
}

/** The variant that the customer accepted in the current revision, as it was frozen. */
export function getAcceptedVariant(revision: QuoteRevision | null): QuoteVariant | undefined {
  const decision = revision?.decision;
  if (decision?.kind !== 'accepted') return undefined;
  return revision?.quotation.variants.find((variant) => variant.id === decision.variantId);
}

/** The variant whose total stands for a revision: the accepted one, else the quoted one. */
export function getRevisionVariant(revision: QuoteRevision): QuoteVariant {
  const variant = getAcceptedVariant(revision) ?? revision.quotation.variants[0];
  if (!variant) throw new Error(`Revision has no variants: id=${revision.id}`);
  return variant;
}

export function isSigned(revision: QuoteRevision | null): boolean {
  return revision?.decision?.kind === 'accepted' && revision.decision.signature !== null;
}
