import type { Compilable, CompiledQuery } from 'kysely';
import type { Db, Statement } from './database';

// Well within both engines' limits on a statement's values.
const ROWS_PER_STATEMENT = 500;

const PLACEHOLDERS = new Proxy({}, { get: (_target, name) => Symbol(String(name)) });

/**
 * Builds a query's SQL on first use and only fills in the values afterwards, since on the busiest
 * paths building costs more than running. PostgreSQL keeps it prepared.
 * `build` may pass the values on but must not inspect them.
 */
export function compiledOnce<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, values: Values) => {
    const engine = db.getExecutor().adapter;
    const query = byEngine.get(engine) ?? build(db, PLACEHOLDERS as Values).compile();
    byEngine.set(engine, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description as keyof Values] : value,
    );
    return (
      await db.executeQuery<Row>({ ...query, parameters, name: query.queryId.queryId } as Statement<Row>)
    ).rows;
  };
}

/** For a statement that takes any number of rows, but most often one. */
export function compiledForOneRow<Values extends object, Row>(
  build: (db: Db, rows: Values[]) => Compilable<Row>,
) {
  const runForOne = compiledOnce((db, row: Values) => build(db, [row]));
  return async (db: Db, rows: Values[]) => {
    if (rows.length === 1) return runForOne(db, rows[0]!);
    const results: Row[] = [];
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const statement = build(db, rows.slice(start, start + ROWS_PER_STATEMENT));
      results.push(...(await db.executeQuery<Row>(statement)).rows);
    }
    return results;
  };
}
