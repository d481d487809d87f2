import fastifyPlugin from 'fastify-plugin';
import helmet from 'helmet';

// @fastify/helmet would build this middleware again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
});

export const securityHeadersPlugin = fastifyPlugin(async (app) => {
  app.addHook('onRequest', (request, reply, done) => {
    // Keeps personal data out of the phone's HTTP cache. httpCachingPlugin overrides it.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
});
