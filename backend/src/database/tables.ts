import type { AccountTables } from '../accounts/tables';
import type { HouseholdTables } from '../households/tables';
import type { RateLimitTables } from '../http/rate-limits';
import type { SavedListTables } from '../saved-lists/tables';
import type { ShoppingTables } from '../shopping/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables &
  HouseholdTables &
  RateLimitTables &
  SavedListTables &
  ShoppingTables &
  SyncTables & { schemaVersions: { version: number } };
