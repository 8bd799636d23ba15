import type { Statement } from '../../insight/changes/statement';
import type { Sql } from '../store';

/** An import compares the same mail batch after batch, and reading it again holds up the screen. */
const RECENT = new WeakMap<Sql, Map<number, Statement>>();
const MAX_RECENT_CHARACTERS = 1_000_000;
/** What a mail weighs besides its text. */
const MAIL_CHARACTERS = 500;

export function recentStatements(sql: Sql): Map<number, Statement> {
  if (!RECENT.has(sql)) RECENT.set(sql, new Map());
  return RECENT.get(sql)!;
}

/** Those that were used longest ago make room. */
export function keepRecent(recent: Map<number, Statement>, used: Map<number, Statement>): void {
  used.forEach((statement, serial) => {
    recent.delete(serial);
    recent.set(serial, statement);
  });
  let characters = 0;
  for (const { serial, insight } of [...recent.values()].reverse()) {
    characters += insight.mail.bodyText.length + MAIL_CHARACTERS;
    if (characters > MAX_RECENT_CHARACTERS) recent.delete(serial);
  }
}
