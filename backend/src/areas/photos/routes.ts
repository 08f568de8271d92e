import multipart from '@fastify/multipart';
import { idField, recipeSchema, savedRecipe } from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { forMembersOfRecipe, RECIPE, recipeParams as params, requireRecipe } from '../recipes/access';
import { updateRecipe } from '../recipes/queries';
import { loadRecipe } from '../recipes/writes';
import { writeToHousehold } from '../../sync/write';
import { writeRoute } from '../../sync/write-route';
import { preparePhoto } from './prepare';
import { deletePhoto, photoOfRecipe, setPhoto } from './queries';
import { photoSchema, sendPhoto } from './send';
import { readUploadedPhoto, UPLOAD_LIMITS } from './upload';

const response = { 200: recipeSchema };

// The picture at an address never changes. A device may keep it, but only for the session that read it.
const KEEP_ON_DEVICE = { 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' };

export async function photoRoutes(api: Api, context: Context) {
  const config = forMembersOfRecipe(context);

  // In a scope of its own, so that no other route takes multipart bodies.
  await api.register(async (uploads: Api) => {
    await uploads.register(multipart, { limits: UPLOAD_LIMITS });
    uploads.post(
      `${RECIPE}/photo`,
      {
        config,
        schema: {
          summary: "Set a recipe's photo",
          description: 'The body is multipart/form-data, with a JPEG, PNG or WebP file in the field `photo`.',
          params,
          response,
        },
      },
      async (request, reply) => {
        const photo = await preparePhoto(await readUploadedPhoto(request));
        return writeToHousehold(context, request, reply, async (write) =>
          savedRecipe(await setPhoto(write, await requireRecipe(write.db, request), photo)),
        );
      },
    );
  });

  writeRoute(api, context, 'removeRecipePhoto', {
    config,
    load: loadRecipe,
    async save(locked, { reply: recipe }) {
      await deletePhoto(locked.db, recipe.id);
      await updateRecipe(locked, recipe);
    },
  });

  api.get(
    `${RECIPE}/photo/:digest`,
    {
      config,
      schema: {
        summary: "Read a recipe's photo",
        params: params.extend({ digest: idField }),
        ...photoSchema,
      },
    },
    async (request, reply) => {
      const { db } = context.database;
      const recipe = await requireRecipe(db, request);
      const row = await photoOfRecipe(db, recipe.id)
        .select(`${request.query.size} as jpeg` as const)
        .where('digest', '=', request.params.digest)
        .executeTakeFirst();
      return sendPhoto(reply, row, KEEP_ON_DEVICE);
    },
  );
}
