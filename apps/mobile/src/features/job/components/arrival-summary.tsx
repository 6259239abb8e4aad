import type { JobResponse } from '@longbed/api-client';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useCountdown, useHasPassed } from '@/api/use-countdown';
import { Icon, Row, Stack, Text } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { getDriverName } from '../job-fields';
import { getNextStopKind } from '../job-phase';
import type { TrackingStore } from '../tracking-store';
import { formatUnbrokenTime } from '../unbroken-time';
import { SheetHeading } from './sheet-heading';

const POSITION_LIFETIME_MS = 60_000;

const stopLabels = {
  pickup: { name: 'pickup', travel: 'is on the way', arrival: 'is at the pickup', next: 'Loading comes next' },
  dropoff: { name: 'drop-off', travel: 'has your item', arrival: 'is at the drop-off', next: 'Unloading comes next' },
};

/** The headline and the ETA. Apart from the truck marker, only this re-renders for a ping. */
export function ArrivalSummary({ job, tracking }: { job: JobResponse; tracking: TrackingStore }) {
  const { position, eta, hasArrived } = useStore(tracking);
  const isPositionStale = useHasPassed(position ? Date.parse(position.recordedAt) + POSITION_LIFETIME_MS : undefined);
  const stopKind = getNextStopKind(job.status);
  const labels = stopLabels[stopKind];
  const arrivesAt = eta?.stop === stopKind && !hasArrived && !isPositionStale ? eta.arrivesAt : undefined;

  function getSubtitle(): string {
    if (hasArrived) return labels.next;
    if (arrivesAt) return `Arrives at ${labels.name} by ${formatUnbrokenTime(arrivesAt)}`;
    if (position && isPositionStale) return `Location last updated at ${formatUnbrokenTime(position.recordedAt)}`;
    return `Heading to the ${labels.name}`;
  }

  return (
    <Row gap="md">
      <Stack isFlexible>
        <SheetHeading
          title={`${getDriverName(job)} ${hasArrived ? labels.arrival : labels.travel}`}
          subtitle={getSubtitle()}
        />
      </Stack>
      {arrivesAt ? <EtaTile arrivesAt={arrivesAt} /> : <StatusTile hasArrived={hasArrived} />}
    </Row>
  );
}

function EtaTile({ arrivesAt }: { arrivesAt: string }) {
  const styles = useStyles();
  const minutes = Math.max(1, Math.ceil(useCountdown(arrivesAt) / 60));

  return (
    <View accessible role="timer" aria-label={`${minutes} min away`} style={styles.tile}>
      <Text variant="title" color="onAccent" isTabular style={styles.minutes}>
        {minutes}
      </Text>
      <Text variant="smallStrong" color="onAccent">
        min
      </Text>
    </View>
  );
}

function StatusTile({ hasArrived }: { hasArrived: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.tile, !hasArrived && styles.unknownTile]}>
      <Icon
        name={hasArrived ? 'location' : 'time-outline'}
        size={26}
        color={hasArrived ? 'onAccent' : 'textSecondary'}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  unknownTile: { backgroundColor: colors.subtle },
  minutes: { lineHeight: 26 },
}));
