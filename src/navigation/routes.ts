import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { DocumentRoutes } from '../screens/documents/routes';
import type { PhotoRoutes } from '../screens/photos/routes';
import type { PriceRoutes } from '../screens/prices/routes';
import type { QuoteRoutes } from '../screens/quote/routes';
import type { SalesRoutes } from '../screens/sales/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { SubscriptionRoutes } from '../screens/subscription/routes';
import type { SurveyRoutes } from '../screens/survey/routes';
import type { VisitRoutes } from '../screens/visits/routes';

export type VisitTabName =
  'Rooms' | 'Systems' | 'Electrics' | 'Drainage' | 'Photos' | 'Notes' | 'Materials' | 'Quote';

/** A route with a `visitId` parameter renders inside a `VisitScope`. */
export type RootRoutes = { Visit: { visitId: string; screen?: VisitTabName } } & VisitRoutes &
  SettingsRoutes &
  SurveyRoutes &
  QuoteRoutes &
  PriceRoutes &
  PhotoRoutes &
  DocumentRoutes &
  SalesRoutes &
  SubscriptionRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type ScreenDefinitions<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

export type TabComponents = Partial<Record<VisitTabName, ComponentType>>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the routes from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootRoutes {}
  }
}
