import { format, parse } from 'date-fns';

import type { DatePickerMode, DatePickerProps } from './types';

const VALUE_FORMATS: Record<DatePickerMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a daylight-saving change, so that every time of day exists on it.
const TIME_REFERENCE_DATE = new Date(2001, 0, 1);

/** Parses in the device's time zone, in which the native pickers display a Date. */
export function parsePickerValue(value: string, mode: DatePickerMode): Date {
  return parse(value, VALUE_FORMATS[mode], TIME_REFERENCE_DATE);
}

export function formatPickerValue(date: Date, mode: DatePickerMode): string {
  return format(date, VALUE_FORMATS[mode]);
}

export function getInitialPickerValue({ mode, value, minDate, maxDate }: DatePickerProps): string {
  const initialValue = value || formatPickerValue(new Date(), mode);
  if (mode === 'time') {
    return initialValue;
  }
  if (minDate && initialValue < minDate) {
    return minDate;
  }
  return maxDate && initialValue > maxDate ? maxDate : initialValue;
}
