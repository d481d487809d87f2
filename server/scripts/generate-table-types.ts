import { execFileSync } from 'node:child_process';
import { DevConfig } from '../dev/config.js';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../dev/databases.js';
import { loadConfig } from '../src/config.js';

const databaseUrl = createTemporaryDatabaseUrl(loadConfig(DevConfig).DATABASE_URL);
try {
  await prepareDatabase(databaseUrl);
  execFileSync('kysely-codegen', { env: { ...process.env, DATABASE_URL: databaseUrl } });
} finally {
  await dropDatabase(databaseUrl);
}
