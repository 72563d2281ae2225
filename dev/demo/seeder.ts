import { openDatabase } from '../../src/database/database';
import type { CompanyProfile } from '../../src/domain/company/types';
import { addDaysToIsoDate, toIsoDate } from '../../src/domain/dates';
import { parsePriceList } from '../../src/domain/prices/parsePriceList';
import { offerVariant } from '../../src/domain/quote/variants';
import type { Visit, VisitDetails } from '../../src/domain/visit/types';
import type { Services } from '../../src/services/services';
import { createStores, type Stores } from '../../src/store/createStores';
import type { CaseName } from '../fixtures/quoteCases';
import { demoCompany } from './demoCompany';
import { addDemoPhotos } from './demoPhotos';
import { getExampleSurvey } from './exampleSurveys';

export interface DemoFiles {
  priceList: Uint8Array;
  logo: Uint8Array;
  roomPhoto: Uint8Array;
  outsideWallPhoto: Uint8Array;
}

export interface VisitSeed {
  /** The worked example whose rooms and systems the visit gets. */
  example?: CaseName;
  details?: Partial<VisitDetails>;
  /** The visit's date, in days before today. */
  ageDays?: number;
  /** Applied before the variants are added. */
  edit?: (visit: Visit) => Visit;
  hasPhotos?: boolean;
  /** One variant each. Imports the example price list if there is none. */
  brands?: string[];
  /** How far the first variant has gone. */
  stage?: 'offered' | 'sent' | 'accepted' | 'declined';
}

/** Adds data through the app's own stores. */
export interface Seeder {
  stores: Stores;
  addCompany(changes?: Partial<CompanyProfile>): Promise<void>;
  /** The example price list by default. */
  importPriceList(csv?: Uint8Array): Promise<void>;
  /** Resolves to the visit's ID. */
  addVisit(seed?: VisitSeed): Promise<string>;
}

const defaultDetails: Omit<VisitDetails, 'visitDate'> = {
  customerName: 'Priya Raman',
  customerPhone: '07700 900412',
  customerEmail: 'priya.raman@example.com',
  siteAddress: '14 Alder Grove, Leeds LS8 2QT',
  requirements: '',
  location: null,
};

export async function createSeeder(services: Services, demoFiles: DemoFiles): Promise<Seeder> {
  const database = await openDatabase(await services.openDatabase());
  const stores = await createStores({ services, database, reloadStores: () => undefined });
  const { addVisit, editVisit, getVisit } = stores.visits.getState();

  function importPriceList(csv = demoFiles.priceList): Promise<void> {
    return stores.prices.getState().replaceList('prices.csv', parsePriceList(csv));
  }

  async function addVariants(visitId: string, brands: string[]): Promise<void> {
    if (!stores.prices.getState().summary) await importPriceList();
    await stores.quotes.addVariants(visitId, brands);
  }

  async function advanceQuote(visitId: string, stage: NonNullable<VisitSeed['stage']>): Promise<void> {
    const { variants, visitDate } = getVisit(visitId);
    const variantId = variants[0]?.id;
    if (!variantId) throw new Error(`stage "${stage}" needs at least one of brands`);
    await editVisit(visitId, (visit) => offerVariant(visit, variantId));
    if (stage === 'offered') return;

    const quotation = await stores.sales.prepareQuotation(visitId);
    const validUntil = addDaysToIsoDate(visitDate, quotation.company.validityDays);
    await stores.sales.markSent(visitId, { ...quotation, issueDate: visitDate, validUntil }, []);
    if (stage === 'accepted') await stores.sales.acceptQuote(visitId, variantId, null);
    if (stage === 'declined') await stores.sales.declineQuote(visitId);
  }

  return {
    stores,
    importPriceList,
    async addCompany(changes) {
      const logoPath = `company/logo-${services.createId()}.png`;
      await services.files.write(logoPath, demoFiles.logo);
      await stores.company.getState().updateCompany({ ...demoCompany, logoPath, ...changes });
    },
    async addVisit({ example, details, ageDays = 0, edit, hasPhotos, brands, stage } = {}) {
      const visitDate = addDaysToIsoDate(toIsoDate(services.clock.getTime()), -ageDays);
      const visitId = await addVisit({ ...defaultDetails, visitDate, ...details });
      if (example) await editVisit(visitId, (visit) => ({ ...visit, ...getExampleSurvey(example).survey }));
      if (edit) await editVisit(visitId, edit);
      if (hasPhotos) await addDemoPhotos(services, stores, visitId, demoFiles);
      if (brands) await addVariants(visitId, brands);
      if (stage) await advanceQuote(visitId, stage);
      return visitId;
    },
  };
}
