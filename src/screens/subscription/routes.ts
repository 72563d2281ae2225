import type { ScreenDefinitions } from '../../navigation/routes';
import { BackupScreen } from '../backup/BackupScreen';
import { RestoreScreen } from '../backup/RestoreScreen';
import { LegalScreen } from './LegalScreen';
import { PaywallScreen } from './PaywallScreen';

export type SubscriptionRoutes = {
  Paywall: undefined;
  Terms: undefined;
  Privacy: undefined;
  Backup: undefined;
  Restore: undefined;
};

export const subscriptionScreens: ScreenDefinitions<SubscriptionRoutes> = {
  Paywall: { component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  Terms: { component: LegalScreen },
  Privacy: { component: LegalScreen },
  Backup: { component: BackupScreen },
  Restore: { component: RestoreScreen },
};
