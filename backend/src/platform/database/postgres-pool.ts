import { SECOND } from '@shared-recipe-shopping/core';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailable } from './database';

const CONNECTIONS = 10;
// A process that freezes or is cut off must not keep its locks. Shorter than the wait of those behind it.
const LONGEST_PAUSE_IN_TRANSACTION = 5 * SECOND;
// Shorter than the app's own timeout, so that it gets an answer.
export const LONGEST_QUERY = 8 * SECOND;

export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: 5 * SECOND,
  idle_in_transaction_session_timeout: LONGEST_PAUSE_IN_TRANSACTION,
  keepAlive: true,
});

// The codes of a broken connection, a shutdown, and a transaction that paused for too long.
const CONNECTION_ENDED = /^(08|57P|25P03)/;

/** A pool whose connections fail with DatabaseUnavailable when they break or take longer than `queryTime`. */
export function createPool(connection: pg.ClientConfig, queryTime?: number): PostgresPool {
  const pool = new pg.Pool({ ...connection, max: CONNECTIONS });
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function connect() {
    const client = await pool.connect().catch((cause) => {
      throw new DatabaseUnavailable(cause);
    });
    async function query(sql: string, values: unknown[]) {
      // pg's own query_timeout would hand the stuck connection on to the next request.
      const deadline = queryTime && setTimeout(() => client.end(), queryTime);
      try {
        return await client.query(sql, values);
      } catch (error) {
        if (error instanceof pg.DatabaseError && !CONNECTION_ENDED.test(error.code ?? '')) throw error;
        void client.end();
        throw new DatabaseUnavailable(error as Error);
      } finally {
        clearTimeout(deadline);
      }
    }
    // Kysely's type also has a form of `query` for cursors, which are not used.
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }
  return { connect, end: () => pool.end() };
}
