import { Type } from 'typebox';
import { DatabaseUrl, loadConfig } from './config.js';
import { migrateDatabase } from './database/migrator.js';
import { exitWithError } from './utils/exit-with-error.js';

async function runMigrations(): Promise<void> {
  const { DATABASE_URL } = loadConfig(Type.Object({ DATABASE_URL: DatabaseUrl }));
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log([...migrationNames, `Applied ${migrationNames.length} migrations.`].join('\n'));
}

await runMigrations().catch(exitWithError);
