import type { ColorName } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner, Button, ErrorBanner, Icon, Row, Text, type IconName } from '@/components';
import { useDevice, usePermission } from '@/device';
import { useDriverProfile } from '@/features/apply/hooks/use-driver-profile';
import { useIsPositionLost } from '@/features/location/hooks/use-position';
import { useConnectionState } from '@/realtime/hooks';

import { useDriverService } from '../hooks/use-driver';
import { useGoOnline, type LocationProblem } from '../hooks/use-go-online';
import { SettingsBanner } from './settings-banner';

const locationProblems: Record<LocationProblem, { title: string; message: string }> = {
  denied: {
    title: 'Allow location all the time',
    message: 'Turn on Precise Location too. We can’t send you nearby hauls without both.',
  },
  revoked: {
    title: 'Location access was turned off',
    message: 'We took you Offline. Allow precise location all the time to go back Online.',
  },
  no_fix: {
    title: 'We can’t find your location',
    message: 'Turn on location services, or move outdoors, and try again.',
  },
};

function StatusLine({ icon, color, label }: { icon: IconName; color: ColorName; label: string }) {
  return (
    <Row gap="sm" role="status" aria-live="polite">
      <Icon name={icon} color={color} />
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Says whether offers can reach an Online driver. */
function MatchingStatus() {
  const isReconnecting = useConnectionState() === 'reconnecting';
  const isPositionLost = useIsPositionLost();

  if (isReconnecting) {
    return (
      <StatusLine icon="cloud-offline-outline" color="warning" label="No signal. Offers resume when you’re back." />
    );
  }
  return isPositionLost ? (
    <Banner
      tone="warning"
      icon="location-outline"
      title={locationProblems.no_fix.title}
      message="Turn on location services, or move outdoors, to keep getting offers."
    />
  ) : (
    <StatusLine icon="radio-outline" color="success" label="Looking for hauls near you" />
  );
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

export function OfflineControls() {
  const navigation = useNavigation();
  const { launcher } = useDevice();
  const { data: profile } = useDriverProfile();
  const { goOnline, isPending, error, locationProblem, isBlocked } = useGoOnline();

  if (profile?.status === 'suspended') {
    const isUninsured = profile.suspensionCause === 'insurance';
    const cause = isUninsured ? 'Your insurance has expired.' : profile.statusReason;
    return (
      <>
        <Banner
          tone="danger"
          title="Your driving is paused"
          message={[cause, 'Your payouts continue.'].filter(Boolean).join(' ')}
        />
        <Button
          label={isUninsured ? 'Update insurance' : 'Contact support'}
          size="large"
          onPress={() =>
            isUninsured
              ? navigation.navigate('ApplyToDrive')
              : navigation.navigate('NewSupportThread', { topic: 'driving' })
          }
        />
      </>
    );
  }

  return (
    <>
      {locationProblem && <Banner tone="warning" icon="location-outline" {...locationProblems[locationProblem]} />}
      <ErrorBanner error={error} onRetry={goOnline} />
      {!locationProblem && !error && (
        <StatusLine icon="moon-outline" color="textSecondary" label="Go Online to get haul offers" />
      )}
      {isBlocked ? (
        <Button label="Open Settings" size="large" onPress={() => launcher.openSettings()} />
      ) : (
        <Button label="Go Online" size="large" isLoading={isPending} onPress={goOnline} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
