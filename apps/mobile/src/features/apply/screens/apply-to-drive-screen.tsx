import { QueryState, Screen, SkeletonList } from '@/components';

import { ApplicationFlow } from '../components/application-flow';
import { DriverStatus } from '../components/driver-status';
import { useDriverProfile } from '../hooks/use-driver-profile';

export function ApplyToDriveScreen() {
  const query = useDriverProfile();
  const profile = query.data;

  if (profile === undefined) {
    return (
      <Screen title="Drive with Longbed">
        <QueryState query={query} skeleton={<SkeletonList rowCount={2} rowHeight={200} />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  if (profile === null || profile.status === 'rejected') {
    return <ApplicationFlow rejectedProfile={profile} />;
  }
  return <DriverStatus profile={profile} onRefresh={query.refetch} />;
}
