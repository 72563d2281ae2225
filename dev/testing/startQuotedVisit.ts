import type { DocumentKind, StoredDocument } from '../../src/domain/sales/types';
import type { Visit } from '../../src/domain/visit/types';
import type { Stores } from '../../src/store/createStores';
import type { VisitSeed } from '../demo/seeder';
import { createTestServices, type TestServices } from './createTestServices';
import { seedDemoData, startSeeder } from './seedApp';

export interface QuotedVisit {
  services: TestServices;
  stores: Stores;
  visitId: string;
  getVisit(): Visit;
  editVisit(changes: Partial<Visit>): Promise<unknown>;
  prepareDocument(kind: DocumentKind): Promise<StoredDocument>;
}

/** Starts the stores on `services`, as after a restart, and opens the visit. */
export async function reopenVisit(services: TestServices, visitId: string): Promise<QuotedVisit> {
  const { stores } = await startSeeder(services);
  const visits = stores.visits.getState();
  await visits.openVisit(visitId);
  return {
    services,
    stores,
    visitId,
    getVisit: () => visits.getVisit(visitId),
    editVisit: (changes) => visits.editVisit(visitId, (visit) => ({ ...visit, ...changes })),
    prepareDocument: (kind) => stores.documents.getState().prepareDocument(visitId, kind),
  };
}

/** The app's stores, with a company, prices and an open visit that has an offered quote. */
export async function startQuotedVisit(seed: VisitSeed = {}): Promise<QuotedVisit> {
  const services = createTestServices();
  await seedDemoData(services, 'prices');
  const seeder = await startSeeder(services);
  const visitId = await seeder.addVisit({
    example: 'multi-split',
    brands: ['Norvane', 'Kaldera'],
    stage: 'offered',
    ...seed,
  });
  return reopenVisit(services, visitId);
}
