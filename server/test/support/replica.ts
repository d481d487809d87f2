import { onTestFinished } from 'vitest';
import { buildApp } from '../../src/app.js';
import type { AppConfig } from '../../src/config.js';
import { createApiClient, type TestServer } from './test-server.js';

/** Starts a second API on the same database and simulator, until the test ends. */
export async function startReplica(server: TestServer, config: Partial<AppConfig> = {}) {
  const app = buildApp({ ...server.app.dependencies, config: { ...server.config, ...config } });
  onTestFinished(() => app.close());
  await app.ready();
  return { app, guest: createApiClient(app) };
}
