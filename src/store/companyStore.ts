import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadCompany, loadPreferences, saveCompany, savePreferences } from '../database/companyRepository';
import type { Database } from '../database/database';
import { createDefaultCompany } from '../domain/company/defaultCompany';
import type { CompanyProfile, Preferences } from '../domain/company/types';
import { COMPANY_DIRECTORY } from '../domain/visit/filePaths';
import type { Services } from '../services/services';
import type { WriteStore } from './writeStore';

const LOGO_MAX_EDGE_PX = 600;

export interface CompanyState {
  company: CompanyProfile;
  preferences: Preferences;
  updateCompany: (changes: Partial<CompanyProfile>) => Promise<boolean>;
  updatePreferences: (changes: Partial<Preferences>) => Promise<boolean>;
  /** Opens the photo library and stores the chosen image as the logo. */
  pickLogo: () => Promise<void>;
}

export type CompanyStore = StoreApi<CompanyState>;

interface Dependencies {
  services: Services;
  database: Database;
  writes: WriteStore;
}

export async function createCompanyStore({
  services,
  database,
  writes,
}: Dependencies): Promise<CompanyStore> {
  const { regionCode, currencyCode } = services.device.getRegion();
  const company = (await loadCompany(database)) ?? createDefaultCompany(regionCode, currencyCode);
  const preferences = (await loadPreferences(database)) ?? { brands: [], roomHeightMm: null };
  const { applyEdit, runEdit } = writes.getState();

  return createStore<CompanyState>((set, get) => ({
    company,
    preferences,

    updateCompany: (changes) =>
      applyEdit(
        'company',
        () => set({ company: { ...get().company, ...changes } }),
        () => saveCompany(database, get().company),
      ),

    updatePreferences: (changes) =>
      applyEdit(
        'preferences',
        () => set({ preferences: { ...get().preferences, ...changes } }),
        () => savePreferences(database, get().preferences),
      ),

    pickLogo: () =>
      runEdit(async () => {
        const [picked] = await services.camera.pickImages({ allowsMultiple: false });
        if (!picked) return;
        const encoded = await services.images.encode(picked.uri, {
          maxEdgePx: LOGO_MAX_EDGE_PX,
          format: 'png',
        });
        const logoPath = `${COMPANY_DIRECTORY}/logo-${services.createId()}.png`;
        await services.files.move(encoded.uri, logoPath);
        await get().updateCompany({ logoPath });
        await services.files.removeTemporary(picked.uri);
      }),
  }));
}
