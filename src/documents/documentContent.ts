import type { CompanyProfile } from '../domain/company/types';
import { getAcceptedVariant, getQuotation } from '../domain/sales/quotation';
import type { DocumentKind, QuoteRevision } from '../domain/sales/types';
import type { Visit } from '../domain/visit/types';
import type { DocumentContent, SignedQuote } from './types';

export interface DocumentSource {
  visit: Visit;
  company: CompanyProfile;
  /** `yyyy-MM-dd`. */
  today: string;
}

function getSignedQuote(revision: QuoteRevision): SignedQuote | null {
  const { quotation, decision } = revision;
  const variant = getAcceptedVariant(revision);
  if (!variant || decision?.kind !== 'accepted' || !decision.signature) return null;
  return { quotation, variant, signature: decision.signature, signedAt: decision.decidedAt };
}

function findLatestSignedQuote(visit: Visit): SignedQuote | undefined {
  return visit.revisions.flatMap((revision) => getSignedQuote(revision) ?? []).pop();
}

/** What a document of `kind` prints now. `null` when it needs a quotation or signature that is missing. */
export function getDocumentContent(
  kind: DocumentKind,
  { visit, company, today }: DocumentSource,
): DocumentContent | null {
  if (kind === 'visit_report') return { kind, company, visit };
  if (kind === 'signed_quote') {
    const signedQuote = findLatestSignedQuote(visit);
    return signedQuote ? { kind, company: signedQuote.quotation.company, ...signedQuote } : null;
  }
  const quotation = getQuotation(visit, company, today);
  const variant = quotation?.variants[0];
  if (!quotation || !variant) return null;
  if (kind === 'order_list') return { kind, company, quotation, variant };
  const quote = { company: quotation.company, quotation, variant };
  return kind === 'full_package' ? { kind, visit, ...quote } : { kind, ...quote };
}

export function isDraft(content: DocumentContent): boolean {
  return 'variant' in content && !content.variant.result.isComplete;
}

export function listPhotoPaths(content: DocumentContent): string[] {
  return 'visit' in content ? content.visit.photos.map((photo) => photo.originalPath) : [];
}

/** The kinds that `visit` has the data for, in the order that they are offered. */
export function listPrintableKinds(visit: Visit): DocumentKind[] {
  const kinds: DocumentKind[] =
    visit.variants.length > 0
      ? ['short_quote', 'detailed_quote', 'visit_report', 'full_package', 'order_list']
      : ['visit_report'];
  return findLatestSignedQuote(visit) ? ['signed_quote', ...kinds] : kinds;
}
