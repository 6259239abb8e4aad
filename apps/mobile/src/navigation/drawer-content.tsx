import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Divider, ListRow, Logo, Row, Stack, useBottomPadding, useIsNarrow } from '@/components';
import { isDriver, setMode, useCurrentUser, useSessionStore, type AppMode } from '@/session/session-store';
import { useSignOut } from '@/session/sign-out';
import { spacing } from '@/theme';

import { ApplyCard } from './apply-card';
import { DrawerLink } from './drawer-link';
import { DrawerRow } from './drawer-row';
import { drawerRows, type DrawerRowConfig } from './drawer-rows';
import { ModeSwitch } from './mode-switch';

export function DrawerContent({ navigation }: DrawerContentComponentProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const isNarrow = useIsNarrow();
  const isOpen = useDrawerStatus() === 'open';
  const user = useCurrentUser();
  const mode = useSessionStore((state) => state.mode);
  const signOut = useSignOut();

  function openRoute(route: DrawerRowConfig['route'] | 'Profile' | 'Terms' | 'DeleteAccount') {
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
          hasChevron
          onPress={() => openRoute('Profile')}
        />
        {isDriver(user) && <ModeSwitch mode={mode} onChange={switchMode} />}
        <Stack gap={isNarrow ? undefined : 'sm'}>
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
      <Divider />
      <View style={styles.footer}>
        <DrawerRow
          label="Sign out"
          icon="log-out-outline"
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <Row style={styles.links}>
          <DrawerLink label="Terms" onPress={() => openRoute('Terms')} />
          <DrawerLink label="Delete account" onPress={() => openRoute('DeleteAccount')} />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  links: { flexWrap: 'wrap' },
});
