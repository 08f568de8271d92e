import { SECOND } from '@shared-recipe-shopping/core';
import unionBy from 'lodash/unionBy';
import { create } from 'zustand';
import { reportError } from '@/device/crash-reports';
import { newId } from '@/device/ids';
import { ring } from '@/device/timer-sound';
import { showToast } from '@/ui/Toast';
import { endOrphans, mirror } from './system-mirror';
import {
  cancelled,
  durationProblem,
  finishedIfDue,
  isTicking,
  MAX_TIMERS,
  paused,
  resumed,
  started,
  type Timer,
  type TimerRequest,
} from './timer';
import { loadTimers, saveTimers } from './timer-storage';

/** A timer that ended longer ago than this did so while the app was away, and is shown without a sound. */
const RING_WITHIN = 10 * SECOND;

export const useTimerStore = create<{ timers: Timer[] }>(() => ({ timers: [] }));

const allTimers = () => useTimerStore.getState().timers;

function commit(timers: Timer[]) {
  useTimerStore.setState({ timers });
  return saveTimers(timers).catch((error) => {
    reportError(error);
    showToast('Timers could not be saved on this device. Keep the app open until they finish.');
  });
}

/** A cancelled timer is stored until its alert is withdrawn, so the next launch can finish the job. */
async function publish(timer: Timer) {
  await mirror(timer);
  if (timer.state === 'cancelled') await commit(allTimers().filter(({ id }) => id !== timer.id));
}

async function change(step: (timer: Timer, now: number) => Timer) {
  const before = allTimers();
  const after = before.map((timer) => step(timer, Date.now()));
  const changed = after.filter((timer, index) => timer !== before[index]);
  if (changed.length) await Promise.all([commit(after), ...changed.map(publish)]);
}

const changeOne = (step: (timer: Timer, now: number) => Timer) => (id: string) =>
  change((timer, now) => (timer.id === id ? step(timer, now) : timer));

export const pauseTimer = changeOne(paused);
export const resumeTimer = changeOne(resumed);
export const cancelTimer = changeOne(cancelled);

/** Returns why the timer was not started, or null. */
export function addTimer(request: TimerRequest) {
  if (allTimers().length >= MAX_TIMERS) return `You can have at most ${MAX_TIMERS} timers. Remove one first.`;
  const problem = durationProblem(request.durationSec);
  if (problem) return problem;
  const timer = started(newId(), request, Date.now());
  void commit([...allTimers(), timer]);
  void publish(timer);
  return null;
}

function ringForJustEnded(now: number) {
  const justEnded = (timer: Timer) =>
    isTicking(timer) && timer.endsAt <= now && now - timer.endsAt < RING_WITHIN;
  if (allTimers().some(justEnded)) ring().catch(reportError);
}

export function finishDueTimers() {
  const now = Date.now();
  ringForJustEnded(now);
  void change((timer) => finishedIfDue(timer, now));
}

/** Sets every alert and lock-screen countdown afresh. */
export function republishTimers() {
  allTimers().forEach(publish);
  void endOrphans((id) => allTimers().some((timer) => timer.id === id));
}

/** At launch. */
export async function restoreTimers() {
  try {
    const stored = await loadTimers();
    const startedMeanwhile = allTimers();
    if (startedMeanwhile.length) await commit(unionBy(startedMeanwhile, stored, 'id'));
    else useTimerStore.setState({ timers: stored });
  } catch (error) {
    reportError(error);
    showToast('The saved timers could not be read');
  }
  finishDueTimers();
  republishTimers();
}

/** At sign-out. It reads the store too, since an expired session can end before the timers are restored. */
export async function forgetTimers() {
  const stored = await loadTimers().catch(() => []);
  const timers = unionBy(allTimers(), stored, 'id').map(cancelled);
  await Promise.all([commit(timers), ...timers.map(publish)]);
}

/** When another browser tab has changed the timers. */
export async function adoptStoredTimers() {
  const stored = await loadTimers();
  // That tab may have finished a timer a moment sooner, and may not be allowed to make a sound.
  ringForJustEnded(Date.now());
  useTimerStore.setState({ timers: stored });
  stored.forEach(mirror);
}
