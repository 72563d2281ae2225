import { getDocumentContent, type DocumentSource } from '../documents/documentContent';
import { getDocumentName } from '../documents/documentNames';
import { getDocumentStatus, isUnsentQuote } from '../documents/documentStatus';
import { composeMailText, type MailText } from '../documents/mailDraft';
import { writeOrderCsv } from '../documents/orderList';
import { UserFacingError } from '../domain/errors';
import { getQuotation } from '../domain/sales/quotation';
import type { DocumentKind, StoredDocument } from '../domain/sales/types';
import { EXPORTS_DIRECTORY } from '../domain/visit/filePaths';
import type { CoreDependencies } from './createStores';
import { createSentConfirmation, type OutgoingDocuments } from './sentConfirmation';

/** Documents that are checked and ready to leave the phone together. */
export interface Delivery extends OutgoingDocuments {
  mailText: MailText;
}

export interface DeliveryActions {
  /** Reprints stale documents and asks about drafts and old versions. Resolves to `null` on cancel. */
  prepareDelivery: (visitId: string, documents: StoredDocument[]) => Promise<Delivery | null>;
  /** Opens the mail composer. Resolves to `false` when the phone has no mail app. */
  emailDelivery: (delivery: Delivery) => Promise<boolean>;
  shareDocument: (delivery: Delivery, document: StoredDocument) => Promise<void>;
  /** Call after the last `shareDocument` of a delivery. */
  confirmSent: (delivery: Delivery) => Promise<void>;
  shareOrderCsv: (visitId: string) => Promise<void>;
}

interface Dependencies extends CoreDependencies {
  getSource: (visitId: string) => DocumentSource;
  prepareDocument: (visitId: string, kind: DocumentKind) => Promise<StoredDocument>;
}

export function createDeliveryActions(dependencies: Dependencies): DeliveryActions {
  const { services, subscription, getSource, prepareDocument } = dependencies;
  const { files, mailer, sharer } = services;
  const { confirm } = dependencies.feedback.getState();
  const { savePending, markSent, confirmSent } = createSentConfirmation(dependencies);

  async function getPdfUri({ pdfPath }: StoredDocument): Promise<string> {
    if (!(await files.exists(pdfPath)))
      throw new UserFacingError('The PDF is no longer on this phone. Make the document again.');
    return files.getUri(pdfPath);
  }

  async function reprintStaleDocuments(
    visitId: string,
    documents: StoredDocument[],
  ): Promise<StoredDocument[]> {
    const documentsById = new Map<string, StoredDocument>();
    for (const document of documents) {
      const isStale = getDocumentStatus(document, getSource(visitId)) === 'stale';
      const latest = isStale ? await prepareDocument(visitId, document.kind) : document;
      documentsById.set(latest.id, latest);
    }
    return [...documentsById.values()];
  }

  async function confirmDocuments(documents: StoredDocument[], source: DocumentSource): Promise<boolean> {
    if (documents.some((document) => getDocumentStatus(document, source) !== 'current')) {
      const message =
        'The visit or the date has changed since this PDF was made, so it may not match the current quote.';
      if (!(await confirm({ title: 'Send an earlier version?', message, confirmLabel: 'Send anyway' })))
        return false;
    }
    if (!documents.some((document) => document.isDraft)) return true;
    return confirm({
      title: 'Send a draft?',
      message: 'This quote is incomplete, so the PDF is marked “Draft” and its total may change.',
      confirmLabel: 'Send draft',
    });
  }

  return {
    async prepareDelivery(visitId, selectedDocuments) {
      const { isReadOnly } = subscription.getState();
      const documents = isReadOnly
        ? selectedDocuments
        : await reprintStaleDocuments(visitId, selectedDocuments);
      const source = getSource(visitId);
      if (!(await confirmDocuments(documents, source))) return null;
      const canMarkSent = !isReadOnly && documents.some((document) => isUnsentQuote(document, source));
      const quotation = canMarkSent ? getQuotation(source.visit, source.company, source.today) : null;
      return { visitId, documents, mailText: composeMailText(documents, source), quotation };
    },

    async emailDelivery(delivery) {
      const attachmentUris = await Promise.all(delivery.documents.map(getPdfUri));
      if (!(await mailer.isAvailable())) return false;
      savePending(delivery);
      const outcome = await mailer.compose({ ...delivery.mailText, attachmentUris });
      if (outcome === 'sent') await markSent(delivery);
      else await confirmSent(delivery);
      return true;
    },

    async shareDocument(delivery, document) {
      const uri = await getPdfUri(document);
      savePending(delivery);
      await sharer.shareFile(uri, 'application/pdf');
    },

    confirmSent,

    async shareOrderCsv(visitId) {
      const content = getDocumentContent('order_list', getSource(visitId));
      if (content?.kind !== 'order_list')
        throw new Error(`Visit has no quotation to order for: id=${visitId}`);
      const path = `${EXPORTS_DIRECTORY}/${getDocumentName(content)}.csv`;
      await files.write(path, writeOrderCsv(content));
      await sharer.shareFile(files.getUri(path), 'text/csv');
    },
  };
}
