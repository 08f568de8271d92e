import {
  COLLECTIONS,
  INCLUDED_WRITES_HEADER,
  toEntityTag,
  writersField,
  type CollectionName,
  type CollectionRows,
} from '@shared-recipe-shopping/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { requireMember } from '../platform/access/guard';
import { householdParams } from '../platform/access/household-params';
import type { Context } from '../platform/context';
import type { Db } from '../platform/database/database';
import type { HouseholdRow } from '../platform/database/tables/households';
import type { Api } from '../platform/http/api';
import { joinedRows, sizesOfRows, type RowSource } from './changed-rows';
import { changesRoute } from './changes-route';
import { CACHED_BYTES, sendRendering, splitIntoPages, type Rendering } from './renderings';
import { latestWriteKeys } from './stored-writes';

const BYTES_PER_KEY = 100;

const querystring = z.object({ writers: writersField.optional() });

/**
 * Adds the two reads of one collection: its changes, and all of it. Each revision of the whole is rendered
 * once, and answers 304 to those who hold it.
 */
export function collectionRoute<Name extends CollectionName>(
  api: Api,
  context: Context,
  collection: {
    name: Name;
    summary: string;
    rowSchema: z.ZodType;
    source: RowSource;
    /** For rows whose order matters. They are read at one moment, so their limits must keep them small. */
    loadInOrder?(db: Db, householdId: string): Promise<CollectionRows[Name][]>;
  },
) {
  changesRoute(api, context, collection);

  const { database } = context;
  const { name, summary, rowSchema, source, loadInOrder } = collection;
  const renderings = new LRUCache<string, Rendering>({
    maxSize: CACHED_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
  });
  const revisionOf = (household: HouseholdRow) => household[`${name}Revision` as const];
  const tagOf = (household: HouseholdRow) => toEntityTag(database.epoch(), revisionOf(household));

  function cached(household: HouseholdRow) {
    const rendering = renderings.get(household.id);
    return rendering?.tag === tagOf(household) ? rendering : undefined;
  }

  async function renderAnew(db: Db, household: HouseholdRow): Promise<Rendering> {
    const tag = tagOf(household);
    const head = `{"epoch":"${database.epoch()}","revision":${revisionOf(household)},"${name}":`;
    const sizes = loadInOrder ? [] : await sizesOfRows(db, source, household.id);
    const paged = splitIntoPages(sizes);
    if (paged) return { tag, head: `${head}[`, ...paged, bytes: sizes.length * BYTES_PER_KEY };
    const rows = loadInOrder
      ? JSON.stringify(await loadInOrder(db, household.id))
      : `[${await joinedRows(db, source, household.id)}]`;
    const json = Buffer.from(`${head}${rows}}`);
    return { tag, json, bytes: json.length };
  }

  async function render(db: Db, household: HouseholdRow) {
    const rendering = await renderAnew(db, household);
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
      if (!rendering || tag === heldTag) return reply.code(304).send();
      return sendRendering(reply, rendering, async (keys) => {
        // A slow reader must get nothing that was written after their removal.
        const json = await joinedRows(database.db, source, request.household.id, keys);
        await requireMember(database.db, request.household.id, userId);
        return json;
      });
    },
  );
}
