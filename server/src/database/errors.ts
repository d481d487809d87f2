/** Errors without `fatal` that describe the state of the server or the pool, not the statement. */
const CONNECTION_ERROR_CODES = new Set<unknown>([
  'POOL_ENQUEUELIMIT',
  'POOL_TIMEOUT',
  'ER_CLIENT_INTERACTION_TIMEOUT',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
  // After a failover, the former primary is read-only.
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_READ_ONLY_MODE',
]);

export class PoolTimeoutError extends Error {
  readonly code = 'POOL_TIMEOUT';
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_DUP_ENTRY';
}

export function isDeadlockError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_LOCK_DEADLOCK';
}

/** True when a row was refused because its user no longer exists. */
export function isMissingUserError(error: Error): boolean {
  return (
    getErrorCode(error) === 'ER_NO_REFERENCED_ROW_2' && error.message.includes('REFERENCES `users`')
  );
}

/** True when the same statement can succeed later, on a new connection. */
export function isConnectionError(error: unknown): boolean {
  const isFatal = error instanceof Error && 'fatal' in error && error.fatal === true;
  return isFatal || CONNECTION_ERROR_CODES.has(getErrorCode(error));
}
