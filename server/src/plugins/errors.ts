import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { isConnectionError, isMissingUserError } from '../database/errors.js';
import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/error-codes.js';
import { PROBLEM_MEDIA_TYPE } from '../errors/problem.js';
import { createServiceUnavailableError } from '../errors/unavailable.js';

const ERROR_CODE_BY_FASTIFY_STATUS: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = ERROR_CODE_BY_FASTIFY_STATUS[error.statusCode] ?? 'validation_failed';
    return new ApiError(code, error.message);
  }
  if (isMissingUserError(error)) {
    return new ApiError('unauthorized', 'The user was deleted during the request');
  }
  request.log.error({ err: error }, 'request failed');
  return isConnectionError(error)
    ? createServiceUnavailableError('The database is unreachable or overloaded')
    : new ApiError('internal_error', `Request ${request.id} failed unexpectedly`);
}

export function sendProblem(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = error instanceof ApiError ? error : convertToApiError(error, request);
  const problem = apiError.toProblem();
  if (problem.params?.retryAfterSeconds !== undefined) {
    reply.header('retry-after', problem.params.retryAfterSeconds);
  }
  reply.code(problem.status).type(PROBLEM_MEDIA_TYPE).send(problem);
}

export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
});
