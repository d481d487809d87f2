function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_DUP_ENTRY';
}

export function isDeadlockError(error: unknown): boolean {
  return getErrorCode(error) === 'ER_LOCK_DEADLOCK';
}

/** mysql2 sets `fatal` on every error that ends or prevents a connection. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof Error && 'fatal' in error && error.fatal === true;
}
