import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const androidDriver = {
  getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
  confirmDate: (date) => androidDriver.getOptions().onValueChange({}, date),
  cancelSelection: () => androidDriver.getOptions().onDismiss(),
};
const iosDriver = {
  getOptions: () => screen.UNSAFE_getByType(DateTimePicker).props,
  confirmDate: (date) => {
    act(() => iosDriver.getOptions().onValueChange({}, date));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  cancelSelection: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
};
const driver = Platform.select({ android: androidDriver, ios: iosDriver });

const onConfirm = jest.fn();
const onCancel = jest.fn();

async function renderPicker(props = {}) {
  render(
    <NativeDatePicker
      mode="date"
      title="Date"
      onConfirm={onConfirm}
      onCancel={onCancel}
      {...props}
    />,
    { wrapper: ThemeProvider },
  );
  await act(async () => {});
}

test('the value and limits are local calendar days', async () => {
  await renderPicker({ value: '2027-07-02', minDate: '2027-07-01', maxDate: '2027-07-31' });

  expect(driver.getOptions()).toMatchObject({
    value: new Date(2027, 6, 2),
    minimumDate: new Date(2027, 6, 1),
    maximumDate: new Date(2027, 6, 31),
  });
});

test('without a value the picker opens on the nearest permitted day', async () => {
  await renderPicker({ minDate: '2999-01-15' });

  expect(driver.getOptions().value).toEqual(new Date(2999, 0, 15));
});

test('a date is confirmed as its local calendar day', async () => {
  await renderPicker();

  driver.confirmDate(new Date(2027, 6, 2, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-07-02');
});

test('a time is confirmed in the 24-hour format', async () => {
  await renderPicker({ mode: 'time', value: '09:00' });

  driver.confirmDate(new Date(2001, 0, 1, 14, 5));

  expect(onConfirm).toHaveBeenCalledWith('14:05');
});

test('cancelling confirms nothing', async () => {
  await renderPicker();

  driver.cancelSelection();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
