import { listJobsOptions } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { IconButton, MapNotice, MapScreen, MenuButton, Text, useIsShortScreen } from '@/components';
import { useDevice } from '@/device';
import { AddressList } from '@/features/addresses/components/address-list';
import type { DraftStop } from '@/features/addresses/draft-stop';
import { useAddressBook } from '@/features/addresses/hooks/use-address-book';
import { hasContent, setStop } from '@/features/booking/draft';
import { useDraft, useDraftStore } from '@/features/booking/hooks/use-draft';
import { PaymentPrompts } from '@/features/payments/components/payment-prompt';

import { DraftCard } from '../components/draft-card';
import { FeedbackReminder } from '../components/feedback-reminder';
import { FirstHaulCard } from '../components/first-haul-card';
import { OpenJobs } from '../components/open-jobs';
import { SearchEntry } from '../components/search-entry';
import { useHomeCamera } from '../hooks/use-home-camera';

const COLLAPSED_ADDRESS_COUNT = 2;

export function HomeScreen() {
  const { Map } = useDevice();
  const navigation = useNavigation();
  const store = useDraftStore();
  const hasDraft = useDraft(hasContent);
  const { scene, distantAreaName, recenterMap } = useHomeCamera();
  const { saved, recent, hasNeverBooked } = useAddressBook();
  const jobsQuery = useQuery(listJobsOptions({ query: { filter: 'open' } }));
  const isShort = useIsShortScreen();

  const addresses = [...saved, ...recent];
  // A short screen cannot show a job, the addresses and the map together.
  const collapsedCount = isShort && jobsQuery.data?.items.length ? 0 : COLLAPSED_ADDRESS_COUNT;
  const collapsedAddresses = addresses.slice(0, collapsedCount);
  const expandedAddresses = addresses.slice(collapsedCount);

  function startBookingTo(dropoff: DraftStop) {
    store.setState((draft) => setStop(draft, 'dropoff', dropoff));
    navigation.navigate('NewJobWhere');
  }

  return (
    <MapScreen
      topLeft={<MenuButton />}
      topCenter={
        distantAreaName && <MapNotice tone="info" icon="map-outline" label={`We haul in ${distantAreaName}`} />
      }
      topRight={<IconButton icon="locate" label="Center on my location" variant="floating" onPress={recenterMap} />}
      renderMap={(padding) => <Map {...scene} padding={padding} />}
      expandedContent={
        expandedAddresses.length > 0 && (
          <AddressList entries={expandedAddresses} onSelect={startBookingTo} isContinuation={collapsedCount > 0} />
        )
      }
    >
      <Text variant="title" role="heading">
        What are we hauling?
      </Text>
      <SearchEntry />
      <PaymentPrompts />
      <OpenJobs query={jobsQuery} />
      <FeedbackReminder />
      {hasDraft && <DraftCard />}
      {!hasDraft && hasNeverBooked && jobsQuery.data?.items.length === 0 && <FirstHaulCard />}
      {collapsedAddresses.length > 0 && <AddressList entries={collapsedAddresses} onSelect={startBookingTo} />}
    </MapScreen>
  );
}
