import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { DatePickerMode } from '../../services/datePicker/types';
import { formatDate, formatTimeOfDay } from '../../utils/dates';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  mode?: DatePickerMode;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string | null;
  minDate?: string;
  maxDate?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onChange: (value: string) => void;
  onClear?: () => void;
}

const modes = {
  date: {
    icon: 'calendar-blank-outline',
    placeholder: 'Choose a date',
    formatValue: (value: string) => formatDate(value, 'MMM d, yyyy'),
  },
  time: { icon: 'clock-outline', placeholder: 'Choose a time', formatValue: formatTimeOfDay },
} as const;

export function DateField({
  mode = 'date',
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholder, formatValue } = modes[mode];

  function confirmValue(selectedValue: string) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        icon={icon}
        placeholder={placeholder}
        text={value ? formatValue(value) : undefined}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={value || undefined}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
