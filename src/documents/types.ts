import type { CompanyProfile } from '../domain/company/types';
import type { QuoteVariant } from '../domain/quote/types';
import type { Quotation, Signature } from '../domain/sales/types';
import type { Visit } from '../domain/visit/types';

/** A quotation, and the one of its variants that the document prices. */
export interface Quote {
  quotation: Quotation;
  variant: QuoteVariant;
}

export interface SignedQuote extends Quote {
  signature: Signature;
  signedAt: number;
}

/** Everything that a document prints, apart from its images. */
export type DocumentContent = { company: CompanyProfile } & (
  | ({ kind: 'short_quote' | 'detailed_quote' | 'order_list' } & Quote)
  | ({ kind: 'signed_quote' } & SignedQuote)
  | ({ kind: 'full_package'; visit: Visit } & Quote)
  | { kind: 'visit_report'; visit: Visit }
);

/** Data URIs, because iOS cannot load `file://` images into a printed page. */
export interface DocumentImages {
  /** By stored path. An image that could not be read has no entry. */
  urisByPath: ReadonlyMap<string, string>;
  mapUri: string | null;
}
