import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../testing/renderWithProviders';
import { Stepper } from './Stepper';

const onChange = jest.fn();

test.each([
  [1, 'More tickets', [[2]]],
  [2, 'Fewer tickets', [[1]]],
  [1, 'Fewer tickets', []],
  [10, 'More tickets', []],
])('at %i, "%s" stays between 1 and 10', async (value, name, expectedCalls) => {
  await renderWithProviders(
    <Stepper label="tickets" value={value} min={1} max={10} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
