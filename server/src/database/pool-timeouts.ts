import { callbackify } from 'node:util';
import type { MysqlPool, MysqlPoolConnection, MysqlQueryResult } from 'kysely';
import type { Pool, PoolConnection, RowDataPacket } from 'mysql2';
import { isConnectionError, PoolTimeoutError } from './errors.js';

type QueryCallback = (error: unknown, result: MysqlQueryResult) => void;

function addQueryTimeout(connection: PoolConnection, timeoutMs: number): MysqlPoolConnection {
  return {
    query(sql: string, values: unknown[], callback?: QueryCallback) {
      function finishQuery(error: unknown, result: MysqlQueryResult = []): void {
        clearTimeout(timer);
        // mysql2 would hand a timed-out or read-only connection to the next request.
        if (isConnectionError(error)) {
          connection.destroy();
        }
        callback?.(error, result);
      }

      // mysql2's own timeout needs an options object, which it is slow to copy.
      const timer = setTimeout(() => {
        finishQuery(new PoolTimeoutError(`MySQL did not answer within ${timeoutMs} ms`));
      }, timeoutMs);
      return connection.query<RowDataPacket[]>(sql, values, finishQuery);
    },
    release: () => connection.release(),
  };
}

function acquireConnection(pool: Pool, timeoutMs: number): Promise<PoolConnection> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new PoolTimeoutError(`No MySQL connection was free within ${timeoutMs} ms`));
    }, timeoutMs);

    pool.getConnection((error, connection) => {
      clearTimeout(timer);
      if (error) {
        reject(error);
      } else if (hasTimedOut) {
        connection.release();
      } else {
        resolve(connection);
      }
    });
  });
}

/** Limits each statement, and each wait for a connection, to `timeoutMs`. */
export function addPoolTimeouts(pool: Pool, timeoutMs: number): MysqlPool {
  // Kysely initializes each connection object that it has not seen before.
  const wrappers = new WeakMap<PoolConnection, MysqlPoolConnection>();

  async function getConnection(): Promise<MysqlPoolConnection> {
    const connection = await acquireConnection(pool, timeoutMs);
    const wrapper = wrappers.get(connection) ?? addQueryTimeout(connection, timeoutMs);
    wrappers.set(connection, wrapper);
    return wrapper;
  }
  return { getConnection: callbackify(getConnection), end: (callback) => pool.end(callback) };
}
