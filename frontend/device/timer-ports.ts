/** The alert that the system plays when a timer ends, even with the app closed. */
export interface Notifier {
  /** Replaces any alert with the same id. `at` is in milliseconds since 1970. */
  schedule(id: string, at: number, label: string): Promise<void>;
  /** Also clears the alert if it has already been shown. */
  cancel(id: string): Promise<void>;
}

/** `inexact`: Android may deliver alerts late. `page-only`: a browser alerts only while the page is open. */
export type AlertAccess = 'granted' | 'denied' | 'inexact' | 'page-only';

export interface AlertPermission {
  check(): Promise<AlertAccess>;
  /** Shows the system's prompt, if the system still allows one. */
  request(): Promise<void>;
  openSettings(access: AlertAccess): Promise<void>;
}

export interface LiveTimerContent {
  id: string;
  label: string;
  durationSec: number;
  /** Milliseconds since 1970, or null while paused. */
  endsAt: number | null;
  /** Drawn in place of the countdown while paused. */
  timeLeft: string;
}

/** The countdown on the lock screen and in the system's live status area. */
export interface LiveTimer {
  start(content: LiveTimerContent): Promise<void>;
  update(content: LiveTimerContent): Promise<void>;
  end(id: string): Promise<void>;
  /** The timers on show now, including those that an earlier launch left. */
  shownIds(): Promise<string[]>;
}

const doNothing = async () => {};

export const noLiveTimer: LiveTimer = {
  start: doNothing,
  update: doNothing,
  end: doNothing,
  shownIds: async () => [],
};
