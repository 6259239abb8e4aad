import { QueryState, Screen } from '@/components';

import { ApplicationFlow } from '../components/application-flow';
import { DriverStatus } from '../components/driver-status';
import { useDriverProfile } from '../hooks/use-driver-profile';

export function ApplyToDriveScreen() {
  const query = useDriverProfile();
  const profile = query.data;

  if (profile === undefined) {
    return (
      <Screen title="Drive with Longbed">
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (profile === null || profile.status === 'rejected') {
    return <ApplicationFlow rejectedProfile={profile} />;
  }
  return <DriverStatus profile={profile} onRefresh={query.refetch} />;
}
