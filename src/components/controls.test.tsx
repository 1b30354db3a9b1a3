import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { Button } from './Button';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';

test('a loading button ignores a second press', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Pay" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a segmented control reports the pressed option', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'past', label: 'Past' },
  ];
  await renderWithProviders(
    <SegmentedControl label="Period" options={options} value="upcoming" onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Past', checked: false }));

  expect(onChange).toHaveBeenCalledWith('past');
});

test('a text field announces its error', async () => {
  await renderWithProviders(<TextField label="Email" error="Enter your email address" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your email address');
});

test('a text field counts an emoji as one character', async () => {
  await renderWithProviders(<TextField label="Review" value="Fun 🦕" characterLimit={2000} />);

  expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
});
