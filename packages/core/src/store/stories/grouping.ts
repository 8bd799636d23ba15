import { kindOfKey } from '../../insight/story-keys';
import { LISTED } from '../places';
import type { Sql } from '../store';

/** Two serials that belong to one story. */
export type Pair = [number, number];

/** Each serial of the pairs, with the lowest that it is joined to. */
function lowestJoined(pairs: Iterable<Pair>): Map<number, number> {
  const parents = new Map<number, number>();
  const rootOf = (serial: number): number => {
    let root = serial;
    while ((parents.get(root) ?? root) !== root) root = parents.get(root)!;
    for (let each = serial; each !== root;) {
      const next = parents.get(each)!;
      parents.set(each, root);
      each = next;
    }
    return root;
  };
  for (const [one, other] of pairs) {
    const a = rootOf(one);
    const b = rootOf(other);
    if (a !== b) parents.set(a, Math.min(a, b)).set(b, Math.min(a, b));
  }
  for (const serial of parents.keys()) rootOf(serial);
  return parents;
}

/** Joins each mail to the first that has one of its keys. `firsts` may hold stored mails already. */
function pairsByKey(
  mails: readonly { serial: number; keys: number[] }[],
  firsts = new Map<number, number>(),
): Pair[] {
  const pairs: Pair[] = [];
  for (const { serial, keys } of mails) {
    for (const key of keys) {
      if (!kindOfKey(key).joins) continue;
      const first = firsts.get(key);
      if (first === undefined) firsts.set(key, serial);
      else pairs.push([serial, first]);
    }
  }
  return pairs;
}

/** Call it before the mails' own keys are stored. One stored mail a key is enough: the rest share its story. */
export async function findStoryMates(
  sql: Sql,
  mails: readonly { serial: number; keys: number[] }[],
): Promise<Pair[]> {
  const keys = new Set(mails.flatMap(({ keys }) => keys).filter((key) => kindOfKey(key).joins));
  if (keys.size === 0) return [];
  const rows = await sql.query<{ key: number; mate: number }>(
    `SELECT * FROM (
       SELECT value AS key,
         (SELECT serial FROM story_key WHERE key = wanted.value AND serial NOT IN leaving LIMIT 1) AS mate
       FROM json_each(?) AS wanted LIMIT -1)
     WHERE mate IS NOT NULL`,
    [JSON.stringify([...keys])],
  );
  return pairsByKey(mails, new Map(rows.map(({ key, mate }) => [key, mate])));
}

export async function joinStories(sql: Sql, pairs: Pair[]): Promise<void> {
  if (pairs.length === 0) return;
  const rows = await sql.query<{ serial: number; story: number }>(
    `SELECT serial, story FROM mail WHERE serial IN ${LISTED} AND story IS NOT NULL`,
    [JSON.stringify(pairs.flat())],
  );
  const stories = new Map(rows.map(({ serial, story }) => [serial, story]));
  const named = new Set(stories.values());
  const joined = lowestJoined(pairs.map(([a, b]) => [stories.get(a) ?? a, stories.get(b) ?? b]));
  // A story that keeps its name is not touched, or a long run would be rewritten for each new mail.
  const renamed = [...joined].filter(([story, lowest]) => story !== lowest || !named.has(story));
  if (renamed.length === 0) return;
  await sql.query(
    `UPDATE mail SET story = moved.lowest
     FROM (
       SELECT value ->> 0 AS serial, value ->> 1 AS lowest FROM json_each(?)
       UNION
       SELECT serial, value ->> 1 FROM json_each(?) CROSS JOIN mail ON story = value ->> 0) AS moved
     WHERE mail.serial = moved.serial`,
    [JSON.stringify(renamed), JSON.stringify(renamed)],
  );
}

/** The largest part of a story whose first mail is gone keeps its name, and so is not rewritten. */
function inheritNames(
  members: readonly { serial: number; story: number }[],
  joined: ReadonlyMap<number, number>,
): Map<number, number> {
  const present = new Set(members.map(({ serial }) => serial));
  const sizes = new Map<number, number>();
  const heirs = new Map<number, number>();
  for (const { serial, story } of members) {
    const part = joined.get(serial);
    if (part === undefined || present.has(story)) continue;
    sizes.set(part, (sizes.get(part) ?? 0) + 1);
    if (sizes.get(part)! >= sizes.get(heirs.get(story) ?? part)!) heirs.set(story, part);
  }
  const names = new Map([...heirs].map(([story, part]) => [part, story]));
  return new Map([...joined].map(([serial, part]) => [serial, names.get(part) ?? part]));
}

/**
 * Works out anew the stories of mails that lost a tie, since those may fall apart. Deleted mails
 * step out a few at a time and their story waits for the last, so that no step needs much room.
 */
export async function regroupStories(sql: Sql, serials: number[]): Promise<void> {
  if (serials.length === 0) return;
  const listed = [JSON.stringify(serials)];
  const stories = await sql.query<{ story: number }>(
    `SELECT DISTINCT story FROM mail WHERE serial IN ${LISTED} AND +story IS NOT NULL`,
    listed,
  );
  if (stories.length === 0) return;
  await sql.query(
    `UPDATE mail SET story = NULL WHERE serial IN ${LISTED} AND +serial IN leaving`,
    listed,
  );
  const rows = await sql.query<{
    serial: number;
    story: number;
    keys: string | null;
    changers: string;
  }>(
    `SELECT serial, story, keys,
       (SELECT json_group_array(changed_by) FROM change
        WHERE change.serial = mail.serial AND changed_by NOT IN leaving) AS changers
     FROM mail LEFT JOIN link USING (serial)
     WHERE story IN (
       SELECT value FROM json_each(?) WHERE (
         SELECT serial FROM mail WHERE story = value AND +serial IN leaving
         ORDER BY serial DESC LIMIT 1) IS NULL)`,
    [JSON.stringify(stories.map(({ story }) => story))],
  );
  if (rows.length === 0) return;
  const linked = rows.filter(({ keys }) => keys !== null);
  const joined = lowestJoined([
    ...pairsByKey(
      linked.map(({ serial, keys }) => ({ serial, keys: JSON.parse(keys!) as number[] })),
    ),
    ...linked.flatMap(({ serial, changers }) =>
      (JSON.parse(changers) as number[]).map((changer): Pair => [serial, changer]),
    ),
  ]);
  const names = inheritNames(rows, joined);
  const moved = rows.filter(({ serial, story }) => names.get(serial) !== story);
  await sql.query(
    'UPDATE mail SET story = value ->> 1 FROM json_each(?) WHERE serial = value ->> 0',
    [JSON.stringify(moved.map(({ serial }) => [serial, names.get(serial) ?? null]))],
  );
}
