import { DefaultTheme, NavigationContainer, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useState } from 'react';

import { theme } from '../constants/theme';
import { documentScreens } from '../screens/documents/routes';
import { photoScreens } from '../screens/photos/routes';
import { priceScreens } from '../screens/prices/routes';
import { quoteScreens } from '../screens/quote/routes';
import { salesScreens } from '../screens/sales/routes';
import { settingsScreens } from '../screens/settings/routes';
import { subscriptionScreens } from '../screens/subscription/routes';
import { surveyScreens } from '../screens/survey/routes';
import { visitScreens } from '../screens/visits/routes';
import { useStores } from '../store/context';
import type { RootRoutes } from './routes';
import { VisitScope } from './VisitScope';
import { VisitTabNavigator } from './VisitTabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const screens = {
  ...visitScreens,
  ...settingsScreens,
  ...surveyScreens,
  ...quoteScreens,
  ...priceScreens,
  ...photoScreens,
  ...documentScreens,
  ...salesScreens,
  ...subscriptionScreens,
};

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: theme.colors.page, primary: theme.colors.navy },
};

function renderScreenLayout({
  route,
  children,
}: {
  route: RouteProp<RootRoutes>;
  children: ReactElement;
}): ReactElement {
  const visitId = route.params && 'visitId' in route.params ? route.params.visitId : undefined;
  return visitId === undefined ? (
    children
  ) : (
    <VisitScope key={visitId} visitId={visitId}>
      {children}
    </VisitScope>
  );
}

export function RootNavigator(): ReactElement {
  const { subscription } = useStores();
  const [initialState] = useState(() => ({
    routes: subscription.getState().isReadOnly
      ? [{ name: 'VisitList' }, { name: 'Paywall' }]
      : [{ name: 'VisitList' }],
  }));
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={component as ComponentType}
            options={options}
          />
        ))}
        <Stack.Screen name="Visit" component={VisitTabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
