import multipart from '@fastify/multipart';
import {
  idField,
  photoWriteSchema,
  recipeSchema,
  requireSeenPhoto,
  savedRecipe,
} from '@shared-recipe-shopping/core';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { writeToHousehold } from '../../sync/write';
import { writeRoute } from '../../sync/write-route';
import { forMembersOfRecipe, RECIPE, recipeParams as params, requireRecipe } from '../recipes/access';
import { updateRecipe } from '../recipes/queries';
import { loadRecipe } from '../recipes/writes';
import { deletePhoto, findPhotoOfRecipe, setPhoto } from './queries';
import { photoSchema, sendPhoto } from './send';
import { receivePhoto } from './upload';

const response = { 200: recipeSchema };

// The picture at an address never changes. A device may keep it, but only for the session that read it.
const KEEP_ON_DEVICE = { 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' };

export async function photoRoutes(api: Api, context: Context) {
  const config = forMembersOfRecipe(context);

  // In a scope of its own, so that no other route takes multipart bodies.
  await api.register(async (uploads: Api) => {
    await uploads.register(multipart);
    uploads.post(
      `${RECIPE}/photo`,
      {
        config,
        schema: {
          summary: "Set a recipe's photo",
          description: 'The body is multipart/form-data, with a JPEG, PNG or WebP file in the field `photo`.',
          params,
          querystring: photoWriteSchema,
          response,
        },
      },
      async (request, reply) => {
        const photo = await receivePhoto(request);
        return writeToHousehold(context, request, reply, async (write) => {
          const recipe = await requireRecipe(write.db, request);
          // The same picture again replaces nothing.
          if (!recipe.photoUrl?.endsWith(photo.digest)) requireSeenPhoto(recipe, request.query.replaces);
          return savedRecipe(await setPhoto(write, recipe, photo));
        });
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
      const photo = await findPhotoOfRecipe(db, request.params.recipeId);
      const digest = photo?.digest === request.params.digest ? photo.digest : null;
      return sendPhoto(db, reply, { digest, size: request.query.size }, KEEP_ON_DEVICE);
    },
  );
}
