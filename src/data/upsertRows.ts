import type { Database } from './database';

const PRIMARY_KEYS = { tasks: 'id', contexts: 'id', bites: 'taskId, id', options: 'taskId, id' };

/** Inserts or updates `rows` in one statement, bound as a single JSON parameter. */
export async function upsertRows<Row>(
  database: Database,
  table: keyof typeof PRIMARY_KEYS,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((column) => `value ->> '${column}'`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Without MATERIALIZED, SQLite converts a row to JSON text again for each of its columns.
  // SQLite requires a WHERE clause to parse ON CONFLICT after a SELECT.
  await database.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')})
     WITH jsonRows AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT ${values.join(', ')} FROM jsonRows WHERE true
     ON CONFLICT (${PRIMARY_KEYS[table]}) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}
