import { displayNameFrom, type User } from '@shared-recipe-shopping/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database/database';
import { notSignedIn } from '../../platform/http/errors';

export const readUser = (db: Db, id: string): Promise<User> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notSignedIn);

export const hasAccount = async (db: Db, email: string) =>
  Boolean(await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst());

/** Whether an account's address is this one with a plus tag added. */
export async function hasTaggedAccount(db: Db, email: string) {
  const pattern = email.replace(/[%_]/g, '\\$&').replace('@', '+%@');
  const tagged = db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`email like ${pattern} escape '\\'`);
  return Boolean(await tagged.limit(1).executeTakeFirst());
}

/** Waits for a deletion or a change of address that is under way, and then sees its result. */
export const lockUserAt = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).forNoKeyUpdate().executeTakeFirst();

export async function createUser(db: Db, email: string, now: number): Promise<User> {
  const user = {
    id: randomUUID(),
    email,
    displayName: displayNameFrom(email),
    createdAt: new Date(now).toISOString(),
  };
  await db.insertInto('users').values(user).execute();
  return user;
}

export const updateUser = (
  db: Db,
  id: string,
  fields: Partial<Pick<User, 'email' | 'displayName'>>,
): Promise<User> =>
  db
    .updateTable('users')
    .set(fields)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(notSignedIn);
