import { compiledOnce } from '../database/compiled-once';
import type { Db } from '../database/database';

export const householdsOf = (db: Db, userId: string) =>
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
