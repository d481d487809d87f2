import type { FastifySchemaCompiler } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { createAjv } from '../schemas/ajv.js';

// Bodies are not coerced, so that an amount of "100", null or true is invalid.
const bodyAjv = createAjv({ useDefaults: true, removeAdditional: 'all' });
const parameterAjv = createAjv({
  useDefaults: true,
  removeAdditional: 'all',
  coerceTypes: 'array',
});

const compileValidator: FastifySchemaCompiler<object> = ({ schema, httpPart }) => {
  if (httpPart === 'body') {
    return bodyAjv.compile(schema);
  }
  const validate = parameterAjv.compile(schema);
  // Coercion turns "Infinity" into a number that skips minimum and maximum. The second pass
  // receives that number and rejects it.
  return (parameters: unknown) =>
    validate(parameters) && validate(parameters)
      ? { value: parameters }
      : { error: validate.errors ?? [] };
};

export const validationPlugin = fastifyPlugin(async (app) => {
  app.setValidatorCompiler(compileValidator);
});
