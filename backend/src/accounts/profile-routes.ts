import { codeSchema, codeSentSchema, profileSchema, userSchema } from '@shared-recipe-shopping/core';
import type { Context } from '../context';
import { leaveAllHouseholds, publishMemberChange } from '../households/changes';
import { lockUser } from '../households/queries';
import { noContent, type Api } from '../http/api';
import type { Challenge } from './challenge';
import { redeemCode } from './redeem-code';
import { sendCode } from './send-code';
import { endSessions } from './sessions';
import { readUser, updateUser } from './users';

const config = { access: 'user' } as const;

export function profileRoutes(api: Api, context: Context) {
  const { database } = context;

  const deletionOf = async (userId: string): Promise<Challenge> => ({
    purpose: 'deleteAccount',
    address: (await readUser(database.db, userId)).email,
    userId,
  });

  api.get(
    '/me',
    { config, schema: { summary: 'Read the signed-in user', response: { 200: userSchema } } },
    (request) => readUser(database.db, request.session.userId),
  );

  api.patch(
    '/me',
    {
      config,
      schema: { summary: 'Change the display name', body: profileSchema, response: { 200: userSchema } },
    },
    ({ session, body }) =>
      database.transact(async (transaction) => {
        const user = await updateUser(transaction.db, session.userId, body);
        await publishMemberChange(context, transaction, user.id);
        return user;
      }),
  );

  api.post(
    '/me/deletion/code',
    {
      config,
      schema: { summary: 'Send a code for deleting the account', response: { 200: codeSentSchema } },
    },
    async (request) => sendCode(context, request, await deletionOf(request.session.userId)),
  );

  api.post(
    '/me/deletion',
    { config, schema: { summary: 'Delete the account', body: codeSchema, response: noContent } },
    async (request, reply) => {
      const { userId } = request.session;
      await redeemCode(context, request, await deletionOf(userId), request.body.code, async (transaction) => {
        await lockUser(transaction.db, userId);
        // First, so that the user's sockets close as signed out rather than as no longer a member.
        await endSessions(transaction, (session) => session('userId', '=', userId));
        await leaveAllHouseholds(context, transaction, userId);
        await transaction.db.deleteFrom('users').where('id', '=', userId).execute();
      });
      return reply.code(204).send(null);
    },
  );
}
