import type { Household } from '@shared-recipe-shopping/core';
import { householdsOf } from '../../platform/access/membership';
import type { Db } from '../../platform/database/database';
import type { HouseholdRow } from '../../platform/database/tables/households';
import { notSignedIn } from '../../platform/http/errors';

export const listHouseholdRows = (db: Db, userId: string) =>
  householdsOf(db, userId).orderBy('memberships.joinedAt').orderBy('households.id').execute();

/** Locks in the order of ids, so that two callers cannot block each other. */
export const lockHouseholdsOf = (db: Db, userId: string) =>
  householdsOf(db, userId).orderBy('households.id').forNoKeyUpdate(['households', 'memberships']).execute();

export async function lockUser(db: Db, userId: string) {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notSignedIn);
}

export async function withMembers(db: Db, row: HouseholdRow): Promise<Household> {
  const { id, name, creatorId, inviteCode, createdAt, revision } = row;
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'joinedAt'])
    .where('householdId', '=', id)
    .orderBy('joinedAtRevision')
    .execute();
  return {
    id,
    name,
    creatorId,
    inviteCode,
    createdAt,
    revision,
    members: members.map((member) => ({
      ...member,
      role: member.userId === creatorId ? 'creator' : 'member',
    })),
  };
}
