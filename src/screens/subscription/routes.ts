import type { ScreenDefinitions } from '../../navigation/routes';

export type SubscriptionRoutes = {
  Paywall: undefined;
  Backup: undefined;
};

export const subscriptionScreens: ScreenDefinitions<SubscriptionRoutes> = {};
