import type { SqlValue } from '../ports';
import type { Sql } from './store';

/** SQLite's limit is 32,766. */
const MAX_PARAMETERS = 30_000;

/** Many rows a statement, because each statement is a native crossing on a phone. */
export async function runOnRows(
  sql: Sql,
  rows: SqlValue[][],
  statement: (values: string) => string,
): Promise<void> {
  const width = rows[0]?.length ?? 1;
  const placeholders = `(${Array(width).fill('?').join()})`;
  const step = Math.floor(MAX_PARAMETERS / width);
  for (let start = 0; start < rows.length; start += step) {
    const part = rows.slice(start, start + step);
    const values = Array(part.length).fill(placeholders).join();
    await sql.query(statement(`VALUES ${values}`), ([] as SqlValue[]).concat(...part));
  }
}

export function insertRows(
  sql: Sql,
  target: string,
  rows: SqlValue[][],
  onConflict = '',
): Promise<void> {
  return runOnRows(sql, rows, (values) => `INSERT INTO ${target} ${values} ${onConflict}`);
}
