import { FORMER_MEMBER, householdSchema, type AgreedExits } from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import type { Db, Transaction } from '../../platform/database/database';
import { leaveAllHouseholds } from '../households/changes';
import { lockUser } from '../households/queries';
import { endSessions } from '../../platform/access/sessions';

/** Replies that are kept for other members' repeated requests list a household's members by name. */
async function eraseNameFromStoredReplies(db: Db, userId: string) {
  const writes = await db
    .selectFrom('writes')
    .selectAll()
    .where('reply', 'like', `%"members":%${userId}%`)
    .execute();
  for (const { reply, userId: owner, writer, sequence } of writes) {
    const household = householdSchema.safeParse(JSON.parse(reply ?? 'null')).data;
    const member = household?.members.find((member) => member.userId === userId);
    if (!member) continue;
    member.displayName = FORMER_MEMBER;
    await db
      .updateTable('writes')
      .set({ reply: JSON.stringify(household) })
      .where((write) => write.and({ userId: owner, writer, sequence }))
      .execute();
  }
}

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
  await eraseNameFromStoredReplies(db, userId);
}
