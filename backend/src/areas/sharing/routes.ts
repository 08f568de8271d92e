import {
  recipeSchema,
  savedRecipe,
  shareCodeSchema,
  sharePreviewSchema,
  typedCodeField,
  type RecipeContent,
} from '@shared-recipe-shopping/core';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { householdParams } from '../../platform/access/household-params';
import { lockHouseholdOfMember } from '../../platform/access/membership';
import { lockUser } from '../households/queries';
import type { Api } from '../../platform/http/api';
import { notAMember, notFound } from '../../platform/http/errors';
import { requireMember } from '../../platform/access/guard';
import { tryCode } from '../../platform/http/typed-codes';
import { setPhoto } from '../photos/queries';
import { photoSchema, sendPhoto } from '../photos/send';
import { forMembersOfRecipe, RECIPE, recipeParams, requireRecipe } from '../recipes/access';
import { addRecipe } from '../recipes/writes';
import { writeToHousehold } from '../../sync/write';
import { createShare, findLiveShare, photoOfShare, type Share } from './queries';

const SHARE = '/share/:code';
const params = z.object({ code: typedCodeField });
const config = { access: 'user' } as const;

const contentOfShare = (share: Share): RecipeContent => JSON.parse(share.recipeSnapshot);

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
        await lockUser(db, userId);
        if (!(await lockHouseholdOfMember(db, request.household.id, userId))) throw notAMember();
        const { code, expiresAt } = await createShare(
          db,
          await requireRecipe(db, request),
          userId,
          context.now(),
        );
        return { code, expiresAt: new Date(expiresAt).toISOString() };
      }),
  );

  api.get(
    SHARE,
    { config, schema: { summary: 'Preview a shared recipe', params, response: { 200: sharePreviewSchema } } },
    async (request) => {
      const share = await requireShare(request);
      return {
        ...contentOfShare(share),
        photoUrl: share.photoDigest && `/api/share/${share.code}/photo`,
        expiresAt: new Date(share.expiresAt).toISOString(),
      };
    },
  );

  api.get(
    `${SHARE}/photo`,
    { config, schema: { summary: "Read a shared recipe's photo", params, ...photoSchema } },
    async (request, reply) => {
      const photo = photoOfShare(database.db, await requireShare(request));
      return sendPhoto(
        reply,
        await photo.select(`${request.query.size} as jpeg` as const).executeTakeFirst(),
      );
    },
  );

  api.post(
    `${SHARE}/import`,
    {
      config,
      schema: {
        summary: 'Copy a shared recipe to a household',
        params,
        body: householdParams,
        response: { 200: recipeSchema },
      },
    },
    async (request, reply) => {
      const household = await requireMember(database.db, request.body.householdId, request.session.userId);
      const share = await requireShare(request);
      const photo = await photoOfShare(database.db, share)
        .select(['digest', 'thumbnail', 'full'])
        .executeTakeFirst();
      return writeToHousehold(
        context,
        request,
        reply,
        async (write) => {
          const recipe = await addRecipe(write, {
            ...contentOfShare(share),
            id: randomUUID(),
            origin: 'imported',
          });
          return savedRecipe(photo ? await setPhoto(write, recipe, photo) : recipe);
        },
        household.id,
      );
    },
  );
}
