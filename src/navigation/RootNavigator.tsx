import { DefaultTheme, NavigationContainer, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { theme } from '../constants/theme';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { DocumentListScreen } from '../screens/documents/DocumentListScreen';
import { DocumentPreviewScreen } from '../screens/documents/DocumentPreviewScreen';
import { AddMaterialScreen } from '../screens/materials/AddMaterialScreen';
import { AnnotatorScreen } from '../screens/photos/AnnotatorScreen';
import { DrawingViewerScreen } from '../screens/photos/DrawingViewerScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { SketchScreen } from '../screens/photos/SketchScreen';
import { PriceImportScreen } from '../screens/prices/import/PriceImportScreen';
import { LinkMaterialsScreen } from '../screens/prices/links/LinkMaterialsScreen';
import { PriceErrorsScreen } from '../screens/prices/PriceErrorsScreen';
import { PriceListScreen } from '../screens/prices/PriceListScreen';
import { QuoteChecksScreen } from '../screens/quote/QuoteChecksScreen';
import { SwapUnitScreen } from '../screens/quote/SwapUnitScreen';
import { UpdatePricesScreen } from '../screens/quote/UpdatePricesScreen';
import { CompareScreen } from '../screens/sales/CompareScreen';
import { QuoteHistoryScreen } from '../screens/sales/QuoteHistoryScreen';
import { RevisionScreen } from '../screens/sales/RevisionScreen';
import { SignQuoteScreen } from '../screens/sales/SignQuoteScreen';
import { CompanySettingsScreen } from '../screens/settings/CompanySettingsScreen';
import { QuoteTermsScreen } from '../screens/settings/QuoteTermsScreen';
import { SettingsMenuScreen } from '../screens/settings/SettingsMenuScreen';
import { LegalScreen } from '../screens/subscription/LegalScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';
import { RoomEditorScreen } from '../screens/survey/rooms/RoomEditorScreen';
import { SystemEditorScreen } from '../screens/survey/systems/SystemEditorScreen';
import { VisitEditorScreen } from '../screens/visits/VisitEditorScreen';
import { VisitListScreen } from '../screens/visits/VisitListScreen';
import { useStores } from '../store/context';
import type { RootRoutes } from './routes';
import { VisitScope } from './VisitScope';
import { VisitTabNavigator } from './VisitTabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const slideUpOptions = { animation: 'slide_from_bottom' } as const;
/** A stroke that starts at the screen's edge must not swipe the screen away. */
const canvasOptions = { ...slideUpOptions, gestureEnabled: false } as const;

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
        <Stack.Screen name="VisitList" component={VisitListScreen} />
        <Stack.Screen name="VisitEditor" component={VisitEditorScreen} options={slideUpOptions} />
        <Stack.Screen name="Visit" component={VisitTabNavigator} />

        <Stack.Screen name="RoomEditor" component={RoomEditorScreen} />
        <Stack.Screen name="SystemEditor" component={SystemEditorScreen} />

        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Annotator" component={AnnotatorScreen} options={canvasOptions} />
        <Stack.Screen name="DrawingViewer" component={DrawingViewerScreen} />
        <Stack.Screen name="Sketch" component={SketchScreen} options={canvasOptions} />

        <Stack.Screen name="AddMaterial" component={AddMaterialScreen} options={slideUpOptions} />
        <Stack.Screen name="QuoteChecks" component={QuoteChecksScreen} />
        <Stack.Screen name="SwapUnit" component={SwapUnitScreen} options={slideUpOptions} />
        <Stack.Screen name="UpdatePrices" component={UpdatePricesScreen} options={slideUpOptions} />

        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="SignQuote" component={SignQuoteScreen} options={canvasOptions} />
        <Stack.Screen name="QuoteHistory" component={QuoteHistoryScreen} />
        <Stack.Screen name="Revision" component={RevisionScreen} />

        <Stack.Screen name="Documents" component={DocumentListScreen} />
        <Stack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />

        <Stack.Screen name="Settings" component={SettingsMenuScreen} />
        <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
        <Stack.Screen name="QuoteTerms" component={QuoteTermsScreen} />

        <Stack.Screen name="PriceList" component={PriceListScreen} />
        <Stack.Screen name="PriceErrors" component={PriceErrorsScreen} />
        <Stack.Screen name="PriceImport" component={PriceImportScreen} options={slideUpOptions} />
        <Stack.Screen name="LinkMaterials" component={LinkMaterialsScreen} />

        <Stack.Screen name="Paywall" component={PaywallScreen} options={slideUpOptions} />
        <Stack.Screen name="Terms" component={LegalScreen} />
        <Stack.Screen name="Privacy" component={LegalScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
