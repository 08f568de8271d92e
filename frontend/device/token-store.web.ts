import { smallStore } from './small-store';

const KEY = 'session-token';

export const tokenStore = {
  read: () => smallStore.get(KEY),
  write: (token: string) => smallStore.set(KEY, token),
  clear: () => smallStore.remove(KEY),
};
