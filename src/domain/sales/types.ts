import type { CompanyProfile } from '../company/types';
import type { MarkedCanvas } from '../media/types';
import type { QuoteVariant } from '../quote/types';
import type { Survey } from '../survey/types';
import type { Customer } from '../visit/types';

/** Everything a quotation prints. It is built from the open visit, or read from a frozen revision. */
export interface Quotation extends Survey {
  /** Printed as `Q-0001`. */
  quoteNumber: number;
  /** Counts from 1. */
  revisionNumber: number;
  /** `yyyy-MM-dd`. */
  issueDate: string;
  validUntil: string;
  company: CompanyProfile;
  customer: Customer;
  /** The quoted variant first, then the other complete variants. Never empty. */
  variants: QuoteVariant[];
  /** Whether the variants after the first are printed as options. */
  includesOptions: boolean;
}

export interface Signature extends MarkedCanvas {
  signerName: string;
}

export type QuoteDecision =
  | { kind: 'accepted'; decidedAt: number; variantId: string; signature: Signature | null }
  | { kind: 'declined'; decidedAt: number };

/** A quotation that was sent or decided on. `quotation` never changes. */
export interface QuoteRevision {
  id: string;
  quotation: Quotation;
  sentAt: number | null;
  decision: QuoteDecision | null;
  /** The installer started the next revision without changing a figure, for new dates or terms. */
  isSuperseded: boolean;
}

export type DocumentKind =
  'short_quote' | 'detailed_quote' | 'visit_report' | 'full_package' | 'signed_quote' | 'order_list';

/** Paths are relative to the documents directory. */
export interface StoredDocument {
  id: string;
  kind: DocumentKind;
  /** Its last segment is the readable file name. */
  pdfPath: string;
  htmlPath: string;
  createdAt: number;
  /** `null` for a document without a quotation. */
  revisionNumber: number | null;
  /** A hash of what was printed. A document is stale when the visit gives a different one. */
  fingerprint: string;
  isDraft: boolean;
  /** A sent or signed document is never replaced. */
  isFrozen: boolean;
}

export interface VisitEvent {
  id: string;
  kind: 'sent' | 'accepted' | 'signed' | 'declined' | 'reopened';
  occurredAt: number;
  revisionNumber: number;
  detail: string;
}
