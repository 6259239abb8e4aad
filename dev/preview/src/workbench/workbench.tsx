import './workbench.css';

import { client } from '@longbed/api-client';
import type { ColorScheme } from '@longbed/shared';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState } from 'react';

import { fontAssets, useSystemColorScheme } from '@/theme';

import { API_URL, PHONE_NUMBER } from '../config';
import { Section, Segmented } from './controls';
import { DeviceSection, PermissionsSection } from './device-sections';
import { LocationSection } from './location-section';
import { LoginsSection } from './logins-section';
import { PHONE_SIZES, PhoneFrame, type PhoneSize } from './phone-frame';

function createQueryClient(): QueryClient {
  client.setConfig({ baseURL: API_URL });
  return new QueryClient();
}

/** The phone in its frame, with the controls of the simulated device around it. */
export function Workbench() {
  const [queryClient] = useState(createQueryClient);
  const [colorScheme, setColorScheme] = useState<ColorScheme>(useSystemColorScheme());
  const [size, setSize] = useState<PhoneSize>('390');
  const [launchCount, setLaunchCount] = useState(0);
  useFonts(fontAssets);

  return (
    <QueryClientProvider client={queryClient}>
      <main className="workbench">
        <div className="panel">
          <header>
            <h1>Longbed preview</h1>
            <p>The phone app with a simulated device. Simulated drivers take your hauls unless you go Online.</p>
          </header>
          <LoginsSection />
          <Section title="Display">
            <Segmented
              label="Theme"
              options={{ dark: 'Dark', light: 'Light' }}
              value={colorScheme}
              onChange={setColorScheme}
            />
            <Segmented label="Width" options={PHONE_SIZES} value={size} onChange={setSize} />
            <div className="button-row">
              <button onClick={() => setLaunchCount(launchCount + 1)}>Restart the app</button>
              <a href={`/?phone=${PHONE_NUMBER + 1}`} target="_blank" rel="noreferrer">
                Open another phone
              </a>
            </div>
          </Section>
          <PermissionsSection />
        </div>
        <PhoneFrame key={launchCount} size={size} colorScheme={colorScheme} />
        <div className="panel">
          <LocationSection />
          <DeviceSection />
        </div>
      </main>
    </QueryClientProvider>
  );
}
