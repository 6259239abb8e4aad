import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components';

import type { AddressChoice } from '../hooks/use-address-choice';

type AddressSourceChipsProps = { choice: AddressChoice; onSetOnMap: () => void; children?: ReactNode };

export function AddressSourceChips({ choice, onSetOnMap, children }: AddressSourceChipsProps) {
  return (
    <ChipRow>
      <Chip icon="pin-outline" label="Set on map" onPress={onSetOnMap} />
      <Chip
        icon="navigate-outline"
        label={choice.isLocating ? 'Finding you…' : 'My location'}
        disabled={choice.isLocating}
        onPress={choice.chooseUserLocation}
      />
      {children}
    </ChipRow>
  );
}
