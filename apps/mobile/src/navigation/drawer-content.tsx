import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, ListRow, Logo, Stack, useBottomPadding } from '@/components';
import { isDriver, setMode, useCurrentUser, useSessionStore, type AppMode } from '@/session/session-store';
import { useSignOut } from '@/session/sign-out';
import { spacing } from '@/theme';

import { ApplyCard } from './apply-card';
import { DrawerRow } from './drawer-row';
import { drawerRows, type DrawerRowConfig } from './drawer-rows';
import { ModeSwitch } from './mode-switch';

export function DrawerContent({ navigation }: DrawerContentComponentProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const isOpen = useDrawerStatus() === 'open';
  const user = useCurrentUser();
  const mode = useSessionStore((state) => state.mode);
  const signOut = useSignOut();

  function openRoute(route: DrawerRowConfig['route'] | 'Profile') {
    navigation.closeDrawer();
    navigation.navigate(route);
  }

  function switchMode(nextMode: AppMode) {
    navigation.closeDrawer();
    setMode(nextMode);
  }

  return (
    <View aria-hidden={!isOpen} style={[styles.drawer, { paddingTop: insets.top, paddingBottom: bottomPadding }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Logo />
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle="View profile"
          onPress={() => openRoute('Profile')}
        />
        {isDriver(user) && <ModeSwitch mode={mode} onChange={switchMode} />}
        <Stack gap="xs">
          <DrawerRow label="Home" icon="map-outline" isActive onPress={() => navigation.closeDrawer()} />
          {drawerRows[mode].map(({ label, icon, route, Badge }) => (
            <DrawerRow
              key={route}
              label={label}
              icon={icon}
              trailing={Badge && <Badge />}
              onPress={() => openRoute(route)}
            />
          ))}
        </Stack>
        {!isDriver(user) && <ApplyCard onPress={() => openRoute('ApplyToDrive')} />}
      </ScrollView>
      <View style={styles.footer}>
        <DrawerRow
          label="Sign out"
          icon="log-out-outline"
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.lg },
});
