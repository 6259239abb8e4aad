import { listJobsOptions, type JobSummary } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ErrorBanner, IconButton, MapNotice, MapScreen, MenuButton, Text } from '@/components';
import { useDevice } from '@/device';
import { AddressList } from '@/features/addresses/components/address-list';
import type { DraftStop } from '@/features/addresses/draft-stop';
import { useAddressBook } from '@/features/addresses/hooks/use-address-book';
import { hasContent, setStop } from '@/features/booking/draft';
import { useDraft, useDraftStore } from '@/features/booking/hooks/use-draft';
import { PaymentPrompts } from '@/features/payments/components/payment-prompt';

import { DraftCard, FirstHaulCard, OpenJobCard } from '../components/home-cards';
import { SearchEntry } from '../components/search-entry';
import { useHomeCamera } from '../hooks/use-home-camera';

const COLLAPSED_ADDRESS_COUNT = 2;

function getStartTime({ scheduledFor, createdAt }: JobSummary): number {
  return Date.parse(scheduledFor ?? createdAt);
}

export function HomeScreen() {
  const { Map } = useDevice();
  const navigation = useNavigation();
  const store = useDraftStore();
  const hasDraft = useDraft(hasContent);
  const { scene, distantAreaName, recenter } = useHomeCamera();
  const { saved, recent, hasNeverBooked } = useAddressBook();
  const jobsQuery = useQuery(listJobsOptions({ query: { filter: 'open' } }));

  const openJobs = [...(jobsQuery.data?.items ?? [])].sort(
    (first, second) => getStartTime(first) - getStartTime(second),
  );
  const addresses = [...saved, ...recent];

  function bookTo(dropoff: DraftStop) {
    store.setState((draft) => setStop(draft, 'dropoff', dropoff));
    navigation.navigate('NewJobWhere');
  }

  return (
    <MapScreen
      topLeft={<MenuButton />}
      topCenter={
        distantAreaName && <MapNotice tone="info" icon="map-outline" label={`We haul in ${distantAreaName}`} />
      }
      topRight={<IconButton icon="locate" label="Center on my location" variant="floating" onPress={recenter} />}
      renderMap={(padding) => <Map {...scene} padding={padding} />}
      expandedContent={
        addresses.length > COLLAPSED_ADDRESS_COUNT && (
          <AddressList entries={addresses.slice(COLLAPSED_ADDRESS_COUNT)} onSelect={bookTo} isContinuation />
        )
      }
    >
      <Text variant="title" role="heading">
        What are we hauling?
      </Text>
      <SearchEntry />
      <PaymentPrompts />
      {!jobsQuery.data && <ErrorBanner error={jobsQuery.error} onRetry={jobsQuery.refetch} />}
      {openJobs.map((job) => (
        <OpenJobCard key={job.id} job={job} />
      ))}
      {hasDraft && <DraftCard />}
      {!hasDraft && hasNeverBooked && openJobs.length === 0 && <FirstHaulCard />}
      {addresses.length > 0 && <AddressList entries={addresses.slice(0, COLLAPSED_ADDRESS_COUNT)} onSelect={bookTo} />}
    </MapScreen>
  );
}
