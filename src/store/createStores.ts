import type { Database } from '../database/database';
import type { Services } from '../services/services';
import { type BackupStore, createBackupStore } from './backupStore';
import { type CatalogStore, createCatalogStore } from './catalogStore';
import { type CompanyStore, createCompanyStore } from './companyStore';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { createPriceStore, type PriceStore } from './priceStore';
import { createQuoteStore, type QuoteStore } from './quoteStore';
import { createSalesStore, type SalesStore } from './salesStore';
import { createSubscriptionStore, type SubscriptionStore } from './subscriptionStore';
import { sweepFiles } from './sweepFiles';
import { createVisitListStore, type VisitListStore } from './visitListStore';
import { createVisitStore, type VisitStore } from './visitStore';
import { createWriteStore, type WriteStore } from './writeStore';

interface Environment {
  services: Services;
  database: Database;
  /** Discards every store and screen and loads them again from the database, as after a restore. */
  reloadStores: () => void;
}

interface CoreStores {
  feedback: FeedbackStore;
  subscription: SubscriptionStore;
  writes: WriteStore;
  drafts: DraftStore;
  company: CompanyStore;
  catalogs: CatalogStore;
  visits: VisitStore;
  sales: SalesStore;
}

/** What a feature's store can depend on. */
export type CoreDependencies = Environment & CoreStores;

export interface Stores extends CoreStores {
  visitList: VisitListStore;
  prices: PriceStore;
  quotes: QuoteStore;
  photos: PhotoStore;
  documents: DocumentStore;
  backup: BackupStore;
}

async function createCoreStores({ services, database }: Environment): Promise<CoreStores> {
  const feedback = createFeedbackStore();
  const subscription = await createSubscriptionStore({ services, database });
  const writes = createWriteStore(subscription, feedback);
  const drafts = await createDraftStore(database, writes);
  const company = await createCompanyStore({ services, database, writes });
  const catalogs = createCatalogStore(database);
  const visits = createVisitStore({ services, database, writes, catalogs });
  const sales = createSalesStore({ services, database, writes, company, visits });
  return { feedback, subscription, writes, drafts, company, catalogs, visits, sales };
}

/** All of the app's start-up work after the database is open. */
export async function createStores(environment: Environment): Promise<Stores> {
  // A failed sweep leaves its directories marked for the next start, and must not stop this one.
  await Promise.allSettled([sweepFiles(environment.database, environment.services.files)]);
  const core = await createCoreStores(environment);
  const dependencies = { ...environment, ...core };
  const prices = await createPriceStore(dependencies);
  return {
    ...core,
    prices,
    visitList: createVisitListStore(dependencies),
    quotes: createQuoteStore({ ...dependencies, prices }),
    photos: await createPhotoStore(dependencies),
    documents: createDocumentStore(dependencies),
    backup: await createBackupStore(dependencies),
  };
}
