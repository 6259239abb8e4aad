import type { OfferArea, OfferResponse } from '@longbed/api-client';
import { formatDuration, formatMiles, formatMoney, formatStopDetails, joinDetails } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Card, Row, Stack, StopList, Text } from '@/components';
import { CargoSummary } from '@/features/driver/components/cargo-summary';
import { SlotBanner } from '@/features/driver/components/slot-banner';

import { CountdownRing } from './countdown-ring';

function describeArea(area: OfferArea, distance: string) {
  return {
    title: [area.street, area.neighborhood].filter(Boolean).join(', '),
    subtitle: joinDetails(distance, formatStopDetails(area)),
  };
}

export function OfferDetails({ offer, remainingSeconds }: { offer: OfferResponse; remainingSeconds: number }) {
  const totalSeconds = Math.max(1, Math.round((Date.parse(offer.expiresAt) - Date.parse(offer.sentAt)) / 1000));
  const haul = `${formatMiles(offer.distanceKm)} haul, ${formatDuration(offer.durationMin)}`;

  return (
    <>
      <Row gap="md">
        <Stack isFlexible>
          <Text variant="label" role="heading">
            You earn
          </Text>
          <Text variant="amount" color="accentText" isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.pay}>
            {formatMoney(offer.payCents)}
          </Text>
          <Text variant="caption" color="textSecondary">
            plus any tip
          </Text>
        </Stack>
        <CountdownRing remainingSeconds={Math.min(remainingSeconds, totalSeconds)} totalSeconds={totalSeconds} />
      </Row>
      <SlotBanner scheduledFor={offer.scheduledFor} />
      <Card>
        <StopList
          pickup={describeArea(offer.pickup, `${formatMiles(offer.pickupDistanceKm)} away`)}
          dropoff={describeArea(offer.dropoff, haul)}
        />
      </Card>
      <CargoSummary cargo={offer} />
    </>
  );
}

const styles = StyleSheet.create({ pay: { fontSize: 44, lineHeight: 54, letterSpacing: -1 } });
