import { formatFullDate } from '@longbed/shared';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldBox, FieldMessage, Icon, Pressable, Stack, Text } from '@/components';
import { useDevice } from '@/device';
import { CONTROL_HEIGHT, spacing } from '@/theme';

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
      <Pressable aria-label={`${label}, ${text}`} onPress={openPicker}>
        <FieldBox isFocused={isOpen} isInvalid={fieldState.invalid} style={styles.box}>
          <Text color={field.value ? 'text' : 'textSecondary'}>{text}</Text>
          <Icon name="calendar-outline" color="textSecondary" />
        </FieldBox>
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

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: CONTROL_HEIGHT, justifyContent: 'space-between', gap: spacing.sm, paddingHorizontal: 14 },
});
