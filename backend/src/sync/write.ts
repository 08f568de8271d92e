import { parseWriteKey, type WriteStamp } from '@shared-recipe-shopping/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database/database';
import { lockHouseholdOfMember } from '../platform/access/membership';
import type { HouseholdRow } from '../platform/database/tables/households';
import { JSON_TYPE } from '../platform/http/api';
import { ApiError, notAMember } from '../platform/http/errors';
import { publishChange, type HouseholdChange } from './revisions';
import { findEarlierWrite, idempotencyKeyOf, storeWrite } from './stored-writes';

/** The transaction of one write. */
export interface LockedHousehold extends Transaction {
  /** Locked until the write commits. */
  household: HouseholdRow;
  stamp: WriteStamp;
}

/** The reply must fit the route's schema. Without one the answer is 204. */
export type WriteOutcome<Body> = Omit<HouseholdChange, 'write'> &
  (null extends Body ? { reply?: Body } : { reply: Body });

export const targetOf = (request: FastifyRequest) => `${request.method} ${request.routeOptions.url}`;

export const keyReused = () =>
  new ApiError(409, 'key_reused', 'This Idempotency-Key was used for another request');

/** Keeps the reply under the request's key, if it has one. */
export async function rememberReply(
  context: Context,
  { db }: Transaction,
  request: FastifyRequest,
  { householdId, reply }: { householdId: string; reply: string | null },
) {
  const key = idempotencyKeyOf(request);
  if (!key) return;
  const { userId } = request.session;
  await storeWrite(db, {
    userId,
    ...parseWriteKey(key),
    householdId,
    target: targetOf(request),
    reply,
    madeAt: context.now(),
  });
}

/**
 * The one way to change a household: a transaction that holds its lock, honours the Idempotency-Key,
 * raises the revision and pushes the changed rows. Name every collection that the route can change
 * in `changes`, even when no row did, since the app waits for those to include its write.
 */
export async function writeToHousehold<Reply extends FastifyReply>(
  context: Context,
  request: FastifyRequest,
  reply: Reply,
  work: (locked: LockedHousehold) => Promise<WriteOutcome<Parameters<Reply['send']>[0]>>,
  householdId = request.household.id,
) {
  const { userId } = request.session;
  const key = idempotencyKeyOf(request);

  const json = await context.database.transact(async (transaction) => {
    const household = await lockHouseholdOfMember(transaction.db, householdId, userId);
    if (!household) throw notAMember();

    const earlier = await findEarlierWrite(transaction.db, request);
    if (earlier) {
      if (earlier.householdId !== householdId || earlier.target !== targetOf(request)) throw keyReused();
      return earlier.reply;
    }

    const stamp = { householdId, userId, at: new Date(context.now()).toISOString() };
    const outcome = await work({ ...transaction, household, stamp });
    await publishChange(context, transaction, household, {
      ...outcome,
      write: key ? { userId, key } : undefined,
    });
    const json = outcome.reply === undefined ? null : JSON.stringify(outcome.reply);
    await rememberReply(context, transaction, request, { householdId, reply: json });
    return json;
  });
  return json === null ? reply.code(204).send() : reply.type(JSON_TYPE).send(json);
}
