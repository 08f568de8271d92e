import { SECOND } from '@shared-recipe-shopping/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshUser } from './session';

const CHECK_INTERVAL = 3 * SECOND;

/** Keeps asking how the session stands, for when no household's socket would bring the news. */
export function useSessionChecks(isNeeded: boolean) {
  useEffect(() => {
    if (!isNeeded) return;
    const checking = setInterval(() => focusManager.isFocused() && refreshUser(), CHECK_INTERVAL);
    return () => clearInterval(checking);
  }, [isNeeded]);
}
