import type { LinkTarget } from '../../domain/prices/types';
import type { ScreenDefinitions } from '../../navigation/routes';

export type PriceRoutes = {
  PriceList: undefined;
  PriceImport: undefined;
  LinkMaterials: { target?: LinkTarget } | undefined;
};

export const priceScreens: ScreenDefinitions<PriceRoutes> = {};
