import { STOP_WORDS } from '@mailsearch/core/internals';
import Sqlite from 'better-sqlite3';

export interface PlainMessage {
  messageIdHeader: string | null;
  subject: string;
  from: string;
  bodyText: string;
}

export interface PlainHit {
  rowid: number;
  messageIdHeader: string | null;
  subject: string;
}

export interface PlainBm25 {
  connection: Sqlite.Database;
  /** In one transaction. */
  add(messages: readonly PlainMessage[]): void;
  /** The top 50. */
  find(question: string): PlainHit[];
}

const CJK_RUN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]{2,}/gu;

function withBigrams(text: string): string {
  return text.normalize('NFKC').replace(CJK_RUN, (run) => {
    let pairs = ' ';
    for (let index = 0; index < run.length - 1; index++) pairs += `${run.slice(index, index + 2)} `;
    return pairs;
  });
}

export function plainTerms(question: string): string[] {
  const words =
    withBigrams(question)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words)].filter((word) => !STOP_WORDS.has(word));
}

/** The yardstick: FTS5 with Porter stems, stop words, CJK bigrams and weights 3, 2 and 1. */
export function openPlainBm25(file = ':memory:'): PlainBm25 {
  const connection = new Sqlite(file);
  connection.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    CREATE TABLE IF NOT EXISTS mail (message_id TEXT, subject TEXT, sender TEXT, body TEXT);
    CREATE VIRTUAL TABLE IF NOT EXISTS words
      USING fts5 (subject, sender, body, content = '', tokenize = 'porter unicode61');
  `);
  const insertMail = connection.prepare('INSERT INTO mail VALUES (?, ?, ?, ?)');
  const insertWords = connection.prepare(
    'INSERT INTO words (rowid, subject, sender, body) VALUES (?, ?, ?, ?)',
  );
  const select = connection.prepare<[string], PlainHit>(`
    SELECT mail.rowid, message_id AS messageIdHeader, subject
    FROM (SELECT rowid AS id, bm25(words, 3, 2, 1) AS score FROM words WHERE words MATCH ? ORDER BY score LIMIT 50)
    JOIN mail ON mail.rowid = id ORDER BY score`);
  return {
    connection,
    add: connection.transaction((messages: readonly PlainMessage[]) => {
      for (const { messageIdHeader, subject, from, bodyText } of messages) {
        const { lastInsertRowid } = insertMail.run(messageIdHeader, subject, from, bodyText);
        insertWords.run(lastInsertRowid, ...[subject, from, bodyText].map(withBigrams));
      }
    }),
    find(question) {
      const terms = plainTerms(question);
      return terms.length > 0 ? select.all(terms.map((term) => `"${term}"`).join(' OR ')) : [];
    },
  };
}
