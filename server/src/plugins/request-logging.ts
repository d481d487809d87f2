import fastifyPlugin from 'fastify-plugin';

/** Logs the route pattern, never the URL, whose parameters hold plates and coordinates. */
export const requestLoggingPlugin = fastifyPlugin(async (app) => {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
    done();
  });
});
