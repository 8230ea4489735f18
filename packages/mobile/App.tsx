// The root component. Each entry point passes its device adapters and the server's address.
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineBanner } from './src/components/shell/OfflineBanner';
import { RenderErrorBoundary } from './src/components/shell/RenderErrorBoundary';
import { ScreenBannerContext, ToastHost } from './src/components/ui';
import { CityProvider } from './src/context/CityContext';
import { DeviceContext } from './src/context/DeviceContext';
import { SessionProvider } from './src/context/SessionContext';
import { StoredAppearanceProvider } from './src/context/StoredAppearanceProvider';
import { useIsOnline } from './src/hooks/useIsOnline';
import { RoleNavigator } from './src/navigation/RoleNavigator';
import { RecoveryScreen } from './src/screens/shared/RecoveryScreen';
import { startConnectivityMonitor } from './src/services/connectivity';
import type { DeviceAdapters } from './src/services/device';
import { configureHttpClient } from './src/services/httpClient';

interface AppProps {
  /** Must keep its identity between renders. */
  adapters: DeviceAdapters;
  /** Absolute, without a trailing slash, such as `https://api.example.com`. */
  serverUrl: string;
}

const OFFLINE_BANNER = <OfflineBanner />;

function AppFrame({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function renderRecoveryScreen(restart: () => void) {
    // A cached response may be what failed to render. Offline it is the only copy, so it stays.
    function handleRestart(): void {
      if (isOnline) {
        queryClient.removeQueries();
      }
      restart();
    }
    return <RecoveryScreen onRestart={handleRestart} />;
  }

  return (
    <RenderErrorBoundary renderFallback={renderRecoveryScreen}>
      <ScreenBannerContext value={isOnline ? null : OFFLINE_BANNER}>{children}</ScreenBannerContext>
    </RenderErrorBoundary>
  );
}

export function AppProviders({ adapters, serverUrl, children }: PropsWithChildren<AppProps>) {
  // A layout effect runs before the descendants' effects, which send the first requests.
  useLayoutEffect(() => configureHttpClient(serverUrl), [serverUrl]);
  useEffect(() => startConnectivityMonitor(adapters.network), [adapters]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={adapters}>
          <StoredAppearanceProvider>
            <CityProvider>
              <SessionProvider>
                <AppFrame>{children}</AppFrame>
              </SessionProvider>
            </CityProvider>
            <ToastHost />
          </StoredAppearanceProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <RoleNavigator />
    </AppProviders>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
