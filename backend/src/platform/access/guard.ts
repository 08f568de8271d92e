import { idField } from '@shared-recipe-shopping/core';
import { resumeSession, type Session } from './sessions';
import { explainRefusal } from './token-refusal';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { findHouseholdOfMember } from './membership';
import type { HouseholdRow } from '../database/tables/households';
import type { Api } from '../http/api';
import { notAMember, notSignedIn, refusedToken } from '../http/errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that says nothing is for members of the household only. */
    access?: 'guest' | 'user' | 'member';
    /** For member routes whose URL does not name the household. */
    householdOf?(request: FastifyRequest): Promise<string>;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to guests. */
    session: Session;
    /** Set on member routes. */
    household: HouseholdRow;
  }
}

export async function requireSession(context: Context, token: string | undefined) {
  if (!token) throw notSignedIn();
  const session = await resumeSession(context, token);
  if (!session) throw refusedToken(await explainRefusal(context.database.db, token));
  return session;
}

/** Answers alike for a household that does not exist, so ids cannot be probed. */
export async function requireMember(db: Db, householdId: unknown, userId: string) {
  const id = idField.safeParse(householdId);
  const household = id.success && (await findHouseholdOfMember(db, id.data, userId));
  if (!household) throw notAMember();
  return household;
}

/** Runs before any body is read. */
export function guardRoutes(api: Api, context: Context) {
  api.decorateRequest('session');
  api.decorateRequest('household');
  api.addHook('onRequest', async (request) => {
    const { access = 'member', householdOf } = request.routeOptions.config;
    if (access === 'guest') return;
    request.session = await requireSession(
      context,
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
    );
    if (access === 'user') return;
    const householdId = householdOf
      ? await householdOf(request)
      : (request.params as { householdId?: string }).householdId;
    request.household = await requireMember(context.database.db, householdId, request.session.userId);
  });
}
