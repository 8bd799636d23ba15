import { TRAIT, type Catalogue } from '../../store/catalogue';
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
export interface Postings {
  serials: Int32Array;
  positions: Int32Array;
  /** If not, its entries stand in no order, and may say no more than the field. */
  hasPositions: boolean;
}

/** An FTS5 expression. One that is optional is left out where it is common. */
export interface Lookup {
  match: string;
  optional: boolean;
}

/** The index, as it stood for one catalogue. */
export interface IndexReader {
  postings(lookups: readonly Lookup[]): Promise<Postings[]>;
  matches(matches: readonly FieldMatch[]): Promise<number[][]>;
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
const NOWHERE = joinLists([]);
const GROUP_POSITIONS = FIELD_GROUPS.map(([field]) => FIELDS.indexOf(field!) << FIELD_SHIFT);

export function postingsOf({ serials, positions }: Uses, hasPositions: boolean): Postings {
  return { serials: new Int32Array(serials), positions: new Int32Array(positions), hasPositions };
}

function joinLists(lists: readonly number[][]): Postings {
  const length = lists.reduce((sum, list) => sum + list.length, 0);
  const [serials, positions] = [new Int32Array(length), new Int32Array(length)];
  let start = 0;
  lists.forEach((list, group) => {
    serials.set(list, start);
    positions.fill(GROUP_POSITIONS[group]!, start, (start += list.length));
  });
  return { serials, positions, hasPositions: false };
}

async function readPostings(
  sql: Sql,
  generation: Generation,
  lookups: readonly Lookup[],
): Promise<Postings[]> {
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
    if (typeof uses !== 'number') return postingsOf(uses, !lookup.match.endsWith('*'));
    const first = listed.indexOf(lookup) * FIELD_GROUPS.length;
    return first < 0 ? NOWHERE : joinLists(lists.slice(first, first + FIELD_GROUPS.length));
  });
}

/** Each keystroke asks for the same terms again, so what was read is kept while the mail stays. */
export function createIndexReader(sql: Sql, { traits, oldCount }: Catalogue): IndexReader {
  const remembered = new Map<string, Postings>();
  let entries = 0;
  const keyOf = ({ match, optional }: Lookup): string => (optional ? `?${match}` : match);
  const isOld = (serial: number): boolean => (traits[serial]! & TRAIT.hasOldTerms) !== 0;

  async function readBoth(lookups: readonly Lookup[]): Promise<Postings[]> {
    const current = await readPostings(sql, 'current', lookups);
    if (oldCount === 0) return current;
    const old = await readPostings(sql, 'old', lookups);
    return current.map((postings, index) => {
      const both: Uses = { serials: [], positions: [] };
      let hasPositions = true;
      for (const each of [postings, old[index]!]) {
        each.serials.forEach((serial, at) => {
          if (isOld(serial) === (each === postings)) return;
          both.serials.push(serial);
          both.positions.push(each.positions[at]!);
          hasPositions &&= each.hasPositions;
        });
      }
      return postingsOf(both, hasPositions);
    });
  }

  /** The one used longest ago goes first. */
  function remember(key: string, postings: Postings): void {
    if (!remembered.delete(key)) entries += postings.serials.length + 1;
    remembered.set(key, postings);
    if (entries <= MAX_REMEMBERED_ENTRIES) return;
    for (const [oldest, { serials }] of remembered) {
      remembered.delete(oldest);
      entries -= serials.length + 1;
      if (entries <= MAX_REMEMBERED_ENTRIES) break;
    }
  }

  return {
    async postings(lookups) {
      const known = new Map(lookups.map((it) => [keyOf(it), remembered.get(keyOf(it))]));
      const missing = [
        ...new Map(lookups.filter((it) => !known.get(keyOf(it))).map((it) => [keyOf(it), it])),
      ];
      const read = await readBoth(missing.map(([, lookup]) => lookup));
      missing.forEach(([key], index) => known.set(key, read[index]));
      for (const [key, postings] of known) remember(key, postings!);
      return lookups.map((lookup) => known.get(keyOf(lookup))!);
    },
    async matches(matches) {
      const current = await readMatches(sql, 'current', matches);
      if (oldCount === 0) return current;
      const old = await readMatches(sql, 'old', matches);
      return current.map((serials, index) => serials.concat(old[index]!.filter(isOld)));
    },
  };
}
