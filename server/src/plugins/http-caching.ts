import etag from '@fastify/etag';
import fastifyPlugin from 'fastify-plugin';

interface HttpCachingOptions {
  maxAgeSeconds: number;
}

/** Adds ETag and Cache-Control to the public GET routes of the module that registers it. */
export const httpCachingPlugin = fastifyPlugin<HttpCachingOptions>(
  async (app, { maxAgeSeconds }) => {
    app.addHook('onSend', (request, reply, _payload, done) => {
      const isPublicRead =
        request.method === 'GET' && request.routeOptions.config.access === 'public';
      if (isPublicRead && reply.statusCode === 200) {
        reply.header('cache-control', `public, max-age=${maxAgeSeconds}`);
      }
      done();
    });
    await app.register(etag);
  },
);
