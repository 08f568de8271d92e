import { displayNameFrom, type User } from '@shared-recipe-shopping/core';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../platform/database/database';
import { notSignedIn } from '../../platform/http/errors';

export const readUser = (db: Db, id: string): Promise<User> =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notSignedIn);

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
