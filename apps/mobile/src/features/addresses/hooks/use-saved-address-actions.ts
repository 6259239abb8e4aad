import { deleteSavedAddress, saveAddress, type SavedAddressResponse } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { invalidateOperations } from '@/api/query-client';
import { useDevice } from '@/device';

import { toStopRequest, type DraftStop } from '../draft-stop';

/** Saves or removes `address`, or a new address without one. A retry reuses the id, so it stores no second copy. */
export function useSavedAddressActions(address?: SavedAddressResponse) {
  const { createUuid } = useDevice();
  const [path] = useState(() => ({ address_id: address?.id ?? createUuid() }));
  const onSuccess = () => invalidateOperations('listSavedAddresses');

  return {
    saveMutation: useMutation({
      mutationFn: ({ name, stop }: { name: string; stop: DraftStop }) =>
        saveAddress({ path, body: { name, stop: toStopRequest(stop) } }),
      onSuccess,
    }),
    removeMutation: useMutation({ mutationFn: () => deleteSavedAddress({ path }), onSuccess }),
  };
}
