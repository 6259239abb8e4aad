import { StyleSheet, View } from 'react-native';

import { Divider, ListRow } from '@/components';

import type { DraftStop } from '../draft-stop';
import type { AddressEntry } from '../hooks/use-address-book';

type AddressListProps = {
  entries: AddressEntry[];
  onSelect: (stop: DraftStop) => void;
  /** Joins the list to the one that ends the collapsed part of a map sheet. */
  isContinuation?: boolean;
};

export function AddressList({ entries, onSelect, isContinuation = false }: AddressListProps) {
  return (
    <View style={isContinuation && styles.continuation}>
      {isContinuation && <Divider />}
      {entries.map(({ key, stop, ...row }, index) => (
        <ListRow key={key} {...row} hasDivider={index < entries.length - 1} onPress={() => onSelect(stop)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ continuation: { marginTop: -14 } });
