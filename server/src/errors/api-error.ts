import { STATUS_CODES } from 'node:http';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './error-codes.js';
import type { Problem } from './problem.js';

type ProblemExtensions = Pick<Problem, 'params' | 'agency'>;

/** An expected failure, which the error handler sends as RFC 9457 problem details. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const status = STATUS_BY_ERROR_CODE[this.code];
    return {
      status,
      code: this.code,
      title: STATUS_CODES[status] ?? this.code,
      detail: this.message,
      ...this.extensions,
    };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
