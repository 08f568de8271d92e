/** Reports the page's address, and takes its fragment out of the address bar so that no bookmark holds a code. */
export function watchLinks(onLink: (url: string) => void) {
  onLink(location.href);
  if (location.hash) history.replaceState(history.state, '', location.pathname + location.search);
}
