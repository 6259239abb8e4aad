import { listSavedAddressesOptions } from '@longbed/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { AddressFinder } from '../components/address-finder';
import { SavedAddressForm } from '../components/saved-address-form';
import type { DraftStop } from '../draft-stop';

/** Edits the saved address `addressId`, or finds and saves a new one. */
export function SavedAddressScreen({ route }: ScreenProps<'SavedAddress'>) {
  const queryClient = useQueryClient();
  // Read once, so that the form outlives the removal of its address.
  const [address] = useState(() =>
    queryClient
      .getQueryData(listSavedAddressesOptions().queryKey)
      ?.items.find(({ id }) => id === route.params?.addressId),
  );
  const [stop, setStop] = useState<DraftStop | undefined>(address?.stop);

  return stop ? <SavedAddressForm initialStop={stop} address={address} /> : <AddressFinder onSelect={setStop} />;
}
