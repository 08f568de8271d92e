import type { User } from '@shared-recipe-shopping/core';

export interface AccountTables {
  users: User;
  sessions: { id: string; tokenHash: string; userId: string; lastUsedAt: number };
}
