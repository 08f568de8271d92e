import {
  COLLECTIONS,
  INCLUDED_WRITES_HEADER,
  MAX_WRITERS_PER_READ,
  toEntityTag,
  type CollectionName,
  type CollectionRows,
} from '@shared-recipe-shopping/core';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { z } from 'zod';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import { householdParams } from '../platform/access/household-params';
import type { HouseholdRow } from '../platform/database/tables/households';
import { JSON_TYPE, type Api } from '../platform/http/api';
import { requireMember } from '../platform/access/guard';
import { latestWriteKeys } from './stored-writes';

const CACHED_BYTES = 24 * 1024 * 1024;
const COMPRESS_FROM_BYTES = 8 * 1024;

const querystring = z.object({
  writers: z
    .string()
    .regex(
      new RegExp(`^[\\w-]{1,64}(,[\\w-]{1,64}){0,${MAX_WRITERS_PER_READ - 1}}$`),
      'The writers are not valid',
    )
    .optional(),
});

interface Rendering {
  tag: string;
  json: Buffer;
  gzipped?: Promise<Buffer>;
}

async function sendRendering(reply: FastifyReply, rendering: Rendering) {
  reply.type(JSON_TYPE).header('vary', 'accept-encoding');
  const takesGzip = /\bgzip\b(?!;\s*q=0(?!\.\d*[1-9]))/.test(reply.request.headers['accept-encoding'] ?? '');
  if (!takesGzip || rendering.json.length < COMPRESS_FROM_BYTES) return reply.send(rendering.json);
  rendering.gzipped ??= promisify(gzip)(rendering.json, { level: 1 });
  return reply.header('content-encoding', 'gzip').send(await rendering.gzipped);
}

/** Adds the GET route of one collection. Each revision is rendered once, and answers 304 to those who hold it. */
export function collectionRoute<Name extends CollectionName>(
  api: Api,
  { database }: Context,
  collection: {
    name: Name;
    summary: string;
    rowSchema: z.ZodType;
    /** The rows, or their JSON array as text. */
    load(db: Db, householdId: string): Promise<CollectionRows[Name][] | string>;
  },
) {
  const { name, summary, rowSchema, load } = collection;
  const renderings = new LRUCache<string, Rendering>({
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });
  const revisionOf = (household: HouseholdRow) => household[`${name}Revision` as const];
  const tagOf = (household: HouseholdRow) => toEntityTag(database.epoch(), revisionOf(household));

  function cached(household: HouseholdRow) {
    const rendering = renderings.get(household.id);
    return rendering?.tag === tagOf(household) ? rendering : undefined;
  }

  async function render(db: Db, household: HouseholdRow): Promise<Rendering> {
    const rows = await load(db, household.id);
    const rowsJson = typeof rows === 'string' ? rows : JSON.stringify(rows);
    const json = `{"epoch":"${database.epoch()}","revision":${revisionOf(household)},"${name}":${rowsJson}}`;
    const rendering = { tag: tagOf(household), json: Buffer.from(json) };
    renderings.set(household.id, rendering);
    return rendering;
  }

  const response = {
    200: z.object({ epoch: z.string(), revision: z.number(), [name]: z.array(rowSchema) }),
    304: z.void().describe('Unchanged'),
  };
  api.get(
    `/households/:householdId/${COLLECTIONS[name].path}`,
    { schema: { summary, params: householdParams, querystring, response } },
    async (request, reply) => {
      const { userId } = request.session;
      const { writers } = request.query;
      const heldTag = request.headers['if-none-match'];
      let tag = tagOf(request.household);
      let rendering = cached(request.household);

      if (writers || (!rendering && tag !== heldTag)) {
        await database.snapshot(async (db) => {
          const household = await requireMember(db, request.household.id, userId);
          tag = tagOf(household);
          rendering = tag === heldTag ? undefined : (cached(household) ?? (await render(db, household)));
          if (writers)
            reply.header(
              INCLUDED_WRITES_HEADER,
              (await latestWriteKeys(db, userId, writers.split(','))).join(),
            );
        });
      }
      reply.header('etag', tag);
      return rendering && tag !== heldTag ? sendRendering(reply, rendering) : reply.code(304).send();
    },
  );
}
