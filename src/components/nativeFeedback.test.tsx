import { screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderWithProviders } from '../testing/renderWithProviders';
import { Button } from './Button';
import { Field } from './Field';
import { Notice } from './Notice';

const isIos = Platform.OS === 'ios';

test("a press plays the platform's own haptic", async () => {
  await renderWithProviders(<Button label="Save" onPress={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(isIos ? Haptics.selectionAsync : Haptics.performAndroidHapticsAsync).toHaveBeenCalled();
});

test("a field's error is a live region for TalkBack", async () => {
  await renderWithProviders(<Field error="Enter a name" />);

  expect(screen.getByText('Enter a name')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test.each([
  ['field', <Field key="field" error="Enter a name" />],
  ['notice', <Notice key="notice" tone="error" message="Enter a name" />],
])("a %s's error is announced on iOS only", async (_name, element) => {
  await renderWithProviders(element);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual(
    isIos ? [['Enter a name', { queue: true }]] : [],
  );
});
