import type { QueuedWrite } from './write-queue';

export const hasWriteFor = (writes: QueuedWrite[], recipeId: string) =>
  writes.some(({ write }) => 'recipeId' in write && write.recipeId === recipeId);
