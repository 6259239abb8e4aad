import type { Place } from '@longbed/api-client';
import { formatMiles, joinDetails } from '@longbed/shared';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner, FadeIn, ListRow, Text, type IconName } from '@/components';
import { motion } from '@/theme';

import type { AddressSearch } from '../hooks/use-address-search';
import { AddressSkeleton } from './address-skeleton';
import { OutOfAreaBanner } from './out-of-area-banner';

const placeIcons: Record<Place['kind'], IconName> = {
  address: 'location-outline',
  store: 'storefront-outline',
  intersection: 'git-merge-outline',
  street: 'map-outline',
  pin: 'pin-outline',
};

function describePlace({ name, streetAddress, neighborhood, postcode, inServiceArea, isApproximate }: Place): string {
  const locality = [name && streetAddress, neighborhood];
  if (!inServiceArea) return joinDetails(...locality, 'outside our area');
  return joinDetails(...locality, isApproximate ? 'set the exact spot' : postcode);
}

function SuggestionSkeleton() {
  return (
    <FadeIn accessible role="progressbar" aria-label="Searching" delayMs={motion.skeletonDelayMs}>
      <AddressSkeleton />
    </FadeIn>
  );
}

type SuggestionListProps = { search: AddressSearch; onSelect: (place: Place, unit: string | null) => void };

export function SuggestionList({
  search: { suggestions, isPending, error, retrySearch },
  onSelect,
}: SuggestionListProps) {
  if (error) return <ErrorBanner error={error} onRetry={retrySearch} />;
  if (!suggestions || (isPending && suggestions.items.length === 0)) return <SuggestionSkeleton />;

  const { items, unit, isOutOfArea } = suggestions;
  if (items.length === 0 && !isOutOfArea) {
    return (
      <Banner
        tone="neutral"
        icon="search-outline"
        title="No matches"
        message="Check the spelling, try a store or a corner, or set it on the map."
      />
    );
  }
  return (
    <View testID="suggestions" aria-busy={isPending} style={isPending && styles.pending}>
      {isOutOfArea && <OutOfAreaBanner />}
      {items.map((place, index) => (
        <ListRow
          key={place.placeId}
          icon={placeIcons[place.kind]}
          title={place.name ?? place.streetAddress}
          titleColor={place.inServiceArea ? 'text' : 'textSecondary'}
          subtitle={describePlace(place)}
          trailing={
            place.distanceM !== null && (
              <Text variant="caption" color="textSecondary" isTabular>
                {formatMiles(place.distanceM / 1000)}
              </Text>
            )
          }
          hasDivider={index < items.length - 1}
          onPress={() => !isPending && onSelect(place, unit)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pending: { opacity: 0.6, pointerEvents: 'none' } });
