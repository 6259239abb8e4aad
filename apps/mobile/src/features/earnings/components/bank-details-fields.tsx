import { useFormContext } from 'react-hook-form';

import { FormField, Stack } from '@/components';
import { keepDigits } from '@/features/payments/card-format';
import { PrivacyNote } from '@/features/payments/components/privacy-note';

import type { BankDetails } from '../bank-details-schema';

/** Needs a `FormProvider` whose form has the fields of `bankDetailsSchema`. */
export function BankDetailsFields() {
  const { control } = useFormContext<BankDetails>();

  return (
    <Stack gap="lg">
      <FormField
        control={control}
        name="accountHolderName"
        label="Name on the account"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="routingNumber"
        label="Routing number"
        hint="The 9 digits at the bottom left of a check"
        inputMode="numeric"
        autoComplete="off"
        format={keepDigits}
      />
      <FormField
        control={control}
        name="accountNumber"
        label="Account number"
        inputMode="numeric"
        autoComplete="off"
        format={keepDigits}
      />
      <PrivacyNote subject="account" />
    </Stack>
  );
}
