import type { ScreenDefinitions, TabComponents } from '../../navigation/routes';

export type QuoteRoutes = {
  SwapUnit: { visitId: string; variantId: string; sourceKey: string };
};

export const quoteScreens: ScreenDefinitions<QuoteRoutes> = {};

export const quoteTabs: TabComponents = {};
