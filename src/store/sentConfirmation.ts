import { z } from 'zod';

import { formatQuoteReference } from '../documents/documentNames';
import { containsQuote } from '../documents/documentStatus';
import type { Quotation, StoredDocument } from '../domain/sales/types';
import type { CoreDependencies } from './createStores';

export interface OutgoingDocuments {
  visitId: string;
  documents: StoredDocument[];
  /** What marking the documents as sent freezes. `null` when they hold no unsent quote. */
  quotation: Quotation | null;
}

interface SentConfirmation {
  /** Call before opening another app. If this one is killed meanwhile, it asks when the visit next opens. */
  savePending: (outgoing: OutgoingDocuments) => void;
  markSent: (outgoing: OutgoingDocuments) => Promise<void>;
  /** Asks whether the quote went out, since the share sheet and Android's composer do not say. */
  confirmSent: (outgoing: OutgoingDocuments) => Promise<void>;
}

const pendingSchema = z.object({
  pdfPaths: z.array(z.string()),
  quotation: z.custom<Quotation>((value) => value instanceof Object && 'variants' in value),
});

function getDraftKey(visitId: string): string {
  return `${visitId}/delivery`;
}

export function createSentConfirmation(dependencies: CoreDependencies): SentConfirmation {
  const { drafts, sales, subscription, visits } = dependencies;
  const { confirm, showToast } = dependencies.feedback.getState();

  function savePending({ visitId, documents, quotation }: OutgoingDocuments): void {
    if (!quotation) return;
    drafts.setDraft(getDraftKey(visitId), { pdfPaths: documents.map(({ pdfPath }) => pdfPath), quotation });
  }

  async function markSent({ visitId, documents, quotation }: OutgoingDocuments): Promise<void> {
    if (!quotation) return;
    const documentIds = documents.map(({ id }) => id);
    if (!(await sales.markSent(visitId, quotation, documentIds))) return;
    drafts.clearDraft(getDraftKey(visitId));
    showToast({ message: 'Quote marked as sent' });
  }

  async function confirmSent(outgoing: OutgoingDocuments): Promise<void> {
    const { visitId, documents, quotation } = outgoing;
    if (!quotation) return;
    const reference = formatQuoteReference(quotation.quoteNumber, quotation.revisionNumber);
    const isSent =
      documents.some((document) => containsQuote(document) && !document.isFrozen) &&
      (await confirm({
        title: 'Mark as sent?',
        message: `If ${reference} went out, its prices and PDF are kept as they are. A later change starts the next revision.`,
        confirmLabel: 'Mark as sent',
        cancelLabel: 'Not yet',
      }));
    if (isSent) await markSent(outgoing);
    else drafts.clearDraft(getDraftKey(visitId));
  }

  visits.subscribe((state, previousState) => {
    if (subscription.getState().isReadOnly) return;
    for (const visit of Object.values(state.visits).filter(({ id }) => !previousState.visits[id])) {
      const pending = drafts.getDraft(getDraftKey(visit.id), pendingSchema);
      if (!pending) continue;
      const documents = visit.documents.filter(({ pdfPath }) => pending.pdfPaths.includes(pdfPath));
      void confirmSent({ visitId: visit.id, documents, quotation: pending.quotation });
    }
  });

  return { savePending, markSent, confirmSent };
}
