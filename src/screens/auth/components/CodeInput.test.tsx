import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { CodeInput } from './CodeInput';

test.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123456', '12345', '12345'],
  ['a code pasted with separators', '', ' 123-456\n', '123456'],
  ['a code pasted after typed digits', '12', '12654 321', '654321'],
  ['a digit typed after a refused code', '123456', '1234569', '9'],
])('%s is read correctly', async (_, value, text, expectedCode) => {
  const onChange = jest.fn();
  await renderWithProviders(<CodeInput value={value} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});
