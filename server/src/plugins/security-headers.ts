import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

export const securityHeadersPlugin = fastifyPlugin(async (app) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });

  // Keeps personal data out of the phone's HTTP cache. httpCachingPlugin overrides it.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
});
