import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import Fastify from 'fastify';
import { validationPlugin } from '../../src/plugins/validation.js';
import { importModules } from '../../src/utils/import-modules.js';
import { Simulator, type SimulatorOptions } from './simulator.js';

/** A submission includes its photo. */
const BODY_LIMIT_BYTES = 8 * 1024 * 1024;

/** The default export of each `*routes.ts` file below this directory. */
export type SimulatorRoutes = FastifyPluginAsyncTypebox<{ simulator: Simulator }>;

export interface RunningSimulator {
  simulator: Simulator;
  simulatorUrl: string;
  close(): Promise<void>;
}

/** Listens on loopback, on a free port unless `port` is given. */
export async function startSimulator(
  options: SimulatorOptions & { port?: number },
): Promise<RunningSimulator> {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    forceCloseConnections: true,
    logger: { level: 'error' },
  });
  const simulator = new Simulator(server, options);
  await server.register(validationPlugin);
  const routeModules = await importModules<{ default: SimulatorRoutes }>(
    import.meta.dirname,
    /routes\.ts$/,
  );
  for (const routeModule of routeModules) {
    server.register(routeModule.default, { simulator });
  }
  server.addHook('onClose', async () => options.storage?.close());

  const simulatorUrl = await server.listen({ host: '127.0.0.1', port: options.port ?? 0 });
  return { simulator, simulatorUrl, close: () => server.close() };
}
