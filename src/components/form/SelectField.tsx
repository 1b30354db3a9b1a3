import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../Chip';
import { Sheet } from '../Sheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  placeholder?: string;
  hint?: string;
  error?: string;
  onChange: (value: Value) => void;
  onClear?: () => void;
}

/** One choice among short options, made in a sheet. */
export function SelectField<Value>({
  options,
  value,
  placeholder = 'Choose',
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              selected={option.value === value}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Short options, such as years, line up in four columns.
  option: { minWidth: '22.5%' },
});
