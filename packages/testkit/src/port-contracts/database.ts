import { isStorageFull, openStore, queueDatabase } from '@mailsearch/core/internals';
import type { Database } from '@mailsearch/core/ports';
import assert from 'node:assert/strict';
import { assertSame, type Contract } from './contract';

/** The subject opens the same database at each call, and it starts empty. */
export const DATABASE_CONTRACT: Contract<() => Promise<Database>> = [
  [
    'keeps text, numbers and null as they were given',
    async (open) => {
      const database = await open();
      const row = { text: `駐車場 🚗 '"; --`, whole: 2 ** 45 + 1, part: -0.5, absent: null };
      await database.exec(
        'CREATE TABLE t (text TEXT, whole INTEGER, part REAL, absent ANY) STRICT',
      );
      assertSame(await database.query('INSERT INTO t VALUES (?, ?, ?, ?)', Object.values(row)), []);
      assertSame(await database.query('SELECT * FROM t'), [row]);
      await database.close();
    },
  ],
  [
    'gives each run of a statement its own rows, however many statements there are',
    async (open) => {
      const database = await open();
      const numbers = Array.from({ length: 200 }, (_, index) => index);
      const run = (n: number): Promise<unknown> =>
        database.query(`SELECT ? AS n /* ${n % 50} */ UNION ALL SELECT -1`, [n]);
      const expected = numbers.map((n) => [{ n }, { n: -1 }]);
      assertSame(await Promise.all(numbers.map(run)), expected);
      for (const n of numbers) assertSame(await run(n), expected[n]);
      await database.close();
    },
  ],
  [
    "rejects with SQLite's message, and can run the same statement again",
    async (open) => {
      const database = await open();
      const insert = 'INSERT INTO t VALUES (?) RETURNING id';
      await assert.rejects(database.query(insert, [1]), /no such table: t/);
      await database.exec('CREATE TABLE t (id INTEGER PRIMARY KEY); INSERT INTO t VALUES (1)');
      await assert.rejects(database.query(insert, [1]), /UNIQUE constraint failed/);
      assertSame(await database.query(insert, [2]), [{ id: 2 }]);
      await database.close();
    },
  ],
  [
    'has FTS5 with ranking, deletion and a vocabulary, and can be vacuumed after a search',
    async (open) => {
      const database = await open();
      await database.exec(`
        CREATE VIRTUAL TABLE f USING fts5(body, content='', contentless_delete=1);
        CREATE VIRTUAL TABLE v USING fts5vocab(f, row);
        INSERT INTO f (rowid, body) VALUES (1, 'fee lot lot'), (2, 'fee fee'), (3, 'fee');
      `);
      await database.query('DELETE FROM f WHERE rowid = ?', [3]);
      const found = await database.query('SELECT rowid FROM f(?) ORDER BY bm25(f)', ['fee']);
      assertSame(found, [{ rowid: 2 }, { rowid: 1 }]);
      assertSame(await database.query('SELECT term FROM v'), [{ term: 'fee' }, { term: 'lot' }]);
      await database.exec('VACUUM');
      await database.close();
    },
  ],
  [
    'reports a full disk, and keeps what was committed before',
    async (open) => {
      const store = queueDatabase(await open());
      await store.exec(
        "CREATE TABLE t (x); INSERT INTO t VALUES ('kept'); PRAGMA max_page_count = 8",
      );
      const tooMuch = store.transaction((sql) =>
        sql.query('INSERT INTO t VALUES (?)', ['x'.repeat(300_000)]),
      );
      await assert.rejects(tooMuch, isStorageFull);
      assertSame(await store.query('SELECT x FROM t'), [{ x: 'kept' }]);
      await store.close();
    },
  ],
  [
    'is empty after it was erased, also when opened again',
    async (open) => {
      const database = await open();
      await database.exec(
        'PRAGMA journal_mode = WAL; CREATE TABLE t (x); INSERT INTO t VALUES (1)',
      );
      await database.query('SELECT x FROM t');
      await database.erase();
      await database.exec('CREATE TABLE later (x)');
      await database.close();
      const again = await open();
      assertSame(await again.query('SELECT name FROM sqlite_schema'), [{ name: 'later' }]);
      await again.close();
    },
  ],
  [
    "takes the app's schema, and still has its rows when opened again",
    async (open) => {
      const first = await openStore(await open());
      await first.exec('CREATE TABLE t (x); INSERT INTO t VALUES (7)');
      await first.close();
      const second = await openStore(await open());
      assertSame(await second.query('SELECT x FROM t'), [{ x: 7 }]);
      await second.close();
    },
  ],
];
