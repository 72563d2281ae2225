import { updateById } from '../collections';
import { formatMoney } from '../format';
import type { QuoteVariant } from '../quote/types';
import { offerVariant } from '../quote/variants';
import type { IdGenerator, Visit } from '../visit/types';
import { getCurrentRevision, getRevisionVariant } from './quotation';
import type { Quotation, QuoteDecision, QuoteRevision, VisitEvent } from './types';

/**
 * Freezes `quotation` as a revision if it is not one yet, and applies `changes` to that revision. Its quoted or
 * accepted variant becomes the offered one, so that Home, the Quote tab and the documents agree.
 */
function freezeRevision(
  visit: Visit,
  quotation: Quotation,
  changes: Partial<QuoteRevision>,
  createId: IdGenerator,
): Visit {
  const frozen = visit.revisions.find(
    (revision) => revision.quotation.revisionNumber === quotation.revisionNumber,
  );
  const revision: QuoteRevision = {
    ...(frozen ?? { id: createId(), quotation, sentAt: null, decision: null, isSuperseded: false }),
    ...changes,
  };
  const revisions = frozen
    ? updateById(visit.revisions, frozen.id, () => revision)
    : [...visit.revisions, revision];
  return offerVariant({ ...visit, revisions }, getRevisionVariant(revision).id);
}

function addEvent(visit: Visit, event: Omit<VisitEvent, 'id'>, createId: IdGenerator): Visit {
  return { ...visit, events: [...visit.events, { ...event, id: createId() }] };
}

function describeVariant(variant: QuoteVariant | undefined): string {
  return variant
    ? `${variant.brand}, ${formatMoney(variant.result.totals.totalMinor, variant.currency)}`
    : '';
}

/** Freezes the revision, and the documents that went out, and records the event. */
export function recordSent(
  visit: Visit,
  quotation: Quotation,
  documentIds: string[],
  sentAt: number,
  createId: IdGenerator,
): Visit {
  const documents = visit.documents.map((document) =>
    documentIds.includes(document.id) ? { ...document, isFrozen: true } : document,
  );
  const { revisionNumber, variants } = quotation;
  return addEvent(
    freezeRevision({ ...visit, documents }, quotation, { sentAt }, createId),
    { kind: 'sent', occurredAt: sentAt, revisionNumber, detail: describeVariant(variants[0]) },
    createId,
  );
}

function describeDecision(
  quotation: Quotation,
  decision: QuoteDecision,
): Pick<VisitEvent, 'kind' | 'detail'> {
  if (decision.kind === 'declined')
    return { kind: 'declined', detail: describeVariant(quotation.variants[0]) };
  const detail = describeVariant(quotation.variants.find((variant) => variant.id === decision.variantId));
  return decision.signature
    ? { kind: 'signed', detail: `${detail}, signed by ${decision.signature.signerName}` }
    : { kind: 'accepted', detail };
}

export function recordDecision(
  visit: Visit,
  quotation: Quotation,
  decision: QuoteDecision,
  createId: IdGenerator,
): Visit {
  return addEvent(
    freezeRevision(visit, quotation, { decision }, createId),
    {
      ...describeDecision(quotation, decision),
      occurredAt: decision.decidedAt,
      revisionNumber: quotation.revisionNumber,
    },
    createId,
  );
}

/** Leaves the current revision readable as it is and starts the next, with today's date and terms. */
export function startNextRevision(visit: Visit, occurredAt: number, createId: IdGenerator): Visit {
  const current = getCurrentRevision(visit);
  if (!current) return visit;
  const revisions = updateById(visit.revisions, current.id, (revision) => ({
    ...revision,
    isSuperseded: true,
  }));
  return addEvent(
    { ...visit, revisions },
    { kind: 'reopened', occurredAt, revisionNumber: revisions.length + 1, detail: '' },
    createId,
  );
}
