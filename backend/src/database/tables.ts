import type { AccountTables } from '../accounts/tables';
import type { HouseholdTables } from '../households/tables';
import type { RateLimitTables } from '../http/rate-limits';
import type { PhotoTables } from '../photos/tables';
import type { RecipeTables } from '../recipes/tables';
import type { SavedListTables } from '../saved-lists/tables';
import type { SharingTables } from '../sharing/tables';
import type { ShoppingTables } from '../shopping/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables &
  HouseholdTables &
  PhotoTables &
  RateLimitTables &
  RecipeTables &
  SavedListTables &
  SharingTables &
  ShoppingTables &
  SyncTables & { schemaVersions: { version: number } };
