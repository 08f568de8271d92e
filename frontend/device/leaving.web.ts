import { useEffect } from 'react';

/** While active, the browser asks before its tab is closed or reloaded. */
export function useClosingWarning(active: boolean) {
  useEffect(() => {
    if (!active) return;
    const listening = new AbortController();
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listening.signal });
    return () => listening.abort();
  }, [active]);
}
