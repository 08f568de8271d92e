import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

const LARGEST_BATCH = 64;

const placeholdersFor = (row: number) =>
  new Proxy({}, { get: (_target, name) => Symbol(`${row} ${String(name)}`) });

function compiledForRows<Values extends object, Row>(
  count: number,
  build: (db: Db, rows: Values[]) => Compilable<Row>,
) {
  function compile(db: Db) {
    const query = build(
      db,
      Array.from({ length: count }, (_, row) => placeholdersFor(row) as Values),
    ).compile();
    const readers = query.parameters.map((value) => {
      if (typeof value !== 'symbol') return () => value;
      const [row, name] = value.description!.split(' ');
      return (rows: Values[]) => rows[Number(row)]![name as keyof Values];
    });
    return (rows: Values[]): CompiledQuery<Row> => ({
      ...query,
      parameters: readers.map((read) => read(rows)),
    });
  }

  const byEngine = new WeakMap<object, ReturnType<typeof compile>>();
  return async (db: Db, rows: Values[]) => {
    const engine = db.getExecutor().adapter;
    const fill = byEngine.get(engine) ?? compile(db);
    byEngine.set(engine, fill);
    return (await db.executeQuery<Row>(fill(rows))).rows;
  };
}

/**
 * Builds a query's SQL on first use and only fills in the values afterwards, since on the busiest
 * paths building costs more than running. `build` may pass the values on but must not inspect them.
 */
export function compiledOnce<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const run = compiledForRows<Values, Row>(1, (db, [values]) => build(db, values!));
  return (db: Db, values: Values) => run(db, [values]);
}

/** The same for any number of rows. They go in batches of 1, 2, 4 and so on: few statements, and few round trips. */
export function compiledInBatches<Values extends object, Row>(
  build: (db: Db, rows: Values[]) => Compilable<Row>,
) {
  const bySize: ReturnType<typeof compiledForRows<Values, Row>>[] = [];
  return async (db: Db, rows: Values[]) => {
    const results: Row[] = [];
    for (let done = 0, size = LARGEST_BATCH; done < rows.length; done += size) {
      while (done + size > rows.length) size /= 2;
      const run = (bySize[size] ??= compiledForRows(size, build));
      results.push(...(await run(db, rows.slice(done, done + size))));
    }
    return results;
  };
}
