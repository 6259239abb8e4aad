import { EmptyState, Screen } from '@/components';
import { GoOnlineAction } from '@/features/driver/components/go-online-action';

/** Takes the place of a job that the driver is working on from another phone. */
export function OtherPhoneView() {
  return (
    <Screen title="Your haul" footer={<GoOnlineAction />}>
      <EmptyState
        icon="phone-portrait-outline"
        title="This haul is on another phone"
        message="Your customer follows that phone. Switch to finish the haul on this one."
      />
    </Screen>
  );
}
