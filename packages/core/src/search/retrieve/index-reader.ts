import type { Catalogue } from '../../store/catalogue';
import {
  addTo,
  both,
  either,
  has,
  onlyIn,
  setOf,
  without,
  type MailSet,
} from '../../store/mail-set';
import {
  FIELD_SHIFT,
  FIELDS,
  readMatches,
  readUses,
  type Field,
  type FieldMatch,
  type Generation,
  type Uses,
} from '../../store/postings';
import type { Sql } from '../../store/store';

/** The uses of an expression, as in `Uses`. */
export interface UseList {
  serials: Int32Array;
  positions: Int32Array;
  /** If not, its entries stand in no order, and may say no more than the field. */
  hasPositions: boolean;
}

/** The mail that has a common expression, and in which of the `FIELD_GROUPS` that count. */
export type FieldSets = Record<'holders' | 'subject' | 'sender' | 'text', MailSet>;

export type Postings = UseList | FieldSets;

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

/** How the fields are told apart without positions. The first of a group stands for it. */
export const FIELD_GROUPS: readonly (readonly Field[])[] = [
  ['subject'],
  ['sender'],
  ['body', 'quoted', 'recipients', 'files'],
  ['footer'],
];

/** About 15 MB of lists, with what ranking derives from them. */
const MAX_REMEMBERED_ENTRIES = 1_000_000;
const MAX_REMEMBERED_SETS = 64;
const GROUP_POSITIONS = FIELD_GROUPS.map(([field]) => FIELDS.indexOf(field!) << FIELD_SHIFT);
const GROUP_OF_FIELD = FIELDS.map((it) => FIELD_GROUPS.findIndex((group) => group.includes(it)));

/** What one generation of the index says: each use, or the mail for each of the `FIELD_GROUPS`. */
type Reading = (Uses & { hasPositions: boolean }) | { isCommon: boolean; lists: number[][] };

const NOWHERE: Reading = { serials: [], positions: [], hasPositions: false };
const isCommon = (reading: Reading): boolean => 'lists' in reading && reading.isCommon;

export function postingsOf({ serials, positions }: Uses, hasPositions: boolean): UseList {
  return { serials: new Int32Array(serials), positions: new Int32Array(positions), hasPositions };
}

function asUseList(reading: Reading): UseList {
  if (!('lists' in reading)) return postingsOf(reading, reading.hasPositions);
  const serials = new Int32Array(([] as number[]).concat(...reading.lists));
  const positions = new Int32Array(serials.length);
  let start = 0;
  reading.lists.forEach(({ length }, group) =>
    positions.fill(GROUP_POSITIONS[group]!, start, (start += length)),
  );
  return { serials, positions, hasPositions: false };
}

function listsOf(reading: Reading): number[][] {
  if ('lists' in reading) return reading.lists;
  const { serials, positions } = reading;
  return FIELD_GROUPS.map((_, group) =>
    serials.filter((__, at) => GROUP_OF_FIELD[positions[at]! >> FIELD_SHIFT] === group),
  );
}

function asFieldSets(lists: readonly number[][], { traits, sets }: Catalogue): FieldSets {
  const [inSubject = [], inSender = [], inText = [], inFooter = []] = lists;
  const subject = setOf(inSubject, traits.length);
  const sender = setOf(inSender, traits.length);
  const text = setOf(inText, traits.length);
  const holders = addTo(either(either(text, subject), sender), inFooter);
  return { holders: both(holders, sets.all), subject, sender, text };
}

/** What each generation says of the mail that it is for. */
function joined(current: Reading, old: Reading, catalogue: Catalogue): Postings {
  const { all, old: oldMail } = catalogue.sets;
  if (isCommon(current) || isCommon(old)) {
    const [newMail, oldLists] = [without(all, oldMail), listsOf(old)];
    const lists = listsOf(current).map((list, group) =>
      onlyIn(newMail, list).concat(onlyIn(oldMail, oldLists[group]!)),
    );
    return asFieldSets(lists, catalogue);
  }
  const uses: Uses = { serials: [], positions: [] };
  let hasPositions = true;
  [current, old].map(asUseList).forEach((each, generation) => {
    each.serials.forEach((serial, at) => {
      if (has(oldMail, serial) === (generation === 0)) return;
      uses.serials.push(serial);
      uses.positions.push(each.positions[at]!);
      hasPositions &&= each.hasPositions;
    });
  });
  return postingsOf(uses, hasPositions);
}

async function read(
  sql: Sql,
  generation: Generation,
  lookups: readonly Lookup[],
): Promise<Reading[]> {
  const matches = lookups.map(({ match }) => match);
  const found = await readUses(sql, generation, matches, COMMON_MAILS);
  const listed = lookups.filter(({ optional }, index) => {
    const count = found[index];
    return typeof count === 'number' && count > 0 && !(optional && count >= COMMON_MAILS);
  });
  const lists = await readMatches(
    sql,
    generation,
    listed.flatMap(({ match }) => FIELD_GROUPS.map((fields) => ({ match, fields }))),
  );
  return lookups.map((lookup, index) => {
    const uses = found[index]!;
    if (typeof uses !== 'number') {
      const { serials, positions } = uses;
      return { serials, positions, hasPositions: !lookup.match.endsWith('*') };
    }
    const first = listed.indexOf(lookup) * FIELD_GROUPS.length;
    if (first < 0) return NOWHERE;
    return {
      isCommon: uses >= COMMON_MAILS,
      lists: lists.slice(first, first + FIELD_GROUPS.length),
    };
  });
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
      return current.map((it) =>
        isCommon(it) ? asFieldSets(listsOf(it), catalogue) : asUseList(it),
      );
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
