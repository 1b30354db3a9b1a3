import { Appearance, Dimensions, Linking } from 'react-native';

/** Fills the gaps between a browser and a phone that the app's source must not know about. */
export function adaptBrowser(): void {
  const style = document.createElement('style');
  style.textContent = [
    // A phone draws no focus ring inside a text field; TextField highlights its own border.
    'input:focus, textarea:focus { outline: none; }',
    // A phone's multiline input starts at one line and grows with its text.
    'textarea { field-sizing: content; }',
    // react-native-web ignores thumbColor on a switch that is on.
    'div:has(+ input[role="switch"]) { background-color: white !important; }',
  ].join('\n');
  document.head.append(style);

  // react-native-web always reports a fontScale of 1. This listener runs before those of the app.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = window.puddlehopFontScale ?? 1;
  });

  // react-native-web has neither of these.
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
  };
  Linking.openSettings = async () => window.alert('On a phone, this opens the app’s settings.');
}
