import type { LinkTarget } from '../../domain/prices/types';
import type { ScreenDefinitions } from '../../navigation/routes';
import { PriceImportScreen } from './import/PriceImportScreen';
import { LinkMaterialsScreen } from './links/LinkMaterialsScreen';
import { PriceErrorsScreen } from './PriceErrorsScreen';
import { PriceListScreen } from './PriceListScreen';

export type PriceRoutes = {
  PriceList: undefined;
  PriceErrors: undefined;
  PriceImport: undefined;
  /** With `target`, the screen edits that one price and goes back once it is saved. */
  LinkMaterials: { target?: LinkTarget } | undefined;
};

export const priceScreens: ScreenDefinitions<PriceRoutes> = {
  PriceList: { component: PriceListScreen },
  PriceErrors: { component: PriceErrorsScreen },
  PriceImport: { component: PriceImportScreen, options: { animation: 'slide_from_bottom' } },
  LinkMaterials: { component: LinkMaterialsScreen },
};
