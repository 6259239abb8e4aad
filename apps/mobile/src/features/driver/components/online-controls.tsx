import { Button } from '@/components';
import { useDevice, usePermission } from '@/device';
import { useIsPositionLost } from '@/features/location/hooks/use-position';
import { useConnectionState } from '@/realtime/hooks';

import { useDriverService } from '../hooks/use-driver';
import { LocationProblemBanner } from './location-problem-banner';
import { SettingsBanner } from './settings-banner';
import { NoSignalLine, StatusLine } from './status-line';

/** Says whether offers can reach an Online driver. */
function MatchingStatus() {
  const isReconnecting = useConnectionState() === 'reconnecting';
  const isPositionLost = useIsPositionLost();

  if (isReconnecting) return <NoSignalLine label="No signal. Offers resume when you’re back." />;
  if (isPositionLost) return <LocationProblemBanner problem="no_fix" />;
  return <StatusLine icon="radio-outline" color="success" label="Looking for hauls near you" />;
}

export function OnlineControls() {
  const { notifications, haptics } = useDevice();
  const driver = useDriverService();
  const { status: notificationStatus } = usePermission(notifications.permission);

  function goOffline() {
    haptics.play('impact');
    driver.goOffline();
  }

  return (
    <>
      {notificationStatus === 'denied' && (
        <SettingsBanner
          icon="notifications-off-outline"
          title="Notifications are off"
          message="You’ll miss offers while you’re in another app."
        />
      )}
      <MatchingStatus />
      <Button label="Go Offline" variant="outline" size="large" onPress={goOffline} />
    </>
  );
}
