import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';

import { DriverHomeScreen } from '@/features/driver/screens/driver-home-screen';
import { HomeScreen } from '@/features/home/screens/home-screen';
import { useSessionStore } from '@/session/session-store';
import { useTheme } from '@/theme';

import { DrawerContent } from './drawer-content';
import type { MainDrawerParamList } from './routes';

const DRAWER_WIDTH = 300;
const MIN_SCRIM_WIDTH = 48;

const Drawer = createDrawerNavigator<MainDrawerParamList>();

export function MainDrawer() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const mode = useSessionStore((state) => state.mode);

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
        drawerStyle: {
          width: Math.min(DRAWER_WIDTH, width - MIN_SCRIM_WIDTH),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
          backgroundColor: colors.sheet,
        },
      }}
    >
      {mode === 'driver' ? (
        <Drawer.Screen name="DriverHome" component={DriverHomeScreen} />
      ) : (
        <Drawer.Screen name="Home" component={HomeScreen} />
      )}
    </Drawer.Navigator>
  );
}
