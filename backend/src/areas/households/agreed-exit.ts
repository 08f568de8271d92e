import { exitOf, type HouseholdExit } from '@shared-recipe-shopping/core';
import type { Db } from '../../platform/database/database';
import type { HouseholdRow } from '../../platform/database/tables/households';
import { ApiError } from '../../platform/http/errors';
import { withMembers } from './queries';

/** Refuses unless the user's going does to the locked household what they were told it would. */
export async function requireAgreedExit(
  db: Db,
  locked: HouseholdRow,
  userId: string,
  agreed: Partial<HouseholdExit> | undefined,
) {
  const { outcome, newCreatorId } = exitOf(await withMembers(db, locked), userId);
  if (agreed?.outcome === outcome && agreed.newCreatorId === newCreatorId) return;
  throw new ApiError(
    409,
    'household_changed',
    `The members of ${locked.name} have changed, so nothing was done. Check what will happen and confirm again`,
  );
}
