import type { AgreedExits } from '@shared-recipe-shopping/core';
import { endSessions } from '../../platform/access/sessions';
import type { Context } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { leaveAllHouseholds } from '../households/changes';
import { lockUser } from '../households/queries';

/** Shared content keeps the user's id, which then belongs to nobody and is shown as a former member. */
export async function deleteAccount(
  context: Context,
  transaction: Transaction,
  userId: string,
  agreed?: AgreedExits,
) {
  const { db } = transaction;
  await lockUser(db, userId);
  // First, so that the user's sockets close as signed out rather than as no longer a member.
  await endSessions(transaction, (session) => session('userId', '=', userId), {
    reason: 'accountDeleted',
    endedAt: context.now(),
  });
  await leaveAllHouseholds(context, transaction, userId, agreed);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
