import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../theme';
import { DatePickerSheet } from './DatePickerSheet';
import { formatPickerValue, getInitialPickerValue, parsePickerValue } from './pickerValue';
import type { DatePickerProps } from './types';

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

function getDateLimits({ minDate, maxDate }: DatePickerProps) {
  return {
    minimumDate: minDate ? parsePickerValue(minDate, 'date') : undefined,
    maximumDate: maxDate ? parsePickerValue(maxDate, 'date') : undefined,
  };
}

// The library's component resets the dialog's selection whenever its callbacks change identity.
function AndroidDatePicker(props: DatePickerProps) {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(date, mode)),
  );
  const cancelSelection = useEffectEvent(() => props.onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    value: parsePickerValue(getInitialPickerValue(props), mode),
    ...getDateLimits(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { colors, scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(() => getInitialPickerValue(props));

  return (
    <DatePickerSheet title={title} onDone={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <DateTimePicker
        {...getDateLimits(props)}
        accentColor={colors.primary}
        accessibilityLabel={title}
        display={mode === 'date' ? 'inline' : 'spinner'}
        mode={mode}
        onValueChange={(_event, date) => setSelectedValue(formatPickerValue(date, mode))}
        themeVariant={scheme}
        value={parsePickerValue(selectedValue, mode)}
      />
    </DatePickerSheet>
  );
}
