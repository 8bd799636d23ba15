import type { SqlValue } from '../ports';
import type { Sql } from './store';

/** Each statement is a native crossing on a phone, and one of a fixed size is compiled only once. */
const ROWS_A_STATEMENT = 80;

/** For a transaction: with OR FAIL, SQLite copies no pages to undo a single statement. */
export async function insertRows(
  sql: Sql,
  target: string,
  rows: SqlValue[][],
  { onConflict = '', step = ROWS_A_STATEMENT } = {},
): Promise<void> {
  const placeholders = `(${rows[0]?.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += step) {
    const part = rows.slice(start, start + step);
    const values = Array(part.length).fill(placeholders).join();
    await sql.query(
      `INSERT OR FAIL INTO ${target} VALUES ${values} ${onConflict}`,
      ([] as SqlValue[]).concat(...part),
    );
  }
}
