import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { ApiError } from '../../platform/http/errors';
import { tryCode } from '../../platform/http/typed-codes';
import { createUser } from './users';

/** Why this invite code lets nobody in, if it does not. */
async function faultOfInvitation(context: Context, request: FastifyRequest, inviteCode: string | undefined) {
  if (!inviteCode)
    return new ApiError(403, 'invite_required', "New accounts on this server need a household's invite code");
  return tryCode(context, request, (db) =>
    db.selectFrom('households').select('id').where('inviteCode', '=', inviteCode).executeTakeFirst(),
  ).then(
    (household) => (household ? undefined : new ApiError(403, 'invite_unknown', 'Invite code not found')),
    (failure: Error) => failure,
  );
}

async function isFirstUser(db: Db) {
  // Of two who come at once, one waits here and then sees the other.
  await db.selectFrom('installation').select('databaseId').forNoKeyUpdate().execute();
  return !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

/**
 * Gives the function that makes a new account. The invite code is looked up first, so that a miss counts,
 * but only someone who has shown that a new address is theirs hears the result.
 */
export async function prepareSignUp(context: Context, request: FastifyRequest, inviteCode?: string) {
  const fault = context.signUp === 'invited' && (await faultOfInvitation(context, request, inviteCode));
  return async (db: Db, address: string) => {
    if (fault && !(await isFirstUser(db))) throw fault;
    return createUser(db, address, context.now());
  };
}
