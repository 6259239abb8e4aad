import { MainDrawer } from './main-drawer';
import { RootStack, stackScreenOptions } from './stack';

export function AppStack() {
  return (
    <RootStack.Navigator screenOptions={stackScreenOptions}>
      <RootStack.Screen name="Main" component={MainDrawer} />

      {/* Booking */}

      {/* Jobs */}

      {/* Money */}

      {/* Account and support */}
    </RootStack.Navigator>
  );
}
