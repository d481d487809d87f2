import { createCache, type Cache } from 'async-cache-dedupe';
import fastifyPlugin from 'fastify-plugin';
import type { Static, TObject, TSchema } from 'typebox';
import type { Database } from '../database/database.js';
import type { AgencyGateway } from '../gateway/agency-gateway.js';
import type { GatewayOperation } from '../gateway/operation.js';

const MAX_ENTRIES_PER_OPERATION = 200;

/** Gateway responses that are equal for every user, cached in memory with request coalescing. */
class PublicDataCache {
  private readonly caches: { path: string; cache: Cache }[] = [];
  private readonly versionByPath = new Map<string, number>();

  constructor(private readonly agencyGateway: AgencyGateway) {}

  /** Returns a function that calls `operation` at most once per request value and `ttlSeconds`. */
  createLoader<Request extends TObject, Response extends TSchema>(
    operation: GatewayOperation<Request, Response>,
    ttlSeconds: number,
  ): (request: Static<Request>) => Promise<Static<Response>> {
    const cache = createCache({
      ttl: ttlSeconds,
      storage: { type: 'memory', options: { size: MAX_ENTRIES_PER_OPERATION } },
    }).define('load', (request: Static<Request>) => this.agencyGateway.call(operation, request));
    this.caches.push({ path: operation.path, cache });
    return (request) => cache.load(request);
  }

  /** Discards this replica's cached responses of `operation`. */
  async invalidate(operation: { path: string }): Promise<void> {
    const entries = this.caches.filter(({ path }) => path === operation.path);
    await Promise.all(entries.map(({ cache }) => cache.clear()));
  }

  /** The other replicas discard theirs at their first `syncVersions` after the commit. */
  async invalidateOnAllReplicas(transaction: Database, { path }: { path: string }): Promise<void> {
    await transaction
      .insertInto('publicDataVersions')
      .values({ path, version: 1 })
      .onDuplicateKeyUpdate((builder) => ({ version: builder('version', '+', 1) }))
      .execute();
    await this.invalidate({ path });
  }

  async syncVersions(database: Database): Promise<void> {
    const rows = await database.selectFrom('publicDataVersions').selectAll().execute();
    for (const { path, version } of rows) {
      if (this.versionByPath.get(path) !== version) {
        this.versionByPath.set(path, version);
        await this.invalidate({ path });
      }
    }
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    publicData: PublicDataCache;
  }
}

export const publicDataPlugin = fastifyPlugin(async (app) => {
  app.decorate('publicData', new PublicDataCache(app.dependencies.agencyGateway));
  app.jobs.add({
    name: 'sync-public-data-versions',
    scope: 'replica',
    intervalMs: app.dependencies.config.JOB_INTERVAL_MS,
    run: () => app.publicData.syncVersions(app.dependencies.database),
  });
});
