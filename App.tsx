import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './src/components/DialogHost';
import { useHasIconFontLoadEnded } from './src/components/Icon';
import { LoadingView } from './src/components/LoadingView';
import { theme } from './src/constants/theme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/recovery/RecoveryScreen';
import type { Services } from './src/services/services';
import { ServicesContext, StoresContext } from './src/store/context';
import { useStartup } from './src/store/useStartup';

interface AppProps {
  services: Services;
  /** Rendered beside the navigator, with access to the stores. */
  children?: ReactNode;
}

function AppContent({ services, children }: AppProps): ReactElement {
  const { startup, restart } = useStartup(services);
  const hasFontLoadEnded = useHasIconFontLoadEnded();
  if (startup.phase === 'loading' || !hasFontLoadEnded) return <LoadingView label="Opening Lineset" />;
  if (startup.phase === 'failed')
    return <RecoveryScreen phase="startup" error={startup.error} onRetry={restart} />;
  // The stores are outside the boundary, so that unsaved edits outlive a render error.
  return (
    <StoresContext value={startup.stores}>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <RecoveryScreen phase="render" error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <DialogHost>
          <RootNavigator />
        </DialogHost>
        {children}
      </ErrorBoundary>
    </StoresContext>
  );
}

export function App({ services, children }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="dark" />
            <AppContent services={services}>{children}</AppContent>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: theme.colors.page } });
