import * as Linking from 'expo-linking';

/** Reports the URL that launched the app, and then each later one. Returns the unsubscribe function. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  function reportUrl(url: string | null) {
    if (url) {
      // Otherwise the next subscriber, after the error boundary's retry, would open it again.
      Linking.clearInitialURL();
      listener(url);
    }
  }

  const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
  reportUrl(Linking.getLinkingURL());
  return () => subscription.remove();
}
