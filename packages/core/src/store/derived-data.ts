import { derive, DERIVED_VERSION, insertDerived } from './derive';
import { eraseTraces } from './erase';
import { CLEAR_INDEX } from './messages';
import type { Store } from './store';
import { pageOfStoredText } from './stored-text';

interface Upkeep {
  derived_version: number;
  rebuilt_through: number | null;
  traces_left: number;
}

/** Each page commits with the position reached, so a rebuild that is killed carries on. */
async function rebuild(store: Store, afterSerial: number): Promise<void> {
  for (let serial: number | null = afterSerial; serial !== null;) {
    const page = await pageOfStoredText(store, serial, 'true', []);
    const messages = await Promise.all(
      page.map(async (text) => ({ serial: text.serial, derived: await derive(text) })),
    );
    const reached: number | null = page[page.length - 1]?.serial ?? null;
    await store.transaction(async (sql) => {
      await sql.query(
        `UPDATE message SET quoted_spans = row.value ->> 1
         FROM json_each(?) AS row WHERE serial = row.value ->> 0`,
        [JSON.stringify(messages.map((each) => [each.serial, each.derived.quotedSpans]))],
      );
      await insertDerived(sql, messages);
      await sql.query('UPDATE upkeep SET rebuilt_through = ?', [reached]);
    });
    serial = reached;
  }
}

/** Brings terms and date mentions up to this release's rules. Nothing may write until it ends. */
export async function refreshDerivedData(store: Store): Promise<void> {
  const [upkeep] = await store.query<Upkeep>('SELECT * FROM upkeep');
  if (!upkeep) return;
  if (upkeep.derived_version !== DERIVED_VERSION) {
    await store.transaction((sql) =>
      sql.exec(`${CLEAR_INDEX}; DELETE FROM mention;
        UPDATE upkeep SET derived_version = ${DERIVED_VERSION}, rebuilt_through = 0`),
    );
    await rebuild(store, 0);
  } else if (upkeep.rebuilt_through !== null) {
    await rebuild(store, upkeep.rebuilt_through);
  }
  if (upkeep.traces_left) await eraseTraces(store);
}
