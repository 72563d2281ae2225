import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MaterialsTab } from '../screens/materials/MaterialsTab';
import { PhotosTab } from '../screens/photos/PhotosTab';
import { QuoteTab } from '../screens/quote/QuoteTab';
import { DrainageTab } from '../screens/survey/DrainageTab';
import { ElectricsTab } from '../screens/survey/ElectricsTab';
import { NotesTab } from '../screens/survey/NotesTab';
import { RoomsTab } from '../screens/survey/rooms/RoomsTab';
import { SystemsTab } from '../screens/survey/systems/SystemsTab';
import { VisitHeader } from '../screens/visits/VisitHeader';
import type { VisitTabName } from './routes';
import { VisitTabBar } from './VisitTabBar';

const Tabs = createBottomTabNavigator<Record<VisitTabName, undefined>>();

export function VisitTabNavigator(): ReactElement {
  return (
    <>
      <VisitHeader />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <VisitTabBar {...props} />}
      >
        <Tabs.Screen name="Rooms" component={RoomsTab} />
        <Tabs.Screen name="Systems" component={SystemsTab} />
        <Tabs.Screen name="Electrics" component={ElectricsTab} />
        <Tabs.Screen name="Drainage" component={DrainageTab} />
        <Tabs.Screen name="Photos" component={PhotosTab} />
        <Tabs.Screen name="Notes" component={NotesTab} />
        <Tabs.Screen name="Materials" component={MaterialsTab} />
        <Tabs.Screen name="Quote" component={QuoteTab} />
      </Tabs.Navigator>
    </>
  );
}
