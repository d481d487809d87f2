import { setTimeout } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { Type, type Static } from 'typebox';
import { StringEnum } from '../../src/schemas/builders.js';

export const Fault = Type.Object({
  mode: StringEnum([
    'none',
    'unavailable',
    'timeout',
    'drop_response',
    'delay',
    'invalid_body',
    'reject_credit',
  ]),
  delayMs: Type.Optional(Type.Integer({ minimum: 0 })),
});
export type Fault = Static<typeof Fault>;

/** Returned by an operation's handler to leave the request open until the client's timeout. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

/** Runs `handleRequest` and sends its result, as far as `fault` allows either. */
export async function replyWithFault(
  reply: FastifyReply,
  { mode, delayMs }: Fault,
  handleRequest: () => Promise<unknown>,
): Promise<FastifyReply> {
  switch (mode) {
    case 'unavailable':
      return reply.code(503).send({ code: 'agency_unavailable' });
    case 'timeout':
      return reply.hijack();
    case 'delay':
      await setTimeout(delayMs, undefined, { ref: false });
  }

  const response = await handleRequest();
  if (mode === 'drop_response') {
    reply.request.socket.resetAndDestroy();
    return reply.hijack();
  }
  if (response === NO_RESPONSE) {
    return reply.hijack();
  }
  return reply.send(mode === 'invalid_body' ? ['invalid'] : response);
}
