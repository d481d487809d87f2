import { createPool, type RowDataPacket } from 'mysql2/promise';
import type { StateStorage } from './state-table.js';

interface StateRow extends RowDataPacket {
  table_name: string;
  row_key: string;
  row_json: string;
}

// The table is not a migration, because production has no simulator.
const CREATE_TABLE = `
  CREATE TABLE IF NOT EXISTS simulator_state (
    id INT NOT NULL AUTO_INCREMENT PRIMARY KEY,
    table_name VARCHAR(64) NOT NULL,
    row_key VARCHAR(255) NOT NULL,
    row_json MEDIUMTEXT NOT NULL,
    UNIQUE KEY simulator_state_row (table_name, row_key)
  ) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin`;

const UPSERT_ROW = `
  INSERT INTO simulator_state (table_name, row_key, row_json) VALUES (?, ?, ?)
  ON DUPLICATE KEY UPDATE row_json = VALUES(row_json)`;

export async function openMysqlStateStorage(databaseUrl: string): Promise<StateStorage> {
  // One connection keeps the writes in order.
  const pool = createPool({ uri: databaseUrl, connectionLimit: 1 });
  await pool.query(CREATE_TABLE);
  const [rows] = await pool.query<StateRow[]>('SELECT * FROM simulator_state ORDER BY id');
  let lastWrite: Promise<unknown> = Promise.resolve();

  return {
    listRows: (tableName) =>
      rows
        .filter((row) => row.table_name === tableName)
        .map((row) => [row.row_key, JSON.parse(row.row_json)]),
    saveRow(tableName, key, row) {
      const values = [tableName, key, JSON.stringify(row)];
      lastWrite = pool.query(UPSERT_ROW, values).catch(console.error);
    },
    async flush() {
      await lastWrite;
    },
    async close() {
      await lastWrite;
      await pool.end();
    },
  };
}
