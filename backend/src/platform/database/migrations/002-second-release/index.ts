import type { Db } from '../../database';
import { extendAccountTables } from './accounts';

export async function secondRelease(db: Db) {
  await extendAccountTables(db);
}
