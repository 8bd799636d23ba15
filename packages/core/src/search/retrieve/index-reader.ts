import { perCatalogue, type Catalogue } from '../../store/catalogue';
import { addTo, both, onlyIn, setOf, without, type MailSet } from '../../store/mail-set';
import {
  FIELD_GROUPS,
  FIELD_SHIFT,
  FIELDS,
  readMatches,
  readUses,
  type FieldMatch,
  type Generation,
  type Uses,
} from '../../store/postings';
import type { Sql } from '../../store/store';

/** The mail that has a common expression, and in which of the `FIELD_GROUPS` that count. */
export type FieldSets = Record<'holders' | 'subject' | 'sender' | 'text', MailSet>;

export type Postings = Uses | FieldSets;

/** An FTS5 expression. One that is optional is left out where it is common. */
export interface Lookup {
  match: string;
  optional: boolean;
}

/** The index, as it stood for one catalogue. */
export interface IndexReader {
  postings(lookups: readonly Lookup[]): Promise<Postings[]>;
  matches(matches: readonly FieldMatch[]): Promise<MailSet[]>;
}

/** A term in this many mails says little, and reading its every use would take most of a search. */
export const COMMON_MAILS = 2000;

/** About 15 MB of lists, with what ranking derives from them. */
const MAX_REMEMBERED_ENTRIES = 1_000_000;
const MAX_REMEMBERED_SETS = 64;
const GROUP_OF_FIELD = FIELDS.map((it) => FIELD_GROUPS.findIndex((group) => group.includes(it)));

/** What one generation says: each use, or the mail for each of the `FIELD_GROUPS` if it is common. */
type Reading = Uses | number[][];

const NOWHERE: Uses = { serials: [], positions: [], hasPositions: false };

function listsOf(reading: Reading): number[][] {
  if (Array.isArray(reading)) return reading;
  const { serials, positions } = reading;
  const lists = FIELD_GROUPS.map((): number[] => []);
  for (let at = 0, { length } = serials; at < length; at++)
    lists[GROUP_OF_FIELD[positions[at]! >> FIELD_SHIFT]!]!.push(serials[at]!);
  return lists;
}

function asFieldSets(lists: readonly number[][], { traits, sets }: Catalogue): FieldSets {
  const [inSubject = [], inSender = [], inText = [], inFooter = []] = lists;
  const subject = setOf(inSubject, traits.length);
  const sender = setOf(inSender, traits.length);
  const text = setOf(inText, traits.length);
  const holders = [inSubject, inSender, inFooter].reduce<MailSet>(addTo, text.slice());
  return { holders: both(holders, sets.all), subject, sender, text };
}

const newMailOf = perCatalogue(({ sets }) => without(sets.all, sets.old));

/** What each generation says of the mail that it is for. */
function joined(current: Reading, old: Reading, catalogue: Catalogue): Postings {
  const [oldMail, newMail] = [catalogue.sets.old, newMailOf(catalogue)];
  if (Array.isArray(current) || Array.isArray(old)) {
    const oldLists = listsOf(old);
    const lists = listsOf(current).map((list, group) =>
      onlyIn(newMail, list).concat(onlyIn(oldMail, oldLists[group]!)),
    );
    return asFieldSets(lists, catalogue);
  }
  const [serials, positions]: [number[], number[]] = [[], []];
  let hasPositions = true;
  for (const [uses, mail] of [
    [current, newMail],
    [old, oldMail],
  ] as const) {
    const before = serials.length;
    const { serials: used, positions: placed } = uses;
    for (let at = 0, count = before, { length } = used; at < length; at++) {
      const serial = used[at]!;
      if (!(mail[serial >> 5]! & (1 << serial))) continue;
      serials[count] = serial;
      positions[count++] = placed[at]!;
    }
    if (serials.length > before) hasPositions &&= uses.hasPositions;
  }
  return { serials, positions, hasPositions };
}

async function read(
  sql: Sql,
  generation: Generation,
  lookups: readonly Lookup[],
): Promise<Reading[]> {
  const matches = lookups.map(({ match }) => match);
  const found = await readUses(sql, generation, matches, COMMON_MAILS);
  const common = lookups.filter(({ optional }, index) => !found[index] && !optional);
  const lists = await readMatches(
    sql,
    generation,
    common.flatMap(({ match }) => FIELD_GROUPS.map((fields) => ({ match, fields }))),
  );
  return lookups.map(
    ({ optional }, index) =>
      found[index] ?? (optional ? NOWHERE : lists.splice(0, FIELD_GROUPS.length)),
  );
}

/** A block of the four sets takes as much memory as an entry of a list. */
const entriesIn = (postings: Postings): number =>
  ('holders' in postings ? postings.holders : postings.serials).length + 1;

/**
 * Reads what it does not remember, in one go. Beyond `room`, it forgets first what was used longest
 * ago.
 */
function remembering<Asked, Answer>(
  readAll: (asked: readonly Asked[]) => Promise<Answer[]>,
  keyOf: (asked: Asked) => string,
  roomFor: (answer: Answer) => number,
  room: number,
): (asked: readonly Asked[]) => Promise<Answer[]> {
  const remembered = new Map<string, Answer>();
  let taken = 0;

  function remember(key: string, answer: Answer): void {
    const before = remembered.get(key);
    taken += roomFor(answer) - (before ? roomFor(before) : 0);
    remembered.delete(key);
    remembered.set(key, answer);
    if (taken <= room) return;
    for (const [oldest, its] of remembered) {
      remembered.delete(oldest);
      taken -= roomFor(its);
      if (taken <= room) break;
    }
  }

  return async (asked) => {
    const keys = asked.map(keyOf);
    const known = new Map(keys.map((key) => [key, remembered.get(key)]));
    const missing = [...new Map(keys.map((key, at) => [key, asked[at]!]))].filter(
      ([key]) => !known.get(key),
    );
    const fresh = await readAll(missing.map(([, it]) => it));
    missing.forEach(([key], index) => known.set(key, fresh[index]));
    for (const [key, answer] of known) remember(key, answer!);
    return keys.map((key) => known.get(key)!);
  };
}

/** Each keystroke asks for the same terms again, so what was read is kept while the mail stays. */
export function createIndexReader(sql: Sql, catalogue: Catalogue): IndexReader {
  const { oldCount, sets, traits } = catalogue;

  async function readPostings(lookups: readonly Lookup[]): Promise<Postings[]> {
    const current = await read(sql, 'current', lookups);
    if (oldCount === 0) {
      return current.map((it) => (Array.isArray(it) ? asFieldSets(it, catalogue) : it));
    }
    const old = await read(sql, 'old', lookups);
    return current.map((reading, index) => joined(reading, old[index]!, catalogue));
  }

  async function readSets(matches: readonly FieldMatch[]): Promise<MailSet[]> {
    const current = await readMatches(sql, 'current', matches);
    const old = oldCount > 0 ? await readMatches(sql, 'old', matches) : [];
    return current.map((serials, index) =>
      addTo(setOf(serials, traits.length), onlyIn(sets.old, old[index] ?? [])),
    );
  }

  return {
    postings: remembering(
      readPostings,
      ({ match, optional }) => (optional ? `?${match}` : match),
      entriesIn,
      MAX_REMEMBERED_ENTRIES,
    ),
    matches: remembering(
      readSets,
      (it) => JSON.stringify(it),
      () => 1,
      MAX_REMEMBERED_SETS,
    ),
  };
}
