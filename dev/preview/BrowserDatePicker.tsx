import { useState } from 'react';

import { DatePickerSheet } from '../../src/services/datePicker/DatePickerSheet';
import { getInitialPickerValue } from '../../src/services/datePicker/pickerValue';
import type { DatePickerProps } from '../../src/services/datePicker/types';
import { fontFamilies, radii, sizes, spacing, useTheme } from '../../src/theme';

export function BrowserDatePicker(props: DatePickerProps) {
  const { mode, title, minDate, maxDate, onConfirm, onCancel } = props;
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState({
    value: getInitialPickerValue(props),
    isValid: true,
  });

  return (
    <DatePickerSheet
      title={title}
      isDoneDisabled={!selection.isValid}
      onDone={() => onConfirm(selection.value)}
      onCancel={onCancel}
    >
      <input
        required
        aria-label={title}
        type={mode}
        min={minDate}
        max={maxDate}
        value={selection.value}
        onChange={({ target }) =>
          setSelection({ value: target.value, isValid: target.validity.valid })
        }
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: sizes.control,
          paddingInline: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
          font: `16px ${fontFamilies.regular}`,
        }}
      />
    </DatePickerSheet>
  );
}
