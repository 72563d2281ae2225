import type { StoredDocument } from '../domain/sales/types';
import type { MailDraft } from '../services/output';
import type { DocumentSource } from './documentContent';
import { documentTitles, formatQuoteReference } from './documentNames';
import { containsQuote } from './documentStatus';

export type MailText = Omit<MailDraft, 'attachmentUris'>;

function composeLetter(greeting: string, message: string): string {
  return `${greeting},\n\n${message}\n\nKind regards,\n{company}`;
}

export const DEFAULT_EMAIL_TEXT = composeLetter(
  'Dear {customer}',
  'Thank you for your time. Our quotation {quote} is attached. Please reply to this e-mail if you have any questions or would like to go ahead.',
);

const reportText = composeLetter(
  'Dear {customer}',
  'Thank you for your time. The report of our visit is attached.',
);
const signedQuoteText = composeLetter(
  'Dear {customer}',
  'Thank you for accepting quotation {quote}. Your signed copy is attached.',
);
const orderListText = composeLetter('Hello', 'Our order list for job {quote} is attached.');

function selectTemplate(document: StoredDocument, companyText: string): string {
  if (document.kind === 'order_list') return orderListText;
  if (document.kind === 'signed_quote') return signedQuoteText;
  if (document.kind === 'visit_report') return reportText;
  return companyText.trim() || DEFAULT_EMAIL_TEXT;
}

/** The document that a message is about: a signed quote, else a quote, else the first. */
function selectMainDocument(documents: readonly StoredDocument[]): StoredDocument {
  const document =
    documents.find(({ kind }) => kind === 'signed_quote') ?? documents.find(containsQuote) ?? documents[0];
  if (!document) throw new Error('documents is empty');
  return document;
}

/** An order list is for a supplier, so it is not addressed to the customer. */
export function composeMailText(
  documents: readonly StoredDocument[],
  { visit, company }: DocumentSource,
): MailText {
  const document = selectMainDocument(documents);
  const { quoteNumber } = visit;
  const { revisionNumber } = document;
  const quote =
    quoteNumber === null || revisionNumber === null ? '' : formatQuoteReference(quoteNumber, revisionNumber);
  const values: Record<string, string> = { customer: visit.customerName, company: company.name, quote };
  const subjectWords = [
    document.isDraft && 'DRAFT',
    documentTitles[document.kind],
    quote,
    company.name && `from ${company.name}`,
  ];
  const recipient = document.kind === 'order_list' ? '' : visit.customerEmail.trim();
  return {
    recipients: recipient ? [recipient] : [],
    subject: subjectWords.filter(Boolean).join(' ').replace(/\s+/g, ' '),
    body: selectTemplate(document, company.emailText)
      .replace(/\{(customer|company|quote)\}/g, (_placeholder, name: string) => values[name] ?? '')
      .trimEnd(),
  };
}
