import { listSavedAddressesOptions } from '@longbed/api-client';
import { formatStopDetails, joinDetails } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button, EmptyState, ListRow, QueryState, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { AddressSkeleton } from '../components/address-skeleton';
import { getSavedAddressIcon } from '../hooks/use-address-book';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>) {
  const query = useQuery(listSavedAddressesOptions());

  return (
    <Screen
      title="Saved addresses"
      onRefresh={query.refetch}
      footer={
        query.data && <Button label="Add an address" icon="add" onPress={() => navigation.navigate('SavedAddress')} />
      }
    >
      <QueryState query={query} skeleton={<AddressSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title="No saved addresses yet"
              message="Save home, work or your storage unit once, with its floor and unit, and pick it with one tap."
            />
          ) : (
            <View>
              {items.map(({ id, name, stop }, index) => (
                <ListRow
                  key={id}
                  icon={getSavedAddressIcon(name)}
                  title={name}
                  subtitle={joinDetails(stop.label, formatStopDetails(stop))}
                  hasDivider={index < items.length - 1}
                  hasChevron
                  onPress={() => navigation.navigate('SavedAddress', { addressId: id })}
                />
              ))}
            </View>
          )
        }
      </QueryState>
    </Screen>
  );
}
