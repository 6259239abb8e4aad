import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField, Row, Stack } from '@/components';

import { formatCardNumber, formatExpiry, getCardType, keepDigits } from '../card-format';
import type { CardInput, CardOutput } from '../card-schema';
import { PrivacyNote } from './privacy-note';

export function CardFields({ form: { control } }: { form: UseFormReturn<CardInput, unknown, CardOutput> }) {
  const cardType = getCardType(useWatch({ control, name: 'number' }));

  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="number"
        label="Card number"
        icon="card-outline"
        placeholder="1234 5678 9012 3456"
        inputMode="numeric"
        autoComplete="cc-number"
        format={formatCardNumber}
        hint={cardType.niceType}
      />
      <Row gap="md" align="flex-start">
        <FormField
          control={control}
          name="expiry"
          label="Expires"
          placeholder="MM/YY"
          inputMode="numeric"
          autoComplete="cc-exp"
          format={formatExpiry}
          style={styles.column}
        />
        <FormField
          control={control}
          name="cvc"
          label="Security code"
          placeholder={`${cardType.code.size} digits`}
          inputMode="numeric"
          autoComplete="cc-csc"
          format={(text) => keepDigits(text).slice(0, cardType.code.size)}
          style={styles.column}
        />
      </Row>
      <FormField
        control={control}
        name="postalCode"
        label="Billing ZIP code"
        inputMode="numeric"
        autoComplete="postal-code"
        format={(text) => keepDigits(text).slice(0, 5)}
      />
      <PrivacyNote subject="card" />
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
