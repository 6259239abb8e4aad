import type { Eta, JobResponse } from '@longbed/api-client';
import { formatDuration, formatStopDetails, formatTime, joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { useCountdown } from '@/api/use-countdown';
import { IconButton, ListRow, Row, Stack, Text, useIsShortScreen } from '@/components';
import { useUnreadJobMessageCount } from '@/features/chat/hooks/use-unread-counts';
import type { StopKind } from '@/features/driver/driver-state';

import { useHandoff } from '../hooks/use-handoff';
import { stopWordings } from '../stop-wordings';

/** A longer address, such as a store's, takes a smaller size so that the sheet leaves room for the map. */
const MAX_TITLE_LENGTH = 24;

type StopProps = { job: JobResponse; stopKind: StopKind };

/** Renders nothing once the estimate has passed, as it does without a signal. */
function ArrivalEstimate({ eta }: { eta: Eta }) {
  const remainingSeconds = useCountdown(eta.arrivesAt);

  return remainingSeconds > 0 ? (
    <Text variant="bodyStrong" color="accentText" isTabular>
      {joinDetails(formatDuration(remainingSeconds / 60), `arrive ${formatTime(eta.arrivesAt)}`)}
    </Text>
  ) : null;
}

export function StopHeader({ job, stopKind, hasArrived }: StopProps & { hasArrived: boolean }) {
  const navigation = useNavigation();
  const { openDirections } = useHandoff();
  const unreadCount = useUnreadJobMessageCount(job.id);
  const isShortScreen = useIsShortScreen();
  const stop = job[stopKind];
  const details = (
    <Text color="textSecondary">
      {joinDetails(stopWordings[stopKind].name, formatStopDetails(stop) || stop.neighborhood)}
    </Text>
  );

  return (
    <Stack>
      <Row gap="sm">
        <Stack isFlexible>
          {!hasArrived && job.eta?.stop === stopKind && <ArrivalEstimate eta={job.eta} />}
          <Text variant={isShortScreen || stop.label.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
            {stop.label}
          </Text>
          {!isShortScreen && details}
        </Stack>
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${job.customerFirstName}`}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('JobChat', { jobId: job.id })}
        />
        {hasArrived && (
          <IconButton icon="navigate" label="Navigate" color="accentText" onPress={() => openDirections(stop)} />
        )}
      </Row>
      {/* At full width the details take fewer lines, which keeps the photos in view. */}
      {isShortScreen && details}
    </Stack>
  );
}

/** The person to meet at the stop, when the customer named one. */
export function StopContact({ job, stopKind }: StopProps) {
  const { openDialer } = useHandoff();
  const { contactName, contactPhone } = job[stopKind];
  if (!contactName && !contactPhone) return null;

  const role = `${stopWordings[stopKind].name} contact`;
  return (
    <ListRow
      icon="person-outline"
      title={contactName ?? role}
      subtitle={contactName && role}
      trailing={
        contactPhone && (
          <IconButton
            icon="call-outline"
            label={`Call ${contactName ?? role.toLowerCase()}`}
            onPress={() => openDialer(contactPhone)}
          />
        )
      }
    />
  );
}
