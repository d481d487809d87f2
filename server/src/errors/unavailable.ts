import { ApiError } from './api-error.js';

const RETRY_AFTER_SECONDS = 2;

export function createServiceUnavailableError(detail: string): ApiError {
  return new ApiError('service_unavailable', detail, {
    params: { retryAfterSeconds: RETRY_AFTER_SECONDS },
  });
}
