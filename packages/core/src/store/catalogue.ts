import { createPacer } from '../pacing';
import { createQueue } from '../queue';
import { DERIVED_VERSIONS } from './derive';
import { addTo, setOf, sizeOf, without, type MailSet } from './mail-set';
import type { Store } from './store';

export const TRAIT = {
  present: 1,
  promotion: 2,
  own: 4,
  discarded: 8,
  hasFiles: 16,
} as const;
/** The bits from here on are a mail's `fact_kinds`. */
export const FACT_KINDS_SHIFT = 5;

/** What ranking needs to know of every mail, in arrays by serial. */
export interface Catalogue {
  count: number;
  oldCount: number;
  promotionCount: number;
  sets: Record<SetName, MailSet>;
  /** Bits of `TRAIT`; 0 for no mail. */
  traits: Int32Array;
  /** Seconds since 1970. */
  arrival: Uint32Array;
  textLength: Int32Array;
  story: Int32Array;
  /** A serial, or 0. */
  changedBy: Int32Array;
  /** The last day that its plans name, in days since 1970, or 0. */
  plansUntil: Int32Array;
}

/** For what is worked out once, and holds until the mail changes. */
export function perCatalogue<Value extends object>(
  make: (catalogue: Catalogue) => Value,
): (catalogue: Catalogue) => Value {
  const made = new WeakMap<Catalogue, Value>();
  return (catalogue) => {
    const value = made.get(catalogue) ?? make(catalogue);
    made.set(catalogue, value);
    return value;
  };
}

/** Read in one go, about this many hold the thread for 15 ms. */
const PAGE = 10_000;

const IS_HERE = 'mail.serial IS NOT NULL AND mail.serial NOT IN leaving';

const SETS = {
  all: 'true',
  /** Only the old generation of the index knows it. */
  old: `terms_version != ${DERIVED_VERSIONS.terms}`,
  promotions: 'promotion',
  sent: 'is_own',
  changed: 'changed_by',
  withFiles: `attachment_names != '[]'`,
} as const;
type SetName = keyof typeof SETS;
const SET_NAMES = Object.keys(SETS) as SetName[];

const COLUMNS = {
  traits: `iif(${IS_HERE}, ${TRAIT.present} + ${TRAIT.promotion} * promotion + ${TRAIT.own} * is_own
    + ${TRAIT.discarded} * is_discarded + ${TRAIT.hasFiles} * (${SETS.withFiles})
    + (fact_kinds << ${FACT_KINDS_SHIFT}), 0)`,
  arrival: 'max(received_at / 1000, 0)',
  textLength: 'text_length',
  story: 'coalesce(story, mail.serial)',
  changedBy: 'coalesce(changed_by, 0)',
  plansUntil: 'coalesce(unixepoch(plans_until) / 86400, 0)',
} as const;
type Column = keyof typeof COLUMNS;
const NAMES = Object.keys(COLUMNS) as Column[];
const LISTS = [
  ...NAMES.map((name) => `json_group_array(${COLUMNS[name]}) AS ${name}`),
  ...SET_NAMES.map(
    (name) => `json_group_array(wanted) FILTER (WHERE ${SETS[name]} AND ${IS_HERE}) AS "${name}"`,
  ),
].join();

function watch(table: string, event: 'INSERT' | 'UPDATE'): string {
  return `CREATE TEMP TRIGGER IF NOT EXISTS ${table}_${event} AFTER ${event} ON main.${table} BEGIN
    INSERT INTO touched (serial) VALUES (new.serial)
    ON CONFLICT DO UPDATE SET revision = (SELECT max(revision) + 1 FROM touched);
  END;`;
}

/** Temporary, so that no writer need know of the catalogue. They go with the connection. */
const WATCH_MAIL = `
  CREATE TEMP TABLE IF NOT EXISTS touched (revision INTEGER PRIMARY KEY, serial INTEGER UNIQUE);
  ${watch('mail', 'INSERT')} ${watch('mail', 'UPDATE')} ${watch('leaving', 'INSERT')}`;

type Page = Record<Column | SetName | 'serials', string> & { last: number | null };

function emptyCatalogue(size: number): Catalogue {
  const column = (): Int32Array => new Int32Array(size);
  const sets = Object.fromEntries(SET_NAMES.map((name) => [name, setOf([], size)]));
  return {
    count: 0,
    oldCount: 0,
    promotionCount: 0,
    sets: sets as Catalogue['sets'],
    traits: column(),
    arrival: new Uint32Array(size),
    textLength: column(),
    story: column(),
    changedBy: column(),
    plansUntil: column(),
  };
}

/** A copy, since a search that is under way still holds the catalogue before. */
function withPage(before: Catalogue, page: Page): Catalogue {
  const listOf = (json: string): number[] => JSON.parse(json) as number[];
  const serials = listOf(page.serials);
  const size = Math.max(before.traits.length, Math.max(...serials) + 1);
  const after = emptyCatalogue(size);
  const [first = 0] = serials;
  // As in the first reading, unless mail has been deleted.
  const isOneRun = serials.every((serial, at) => serial === first + at);
  for (const name of NAMES) {
    const column = after[name];
    const values = listOf(page[name]);
    column.set(before[name]);
    if (isOneRun) column.set(values, first);
    else
      for (let at = 0, { length } = serials; at < length; at++) column[serials[at]!] = values[at]!;
  }
  const { sets } = after;
  const read = setOf(serials, size);
  for (const name of SET_NAMES) {
    sets[name].set(before.sets[name]);
    sets[name] = addTo(without(sets[name], read), listOf(page[name]));
  }
  return {
    ...after,
    count: sizeOf(sets.all),
    oldCount: sizeOf(sets.old),
    promotionCount: sizeOf(sets.promotions),
  };
}

/**
 * The first call reads all mail, and each later one only what has changed since. While nothing has,
 * it gives the same object.
 */
export function createCatalogueReader(store: Store): () => Promise<Catalogue> {
  const inTurn = createQueue();
  const pace = createPacer();
  let catalogue = emptyCatalogue(0);
  let revision = 0;
  let connection: number | null = null;

  /** `from` lists the rows whose `key` is above the parameter. Resolves with the last key. */
  async function readPages(key: string, from: string, after: number): Promise<number> {
    const [page] = await store.query<Page & { size: number }>(
      `SELECT max(key) AS last, count(*) AS size, json_group_array(wanted) AS serials, ${LISTS}
       FROM (SELECT ${key} AS key, serial AS wanted FROM ${from} WHERE ${key} > ?
         ORDER BY ${key} LIMIT ${PAGE}) LEFT JOIN mail ON mail.serial = wanted`,
      [after],
    );
    if (!page?.last) return after;
    catalogue = withPage(catalogue, page);
    if (page.size < PAGE) return page.last;
    await pace();
    return readPages(key, from, page.last);
  }

  return () =>
    inTurn(async () => {
      if (connection !== store.connection()) {
        const opened = store.connection();
        [catalogue, revision] = [emptyCatalogue(0), 0];
        await store.exec(WATCH_MAIL);
        await readPages('serial', 'mail', 0);
        connection = opened;
      }
      revision = await readPages('revision', 'touched', revision);
      return catalogue;
    });
}
