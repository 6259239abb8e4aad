import { View } from 'react-native';

import { Button, ListRow, ModalPanel, presentOverlay, Stack, useIsShortScreen } from '@/components';

const reasons = [
  {
    icon: 'notifications-outline',
    title: 'Get hauls with the app closed',
    subtitle: 'Offers go to the nearest driver, even from your pocket.',
  },
  {
    icon: 'navigate-outline',
    title: 'Use any maps app',
    subtitle: 'Your customer still sees the truck, and only during their haul.',
  },
  { icon: 'power-outline', title: 'Stop any time', subtitle: 'Go Offline and Longbed stops using your location.' },
] as const;

function ReasonList() {
  const isShortScreen = useIsShortScreen();

  return (
    <View>
      {reasons.map(({ icon, title, subtitle }) => (
        <ListRow key={title} icon={icon} title={title} subtitle={isShortScreen ? undefined : subtitle} />
      ))}
    </View>
  );
}

/** Explains background location before the system's prompt, which appears only once. Resolves to whether to go on. */
export function explainLocationAccess(): Promise<boolean> {
  return presentOverlay<boolean>(
    (close) => (
      <ModalPanel
        variant="sheet"
        title="Share your location while Online"
        message="Longbed collects your location while you’re Online, even when the app is closed. When your phone asks, allow it all the time."
        onClose={() => close(false)}
      >
        <ReasonList />
        <Stack gap="sm">
          <Button label="Continue" size="large" onPress={() => close(true)} />
          <Button label="Not now" variant="outline" onPress={() => close(false)} />
        </Stack>
      </ModalPanel>
    ),
    false,
  );
}
