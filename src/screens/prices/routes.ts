import type { ScreenDefinitions } from '../../navigation/routes';

export type PriceRoutes = {
  PriceList: undefined;
  PriceImport: undefined;
  LinkMaterials: undefined;
};

export const priceScreens: ScreenDefinitions<PriceRoutes> = {};
