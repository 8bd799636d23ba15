import type { Person } from '../model';
import type { Sql } from './store';

/** Senders whose name or address holds the text: those who write most first, advertisers last. */
export function readSenders(sql: Sql, text: string, limit: number): Promise<Person[]> {
  return sql.query<Person>(
    `SELECT max(sender_name) AS name, sender_address AS address FROM mail
     WHERE sender_address != '' AND NOT is_own AND NOT is_discarded AND serial NOT IN leaving
       AND instr(lower(sender_name) || ' ' || sender_address, lower(?)) > 0
     GROUP BY sender_address
     ORDER BY sum(NOT promotion) DESC, count(*) DESC, sender_address LIMIT ?`,
    [text.normalize('NFKC'), limit],
  );
}
