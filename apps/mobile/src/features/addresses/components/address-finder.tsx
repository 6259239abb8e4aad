import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Screen } from '@/components';

import type { DraftStop, PinOrigin } from '../draft-stop';
import { useAddressBook } from '../hooks/use-address-book';
import { useAddressChoice } from '../hooks/use-address-choice';
import { useAddressSearch } from '../hooks/use-address-search';
import { useUserPosition } from '../hooks/use-user-position';
import { AddressAttribution } from './address-attribution';
import { AddressField } from './address-field';
import { AddressList } from './address-list';
import { AddressSourceChips } from './address-source-chips';
import { OutOfAreaBanner } from './out-of-area-banner';
import { PinPicker } from './pin-picker';
import { SuggestionList } from './suggestion-list';

type AddressFinderProps = {
  onSelect: (stop: DraftStop) => void;
  /** Handles Back. Without it, Back leaves the route. */
  onCancel?: () => void;
};

/** A full screen that finds one address: by search, by pin, by GPS or among the recent ones. */
export function AddressFinder({ onSelect, onCancel }: AddressFinderProps) {
  const [text, setText] = useState('');
  const [pin, setPin] = useState<{ origin?: PinOrigin }>();
  const { recent } = useAddressBook();
  const search = useAddressSearch(text, useUserPosition().position);
  const choice = useAddressChoice({ onStop: onSelect, onPinNeeded: (origin) => setPin({ origin }) });
  usePreventRemove(Boolean(pin ?? onCancel), () => (pin ? setPin(undefined) : onCancel?.()));

  function changeText(newText: string) {
    choice.resetChoice();
    setText(newText);
  }

  if (pin) {
    return <PinPicker title="Set the address" kind="pickup" origin={pin.origin} onConfirm={onSelect} />;
  }
  return (
    <Screen title="Find the address">
      <AddressField
        label="Address"
        icon="search-outline"
        placeholder="Address, store or corner"
        autoFocus
        value={text}
        onChangeText={changeText}
        onClear={() => changeText('')}
      />
      <AddressSourceChips choice={choice} onSetOnMap={() => setPin({})} />
      {choice.isOutOfArea ? (
        <OutOfAreaBanner />
      ) : text.trim() ? (
        <SuggestionList search={search} onSelect={choice.choosePlace} />
      ) : (
        <AddressList entries={recent} onSelect={onSelect} />
      )}
      <AddressAttribution />
    </Screen>
  );
}
