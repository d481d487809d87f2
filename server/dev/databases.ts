import { randomBytes } from 'node:crypto';
import { createConnection } from 'mysql2/promise';
import { migrateDatabase } from '../src/database/migrator.js';

/** Runs `statement` on the server of `databaseUrl`, with `??` standing for the database's name. */
async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const databaseName = serverUrl.pathname.slice(1);
  serverUrl.pathname = '/';
  try {
    const connection = await createConnection(serverUrl.href);
    await connection.query(statement, [databaseName]).finally(() => connection.end());
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use MySQL at ${serverUrl.host} as ${serverUrl.username}: ${message || code}. ` +
        'Start MySQL, or set DATABASE_URL in server/.env (see "Database" in README.md).',
    );
  }
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await executeOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeOnServer(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

/** Returns the URL of an unused database name on the server of `databaseUrl`. */
export function createTemporaryDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/liwan_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}
