import type { OfferArea, OfferResponse } from '@longbed/api-client';
import { formatDuration, formatMiles, formatMoney, formatStopDetails, joinDetails } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Card, Row, Stack, StopList, Text, useIsShortScreen } from '@/components';
import { CargoSummary } from '@/features/driver/components/cargo-summary';
import { SlotBanner } from '@/features/driver/components/slot-banner';

import { CountdownRing } from './countdown-ring';

function describeArea(area: OfferArea, distance: string) {
  return {
    title: [area.street, area.neighborhood].filter(Boolean).join(', '),
    subtitle: joinDetails(distance, formatStopDetails(area)),
  };
}

function OfferPay({ payCents, isCompact }: { payCents: number; isCompact: boolean }) {
  return (
    <Stack isFlexible>
      <Text variant="label" role="heading">
        {isCompact ? 'You earn, before tips' : 'You earn'}
      </Text>
      <Text
        variant="amount"
        color="accentText"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={!isCompact && styles.largePay}
      >
        {formatMoney(payCents)}
      </Text>
      {!isCompact && (
        <Text variant="caption" color="textSecondary">
          plus any tip
        </Text>
      )}
    </Stack>
  );
}

export function OfferDetails({ offer, remainingSeconds }: { offer: OfferResponse; remainingSeconds: number }) {
  const isCompact = useIsShortScreen();
  const totalSeconds = Math.max(1, Math.round((Date.parse(offer.expiresAt) - Date.parse(offer.sentAt)) / 1000));
  const haul = `${formatMiles(offer.distanceKm)} haul, ${formatDuration(offer.durationMin)}`;
  const stops = (
    <StopList
      pickup={describeArea(offer.pickup, `${formatMiles(offer.pickupDistanceKm)} away`)}
      dropoff={describeArea(offer.dropoff, haul)}
    />
  );

  return (
    <>
      <Row gap="md">
        <OfferPay payCents={offer.payCents} isCompact={isCompact} />
        <CountdownRing
          remainingSeconds={Math.min(remainingSeconds, totalSeconds)}
          totalSeconds={totalSeconds}
          size={isCompact ? 56 : 68}
        />
      </Row>
      <SlotBanner scheduledFor={offer.scheduledFor} />
      {isCompact ? stops : <Card>{stops}</Card>}
      <CargoSummary cargo={offer} />
    </>
  );
}

const styles = StyleSheet.create({ largePay: { fontSize: 44, lineHeight: 54, letterSpacing: -1 } });
