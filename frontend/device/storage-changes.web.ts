/** Calls the listener when another tab writes the key. Returns a function that stops listening. */
export function onStoredElsewhere(key: string, listener: () => void) {
  const onStorage = (event: StorageEvent) => event.key === key && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
