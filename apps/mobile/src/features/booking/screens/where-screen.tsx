import { isRetryableError } from '@/api/errors';
import { Banner, Button, Chip, ItemCard } from '@/components';
import { AddressAttribution } from '@/features/addresses/components/address-attribution';
import { AddressList } from '@/features/addresses/components/address-list';
import { AddressSourceChips } from '@/features/addresses/components/address-source-chips';
import { OutOfAreaBanner } from '@/features/addresses/components/out-of-area-banner';
import { SuggestionList } from '@/features/addresses/components/suggestion-list';
import { isSameStop } from '@/features/addresses/draft-stop';
import type { ScreenProps } from '@/navigation/routes';

import { RouteSummary } from '../components/route-summary';
import { StepScreen } from '../components/step-screen';
import { StopFields } from '../components/stop-fields';
import { useDraft } from '../hooks/use-draft';
import { useStopEntry } from '../hooks/use-stop-entry';
import { useTierPrices } from '../hooks/use-tier-prices';

type StopEntry = ReturnType<typeof useStopEntry>;

export function WhereScreen({ navigation }: ScreenProps<'NewJobWhere'>) {
  const entry = useStopEntry();
  const pickup = useDraft((draft) => draft.pickup);
  const dropoff = useDraft((draft) => draft.dropoff);
  const { error: routeError } = useTierPrices();

  const stops = pickup && dropoff && { pickup, dropoff };
  const isSameAddress = stops !== null && isSameStop(stops.pickup, stops.dropoff);
  const isOutOfArea = entry.choice.isOutOfArea || Boolean(entry.hasText && entry.search.suggestions?.isOutOfArea);
  const isRouteRefused = routeError !== null && !isRetryableError(routeError);
  const canContinue = stops !== null && !isSameAddress && !isOutOfArea && !isRouteRefused;

  return (
    <StepScreen
      step="Where"
      title="Pickup and drop-off"
      footer={
        // While the user searches, the space above the keyboard goes to the suggestions.
        (stops || isOutOfArea) && (
          <Button label="Continue" disabled={!canContinue} onPress={() => navigation.navigate('NewJobWhat')} />
        )
      }
    >
      <StopFields {...entry.fieldProps} />
      {isSameAddress && (
        <Banner
          tone="warning"
          message="The pickup and the drop-off are the same. Change one’s address, unit or floor."
        />
      )}
      {stops && !entry.fieldProps.activeKind ? <RouteSummary {...stops} /> : <AddressOptions entry={entry} />}
    </StepScreen>
  );
}

function AddressOptions({ entry }: { entry: StopEntry }) {
  return (
    <>
      <AddressSourceChips choice={entry.choice} onSetOnMap={entry.chooseOnMap}>
        {entry.hasText &&
          entry.addressBook.saved.map(({ key, icon, title, stop }) => (
            <Chip key={key} icon={icon} label={title} onPress={() => entry.chooseKnownStop(stop)} />
          ))}
      </AddressSourceChips>
      <AddressResults entry={entry} />
      <AddressAttribution />
    </>
  );
}

function AddressResults({ entry: { addressBook, search, choice, hasText, chooseKnownStop } }: { entry: StopEntry }) {
  const knownEntries = [...addressBook.saved, ...addressBook.recent];

  if (choice.isOutOfArea) return <OutOfAreaBanner />;
  if (hasText) return <SuggestionList search={search} onSelect={choice.choosePlace} />;
  if (knownEntries.length > 0) return <AddressList entries={knownEntries} onSelect={chooseKnownStop} />;
  return (
    <ItemCard
      sizeTier="empty"
      title="From any door or store"
      subtitle="Type or paste an address, a store’s name or a corner."
    />
  );
}
