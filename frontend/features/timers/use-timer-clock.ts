import { DAY, SECOND } from '@shared-recipe-shopping/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStayAwake } from '@/device/stay-awake';
import { onStoredElsewhere } from '@/device/storage-changes';
import { checkAlertAccess } from './alert-access';
import { isTicking } from './timer';
import { TIMERS_KEY } from './timer-storage';
import { adoptStoredTimers, finishDueTimers, restoreTimers, useTimerStore } from './timer-store';
import { useRinging } from './use-ringing';

/** Restores the timers at launch, keeps the screen on while one runs, and rings when its time comes. */
export function useTimerClock() {
  useEffect(() => {
    void restoreTimers().then(checkAlertAccess);
    const stopAdopting = onStoredElsewhere(TIMERS_KEY, adoptStoredTimers);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      finishDueTimers();
      void checkAlertAccess();
    });
    return () => {
      stopAdopting();
      foreground.remove();
    };
  }, []);

  const nextEnd = useTimerStore(({ timers }) =>
    Math.min(...timers.filter(isTicking).map(({ endsAt }) => endsAt)),
  );

  useStayAwake(nextEnd < Infinity);
  useRinging();

  useEffect(() => {
    if (nextEnd === Infinity) return;
    // A hidden tab slows an interval to once a minute, and a timeout does not count sleep: so use both.
    const onTime = setTimeout(finishDueTimers, Math.min(nextEnd - Date.now(), DAY));
    const afterSleep = setInterval(finishDueTimers, SECOND);
    return () => {
      clearTimeout(onTime);
      clearInterval(afterSleep);
    };
  }, [nextEnd]);
}
