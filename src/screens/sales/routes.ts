import type { ScreenDefinitions } from '../../navigation/routes';

export type SalesRoutes = {
  Compare: { visitId: string };
  SignQuote: { visitId: string; variantId: string };
  QuoteHistory: { visitId: string };
  Revision: { visitId: string; revisionId: string };
};

export const salesScreens: ScreenDefinitions<SalesRoutes> = {};
