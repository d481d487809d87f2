import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

/** Lines are written in blocks. A stalled log collector loses lines, and stalls no request. */
const BUFFER_OPTIONS = {
  sync: false,
  minLength: 4096,
  maxLength: 8 * 1024 * 1024,
  periodicFlush: 100,
};

/**
 * MySQL and SMTP errors quote statement values and recipients in their message and properties.
 * They all have a `code`, which is logged instead of the message.
 */
function serializeError(error: Error & { code?: unknown }): object {
  return {
    type: error.name,
    message: typeof error.code === 'string' ? error.code : error.message,
    stack: error.stack?.match(/^ +at .*$/gm)?.join('\n'),
  };
}

export function createLogger(
  level: string,
  destination: DestinationStream = createDestination(BUFFER_OPTIONS),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
