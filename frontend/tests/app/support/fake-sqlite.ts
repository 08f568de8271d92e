import Sqlite from 'better-sqlite3';

/** The part of expo-sqlite that the app uses, on a real SQLite whose files outlive a restart of the app. */
export async function openDatabaseAsync(name) {
  const files = (globalThis.sqliteFiles ??= new Map());
  const database = files.get(name) ?? new Sqlite(':memory:');
  files.set(name, database);
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, values) => database.prepare(source).run(...values),
    getFirstAsync: async (source, values) => database.prepare(source).get(...values) ?? null,
    getAllAsync: async (source, values) => database.prepare(source).all(...values),
    async withTransactionAsync(task) {
      database.exec('begin');
      await task().catch((error) => {
        database.exec('rollback');
        throw error;
      });
      database.exec('commit');
    },
  };
}
