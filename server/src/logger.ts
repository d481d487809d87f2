import { pino, type DestinationStream, type Logger } from 'pino';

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

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
