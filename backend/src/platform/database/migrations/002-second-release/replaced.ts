import type { Db } from '../../database';

export async function addReplacedTexts(db: Db) {
  for (const table of ['items', 'savedLists'])
    await db.schema.alterTable(table).addColumn('replaced', 'text').execute();
}
