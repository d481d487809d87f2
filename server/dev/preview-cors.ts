import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

/** Lets the browser preview, which Expo serves from another port, call the API. */
export const previewCorsPlugin = fastifyPlugin(async (app) => {
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
});
