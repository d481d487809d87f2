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

/** mysql2 sets `fatal` on every error that ends or prevents a connection. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof Error && 'fatal' in error && error.fatal === true;
}
