import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { importModules } from '../utils/import-modules.js';

/** The files of a module that default-export a Fastify plugin. */
const PLUGIN_FILE_PATTERN = /(routes|jobs|event-handlers|payment-handler)\.[jt]s$/;

const pluginModules = await importModules<{ default: FastifyPluginAsync }>(
  join(import.meta.dirname, '../modules'),
  PLUGIN_FILE_PATTERN,
);

export const modulesPlugin = fastifyPlugin(async (app) => {
  for (const pluginModule of pluginModules) {
    app.register(pluginModule.default);
  }
});
