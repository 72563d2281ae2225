import type { Database } from '../database/database';
import { allocateQuoteNumber } from '../database/quoteNumberRepository';
import { toIsoDate } from '../domain/dates';
import { selectOption } from '../domain/sales/selectOption';
import { getQuotation } from '../domain/sales/quotation';
import { recordDecision, recordSent, startNextRevision } from '../domain/sales/revisions';
import type { Quotation, Signature } from '../domain/sales/types';
import type { Services } from '../services/services';
import type { CompanyStore } from './companyStore';
import type { VisitStore } from './visitStore';
import type { WriteStore } from './writeStore';

/** Each method that resolves to a boolean resolves to whether the change was saved. */
export interface SalesStore {
  /** Numbers the visit's quote if necessary, and resolves to what a document prints now. */
  prepareQuotation: (visitId: string) => Promise<Quotation>;
  markSent: (visitId: string, quotation: Quotation, documentIds: string[]) => Promise<boolean>;
  acceptQuote: (visitId: string, variantId: string, signature: Signature | null) => Promise<boolean>;
  declineQuote: (visitId: string) => Promise<boolean>;
  reviseQuote: (visitId: string) => Promise<boolean>;
}

interface Dependencies {
  services: Services;
  database: Database;
  writes: WriteStore;
  company: CompanyStore;
  visits: VisitStore;
}

export function createSalesStore({ services, database, writes, company, visits }: Dependencies): SalesStore {
  const { clock, createId } = services;
  const { editVisit, getVisit } = visits.getState();

  async function prepareQuotation(visitId: string): Promise<Quotation> {
    if (getVisit(visitId).quoteNumber === null) {
      const quoteNumber = await writes.getState().runEdit(() => allocateQuoteNumber(database));
      await editVisit(visitId, (visit) => ({ ...visit, quoteNumber: visit.quoteNumber ?? quoteNumber }));
    }
    const quotation = getQuotation(getVisit(visitId), company.getState().company, toIsoDate(clock.getTime()));
    if (!quotation) throw new Error(`Visit has no variant to quote: id=${visitId}`);
    return quotation;
  }

  return {
    prepareQuotation,

    markSent: (visitId, quotation, documentIds) =>
      editVisit(visitId, (visit) => recordSent(visit, quotation, documentIds, clock.getTime(), createId)),

    async acceptQuote(visitId, variantId, signature) {
      await editVisit(visitId, (visit) => selectOption(visit, variantId));
      const quotation = await prepareQuotation(visitId);
      const decision = { kind: 'accepted', decidedAt: clock.getTime(), variantId, signature } as const;
      return editVisit(visitId, (visit) => recordDecision(visit, quotation, decision, createId));
    },

    async declineQuote(visitId) {
      const quotation = await prepareQuotation(visitId);
      const decision = { kind: 'declined', decidedAt: clock.getTime() } as const;
      return editVisit(visitId, (visit) => recordDecision(visit, quotation, decision, createId));
    },

    reviseQuote: (visitId) =>
      editVisit(visitId, (visit) => startNextRevision(visit, clock.getTime(), createId)),
  };
}
