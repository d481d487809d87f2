import fastifyPlugin from 'fastify-plugin';
import { PaymentHandlerRegistry } from '../modules/payments/handler-registry.js';
import { PaidQuoteHandlerRegistry } from '../modules/quotes/paid-quote-registry.js';

declare module 'fastify' {
  interface FastifyInstance {
    paymentHandlers: PaymentHandlerRegistry;
    paidQuoteHandlers: PaidQuoteHandlerRegistry;
  }
}

export const paymentHandlersPlugin = fastifyPlugin(async (app) => {
  app.decorate('paymentHandlers', new PaymentHandlerRegistry());
  app.decorate('paidQuoteHandlers', new PaidQuoteHandlerRegistry());
});
