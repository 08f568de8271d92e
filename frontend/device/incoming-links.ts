import { addEventListener, getLinkingURL } from 'expo-linking';

/** Reports the link that started the app, and each that arrives later. */
export function watchLinks(onLink: (url: string) => void) {
  const first = getLinkingURL();
  if (first) onLink(first);
  addEventListener('url', ({ url }) => onLink(url));
}
