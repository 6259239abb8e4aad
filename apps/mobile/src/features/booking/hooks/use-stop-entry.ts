import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { isSameStop, type DraftStop, type PinOrigin, type StopKind } from '@/features/addresses/draft-stop';
import { useAddressBook } from '@/features/addresses/hooks/use-address-book';
import { useAddressChoice } from '@/features/addresses/hooks/use-address-choice';
import { useAddressSearch } from '@/features/addresses/hooks/use-address-search';
import { useUserPosition } from '@/features/addresses/hooks/use-user-position';

import { findMissingStop, setSearchText, setStop, swapStops } from '../draft';
import { useDraft, useDraftStore } from './use-draft';

/** The state and the actions of the two address fields. */
export function useStopEntry() {
  const navigation = useNavigation();
  const store = useDraftStore();
  const addressBook = useAddressBook();
  const { position } = useUserPosition();
  const [activeKind, setActiveKind] = useState(() => findMissingStop(store.getState()));
  const kind = activeKind ?? 'pickup';
  const text = useDraft(({ searchTexts }) => (activeKind ? searchTexts[activeKind].trim() : ''));
  const otherStop = useDraft((draft) => (kind === 'pickup' ? draft.dropoff : draft.pickup));
  const search = useAddressSearch(text, position ?? otherStop);
  const choice = useAddressChoice({ onStop: chooseStop, onPinNeeded: openPinScreen });

  // The keyboard closes while another screen is on top, and reopens at the stop that is still missing.
  useFocusEffect(
    useCallback(() => {
      setActiveKind(findMissingStop(store.getState()));
      return () => setActiveKind(null);
    }, [store]),
  );

  function chooseStop(stop: DraftStop) {
    store.setState((draft) => setStop(draft, kind, stop));
    setActiveKind(findMissingStop(store.getState()));
  }

  /** Two known addresses already have their details, so the next step opens at once. */
  function chooseKnownStop(stop: DraftStop) {
    const isPairCompleted = findMissingStop(store.getState()) !== null && otherStop !== null;
    choice.resetChoice();
    chooseStop(stop);
    const isOtherKnown = [...addressBook.saved, ...addressBook.recent].some(
      (entry) => entry.stop.label === otherStop?.label,
    );
    if (isPairCompleted && isOtherKnown && !isSameStop(stop, otherStop)) navigation.navigate('NewJobWhat');
  }

  function openPinScreen(origin?: PinOrigin) {
    store.setState({ pinOrigin: origin ?? null });
    navigation.navigate('PinDrop', { stop: kind });
  }

  function chooseOnMap() {
    const stop = store.getState()[kind];
    choice.resetChoice();
    openPinScreen(stop ? { stop, source: 'chosen' } : undefined);
  }

  function changeText(changedKind: StopKind, newText: string) {
    choice.resetChoice();
    setActiveKind(changedKind);
    store.setState((draft) => setSearchText(draft, changedKind, newText));
  }

  function focusField(focusedKind: StopKind) {
    if (focusedKind !== activeKind) choice.resetChoice();
    setActiveKind(focusedKind);
  }

  /** The keyboard's Search key takes a suggestion only when it is the sole one. */
  function submitSearch() {
    const [place, ...otherPlaces] = search.suggestions?.items ?? [];
    if (store.getState()[kind]) setActiveKind(findMissingStop(store.getState()));
    else if (place && otherPlaces.length === 0 && !search.isPending) {
      choice.choosePlace(place, search.suggestions?.unit ?? null);
    }
  }

  function swapFields() {
    choice.resetChoice();
    store.setState(swapStops);
    setActiveKind(findMissingStop(store.getState()));
  }

  return {
    addressBook,
    search,
    choice,
    hasText: text !== '',
    chooseKnownStop,
    chooseOnMap,
    fieldProps: {
      activeKind,
      onFocus: focusField,
      onChangeText: changeText,
      onSubmit: submitSearch,
      onSwap: swapFields,
    },
  };
}
