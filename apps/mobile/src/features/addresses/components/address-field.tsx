import { Field, type FieldProps } from '@/components';

import { MAX_SEARCH_LENGTH } from '../hooks/use-address-search';

export function AddressField(fieldProps: FieldProps) {
  return (
    <Field
      isLabelHidden
      autoCorrect={false}
      autoComplete="street-address"
      autoCapitalize="words"
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      {...fieldProps}
    />
  );
}
