import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from './api';

export function healthRoutes(api: Api, { database }: Context) {
  api.get(
    '/health',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(database.db);
      return { status: 'ok' as const };
    },
  );
}
