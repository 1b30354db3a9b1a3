import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker/types';

/** For component tests: type into the field labelled `title`, then press Done. */
export function FakeDatePicker({ title, value = '', onConfirm, onCancel }: DatePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <View>
      <TextInput accessibilityLabel={title} value={selectedValue} onChangeText={setSelectedValue} />
      <Button title="Cancel" onPress={onCancel} />
      <Button title="Done" onPress={() => onConfirm(selectedValue)} />
    </View>
  );
}
