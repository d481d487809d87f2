import type { TFunction } from 'i18next';
import type { ErrorCode, Schema } from '@/types/api';

type ProblemDetails = Partial<Omit<Schema<'Problem'>, 'code'>>;

/** The error of every failed API request. `problem.status` is absent when no response arrived. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly problem: ProblemDetails;

  constructor(code: ErrorCode, problem: ProblemDetails = {}) {
    super(problem.detail ?? code);
    this.code = code;
    this.problem = problem;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** A code that a newer server added gets the general message. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const params = error instanceof ApiError ? error.problem.params : undefined;
  return t([`errors.${getErrorCode(error)}`, 'errors.internal_error'], { replace: params });
}
