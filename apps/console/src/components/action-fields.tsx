// The fields of an ActionDialog's form.
import { useController } from 'react-hook-form';

import { SelectField, TextArea, TextField } from './fields';

export function ReasonField({ hint = 'Kept in the audit log.' }: { hint?: string }) {
  const { field, fieldState } = useController({ name: 'reason' });
  return <TextArea label="Reason" hint={hint} error={fieldState.error?.message} {...field} />;
}

export function MoneyField({ name, label, hint }: { name: string; label: string; hint: string }) {
  const { field, fieldState } = useController({ name });
  const error = fieldState.error?.message;
  return <TextField label={label} hint={hint} error={error} inputMode="decimal" placeholder="$0.00" {...field} />;
}

export function ChoiceField({ name, ...props }: { name: string; label: string; optionLabels: Record<string, string> }) {
  const { field } = useController({ name });
  return <SelectField {...props} {...field} />;
}
