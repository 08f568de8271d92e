import type { Database, Db } from '../../database';
import { extendAccountTables } from './accounts';
import { createHistory } from './history';
import { showInvisibleTexts } from './invisible-texts';
import { addListSize } from './list-size';
import { addReplacedTexts } from './replaced';
import { storeEqualThingsOnce } from './stored-once';
import { indexStoredWrites } from './stored-writes';

export async function secondRelease(db: Db, engine: Database['engine']) {
  await extendAccountTables(db);
  await showInvisibleTexts(db);
  await storeEqualThingsOnce(db, engine);
  await indexStoredWrites(db);
  await createHistory(db);
  await addListSize(db);
  await addReplacedTexts(db);
}
