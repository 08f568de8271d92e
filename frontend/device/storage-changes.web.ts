/** Calls the listener with each key that another tab writes or removes. Returns a function that stops listening. */
export function onAnyStoredElsewhere(listener: (key: string) => void) {
  const onStorage = ({ key }: StorageEvent) => key !== null && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

export const onStoredElsewhere = (key: string, listener: () => void) =>
  onAnyStoredElsewhere((changed) => changed === key && listener());
