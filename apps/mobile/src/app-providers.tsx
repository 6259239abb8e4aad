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
import { ColorSchemeContext, useSystemColorScheme } from '@/theme';

export function AppProviders({ adapters, children }: { adapters: DeviceAdapters; children: ReactNode }) {
  const colorScheme = useSystemColorScheme();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceProvider adapters={adapters}>
            <QueryClientProvider client={queryClient}>
              <ColorSchemeContext value={colorScheme}>
                <OverlayProvider>
                  <ToastProvider>
                    {children}
                    <OverlayHost />
                    <ToastHost />
                  </ToastProvider>
                </OverlayProvider>
              </ColorSchemeContext>
            </QueryClientProvider>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
