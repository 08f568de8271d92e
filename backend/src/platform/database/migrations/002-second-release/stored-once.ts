import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Database, Db } from '../../database';
import { ownedBy, primaryKey, required } from '../columns';

async function movePhotos(db: Db) {
  // The thumbnail stands before the full picture, so that SQLite reads it without walking past that.
  await db.schema
    .createTable('photos')
    .addColumn('digest', 'text', primaryKey)
    .addColumn('bytes', 'integer', required)
    .addColumn('thumbnail', 'bytea', required)
    .addColumn('full', 'bytea', required)
    .execute();
  await db.schema.alterTable('recipePhotos').renameTo('oldRecipePhotos').execute();
  await db.schema
    .createTable('recipePhotos')
    .addColumn('recipeId', 'text', (column) => ownedBy('recipes')(column).primaryKey())
    .addColumn('householdId', 'text', required)
    .addColumn('digest', 'text', (column) => column.notNull().references('photos.digest'))
    .addColumn('bytes', 'integer', required)
    .execute();

  const bytes = sql`octet_length("thumbnail") + octet_length("full")`;
  await sql`insert into "photos" select "digest", ${bytes}, "thumbnail", "full" from "oldRecipePhotos"
    where true on conflict do nothing`.execute(db);
  await sql`insert into "recipePhotos" select "recipeId", "householdId", "digest", ${bytes}
    from "oldRecipePhotos" join "recipes" on "id" = "recipeId"`.execute(db);
  await db.schema.dropTable('oldRecipePhotos').execute();
  await sql`insert into "photos" select "digest", ${bytes}, "thumbnail", "full" from "sharedPhotos"
    where "digest" in (select "photoDigest" from "shareCodes") on conflict do nothing`.execute(db);
  await db.schema.dropTable('sharedPhotos').execute();

  await db.schema.createIndex('recipePhotosByDigest').on('recipePhotos').column('digest').execute();
  await db.schema.createIndex('shareCodesByPhoto').on('shareCodes').column('photoDigest').execute();
}

/** A trigger, since most references go by cascade: with their recipe, household or user. */
async function deletePhotosWithTheirLastUse(db: Db, engine: Database['engine']) {
  for (const [table, digest] of [
    ['recipePhotos', 'old."digest"'],
    ['shareCodes', 'old."photoDigest"'],
  ]) {
    const name = `"${table}FreePhoto"`;
    const trigger = `create trigger ${name} after delete on "${table}" for each row`;
    const free = `delete from "photos" where "digest" = ${digest}
      and not exists (select 1 from "recipePhotos" where "digest" = ${digest})
      and not exists (select 1 from "shareCodes" where "photoDigest" = ${digest});`;
    // The lock waits for whoever is adding or deleting another use, and the next statement sees their work.
    const statements = {
      sqlite: [`${trigger} begin ${free} end`],
      postgres: [
        `create function ${name}() returns trigger language plpgsql as $$ begin
          perform from "photos" where "digest" = ${digest} for no key update; ${free} return null; end $$`,
        `${trigger} execute function ${name}()`,
      ],
    };
    for (const statement of statements[engine]) await sql.raw(statement).execute(db);
  }
}

async function moveSnapshots(db: Db) {
  await db.schema
    .createTable('sharedRecipes')
    .addColumn('createdBy', 'text', ownedBy('users'))
    .addColumn('digest', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('json', 'text', required)
    .addPrimaryKeyConstraint('sharedRecipesKey', ['createdBy', 'digest'])
    .execute();
  await db.schema.alterTable('shareCodes').addColumn('recipeDigest', 'text').execute();

  const { rows: codes } = await sql<{ code: string }>`
    select "code" from "shareCodes" order by "expiresAt" desc`.execute(db);
  for (const { code } of codes) {
    const { rows } = await sql<{ json: string }>`
      select "recipeSnapshot" as "json" from "shareCodes" where "code" = ${code}`.execute(db);
    const digest = createHash('sha256').update(rows[0]!.json).digest('hex').slice(0, 32);
    await sql`insert into "sharedRecipes" select "createdBy", ${digest}, "expiresAt", "recipeSnapshot"
      from "shareCodes" where "code" = ${code} on conflict do nothing`.execute(db);
    await sql`update "shareCodes" set "recipeDigest" = ${digest} where "code" = ${code}`.execute(db);
  }
  await db.schema.alterTable('shareCodes').dropColumn('recipeSnapshot').execute();
}

/** Each sum that a limit needs comes from one index. */
async function indexSizes(db: Db) {
  await db.schema
    .alterTable('recipes')
    .addColumn('bytes', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update "recipes" set "bytes" = octet_length("json")`.execute(db);
  for (const table of ['recipes', 'recipePhotos'])
    await db.schema.createIndex(`${table}BySize`).on(table).columns(['householdId', 'bytes']).execute();
}

export async function storeEqualThingsOnce(db: Db, engine: Database['engine']) {
  await moveSnapshots(db);
  await movePhotos(db);
  await deletePhotosWithTheirLastUse(db, engine);
  await indexSizes(db);
}
