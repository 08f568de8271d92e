import { unlockSound } from './timer-sound.web';
import type { AlertPermission, Notifier } from './timer-ports';

const doNothing = async () => {};

/** A page cannot schedule a notification. It rings by itself, so all it needs is leave to make a sound. */
export const notifier: Notifier = { schedule: async () => unlockSound(), cancel: doNothing };

export const alertPermission: AlertPermission = {
  check: async () => 'page-only',
  request: doNothing,
  openSettings: doNothing,
};
