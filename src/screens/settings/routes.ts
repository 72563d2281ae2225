import type { ScreenDefinitions } from '../../navigation/routes';
import { CompanySettingsScreen } from './CompanySettingsScreen';
import { QuoteTermsScreen } from './QuoteTermsScreen';
import { SettingsMenuScreen } from './SettingsMenuScreen';

export type SettingsRoutes = {
  Settings: undefined;
  CompanySettings: undefined;
  QuoteTerms: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {
  Settings: { component: SettingsMenuScreen },
  CompanySettings: { component: CompanySettingsScreen },
  QuoteTerms: { component: QuoteTermsScreen },
};
