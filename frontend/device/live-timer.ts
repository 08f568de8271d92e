import { createURL } from 'expo-linking';
import { LiveTimerModule } from '@/modules/live-timer';
import { noLiveTimer, type LiveTimer } from './timer-ports';

const link = () => createURL('timers');

const nativeLiveTimer: LiveTimer = {
  start: (content) => LiveTimerModule.start({ ...content, link: link() }),
  update: (content) => LiveTimerModule.update({ ...content, link: link() }),
  end: (id) => LiveTimerModule.end(id),
  shownIds: () => LiveTimerModule.shownIds(),
};

/** Chosen at each use, because live activities can be switched off while the app runs. */
export const liveTimer = (): LiveTimer => (LiveTimerModule.isEnabled() ? nativeLiveTimer : noLiveTimer);
