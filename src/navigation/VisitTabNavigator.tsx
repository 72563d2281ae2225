import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { photoTabs } from '../screens/photos/routes';
import { quoteTabs } from '../screens/quote/routes';
import { surveyTabs } from '../screens/survey/routes';
import { VisitHeader } from '../screens/visits/VisitHeader';
import type { VisitTabName } from './routes';
import { VisitTabBar } from './VisitTabBar';
import { visitTabIcons } from './visitTabIcons';

const Tabs = createBottomTabNavigator<Record<VisitTabName, undefined>>();

const tabs = { ...surveyTabs, ...photoTabs, ...quoteTabs };

export function VisitTabNavigator(): ReactElement {
  return (
    <>
      <VisitHeader />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <VisitTabBar {...props} />}
      >
        {(Object.keys(visitTabIcons) as VisitTabName[]).map((name) => (
          <Tabs.Screen key={name} name={name} component={tabs[name] ?? VisitHeader} />
        ))}
      </Tabs.Navigator>
    </>
  );
}
