import { sql, type Selectable } from 'kysely';
import type { Db } from '../platform/database/database';
import type { Tables } from '../platform/database/tables';

// A link of 400 kbit/s takes five seconds for this, uncompressed.
export const PAGE_BYTES = 256 * 1024;
/** About what a row weighs beside its large column. */
const ROW_BYTES = 400;

type RevisedTable = {
  [Name in keyof Tables]: Tables[Name] extends { householdId: string; revision: number } ? Name : never;
}[keyof Tables];

/** Where a collection's rows are. Each has the revision of the write that last changed it. */
export interface RowSource<Table extends RevisedTable = RevisedTable> {
  table: Table;
  key: keyof Tables[Table] & string;
  /** The one column whose size has no small bound. */
  large: keyof Tables[Table] & string;
  /** The row as the API sends it. */
  toJson(row: Selectable<Tables[Table]>): string;
}

export const rowSource = <Table extends RevisedTable>(source: RowSource<Table>) =>
  source as unknown as RowSource;

/** Rows go by revision, then key. Without a key, the place is past all rows of that revision. */
export interface Place {
  revision: number;
  key?: string;
}

/** One page of the rows after a place, and where the next starts if there are more. */
export async function rowsAfter(db: Db, source: RowSource, householdId: string, { revision, key }: Place) {
  const keyColumn = sql.ref(source.key);
  const isLater =
    key === undefined ? sql`revision > ${revision}` : sql`(revision, ${keyColumn}) > (${revision}, ${key})`;
  const inOrder = sql`from ${sql.table(source.table)} where "householdId" = ${householdId} and ${isLater} order by revision, ${keyColumn}`;

  // Sizes first, so that memory holds one page however large the rows are.
  const { rows: sizes } = await sql<Required<Place> & { bytes: number | null }>`
    select revision, ${keyColumn} as key, octet_length(${sql.ref(source.large)}) as bytes
    ${inOrder} limit ${Math.ceil(PAGE_BYTES / ROW_BYTES) + 1}`.execute(db);
  let total = 0;
  const fitting = sizes.filter(
    ({ bytes }, index) => (total += ROW_BYTES + (bytes ?? 0)) <= PAGE_BYTES || index === 0,
  );
  if (fitting.length === 0) return { rows: [] };

  const { rows } = await sql<never>`select * ${inOrder} limit ${fitting.length}`.execute(db);
  return { rows: rows.map(source.toJson), next: fitting.length < sizes.length ? fitting.at(-1) : undefined };
}

export async function sizesOfRows(db: Db, { table, key, large }: RowSource, householdId: string) {
  const { rows } = await sql<{ key: string; bytes: number }>`
    select ${sql.ref(key)} as key, ${ROW_BYTES} + coalesce(octet_length(${sql.ref(large)}), 0) as bytes
    from ${sql.table(table)} where "householdId" = ${householdId} order by revision, 1`.execute(db);
  return rows;
}

/** The JSON of a household's rows, or of those with these keys, joined by commas. */
export async function joinedRows(db: Db, source: RowSource, householdId: string, keys?: string[]) {
  const [table, key] = [sql.table(source.table), sql.ref(source.key)];
  const ofHousehold = sql`"householdId" = ${householdId}`;
  // With `in`, SQLite would go through all of the household's rows for each page.
  const query = keys
    ? sql<never>`with page (wanted) as (values ${sql.join(keys.map((key) => sql`(${key})`))})
        select ${table}.* from page cross join ${table} where ${key} = wanted and ${ofHousehold}`
    : sql<never>`select * from ${table} where ${ofHousehold} order by revision, ${key}`;
  const { rows } = await query.execute(db);
  return rows.map(source.toJson).join();
}
