import { Linking } from 'react-native';

import { useShowToast } from '../components/Toast';

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none can. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const showToast = useShowToast();

  return (url, failureMessage = 'We couldn’t open that link.') => {
    Linking.openURL(url).catch(() => showToast(failureMessage, 'error'));
  };
}
