import { keptPerServer } from './chosen-server';
import { deviceStore } from './device-store';

/** For the write queue and settings. It holds about 5 MB, so nothing that grows with a household goes here. */
export const smallStore = keptPerServer(deviceStore);
