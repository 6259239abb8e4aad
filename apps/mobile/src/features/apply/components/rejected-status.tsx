import type { DriverProfileResponse } from '@longbed/api-client';

import { Button, Screen } from '@/components';

import { ContactSupportButton, StatusHero } from './status-parts';

type RejectedStatusProps = { profile: DriverProfileResponse; onReapply: () => void };

export function RejectedStatus({ profile, onReapply }: RejectedStatusProps) {
  return (
    <Screen title="Your application" footer={<Button label="Apply again" onPress={onReapply} />}>
      <StatusHero
        profile={profile}
        title="We couldn’t approve you"
        message="You can apply again once this is sorted out. We’ve kept your answers."
      />
      <ContactSupportButton />
    </Screen>
  );
}
