import { codeSentSchema, deletionSchema, profileSchema, userSchema } from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import { noContent, type Api } from '../../platform/http/api';
import { publishMemberChange } from '../households/changes';
import type { Challenge } from './challenge';
import { deleteAccount } from './delete-account';
import { redeemCode } from './redeem-code';
import { sendCode } from './send-code';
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
    { config, schema: { summary: 'Delete the account', body: deletionSchema, response: noContent } },
    async (request, reply) => {
      const { userId } = request.session;
      await redeemCode(context, request, await deletionOf(userId), request.body.code, (transaction) =>
        deleteAccount(context, transaction, userId, request.body.agreed),
      );
      return reply.code(204).send(null);
    },
  );
}
