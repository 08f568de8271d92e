import type { Recipe } from '@shared-recipe-shopping/core';
import type { SyncClient } from './sync-client';
import type { QueuedWrite } from './write-queue';

export const hasWriteFor = (writes: QueuedWrite[], recipeId: string) =>
  writes.some(({ write }) => 'recipeId' in write && write.recipeId === recipeId);

/** After a call that went round the queue: reads the recipes, unless a push has brought the result already. */
export async function catchUp(sync: SyncClient, householdId: string, isResult: (recipe: Recipe) => boolean) {
  const collection = sync.collection(householdId, 'recipes');
  // The call itself has succeeded, and polling makes up for a failed read.
  if (!collection.rows.some(isResult)) await collection.refresh().catch(() => {});
}
