import { sql } from 'kysely';
import type { Db } from '../../database';

export async function indexStoredWrites(db: Db) {
  await db.schema
    .alterTable('writes')
    .addColumn('revision', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  // These may name someone who has left, and names are erased from replies only on leaving.
  await sql`update "writes" set "reply" = null where "reply" like '%"members":%'`.execute(db);

  await db.schema.dropIndex('writesByHousehold').execute();
  await db.schema
    .createIndex('repliesByHousehold')
    .on('writes')
    .column('householdId')
    .where(sql.ref('reply'), 'is not', null)
    .execute();
  await db.schema.createIndex('writesByAge').on('writes').column('madeAt').execute();
}
