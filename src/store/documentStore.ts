import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDocumentContent, type DocumentSource } from '../documents/documentContent';
import { matchesContent } from '../documents/documentStatus';
import { printDocument, type PrintProgress } from '../documents/printDocument';
import type { DocumentContent } from '../documents/types';
import { toIsoDate } from '../domain/dates';
import { UserFacingError } from '../domain/errors';
import type { DocumentKind, StoredDocument } from '../domain/sales/types';
import type { Visit } from '../domain/visit/types';
import type { CoreDependencies } from './createStores';
import { createDeliveryActions, type DeliveryActions } from './documentDelivery';

export interface DocumentState extends DeliveryActions {
  /** Set while a document is being printed. */
  progress: PrintProgress | null;
  /** Resolves to the stored document of `kind` that matches the visit, and prints it only if there is none. */
  prepareDocument: (visitId: string, kind: DocumentKind) => Promise<StoredDocument>;
}

export type DocumentStore = StoreApi<DocumentState>;

function findUnsentDocument(visit: Visit, kind: DocumentKind): StoredDocument | undefined {
  return visit.documents.find((document) => document.kind === kind && !document.isFrozen);
}

/** Makes `document` the newest, and drops the unsent document of its kind that it replaces. */
function storeDocument(visit: Visit, document: StoredDocument): Visit {
  const replaced = findUnsentDocument(visit, document.kind);
  const others = visit.documents.filter((other) => other !== replaced && other.id !== document.id);
  return { ...visit, documents: [...others, document] };
}

export function createDocumentStore(dependencies: CoreDependencies): DocumentStore {
  const { services, company, sales, writes } = dependencies;
  const { editVisit, getVisit } = dependencies.visits.getState();
  const printMutex = new Mutex();

  function getSource(visitId: string): DocumentSource {
    const today = toIsoDate(services.clock.getTime());
    return { visit: getVisit(visitId), company: company.getState().company, today };
  }

  async function prepareContent(visitId: string, kind: DocumentKind): Promise<DocumentContent> {
    if (kind !== 'visit_report' && getVisit(visitId).variants.length > 0)
      await sales.prepareQuotation(visitId);
    const content = getDocumentContent(kind, getSource(visitId));
    if (!content)
      throw new UserFacingError('This document needs a quote. Choose a brand on the Quote tab first.');
    return content;
  }

  async function findReusableDocument(
    visit: Visit,
    content: DocumentContent,
  ): Promise<StoredDocument | null> {
    for (const document of visit.documents) {
      if (matchesContent(document, content) && (await services.files.exists(document.pdfPath)))
        return document;
    }
    return null;
  }

  const store = createStore<DocumentState>((set) => {
    async function printAndStore(visitId: string, content: DocumentContent): Promise<StoredDocument> {
      try {
        const printed = await printDocument(services, visitId, content, (progress) => set({ progress }));
        // A replacement keeps the ID, so that an open preview shows the new version.
        const id = findUnsentDocument(getVisit(visitId), content.kind)?.id ?? printed.id;
        const document = { ...printed, id };
        await editVisit(visitId, (visit) => storeDocument(visit, document));
        return document;
      } finally {
        set({ progress: null });
      }
    }

    function prepareDocument(visitId: string, kind: DocumentKind): Promise<StoredDocument> {
      return printMutex.runExclusive(async () => {
        const content = await prepareContent(visitId, kind);
        const document = await findReusableDocument(getVisit(visitId), content);
        if (!document) return writes.getState().runEdit(() => printAndStore(visitId, content));
        // An edit that was undone leaves an unsent document of a revision that no longer exists.
        if (document.isFrozen && findUnsentDocument(getVisit(visitId), kind)) {
          await editVisit(visitId, (visit) => storeDocument(visit, document));
        }
        return document;
      });
    }

    return {
      ...createDeliveryActions({ ...dependencies, getSource, prepareDocument }),
      progress: null,
      prepareDocument,
    };
  });
  return store;
}
