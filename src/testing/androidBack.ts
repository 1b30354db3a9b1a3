import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

const listeners = new Set<BackListener>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener as BackListener);
    return { remove: () => listeners.delete(listener as BackListener) };
  });
});

/** Calls the listeners as Android does: the newest first, until one returns true. */
export async function pressAndroidBack(): Promise<void> {
  await act(async () => [...listeners].reverse().some((listener) => listener()));
}
