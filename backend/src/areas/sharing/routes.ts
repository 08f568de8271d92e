import {
  recipeSchema,
  savedRecipe,
  shareCodeSchema,
  sharePreviewSchema,
  typedCodeField,
} from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireMember } from '../../platform/access/guard';
import { householdParams } from '../../platform/access/household-params';
import { lockHouseholdOfMember } from '../../platform/access/membership';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { notAMember, notFound, storageFull } from '../../platform/http/errors';
import { tryCode } from '../../platform/http/typed-codes';
import { writeToHousehold } from '../../sync/write';
import { lockUser } from '../households/queries';
import { setStoredPhoto } from '../photos/queries';
import { photoSchema, sendPhoto } from '../photos/send';
import { forMembersOfRecipe, RECIPE, recipeParams, requireRecipe } from '../recipes/access';
import { findRecipe } from '../recipes/queries';
import { addRecipe } from '../recipes/writes';
import { createShare, findLiveShare } from './queries';

const SHARE = '/share/:code';
const params = z.object({ code: typedCodeField });
const config = { access: 'user' } as const;

/** A household's first copy has an id that follows from the code, so that a second import finds it. */
const idOfFirstCopy = (householdId: string, { code, expiresAt }: { code: string; expiresAt: number }) =>
  createHash('sha256').update([householdId, code, expiresAt].join()).digest('hex').slice(0, 32);

export function sharingRoutes(api: Api, context: Context) {
  const { database } = context;

  async function requireShare(request: FastifyRequest & { params: { code: string } }) {
    const share = await tryCode(context, request, (db) =>
      findLiveShare(db, request.params.code, context.now()),
    );
    if (!share) throw notFound('Code not found. It may be mistyped, or it may have expired');
    return share;
  }

  api.post(
    `${RECIPE}/share`,
    {
      config: forMembersOfRecipe(context),
      schema: { summary: 'Make a share code', params: recipeParams, response: { 200: shareCodeSchema } },
    },
    (request) =>
      database.transact(async ({ db }) => {
        const { userId } = request.session;
        if (!database.hasRoom()) throw storageFull();
        await lockUser(db, userId);
        if (!(await lockHouseholdOfMember(db, request.household.id, userId))) throw notAMember();
        const { code, expiresAt } = await createShare(
          db,
          await requireRecipe(db, request),
          userId,
          context.now(),
        );
        return { code, expiresAt: new Date(expiresAt).toISOString() };
      }, request.household.id),
  );

  api.get(
    SHARE,
    { config, schema: { summary: 'Preview a shared recipe', params, response: { 200: sharePreviewSchema } } },
    async (request) => {
      const share = await requireShare(request);
      return {
        ...share.content,
        photoUrl: share.photoDigest && `/api/share/${share.code}/photo`,
        expiresAt: new Date(share.expiresAt).toISOString(),
      };
    },
  );

  api.get(
    `${SHARE}/photo`,
    { config, schema: { summary: "Read a shared recipe's photo", params, ...photoSchema } },
    async (request, reply) => {
      const { photoDigest } = await requireShare(request);
      return sendPhoto(database.db, reply, { digest: photoDigest, size: request.query.size });
    },
  );

  api.post(
    `${SHARE}/import`,
    {
      config,
      schema: {
        summary: 'Copy a shared recipe to a household, unless it has a copy',
        params,
        body: householdParams.extend({
          anotherCopy: z.boolean('anotherCopy must be true or false').optional(),
        }),
        response: { 200: recipeSchema },
      },
    },
    async (request, reply) => {
      const household = await requireMember(database.db, request.body.householdId, request.session.userId);
      const share = await requireShare(request);
      return writeToHousehold(
        context,
        request,
        reply,
        async (write) => {
          const id = idOfFirstCopy(household.id, share);
          const copy = await findRecipe(write.db, household.id, 'id', id);
          if (copy && !request.body.anotherCopy) return { changes: { recipes: {} }, reply: copy };
          const recipe = await addRecipe(write, {
            ...share.content,
            id: copy ? randomUUID() : id,
            origin: 'imported',
          });
          return savedRecipe(
            share.photoDigest ? await setStoredPhoto(write, recipe, share.photoDigest) : recipe,
          );
        },
        household.id,
      );
    },
  );
}
