import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHookAsync } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { ThemeProvider, useTheme } from './ThemeContext';

const renderTheme = () => renderHookAsync(useTheme, { wrapper: ThemeProvider });

test('a chosen theme survives a restart', async () => {
  const firstLaunch = await renderTheme();
  await act(async () => firstLaunch.result.current.setPreference('dark'));

  const secondLaunch = await renderTheme();

  expect(secondLaunch.result.current.scheme).toBe('dark');
});

test("a chosen theme also applies to the system's dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { result } = await renderTheme();

  await act(async () => result.current.setPreference('dark'));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a corrupt stored preference falls back to the system theme', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.setItem('themePreference', '{');

  const { result } = await renderTheme();

  expect(result.current).toMatchObject({ preference: 'system', isPreferenceLoaded: true });
});
