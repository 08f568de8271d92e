import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Reports the link that started the app, and each that arrives later. */
export function watchLinks(onLink: (url: string) => void) {
  function take(url: string | null) {
    if (!url) return;
    // The system would hand it over again when the app restarts for another server.
    clearInitialURL();
    onLink(url);
  }
  take(getLinkingURL());
  addEventListener('url', ({ url }) => take(url));
}
