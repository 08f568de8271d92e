import type { Db } from '../../database';
import { createAccountTables } from './accounts';
import { createHouseholdTables } from './households';
import { createListTables } from './lists';
import { createRecipeTables } from './recipes';

export async function firstRelease(db: Db) {
  await createAccountTables(db);
  await createHouseholdTables(db);
  await createListTables(db);
  await createRecipeTables(db);
}
