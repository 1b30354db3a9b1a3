import { Linking } from 'react-native';

/** Fills the gaps between a browser and a phone that the app's source must not know about. */
export function adaptBrowser(): void {
  // A phone draws no focus ring inside a text field; TextField highlights its own border.
  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);

  // react-native-web has no openSettings.
  Linking.openSettings = async () => window.alert('On a phone, this opens the app’s settings.');
}
