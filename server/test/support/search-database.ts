import { sql } from 'kysely';
import type { Database } from '../../src/database/database.js';

function matchesValue(value: unknown, pattern: string | RegExp) {
  // String() also decodes a binary column, so that text stored as bytes is found.
  const text = value instanceof Date ? value.toISOString() : String(value);
  return typeof pattern === 'string' ? text.includes(pattern) : pattern.test(text);
}

/** Reads every row of every table, and returns each "table.column" with a value that has `pattern`. */
export async function searchDatabase(database: Database, pattern: string | RegExp) {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()
  `.execute(database);

  const matchingColumns = new Set<string>();
  for (const { name } of tables) {
    const query = sql<object>`SELECT * FROM ${sql.table(name)}`;
    const { rows } = await query.execute(database.withoutPlugins());
    for (const [column, value] of rows.flatMap((row) => Object.entries(row))) {
      if (value !== null && matchesValue(value, pattern)) {
        matchingColumns.add(`${name}.${column}`);
      }
    }
  }
  return [...matchingColumns].sort();
}
