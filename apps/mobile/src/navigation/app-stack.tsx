import { ActiveJobScreen } from '@/features/active-job/screens/active-job-screen';
import { JobScreen } from '@/features/job/screens/job-screen';

import { MainDrawer } from './main-drawer';
import { RootStack, stackScreenOptions } from './stack';

export function AppStack() {
  return (
    <RootStack.Navigator screenOptions={stackScreenOptions}>
      <RootStack.Screen name="Main" component={MainDrawer} />

      {/* Booking */}

      {/* Jobs */}
      <RootStack.Screen name="ActiveJob" component={ActiveJobScreen} />
      <RootStack.Screen name="Job" component={JobScreen} getId={({ params }) => params.jobId} />

      {/* Money */}

      {/* Account and support */}
    </RootStack.Navigator>
  );
}
