import { INBOX } from '../folder-roles';
import { completeMail } from '../mail/complete-mail';
import { readMail } from '../mail/read-mail';
import { SLICE_MS, type Pace } from '../pacing';
import { derive, type NumberedMail } from '../store/derive';
import { retireUids, type Folder } from '../store/folders';
import {
  deriveUnheld,
  insertMessages,
  rewriteMails,
  toPrepared,
  type Arrival,
  type PreparedMessage,
} from '../store/messages';
import { markNew } from '../store/new-marks';
import { markNotUpgrade, readSightings, removePending, type Sighting } from '../store/pending';
import { takeWithinBytes, type FetchedMail, type HeldMail, type PlannedFetch } from './download';
import type { ImportContext } from './plan-folder';
import { isSameMail } from './reused-uids';

/** One transaction's worth. A larger one writes each page and term for more mails at once. */
const COMMIT_CHARACTERS = 1_000_000;
const ATTENDED_COMMIT_CHARACTERS = 160_000;
/** Mail can be many bytes and little text, and nothing is safe or counted until its commit. */
export const BATCHES_A_COMMIT = 8;
/** What a mail weighs besides its text. */
const MAIL_CHARACTERS = 500;
/** About how much text is read or indexed in a millisecond, so that a long one gets a new slice. */
const TEXT_PER_MS = 5000;

/** Counts of what was committed. */
export interface Tally {
  /** Messages that got a place, copies of held mail included. */
  imported: number;
  /** The distinct mails among them that the phone did not hold. */
  saved: number;
  /** Those of them that are new. */
  arrived: number;
  upgraded: number;
}

export function addUp(tallies: readonly Tally[]): Tally {
  const total = (count: keyof Tally): number => tallies.reduce((sum, it) => sum + it[count], 0);
  return {
    imported: total('imported'),
    saved: total('saved'),
    arrived: total('arrived'),
    upgraded: total('upgraded'),
  };
}

/** For the HTML part, where the plain one turned out blank. */
interface FurtherFetch extends PlannedFetch {
  earlier: Uint8Array[];
}

export interface SavedBatch {
  /** The latest `receivedAt` in it; empty if nothing was saved. */
  newest: string;
  /** Messages of which the server would not give a further part. */
  missing: number[];
}

/**
 * Reads and stores fetched mail. A message leaves the pending set in the commit that stores it.
 * While that commit has room, it also takes the further mail that `takeArrived` gives.
 */
export async function saveBatch(
  context: ImportContext,
  folder: Folder,
  fetched: readonly FetchedMail[],
  takeArrived: () => Promise<readonly FetchedMail[]>,
  onCommit: (tally: Tally) => void,
): Promise<SavedBatch> {
  const { store, source, now, newMarks } = context;
  // Otherwise each of a search's queries would wait for a slice of reading, or for a commit.
  const pace: Pace = (neededMs) => store.searchesDone().then(() => context.pace(neededMs));
  const saved: SavedBatch = { newest: '', missing: [] };
  const sightings = new Map<number, Sighting>();
  let arrivals: PreparedMessage[] = [];
  const underived: PreparedMessage[] = [];
  let completed = new Map<number, NumberedMail>();
  let characters = 0;
  let hasCommitted = false;

  function isRecent({ place, content }: Arrival): boolean {
    const newFrom = sightings.get(place.uid)?.newFrom ?? null;
    return newFrom !== null && Date.parse(content.receivedAt) >= newFrom;
  }

  async function commit(): Promise<void> {
    if (arrivals.length + completed.size === 0) return;
    await deriveUnheld(store, underived.splice(0), pace);
    const uids = [...arrivals.map(({ place }) => place.uid), ...completed.keys()];
    await pace(SLICE_MS);
    const tally = await store.transaction(async (sql): Promise<Tally> => {
      await rewriteMails(sql, [...completed.values()]);
      const stored = await insertMessages(sql, arrivals);
      await removePending(sql, folder.id, uids);
      const recent = stored.filter(({ isNew }, index) => isNew && isRecent(arrivals[index]!));
      const serials = recent.map(({ serial }) => serial);
      const firstSerial = newMarks.firstSerial ?? serials[0] ?? 0;
      const arrived = await markNew(sql, serials, { isInbox: folder.name === INBOX, firstSerial });
      if (arrived > 0) newMarks.firstSerial = firstSerial;
      const distinct = stored.filter(({ isNew }) => isNew).length;
      return { imported: stored.length, saved: distinct, arrived, upgraded: completed.size };
    });
    onCommit(tally);
    hasCommitted = true;
    arrivals = [];
    completed = new Map();
    characters = 0;
  }

  async function keep({ receivedAt, bodyText }: Arrival['content']): Promise<void> {
    if (receivedAt > saved.newest) saved.newest = receivedAt;
    characters += bodyText.length + MAIL_CHARACTERS;
    const limit = store.isAttended() ? ATTENDED_COMMIT_CHARACTERS : COMMIT_CHARACTERS;
    if (characters >= limit) await commit();
  }

  async function complete({ uid, outline, sections }: FetchedMail, held: HeldMail): Promise<void> {
    if (isSameMail(held.content, sections[0]) === false) {
      // The server has given this UID to other mail, which goes back in line.
      return store.transaction(async (sql) => {
        await retireUids(sql, folder, uid, uid);
        await markNotUpgrade(sql, folder.id, [uid]);
      });
    }
    const content = await completeMail(outline, held.content, sections);
    const derived = await derive(content, store.locale, pace);
    completed.set(uid, { ...derived, serial: held.serial });
    await keep(content);
  }

  async function read(mails: readonly FetchedMail[]): Promise<void> {
    const startedAt = now();
    const incomplete: FurtherFetch[] = [];
    for (const mail of mails) {
      const { uid, outline, sections, held } = mail;
      await pace(sections.reduce((sum, bytes) => sum + bytes.length, 0) / TEXT_PER_MS);
      if (held) {
        await complete(mail, held);
        continue;
      }
      const result = await readMail(
        outline,
        sections,
        startedAt,
        sightings.get(uid)?.deliveredAfter,
      );
      if ('more' in result) {
        incomplete.push({ uid, outline, sections: result.more, earlier: sections });
        continue;
      }
      const { content } = result;
      const place = { mailboxId: folder.mailboxId, folder: folder.name, uid };
      const message = toPrepared(place, content, store.locale, pace);
      arrivals.push(message);
      underived.push(message);
      await keep(content);
    }
    // What is read must not wait for the server, or be lost with the connection.
    if (incomplete.length > 0) await commit();
    while (incomplete.length > 0) await readRest(takeWithinBytes(incomplete));
  }

  async function readRest(requests: readonly FurtherFetch[]): Promise<void> {
    const more = await source.fetch(requests);
    const whole: FetchedMail[] = [];
    for (const { uid, outline, earlier } of requests) {
      const sections = more.get(uid);
      if (sections) whole.push({ uid, outline, sections: [...earlier, ...sections] });
      else saved.missing.push(uid);
    }
    await read(whole);
    await commit();
  }

  for (let mails = fetched, taken = 1; mails.length > 0; taken++) {
    const uids = mails.map(({ uid }) => uid);
    (await readSightings(store, folder.id, uids)).forEach((it, uid) => sightings.set(uid, it));
    await read(mails);
    // The slow part, which gives the next batch time to arrive.
    await deriveUnheld(store, underived.splice(0), pace);
    const hasRoom = !hasCommitted && !store.isAttended() && characters < COMMIT_CHARACTERS / 2;
    mails = hasRoom && taken < BATCHES_A_COMMIT ? await takeArrived() : [];
  }
  await commit();
  return saved;
}
