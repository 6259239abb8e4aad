import type { ClientConfig, JobResponse } from '@longbed/api-client';
import { formatCountdown, formatDuration, formatPrice } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useCountdown } from '@/api/use-countdown';
import { Button, IconTile, ListRow, ModalSheet } from '@/components';
import type { StopKind } from '@/features/driver/driver-state';
import { useDriverService } from '@/features/driver/hooks/use-driver';

import { useJobExits } from '../hooks/use-job-exits';
import { ReasonForm, type TypedReasonProps } from './reason-form';

const WITHDRAWAL_REASONS = ['Truck trouble', 'I can’t get there in time', 'I can’t lift it safely'];
const FAILED_PICKUP_REASONS = ['Nobody is here', 'The item doesn’t fit', 'I can’t get to the item'];

type ProblemSheetProps = TypedReasonProps & {
  job: JobResponse;
  stopKind: StopKind;
  config: ClientConfig;
  onClose: () => void;
};

export function ProblemSheet({ job, stopKind, config, onClose, ...typedReasonProps }: ProblemSheetProps) {
  const navigation = useNavigation();
  const { sync } = useDriverService();
  const { withdrawal, failedPickup } = useJobExits(job.id);
  const [openForm, setOpenForm] = useState<'withdrawal' | 'failedPickup'>();

  // The server starts the wait at the pickup without announcing it.
  useEffect(() => void sync(), [sync]);

  function openSupport(topic: 'passenger' | 'driving') {
    onClose();
    navigation.navigate('NewSupportThread', { jobId: job.id, topic });
  }

  const forms = {
    withdrawal: {
      title: 'Withdraw from this haul?',
      message: `We’ll find ${job.customerFirstName} another driver. You won’t be paid for this haul.`,
      form: { reasons: WITHDRAWAL_REASONS, submitLabel: 'Withdraw', submission: withdrawal },
    },
    failedPickup: {
      title: 'Can’t pick up?',
      message: `This cancels the haul. You get ${config.driverSharePercent}% of the ${formatPrice(config.cancellationFeeCents)} fee, and support follows up.`,
      form: { reasons: FAILED_PICKUP_REASONS, submitLabel: 'Cancel the haul', submission: failedPickup },
    },
  };

  if (openForm) {
    const { form, ...wording } = forms[openForm];
    return (
      <ModalSheet isVisible {...wording} onClose={onClose}>
        <ReasonForm {...form} {...typedReasonProps} onCancel={onClose} />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet isVisible title="Report a problem" onClose={onClose}>
      <View>
        {stopKind === 'pickup' && (
          <>
            <FailedPickupRow job={job} config={config} onPress={() => setOpenForm('failedPickup')} />
            <ListRow
              leading={<IconTile name="exit-outline" tone="danger" />}
              title="Withdraw from this haul"
              subtitle="We’ll find another driver"
              hasDivider
              hasChevron
              onPress={() => setOpenForm('withdrawal')}
            />
          </>
        )}
        <ListRow
          icon="people-outline"
          title="Asked to carry a passenger"
          subtitle="Longbed is cargo only. Say no, and tell us."
          hasDivider
          hasChevron
          onPress={() => openSupport('passenger')}
        />
        <ListRow
          icon="help-circle-outline"
          title="Get help"
          subtitle={stopKind === 'pickup' ? 'Message a person at Longbed' : 'A breakdown, or nobody at the drop-off'}
          hasChevron
          onPress={() => openSupport('driving')}
        />
      </View>
      <Button label="Close" variant="outline" onPress={onClose} />
    </ModalSheet>
  );
}

function FailedPickupRow({
  job,
  config,
  onPress,
}: Pick<ProblemSheetProps, 'job' | 'config'> & { onPress: () => void }) {
  const availableAt = job.cannotPickUpAvailableAt;
  const remainingSeconds = useCountdown(availableAt);
  const row = { icon: 'ban-outline', title: 'Can’t pick up', hasDivider: true } as const;

  if (availableAt !== null && remainingSeconds === 0) {
    return <ListRow {...row} subtitle="Nobody is here, or the item doesn’t fit" hasChevron onPress={onPress} />;
  }
  const subtitle =
    availableAt === null
      ? `Available after you wait ${formatDuration(config.pickupWaitS / 60)} at the pickup`
      : `Available in ${formatCountdown(remainingSeconds)}. Try messaging ${job.customerFirstName}.`;
  return <ListRow {...row} titleColor="textSecondary" subtitle={subtitle} />;
}
