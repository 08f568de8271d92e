import { sql } from 'kysely';
import type { Db } from '../../database';

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const TEXT_FIELDS = ['title', 'name', 'text'];
const ROWS_PER_READ = 20;

function madeVisible(key: string, value: unknown) {
  if (key === 'labels') return (value as string[]).filter((label) => VISIBLE.test(label));
  return TEXT_FIELDS.includes(key) && !VISIBLE.test(value as string) ? '?' : value;
}

/** Format 1 allows a text of invisible characters alone. A recipe with one could be neither edited nor deleted. */
export async function showInvisibleTexts(db: Db) {
  for (const names of [
    ['recipes', 'id', 'json'],
    ['shareCodes', 'code', 'recipeSnapshot'],
  ]) {
    const [table, key, column] = names.map((name) => sql.id(name));
    for (let after: string | undefined = ''; after !== undefined;) {
      const { rows }: { rows: { key: string; json: string }[] } = await sql<{ key: string; json: string }>`
        select ${key} as "key", ${column} as "json" from ${table}
        where ${key} > ${after} order by ${key} limit ${ROWS_PER_READ}`.execute(db);
      for (const row of rows) {
        const json = JSON.stringify(JSON.parse(row.json), madeVisible);
        if (json !== row.json)
          await sql`update ${table} set ${column} = ${json} where ${key} = ${row.key}`.execute(db);
      }
      after = rows.at(-1)?.key;
    }
  }
}
