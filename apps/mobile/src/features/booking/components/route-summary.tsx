import { formatPrice, formatStopDetails, joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isRetryableError } from '@/api/errors';
import {
  Card,
  ErrorBanner,
  FadeIn,
  IconButton,
  ListRow,
  Row,
  Skeleton,
  Stack,
  StopMarker,
  Text,
  useMeasuredHeight,
} from '@/components';
import { isSameStop, stopKindLabels, type DraftStop, type StopKind } from '@/features/addresses/draft-stop';
import { useAddressBook } from '@/features/addresses/hooks/use-address-book';
import { spacing } from '@/theme';

import { useTierPrices } from '../hooks/use-tier-prices';
import { describeRoute } from '../route-text';
import { RouteMap } from './route-map';

function StopDetailsRow({ kind, stop }: { kind: StopKind; stop: DraftStop }) {
  const navigation = useNavigation();
  const isSaved = useAddressBook().saved.some((entry) => entry.stop.label === stop.label);
  const details = joinDetails(formatStopDetails(stop), stop.contactName ?? stop.contactPhone);

  return (
    <Row>
      <Stack isFlexible>
        <ListRow
          leading={<StopMarker kind={kind} />}
          title={`${stopKindLabels[kind]} details`}
          subtitle={details || 'Unit, floor, contact'}
          trailing={
            <Text variant="bodyStrong" color="link">
              {details ? 'Edit' : 'Add'}
            </Text>
          }
          onPress={() => navigation.navigate('StopDetails', { stop: kind })}
        />
      </Stack>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? `${stop.label} is saved` : `Save ${stop.label}`}
        variant="plain"
        color="textSecondary"
        disabled={isSaved}
        onPress={() => navigation.navigate('SaveStop', { stop: kind })}
        style={styles.save}
      />
    </Row>
  );
}

/** Shown once both stops are chosen: the route, the lowest price, and the way to each stop's details. */
export function RouteSummary({ pickup, dropoff }: Record<StopKind, DraftStop>) {
  const { data: prices, error, isFetching, refetch } = useTierPrices();
  const [mapHeight, measureMap] = useMeasuredHeight();
  const lowestPriceCents = prices?.tiers[0]?.priceCents;

  return (
    <FadeIn style={styles.summary}>
      <View>
        <StopDetailsRow kind="pickup" stop={pickup} />
        <StopDetailsRow kind="dropoff" stop={dropoff} />
      </View>
      {error && !prices && !isFetching ? (
        <ErrorBanner error={error} onRetry={isRetryableError(error) ? refetch : undefined} />
      ) : (
        !isSameStop(pickup, dropoff) && (
          <Card style={styles.routeCard}>
            <Row gap="md" justify="space-between" style={styles.caption}>
              {prices && lowestPriceCents ? (
                <>
                  <Text color="textSecondary" style={styles.routeText}>
                    {describeRoute(prices)}
                  </Text>
                  <Text variant="bodyStrong" style={styles.price}>
                    From {formatPrice(lowestPriceCents)}
                  </Text>
                </>
              ) : (
                <Skeleton width="55%" />
              )}
            </Row>
            <View aria-hidden onLayout={measureMap} style={styles.map}>
              <RouteMap
                pickup={pickup}
                dropoff={dropoff}
                polyline={prices?.polyline}
                cameraKey={mapHeight}
                isInteractive={false}
              />
            </View>
          </Card>
        )
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, gap: spacing.md },
  save: { marginLeft: spacing.xs, marginRight: -spacing.md },
  routeCard: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  map: { flexGrow: 1, minHeight: 120, pointerEvents: 'none' },
  caption: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  price: { flexShrink: 0 },
  routeText: { flexShrink: 1 },
});
