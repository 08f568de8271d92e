import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from './api';
import { storageFull } from './errors';

export function healthRoutes(api: Api, { database }: Context) {
  api.get(
    '/health',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Check that the database answers and has room',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(database.db);
      if (!database.hasRoom())
        throw storageFull("The server's disk is nearly full, so only deletes are saved");
      return { status: 'ok' as const };
    },
  );
}
