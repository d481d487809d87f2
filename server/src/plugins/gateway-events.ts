import fastifyPlugin from 'fastify-plugin';
import { EventSubscriptions } from '../modules/gateway-events/subscriptions.js';

declare module 'fastify' {
  interface FastifyInstance {
    gatewayEvents: EventSubscriptions;
  }
}

export const gatewayEventsPlugin = fastifyPlugin(async (app) => {
  app.decorate('gatewayEvents', new EventSubscriptions());
});
