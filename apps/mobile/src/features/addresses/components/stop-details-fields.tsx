import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldMessage, FormField, Row, Stack, SwitchRow } from '@/components';

import type { StopDetailsValues } from '../stop-details-form';

/** The fields of `stopDetailsSchema`. It needs a `FormProvider` above it. */
export function StopDetailsFields() {
  const { control } = useFormContext<StopDetailsValues>();
  const { field: elevator } = useController({ control, name: 'hasElevator' });

  return (
    <>
      <Stack gap="sm">
        <Row gap="md" align="flex-start">
          <FormField
            control={control}
            name="unit"
            label="Apt or suite"
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.column}
          />
          <FormField control={control} name="floor" label="Floor" inputMode="numeric" style={styles.column} />
        </Row>
        <FieldMessage hint="Floor 1 is the ground floor, and 0 is the basement." />
      </Stack>
      <SwitchRow label="There’s an elevator" value={elevator.value} onValueChange={elevator.onChange} />
      <FormField
        control={control}
        name="contactName"
        label="Contact name"
        icon="person-outline"
        placeholder="The seller or recipient"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="contactPhone"
        label="Contact phone"
        icon="call-outline"
        inputMode="tel"
        hint="Only your driver sees this, and only during the haul."
      />
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
