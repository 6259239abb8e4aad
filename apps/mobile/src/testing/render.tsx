import './http';
import './socket';

import type { UserResponse } from '@longbed/api-client';
import { NavigationContainer, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { NativeModules, Text } from 'react-native';

import { configureApiClient } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { serverClockStore } from '@/api/server-clock';
import { AppProviders } from '@/app-providers';
import { dismissOverlays } from '@/components';
import type { DeviceAdapters } from '@/device';
import { navigationRef } from '@/navigation/navigation-ref';
import { ServerSync } from '@/realtime/server-sync';
import { endSession, startSession, useSessionStore } from '@/session/session-store';

import { createTestAdapters, type TestAdapters } from './adapters';
import { buildUser } from './builders';

type RenderOptions = {
  params?: object;
  /** Null renders signed out. */
  user?: UserResponse | null;
  adapters?: TestAdapters;
  /** Routes that the screen may open. Each renders as the text "<name> screen". */
  routes?: string[];
};

const TestStack = createNativeStackNavigator();

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

// The preset ends a native animation, such as a toast's, from a timer. This ends it within the step that starts it.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation((_id, _nodeTag, _config, onEnd) =>
  onEnd({ finished: true }),
);

function StubScreen() {
  return <Text>{useRoute().name} screen</Text>;
}

/** Renders `Screen` above a stub of Main, inside the app's providers, with mocked HTTP and a fake socket. */
export function renderScreen(
  Screen: ComponentType<any>,
  { params, user = buildUser(), adapters = createTestAdapters(), routes = [] }: RenderOptions = {},
) {
  configureApiClient(adapters.apiUrl);
  if (user) startSession({ token: 'test-token', user });
  else endSession();

  const result = render(
    <AppProviders adapters={adapters as DeviceAdapters}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Main' }, { name: 'Subject', params }] }}
      >
        <TestStack.Navigator screenOptions={{ headerShown: false }}>
          <TestStack.Screen name="Subject" component={Screen} />
          {[...new Set(['Main', ...routes])].map((name) => (
            <TestStack.Screen key={name} name={name} component={StubScreen} />
          ))}
        </TestStack.Navigator>
        {user && <ServerSync />}
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...result, adapters };
}

export function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}

/** Waits for the button to appear, presses it, and flushes the updates that follow. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Returns the name and params of the focused route. */
export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  return { name, params };
}

afterEach(() => {
  act(dismissOverlays);
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  serverClockStore.setState({ offsetMs: 0 });
});
