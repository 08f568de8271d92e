import { photoSizeField, type PhotoSize } from '@shared-recipe-shopping/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { notFound } from '../../platform/http/errors';
import { readJpeg } from './queries';

export const photoSchema = {
  querystring: z.object({ size: photoSizeField.default('full') }),
  response: {
    200: {
      description: 'The photo',
      content: { 'image/jpeg': { schema: z.string().meta({ format: 'binary' }) } },
    },
  },
};

/** The digest must come from a recipe or a share code that the caller may read. */
export async function sendPhoto(
  db: Db,
  reply: FastifyReply,
  { digest, size }: { digest?: string | null; size: PhotoSize },
  headers = {},
) {
  const jpeg = digest && (await readJpeg(db, digest, size));
  if (!jpeg) throw notFound('There is no such photo');
  return reply.type('image/jpeg').headers(headers).send(jpeg);
}
