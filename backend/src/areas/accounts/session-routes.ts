import { deviceListSchema, idField, sessionCheckSchema } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import {
  endOtherSessions,
  endSessions,
  listDevices,
  type Ending,
  type Session,
} from '../../platform/access/sessions';
import type { Context } from '../../platform/context';
import { readDatabaseId } from '../../platform/database/identity';
import { noContent, type Api } from '../../platform/http/api';
import { notFound } from '../../platform/http/errors';
import { readUser } from './users';

const config = { access: 'user' } as const;

export function sessionRoutes(api: Api, context: Context) {
  const { database } = context;
  const because = (reason: Ending['reason']) => ({ reason, endedAt: context.now() });
  const endOne = ({ id, userId }: Session, ending: Ending) =>
    database.transact((transaction) =>
      endSessions(transaction, (session) => session.and({ id, userId }), ending),
    );

  api.get(
    '/auth/session',
    { config, schema: { summary: 'Check that this session lasts', response: { 200: sessionCheckSchema } } },
    async (request) => ({
      user: await readUser(database.db, request.session.userId),
      databaseId: await readDatabaseId(database.db),
    }),
  );

  api.post(
    '/auth/sign-out',
    { config, schema: { summary: 'End this session', response: noContent } },
    async (request, reply) => {
      await endOne(request.session, because('signedOut'));
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/me/sessions',
    { config, schema: { summary: 'List the signed-in devices', response: { 200: deviceListSchema } } },
    async (request) => ({ sessions: await listDevices(context, request.session) }),
  );

  api.delete(
    '/me/sessions/:sessionId',
    {
      config,
      schema: {
        summary: 'Sign out one device',
        params: z.object({ sessionId: idField }),
        response: noContent,
      },
    },
    async (request, reply) => {
      const device = { id: request.params.sessionId, userId: request.session.userId };
      const ended = await endOne(device, because('endedElsewhere'));
      if (ended === 0) throw notFound('That device is not signed in');
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/me/sessions/end-others',
    { config, schema: { summary: 'Sign out every other device', response: noContent } },
    async (request, reply) => {
      await database.transact((transaction) =>
        endOtherSessions(transaction, request.session, because('endedElsewhere')),
      );
      return reply.code(204).send(null);
    },
  );
}
