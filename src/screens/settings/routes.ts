import type { ScreenDefinitions } from '../../navigation/routes';

export type SettingsRoutes = {
  Settings: undefined;
  CompanySettings: undefined;
  QuoteTerms: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsRoutes> = {};
