import type { CollectionName, Household } from '@shared-recipe-shopping/core';

export type HouseholdRow = Omit<Household, 'members'> &
  Record<`${CollectionName}Revision`, number> & {
    /** The database's epoch at the household's last write. */
    epoch: string;
    /** The changes since this revision are known, and no earlier ones. */
    historyFrom: number;
    /** No fewer than the list's rows. A write changes it in its locked row, which is saved with the revision. */
    itemsAtMost: number;
  };

export interface HouseholdTables {
  households: HouseholdRow;
  /** `joinedAtRevision` orders members whose times are equal. */
  memberships: { householdId: string; userId: string; joinedAt: string; joinedAtRevision: number };
  /** Memberships that have ended, which lets a device tell them from those that a restore has taken. */
  departures: { userId: string; householdId: string; leftAt: number };
}
