import { photoSizeField } from '@shared-recipe-shopping/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { notFound } from '../../platform/http/errors';

export const photoSchema = {
  querystring: z.object({ size: photoSizeField.default('full') }),
  response: {
    200: {
      description: 'The photo',
      content: { 'image/jpeg': { schema: z.string().meta({ format: 'binary' }) } },
    },
  },
};

export function sendPhoto(reply: FastifyReply, row: { jpeg: Buffer } | undefined, headers = {}) {
  if (!row) throw notFound('There is no such photo');
  return reply.type('image/jpeg').headers(headers).send(row.jpeg);
}
