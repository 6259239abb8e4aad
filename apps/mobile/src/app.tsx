import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { getCodeMessage } from '@/api/errors';
import { queryClient } from '@/api/query-client';
import { QUERY_CACHE_STORAGE_KEY } from '@/api/query-persistence';
import { AppProviders } from '@/app-providers';
import { EmptyState, Screen, showToast } from '@/components';
import { useDevice, type DeviceAdapters } from '@/device';
import { RootNavigator } from '@/navigation/root-navigator';
import { initializeServices } from '@/services';
import { sendPendingRevocation } from '@/session/revocation';
import { useSessionStore } from '@/session/session-store';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: DeviceAdapters }) {
  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="auto" />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => adapters.crashReporter.recordError(error as Error)}
      >
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}

function AppContent() {
  const adapters = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const sessionStatus = useSessionStore((state) => state.status);
  const isAccountDeleted = useSessionStore((state) => state.isAccountDeleted);
  const isReady = sessionStatus !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    function startServices() {
      initializeServices(adapters).catch((error: unknown) => {
        // A background launch can find the keychain locked; the next resume reads it again.
        if (adapters.appState.isForeground()) showBoundary(error);
      });
    }
    startServices();
    return adapters.appState.subscribe(startServices);
  }, [adapters, showBoundary]);

  useEffect(() => {
    if (sessionStatus === 'restoring') return;
    const retryRevocation = () => void sendPendingRevocation(adapters).catch(adapters.crashReporter.recordError);
    retryRevocation();
    return adapters.connectivity.subscribe((isConnected) => isConnected && retryRevocation());
  }, [adapters, sessionStatus]);

  useEffect(() => {
    if (isAccountDeleted) showToast(getCodeMessage('account_deleted'), 'info');
  }, [isAccountDeleted]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <RootNavigator /> : null;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { storage } = useDevice();

  useEffect(() => SplashScreen.hide(), []);

  // Cached data may be what failed to render, and would fail again.
  async function restartApp() {
    queryClient.clear();
    await storage.removeItem(QUERY_CACHE_STORAGE_KEY).finally(resetErrorBoundary);
  }

  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        message="Your hauls and payments are safe."
        action={{ label: 'Restart Longbed', onPress: restartApp }}
      />
    </Screen>
  );
}
