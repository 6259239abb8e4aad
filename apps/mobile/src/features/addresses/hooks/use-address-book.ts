import { listRecentAddressesOptions, listSavedAddressesOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import type { IconName } from '@/components';

import type { DraftStop } from '../draft-stop';

export type AddressEntry = { key: string; icon: IconName; title: string; subtitle: string | null; stop: DraftStop };

export function getSavedAddressIcon(name: string): IconName {
  if (/^home$/i.test(name)) return 'home-outline';
  return /^(work|office)$/i.test(name) ? 'briefcase-outline' : 'bookmark-outline';
}

type AddressBook = { saved: AddressEntry[]; recent: AddressEntry[]; hasNeverBooked: boolean };

/** The user's saved addresses, and the recent ones that are not saved. Both are empty until they load. */
export function useAddressBook(): AddressBook {
  const savedAddresses = useQuery(listSavedAddressesOptions()).data?.items ?? [];
  const recentStops = useQuery(listRecentAddressesOptions()).data?.items;

  return {
    saved: savedAddresses.map(({ id, name, stop }) => ({
      key: id,
      icon: getSavedAddressIcon(name),
      title: name,
      subtitle: stop.label,
      stop,
    })),
    hasNeverBooked: recentStops?.length === 0,
    recent: (recentStops ?? [])
      .filter(({ label }) => !savedAddresses.some(({ stop }) => stop.label === label))
      .map((stop) => ({ key: stop.label, icon: 'time-outline', title: stop.label, subtitle: stop.neighborhood, stop })),
  };
}
