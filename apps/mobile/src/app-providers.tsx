import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/query-client';
import { OverlayHost, ToastHost } from '@/components';
import { DeviceProvider, type DeviceAdapters } from '@/device';

export function AppProviders({ adapters, children }: { adapters: DeviceAdapters; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceProvider adapters={adapters}>
            <QueryClientProvider client={queryClient}>
              <OverlayProvider>
                <ToastProvider>
                  {children}
                  <OverlayHost />
                  <ToastHost />
                </ToastProvider>
              </OverlayProvider>
            </QueryClientProvider>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
