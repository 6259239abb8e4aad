import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { queryClient } from '@/api/query-client';
import { createPersistOptions } from '@/api/query-persistence';
import { dismissOverlays } from '@/components';
import { useDevice } from '@/device';
import { RootMounts } from '@/root-mounts';
import { useSessionStore } from '@/session/session-store';
import { useTheme } from '@/theme';

import { AppStack } from './app-stack';
import { AuthStack } from './auth-stack';
import { createLinking } from './linking';
import { navigationRef } from './navigation-ref';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.accent, background: colors.background, card: colors.sheet },
  };
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const namedUserId = useSessionStore(({ status, user }) =>
    status === 'signed_in' && user?.displayName ? user.id : null,
  );

  return namedUserId ? (
    <SignedInNavigator key={namedUserId} userId={namedUserId} theme={theme} />
  ) : (
    <NavigationContainer theme={theme}>
      <AuthStack />
    </NavigationContainer>
  );
}

/** It has its own container, so a link that launched the app opens once the user has signed in. */
function SignedInNavigator({ userId, theme }: { userId: string; theme: Theme }) {
  const { storage } = useDevice();
  const [persistOptions] = useState(() => createPersistOptions(storage, userId));
  const [linking] = useState(createLinking);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => dismissOverlays, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <NavigationContainer ref={navigationRef} theme={theme} linking={linking} onReady={() => setIsReady(true)}>
        <AppStack />
        {isReady && <RootMounts />}
      </NavigationContainer>
    </PersistQueryClientProvider>
  );
}
