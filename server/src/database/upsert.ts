import { sql, type RawBuilder } from 'kysely';

type Assignments<Column extends string> = Record<Column, RawBuilder<never>>;

// VALUES(column) is the only reference to the inserted row that both MySQL and MariaDB accept.

/** ON DUPLICATE KEY UPDATE assignments that overwrite `columns`. */
export function assignInsertedValues<Column extends string>(
  columns: Column[],
): Assignments<Column> {
  const entries = columns.map((column) => [column, sql`VALUES(${sql.ref(column)})`]);
  return Object.fromEntries(entries) as Assignments<Column>;
}

/**
 * ON DUPLICATE KEY UPDATE assignments that overwrite `columns` only with a higher `version`.
 * MySQL evaluates assignments in order, so `version` comes last.
 */
export function assignIfNewerVersion<Column extends string>(
  columns: Column[],
): Assignments<Column | 'version'> {
  const entries = [...columns, 'version'].map((column) => [
    column,
    sql`IF(VALUES(version) > version, VALUES(${sql.ref(column)}), ${sql.ref(column)})`,
  ]);
  return Object.fromEntries(entries) as Assignments<Column | 'version'>;
}
