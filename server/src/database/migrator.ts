import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { createDatabase } from './database.js';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../migrations');

/** Each file holds one statement, because MySQL cannot roll back DDL. */
async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statement = await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[basename(fileName, '.sql')] = {
      up: async (database) => {
        await sql.raw(statement).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const database = createDatabase(databaseUrl);
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) {
    throw error;
  }
  return results.map((result) => result.migrationName);
}
