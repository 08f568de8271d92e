import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

const placeholders = new Proxy({}, { get: (_target, name) => Symbol(String(name)) });

/**
 * Builds a query's SQL on first use and only fills in the values afterwards, since on the busiest
 * paths building costs more than running. `build` may pass the values on but must not inspect them.
 */
export function compiledOnce<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const byEngine = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Db, values: Values) => {
    const engine = db.getExecutor().adapter;
    const query = byEngine.get(engine) ?? build(db, placeholders as Values).compile();
    byEngine.set(engine, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
