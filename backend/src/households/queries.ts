import type { Household } from '@shared-recipe-shopping/core';
import { compiledOnce } from '../database/compiled-once';
import type { Db } from '../database/database';
import { notSignedIn } from '../http/errors';
import type { HouseholdRow } from './tables';

const householdsOf = (db: Db, userId: string) =>
  db
    .selectFrom('households')
    .innerJoin('memberships', 'memberships.householdId', 'households.id')
    .selectAll('households')
    .where('memberships.userId', '=', userId);

const householdOfMember = (db: Db, { id, userId }: { id: string; userId: string }) =>
  householdsOf(db, userId).where('households.id', '=', id);

const selectHouseholdOfMember = compiledOnce(householdOfMember);
// PostgreSQL reads again only the rows that it locks, and the membership may end during the wait.
const selectAndLockHouseholdOfMember = compiledOnce((db, key: { id: string; userId: string }) =>
  householdOfMember(db, key).forNoKeyUpdate(['households', 'memberships']),
);

export const findHouseholdOfMember = async (db: Db, id: string, userId: string) =>
  (await selectHouseholdOfMember(db, { id, userId }))[0];

export const lockHouseholdOfMember = async (db: Db, id: string, userId: string) =>
  (await selectAndLockHouseholdOfMember(db, { id, userId }))[0];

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
