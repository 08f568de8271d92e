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

/** The browser's Back arrives as a reset, after the history has moved. Left so, each further try would skip a page. */
export function undoRefusedBack(action: { type: string }) {
  if (action.type === 'RESET') history.forward();
}
