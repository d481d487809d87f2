import fastifyPlugin from 'fastify-plugin';
import { PaymentHandlerRegistry } from '../modules/payments/handler-registry.js';

declare module 'fastify' {
  interface FastifyInstance {
    paymentHandlers: PaymentHandlerRegistry;
  }
}

export const paymentHandlersPlugin = fastifyPlugin(async (app) => {
  app.decorate('paymentHandlers', new PaymentHandlerRegistry());
});
