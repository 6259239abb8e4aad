import type { DriverProfileResponse } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';

import { Banner, Button } from '@/components';
import { useDriverProfile } from '@/features/apply/hooks/use-driver-profile';
import { useConnectionState } from '@/realtime/hooks';

import { useDriverState } from '../hooks/use-driver';
import { GoOnlineAction } from './go-online-action';
import { NoSignalLine, StatusLine } from './status-line';

const otherSessionLabels = { online: 'You’re Online on another phone', on_job: 'Your haul is on another phone' };

export function OfflineControls() {
  const { data: profile } = useDriverProfile();
  const otherSession = useDriverState((state) => state.otherSession);
  const isReconnecting = useConnectionState() === 'reconnecting';

  // This comes before a suspension, which lets the driver finish a job.
  if (otherSession) {
    return (
      <>
        <StatusLine icon="phone-portrait-outline" color="info" label={otherSessionLabels[otherSession]} />
        <GoOnlineAction />
      </>
    );
  }
  if (profile?.status === 'suspended') return <SuspensionControls profile={profile} />;

  const prompt = isReconnecting ? (
    <NoSignalLine label="No signal right now" />
  ) : (
    <StatusLine icon="moon-outline" color="textSecondary" label="Go Online to get haul offers" />
  );
  return <GoOnlineAction prompt={prompt} />;
}

function SuspensionControls({ profile }: { profile: DriverProfileResponse }) {
  const navigation = useNavigation();
  const isUninsured = profile.suspensionCause === 'insurance';
  const cause = isUninsured ? 'Your insurance has expired.' : profile.statusReason;

  return (
    <>
      <Banner
        tone="danger"
        title="Your driving is paused"
        message={[cause, 'Your payouts continue.'].filter(Boolean).join(' ')}
      />
      {isUninsured ? (
        <Button
          label={profile.renewalExpiresOn ? 'See your new card’s status' : 'Update insurance'}
          size="large"
          onPress={() => navigation.navigate('ApplyToDrive')}
        />
      ) : (
        <Button
          label="Contact support"
          size="large"
          onPress={() => navigation.navigate('NewSupportThread', { topic: 'driving' })}
        />
      )}
    </>
  );
}
