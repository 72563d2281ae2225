import type { MaterialEdits } from '../materials/types';
import type { Drawing, Photo } from '../media/types';
import type { QuoteVariant } from '../quote/types';
import type { QuoteRevision, StoredDocument, VisitEvent } from '../sales/types';
import type { Note, Survey } from '../survey/types';

export const visitStatuses = ['draft', 'surveyed', 'quoted', 'sent', 'accepted', 'declined'] as const;
export type VisitStatus = (typeof visitStatuses)[number];

export interface Customer {
  customerName: string;
  customerPhone: string;
  customerEmail: string;
  siteAddress: string;
}

export interface SiteLocation {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}

export interface VisitDetails extends Customer {
  /** `yyyy-MM-dd`. */
  visitDate: string;
  requirements: string;
  location: SiteLocation | null;
}

/** The aggregate that is loaded, edited immutably and saved as one. Instants are epoch milliseconds. */
export interface Visit extends VisitDetails, Survey {
  id: string;
  createdAt: number;
  updatedAt: number;
  notes: Note[];
  photos: Photo[];
  drawings: Drawing[];
  materialEdits: MaterialEdits;
  variants: QuoteVariant[];
  /** Assigned when the first quotation is produced. */
  quoteNumber: number | null;
  includesOptions: boolean;
  revisions: QuoteRevision[];
  documents: StoredDocument[];
  events: VisitEvent[];
}

/** The values that Home lists, stored with the visit so that listing calculates nothing. */
export interface VisitSummary {
  id: string;
  customerName: string;
  siteAddress: string;
  visitDate: string;
  status: VisitStatus;
  /** "Multi-split, 3 rooms". */
  jobDescription: string;
  currency: string | null;
  /** Equal when a variant is offered, and `null` without variants. */
  minTotalMinor: number | null;
  maxTotalMinor: number | null;
  /** `yyyy-MM-dd`, set while a sent quote awaits a reply. */
  validUntil: string | null;
  acceptedAt: number | null;
}

export type IdGenerator = () => string;
