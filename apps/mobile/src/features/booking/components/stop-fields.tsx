import { useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton, Row, Stack, StopConnector, StopMarker } from '@/components';
import { AddressField } from '@/features/addresses/components/address-field';
import { stopKindLabels, type StopKind } from '@/features/addresses/draft-stop';
import { CONTROL_HEIGHT, spacing } from '@/theme';

import { useDraft } from '../hooks/use-draft';

const MARKER_RADIUS = 6;

type StopFieldsProps = {
  /** The field that has the keyboard. */
  activeKind: StopKind | null;
  onFocus: (kind: StopKind) => void;
  onChangeText: (kind: StopKind, text: string) => void;
  onSubmit: () => void;
  onSwap: () => void;
};

function StopField({ kind, activeKind, onFocus, onChangeText, onSubmit }: StopFieldsProps & { kind: StopKind }) {
  const inputRef = useRef<TextInput>(null);
  const text = useDraft((draft) => draft[kind]?.label ?? draft.searchTexts[kind]);
  const isChosen = useDraft((draft) => draft[kind] !== null);
  const isActive = kind === activeKind;

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
    else if (activeKind === null) inputRef.current?.blur();
  }, [isActive, activeKind]);

  return (
    <AddressField
      ref={inputRef}
      label={`${stopKindLabels[kind]} address`}
      placeholder={`${stopKindLabels[kind]} address`}
      value={text}
      error={text && !isChosen && !isActive ? 'Choose an address from the list.' : undefined}
      submitBehavior="submit"
      onFocus={() => onFocus(kind)}
      onChangeText={(newText) => onChangeText(kind, newText)}
      onSubmitEditing={onSubmit}
      onClear={isActive ? () => onChangeText(kind, '') : undefined}
    />
  );
}

export function StopFields(props: StopFieldsProps) {
  return (
    <Row align="stretch">
      <View style={styles.rail}>
        <StopMarker kind="pickup" />
        <StopConnector />
        <StopMarker kind="dropoff" />
      </View>
      <Stack gap="sm" isFlexible>
        <StopField kind="pickup" {...props} />
        <StopField kind="dropoff" {...props} />
      </Stack>
      <IconButton
        icon="swap-vertical"
        label="Swap pickup and drop-off"
        variant="plain"
        color="textSecondary"
        onPress={props.onSwap}
        style={styles.swap}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: {
    height: 2 * CONTROL_HEIGHT + spacing.sm,
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: spacing.md,
    paddingVertical: CONTROL_HEIGHT / 2 - MARKER_RADIUS,
  },
  swap: { alignSelf: 'center', marginRight: -spacing.md },
});
