import type { OfferResponse } from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import { useCountdown } from '@/api/use-countdown';
import { Button, dismissOverlays, EmptyState, ErrorBanner, FadeIn, MapScreen, Row } from '@/components';
import { useDevice } from '@/device';
import type { OfferPhase } from '@/features/driver/driver-state';
import { useDriverService, useDriverState } from '@/features/driver/hooks/use-driver';

import { useBackButton } from '../hooks/use-back-button';
import { useOfferResponse } from '../hooks/use-offer-response';
import { OfferDetails } from './offer-details';
import { OfferMap } from './offer-map';

/** How long a closed offer stays up, so that a driver at the wheel need not tap it away. */
const CLOSED_OFFER_DURATION_MS = 12_000;
const HAPTIC_INTERVAL_MS = 4000;

const closedStates = {
  expired: { icon: 'timer-outline', title: 'Offer expired', message: 'We’ll keep looking for your next haul.' },
  cancelled: {
    icon: 'close-circle-outline',
    title: 'Offer cancelled',
    message: 'This haul is no longer available. We’ll keep looking for your next one.',
  },
} as const;

/** Covers whatever screen is open while the driver has an offer. */
export function OfferOverlay() {
  const offer = useDriverState((state) => state.offer);
  const phase = useDriverState((state) => state.offerPhase);

  return offer && phase !== 'dismissed' ? <OfferScreen key={offer.id} offer={offer} phase={phase} /> : null;
}

function OfferScreen({ offer, phase }: { offer: OfferResponse; phase: Exclude<OfferPhase, 'dismissed'> }) {
  const { haptics } = useDevice();
  const { closeOffer } = useDriverService();
  const { acceptance, declineOffer } = useOfferResponse(offer);
  const remainingSeconds = useCountdown(offer.expiresAt);
  const { id, payCents } = offer;
  // The server decides whether an Accept in flight was in time.
  const hasTimedOut = remainingSeconds === 0 && !acceptance.isPending;

  // A stray press must not decline, which is final.
  useBackButton(() => phase !== 'pending' && closeOffer(id, 'dismissed'));

  useEffect(() => {
    Keyboard.dismiss();
    dismissOverlays();
    AccessibilityInfo.announceForAccessibility(`New haul offer. You earn ${formatMoney(payCents)}.`);
  }, [payCents]);

  useEffect(() => {
    if (phase !== 'pending') return;
    haptics.play('warning');
    const interval = setInterval(() => haptics.play('warning'), HAPTIC_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [haptics, phase]);

  useEffect(() => {
    if (hasTimedOut) closeOffer(id, 'expired');
  }, [closeOffer, hasTimedOut, id]);

  useEffect(() => {
    if (phase === 'pending') return;
    const timer = setTimeout(() => closeOffer(id, 'dismissed'), CLOSED_OFFER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [closeOffer, id, phase]);

  const footer =
    phase === 'pending' ? (
      <>
        <ErrorBanner error={acceptance.error} onRetry={() => acceptance.mutate()} />
        <Row gap="sm">
          <Button
            label="Decline"
            variant="outline"
            size="large"
            disabled={acceptance.isPending}
            onPress={declineOffer}
          />
          <Button
            label="Accept"
            size="large"
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate()}
            style={styles.accept}
          />
        </Row>
      </>
    ) : (
      <Button label="Keep looking" variant="outline" size="large" onPress={() => closeOffer(id, 'dismissed')} />
    );

  return (
    <FadeIn role="dialog" aria-modal aria-label="Job offer" style={StyleSheet.absoluteFill}>
      <MapScreen
        renderMap={(padding) => <OfferMap offer={offer} padding={padding} />}
        sheetKey={phase}
        footer={footer}
        isMapOptional
      >
        {phase === 'pending' ? (
          <OfferDetails offer={offer} remainingSeconds={remainingSeconds} />
        ) : (
          <EmptyState {...closedStates[phase]} />
        )}
      </MapScreen>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ accept: { flex: 1 } });
