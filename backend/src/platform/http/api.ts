import { API_HEADER } from '@shared-recipe-shopping/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The part of the server under /api, with request types taken from zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const API_REPLY_HEADERS = { [API_HEADER]: '1', 'cache-control': 'no-store' };

export const JSON_TYPE = 'application/json; charset=utf-8';

export const noContent = { 204: z.null().describe('Done') };
