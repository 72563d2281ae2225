import type { ScreenDefinitions } from '../../navigation/routes';
import { CompareScreen } from './CompareScreen';
import { QuoteHistoryScreen } from './QuoteHistoryScreen';
import { RevisionScreen } from './RevisionScreen';
import { SignQuoteScreen } from './SignQuoteScreen';

export type SalesRoutes = {
  Compare: { visitId: string };
  SignQuote: { visitId: string; variantId: string };
  QuoteHistory: { visitId: string };
  Revision: { visitId: string; revisionId: string };
};

export const salesScreens: ScreenDefinitions<SalesRoutes> = {
  Compare: { component: CompareScreen },
  SignQuote: { component: SignQuoteScreen, options: { gestureEnabled: false } },
  QuoteHistory: { component: QuoteHistoryScreen },
  Revision: { component: RevisionScreen },
};
