import type { Place } from '@longbed/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/components';

import { createPinOrigin, createStop, type DraftStop, type PinOrigin } from '../draft-stop';
import { getReverseLookupOptions } from '../reverse-lookup';
import { useUserPosition } from './use-user-position';

/** A less accurate fix may be at a neighbor's door, so the user confirms it with a pin. */
const MAX_ADDRESS_ACCURACY_M = 25;

type AddressChoiceHandlers = { onStop: (stop: DraftStop) => void; onPinNeeded: (origin: PinOrigin) => void };

/** Turns a suggestion or the user's location into a stop, a request for a pin, or a refusal. */
export function useAddressChoice({ onStop, onPinNeeded }: AddressChoiceHandlers) {
  const queryClient = useQueryClient();
  const { locateUser } = useUserPosition();
  const [isOutOfArea, setIsOutOfArea] = useState(false);

  function choosePlace(place: Place, unit: string | null, isExact = !place.isApproximate) {
    setIsOutOfArea(!place.inServiceArea);
    if (!place.inServiceArea) return;
    if (isExact) onStop(createStop(place, { unit }));
    else onPinNeeded(createPinOrigin(place, unit));
  }

  const locationLookup = useMutation({
    mutationFn: async () => {
      const fix = await locateUser();
      return fix && { fix, place: await queryClient.fetchQuery(getReverseLookupOptions(fix)) };
    },
    onError: showErrorToast,
  });

  function chooseUserLocation() {
    locationLookup.mutate(undefined, {
      onSuccess: (result) => {
        if (!result) return;
        const isAccurate = (result.fix.accuracyMeters ?? Infinity) <= MAX_ADDRESS_ACCURACY_M;
        choosePlace(result.place, null, isAccurate && result.place.kind === 'address');
      },
    });
  }

  return {
    isOutOfArea,
    isLocating: locationLookup.isPending,
    choosePlace,
    chooseUserLocation,
    /** Clears the refusal, and abandons a location lookup that is under way. */
    resetChoice: () => {
      setIsOutOfArea(false);
      locationLookup.reset();
    },
  };
}

export type AddressChoice = ReturnType<typeof useAddressChoice>;
