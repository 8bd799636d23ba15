import { DOUBTFUL_POINTS, PROMOTION_POINTS } from '../insight/promotion';
import type { Insight } from '../insight/read-insight';
import { kindOfKey, storyKeysOf, type StoryKey } from '../insight/story-keys';
import type { MailContent } from '../model';
import { createPacer, type Pace } from '../pacing';
import type { SqlValue } from '../ports';
import { hashOf } from '../text/hash';
import { insertRows } from './insert-rows';
import { LISTED } from './places';
import type { Sql } from './store';
import { updateChanges } from './stories/changes';
import { findStoryMates, joinStories, regroupStories } from './stories/grouping';
import { findLookers, type KeyMoment } from './stories/lookers';
import { mayPostpone, postpone, takePostponed } from './stories/postponed';
import { updatePromotions, type Counted } from './stories/promotions';

export interface MailToLink {
  serial: number;
  content: MailContent;
  insight: Insight;
}

interface Link extends Counted {
  time: number;
  keys: number[];
}

interface NewLink extends Link {
  storyKeys: StoryKey[];
}

/** Mail to a crowd says little of whom the owner knows. */
const MOST_CORRESPONDENTS = 10;

interface StoredRow {
  serial: number;
  isOwn: number;
  sender: string;
  time: number;
  /** Completing a mail may correct its time. */
  linkedTime: number;
  /** Null if it is not linked. */
  points: number | null;
  writtenTo: string | null;
  keys: string | null;
}

function newLink(
  { content, insight }: MailToLink,
  { serial, isOwn, sender, time }: StoredRow,
): NewLink {
  const points = insight.promotionPoints;
  const storyKeys = isOwn || points < PROMOTION_POINTS ? storyKeysOf(insight, isOwn === 1) : [];
  const writtenTo = isOwn
    ? content.to.slice(0, MOST_CORRESPONDENTS).map(({ address }) => hashOf(address.toLowerCase()))
    : null;
  return {
    serial,
    sender: hashOf(sender),
    time,
    points,
    writtenTo,
    storyKeys,
    keys: storyKeys.map(({ key }) => key),
  };
}

function oldLink({ serial, sender, linkedTime: time, points, writtenTo, keys }: StoredRow): Link[] {
  if (points === null) return [];
  return [
    {
      serial,
      sender: hashOf(sender),
      time,
      points,
      writtenTo: JSON.parse(writtenTo ?? 'null') as number[] | null,
      keys: JSON.parse(keys ?? '[]') as number[],
    },
  ];
}

function linkRow({
  serial,
  time,
  sender,
  points,
  writtenTo,
  keys,
  storyKeys,
}: NewLink): SqlValue[] {
  const isDoubted = !writtenTo && points >= DOUBTFUL_POINTS.from && points <= DOUBTFUL_POINTS.to;
  const looksAt = storyKeys.filter(({ looksBack }) => looksBack).map(({ key }) => key);
  return [
    time,
    serial,
    points,
    isDoubted ? sender : null,
    writtenTo && JSON.stringify(writtenTo),
    keys.length > 0 ? JSON.stringify(keys) : null,
    looksAt.length > 0 ? JSON.stringify(looksAt) : null,
  ];
}

async function deleteLinks(sql: Sql, links: Link[]): Promise<void> {
  if (links.length === 0) return;
  await sql.query(
    `DELETE FROM story_key WHERE (key, received_at, serial) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [
      JSON.stringify(
        links.flatMap(({ serial, time, keys }) => keys.map((key) => [key, time, serial])),
      ),
    ],
  );
  await sql.query(`DELETE FROM link WHERE serial IN ${LISTED}`, [
    JSON.stringify(links.map(({ serial }) => serial)),
  ]);
}

/** `unlinked` was linked before, and is now gone or among the `fresh`. */
async function mendChanges(
  sql: Sql,
  moments: KeyMoment[],
  fresh: ReadonlyMap<number, Insight>,
  unlinked: number[],
  pace: Pace,
): ReturnType<typeof updateChanges> {
  const isFresh = (serial: number): boolean => fresh.has(serial);
  if (await mayPostpone(sql, moments)) {
    await postpone(sql, moments, unlinked.filter(isFresh));
    const gone = unlinked.filter((serial) => !isFresh(serial));
    return updateChanges(sql, [], fresh, gone, pace);
  }
  const lookers = (await findLookers(sql, moments, [], pace)).filter(
    ({ isSame, candidates }) => !isSame || [...candidates.keys()].some(isFresh),
  );
  return updateChanges(sql, lookers, fresh, unlinked, pace);
}

/** Takes out what `serials` added before, puts in `mails`, and mends all that either touches. */
async function replaceLinks(
  sql: Sql,
  serials: readonly number[],
  mails: readonly MailToLink[],
): Promise<void> {
  if (serials.length === 0) return;
  const rows = await sql.query<StoredRow>(
    `SELECT serial, is_own AS isOwn, sender_address AS sender, mail.received_at AS time,
       link.received_at AS linkedTime, points, written_to AS writtenTo, keys
     FROM mail LEFT JOIN link USING (serial) WHERE serial IN ${LISTED}`,
    [JSON.stringify(serials)],
  );
  const stored = new Map(rows.map((row) => [row.serial, row]));
  const removed = rows.flatMap(oldLink);
  const pace = createPacer();
  const added: NewLink[] = [];
  for (const mail of mails) {
    added.push(newLink(mail, stored.get(mail.serial)!));
    await pace();
  }

  await deleteLinks(sql, removed);
  const mates = await findStoryMates(sql, added);
  await insertRows(
    sql,
    'link (received_at, serial, points, doubted_sender, written_to, keys, looks_at)',
    added.map(linkRow),
  );
  await insertRows(
    sql,
    'story_key',
    added.flatMap(({ serial, time, storyKeys }) =>
      storyKeys.map(({ key, openUntil, looksBack }) => [
        key,
        time,
        serial,
        openUntil,
        Number(looksBack),
      ]),
    ),
  );
  await updatePromotions(sql, added, removed);

  const moments: KeyMoment[] = [];
  for (const { time, keys } of [...added, ...removed])
    keys.forEach((key) => moments.push([key, time]));
  const { made, lost } = await mendChanges(
    sql,
    moments,
    new Map(mails.map(({ serial, insight }) => [serial, insight])),
    removed.map(({ serial }) => serial),
    pace,
  );
  await joinStories(sql, [...mates, ...made]);
  const keysNow = new Map(added.map(({ serial, keys }) => [serial, keys]));
  const loosened = removed.filter(({ serial, keys }) =>
    keys.some((key) => kindOfKey(key).joins && !keysNow.get(serial)?.includes(key)),
  );
  await regroupStories(sql, [...loosened.map(({ serial }) => serial), ...lost.flat()]);
}

/**
 * Fills in promotions, stories and changes, with the same result in whatever order mail comes.
 * Call it once the mails' rows and facts are written. A mail that was linked is linked anew.
 */
export function linkMails(sql: Sql, mails: readonly MailToLink[]): Promise<void> {
  return replaceLinks(
    sql,
    mails.map(({ serial }) => serial),
    mails,
  );
}

/** Leaves the other mail as if these had never come. Call it before their rows are deleted. */
export function unlinkMails(sql: Sql, serials: readonly number[]): Promise<void> {
  return replaceLinks(sql, serials, []);
}

/** Makes up for `count` of the comparisons that were postponed. */
export async function comparePostponed(sql: Sql, count: number): Promise<void> {
  const pace = createPacer();
  const lookers = await findLookers(sql, [], await takePostponed(sql, count), pace);
  const stale = lookers.filter(({ isSame }) => !isSame);
  const { made, lost } = await updateChanges(sql, stale, new Map(), [], pace);
  await joinStories(sql, made);
  await regroupStories(sql, lost.flat());
}
