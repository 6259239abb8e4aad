import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dismissOverlays } from '@/components';
import { renderWithProviders } from '@/testing/render';

import { DatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

async function renderPicker() {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();
  await renderWithProviders(
    <DatePicker
      title="Date of birth"
      initialDate="1990-01-31"
      maxDate="2006-01-10"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );
  return {
    onConfirm,
    onCancel,
    pickerProps: (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0],
  };
}

it('opens on local midnight of the initial date', async () => {
  const { pickerProps } = await renderPicker();

  expect(pickerProps.value).toEqual(new Date(1990, 0, 31));
});

it('allows the whole of the last day', async () => {
  const { pickerProps } = await renderPicker();

  expect(pickerProps.maximumDate).toEqual(new Date(2006, 0, 10, 23, 59, 59, 999));
});

it('confirms the local date of a late evening', async () => {
  const { onConfirm, pickerProps } = await renderPicker();

  act(() => pickerProps.onValueChange({}, new Date(1988, 5, 15, 23, 30)));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('1988-06-15');
});

it('is cancelled by dismissOverlays, so that it cannot cover an offer', async () => {
  const { onCancel } = await renderPicker();

  act(() => dismissOverlays());

  expect(onCancel).toHaveBeenCalledTimes(1);
});
