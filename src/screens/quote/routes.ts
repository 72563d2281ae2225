import type { ScreenDefinitions, TabComponents } from '../../navigation/routes';
import { AddMaterialScreen } from '../materials/AddMaterialScreen';
import { MaterialsTab } from '../materials/MaterialsTab';
import { QuoteChecksScreen } from './QuoteChecksScreen';
import { QuoteTab } from './QuoteTab';
import { SwapUnitScreen } from './SwapUnitScreen';
import { UpdatePricesScreen } from './UpdatePricesScreen';

export type QuoteRoutes = {
  AddMaterial: { visitId: string };
  QuoteChecks: { visitId: string; variantId: string };
  SwapUnit: { visitId: string; variantId: string; sourceKey: string };
  UpdatePrices: { visitId: string; variantId: string };
};

const slideUp = { animation: 'slide_from_bottom' } as const;

export const quoteScreens: ScreenDefinitions<QuoteRoutes> = {
  AddMaterial: { component: AddMaterialScreen, options: slideUp },
  QuoteChecks: { component: QuoteChecksScreen },
  SwapUnit: { component: SwapUnitScreen, options: slideUp },
  UpdatePrices: { component: UpdatePricesScreen, options: slideUp },
};

export const quoteTabs: TabComponents = { Materials: MaterialsTab, Quote: QuoteTab };
