import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button, ModalSheet, useModalCloseHandler } from '@/components';
import type { DatePickerProps } from '@/device';

// The picker works in the device's timezone, and dayjs parses a plain date as local midnight.
function parseDate(date: string): Date {
  return dayjs(date).toDate();
}

function formatDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

function getDateLimits({ minDate, maxDate }: DatePickerProps) {
  return {
    minimumDate: minDate ? parseDate(minDate) : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

function IosDatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(() => parseDate(props.initialDate));
  return (
    <ModalSheet isVisible title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        display="spinner"
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
        {...getDateLimits(props)}
      />
      <Button label="Done" onPress={() => props.onConfirm(formatDate(date))} />
    </ModalSheet>
  );
}

/** Opens the dialog once. The library's component reopens it whenever a callback prop changes. */
function AndroidDatePicker(props: DatePickerProps) {
  useModalCloseHandler(props.onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDate(props.initialDate),
      onValueChange: (_event, date) => props.onConfirm(formatDate(date)),
      onDismiss: props.onCancel,
      ...getDateLimits(props),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
