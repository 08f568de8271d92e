import { noLiveTimer, type LiveTimer } from './timer-ports';

export const liveTimer = (): LiveTimer => noLiveTimer;
