import type { RecipeContent } from '@shared-recipe-shopping/core';
import { useEffect, useRef } from 'react';
import { newId } from '@/device/ids';
import { useHousehold, useSignedIn } from '@/sync/hooks';
import { useSession } from '@/session/session';

/** Losing the household or the session closes the editor without a question. What was typed then becomes a draft. */
export function useRescue(recipeId: string | undefined, unsavedContent: () => RecipeContent | undefined) {
  const { sync, token } = useSignedIn();
  const household = useHousehold();

  function whyAccessEnded() {
    const { signedIn, endedByServer } = useSession.getState();
    // Someone who signed out by choice, in another tab, wants nothing left behind.
    if (signedIn?.token !== token) return endedByServer && 'You were signed out';
    return !sync.directory.find(household.id) && `You are no longer in ${household.name}`;
  }

  function rescue() {
    const reason = whyAccessEnded();
    const content = reason && unsavedContent();
    if (!content) return;
    sync.queue.refuse(
      sync.queue.draft(household.id, { type: 'createRecipe', recipeId: recipeId ?? newId(), content }),
      reason,
    );
  }

  const latest = useRef(rescue);
  useEffect(() => {
    latest.current = rescue;
  });
  useEffect(() => () => latest.current(), []);
}
