import type { Database } from '@data/database/Database';
import type { TableName } from '@data/database/tables';

/** Counts the rows that match the SQL `condition` across `tableNames`. */
export async function countRows(
  database: Database,
  tableNames: readonly TableName[],
  condition: string,
): Promise<number> {
  const counts = tableNames.map(
    name => `(SELECT COUNT(*) FROM ${name} WHERE ${condition})`,
  );
  const [row] = await database.query<{ count: number }>(
    `SELECT ${counts.join(' + ')} AS count`,
  );
  return row?.count ?? 0;
}
