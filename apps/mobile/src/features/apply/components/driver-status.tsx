import type { DriverProfileResponse } from '@longbed/api-client';
import { formatFullDate } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { Banner, Button, Screen } from '@/components';
import type { RootStackParamList } from '@/navigation/routes';
import { isDriver, setMode, useCurrentUser, useSessionStore } from '@/session/session-store';

import { ContactSupportButton, DriverDetails, StatusHero } from './status-parts';

type ProfileProps = { profile: DriverProfileResponse };

function getHeroText({ status, suspensionCause }: DriverProfileResponse) {
  if (status === 'submitted') {
    return { title: 'We’re reviewing your application', message: 'We’ll notify you as soon as there’s a decision.' };
  }
  if (status === 'approved') {
    return { title: 'You’re ready to drive', message: 'Go Online whenever you like to get offers nearby.' };
  }
  return suspensionCause === 'insurance'
    ? { title: 'Your insurance has expired', message: 'Send us your new card to drive again. Your payouts continue.' }
    : { title: 'Your driving is paused', message: 'You won’t get offers for now. Your payouts continue.' };
}

function InsuranceNotice({ profile }: ProfileProps) {
  if (profile.renewalExpiresOn) {
    const message = `It’s valid until ${formatFullDate(profile.renewalExpiresOn)}. We’ll notify you once it’s approved.`;
    return <Banner title="We’re reviewing your new card" message={message} />;
  }
  if (profile.renewalRefusalReason) {
    return <Banner tone="danger" title="We couldn’t accept your card" message={profile.renewalRefusalReason} />;
  }
  return (
    profile.status === 'approved' &&
    profile.isInsuranceExpiring && (
      <Banner tone="warning" title="Your insurance expires soon" message="Send us your new card to keep driving." />
    )
  );
}

function StartDrivingButton() {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const user = useCurrentUser();

  function startDriving() {
    setMode('driver');
    navigation.popTo('Main');
  }

  return <Button label="Start driving" disabled={!isDriver(user)} onPress={startDriving} />;
}

/** A submitted application, or an approved or suspended driver's record. */
export function DriverStatus({ profile, onRefresh }: ProfileProps & { onRefresh: () => Promise<unknown> }) {
  const navigation = useNavigation();
  const mode = useSessionStore((state) => state.mode);
  const canStartDriving = profile.status === 'approved' && mode === 'customer';
  const canRenew = profile.status !== 'submitted' && !profile.renewalExpiresOn;

  return (
    <Screen
      title={profile.status === 'submitted' ? 'Your application' : 'Truck and insurance'}
      footer={
        (canStartDriving || canRenew) && (
          <>
            {canStartDriving && <StartDrivingButton />}
            {canRenew && (
              <Button
                label="Update insurance"
                variant={profile.isInsuranceExpiring && !canStartDriving ? 'primary' : 'outline'}
                onPress={() => navigation.navigate('RenewInsurance')}
              />
            )}
          </>
        )
      }
      onRefresh={onRefresh}
    >
      <StatusHero profile={profile} {...getHeroText(profile)} />
      <InsuranceNotice profile={profile} />
      <DriverDetails profile={profile} />
      <ContactSupportButton />
    </Screen>
  );
}
