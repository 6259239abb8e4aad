import { formatFullDate } from '@longbed/shared';
import dayjs, { type ManipulateType } from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getServerNow } from '@/api/server-clock';
import { FieldMessage, Icon, Pressable, Stack, Text } from '@/components';
import { useDevice } from '@/device';
import { CONTROL_HEIGHT, createStyles, radius, spacing } from '@/theme';

/** Returns today plus `amount` of `unit`, as YYYY-MM-DD. */
export function getRelativeDate(amount: number, unit: ManipulateType): string {
  return dayjs(getServerNow()).add(amount, unit).format('YYYY-MM-DD');
}

type DateFieldProps = {
  /** A YYYY-MM-DD field of the enclosing form. */
  name: string;
  label: string;
  hint?: string;
  minDate: string;
  maxDate: string;
  /** Where the picker opens while the field is empty. */
  suggestedDate: string;
};

export function DateField({ name, label, hint, minDate, maxDate, suggestedDate }: DateFieldProps) {
  const styles = useStyles();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const text = field.value ? formatFullDate(field.value) : 'Choose a date';

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: string) {
    setIsOpen(false);
    field.onChange(date);
    field.onBlur();
  }

  return (
    <Stack style={styles.field}>
      <Text variant="label">{label}</Text>
      <Pressable
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[styles.box, fieldState.invalid && styles.invalid]}
      >
        <Text color={field.value ? 'text' : 'textSecondary'}>{text}</Text>
        <Icon name="calendar-outline" color="textSecondary" />
      </Pressable>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={field.value >= minDate ? field.value : suggestedDate}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
}));
