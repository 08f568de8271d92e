import { sql } from 'kysely';
import type { Db } from '../../database';

export async function addListSize(db: Db) {
  await db.schema
    .alterTable('households')
    .addColumn('itemsAtMost', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update "households"
    set "itemsAtMost" = (select count(*) from "items" where "householdId" = "households"."id")`.execute(db);
}
