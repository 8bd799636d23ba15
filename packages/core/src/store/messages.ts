import type { MailContent, MessagePlace } from '../model';
import type { Pace } from '../pacing';
import type { SqlValue } from '../ports';
import { formatPerson } from '../text/people';
import {
  derive,
  deriveAll,
  DERIVED_COLUMNS,
  derivedValues,
  insertDerived,
  replaceDerived,
  updateMails,
  type DerivedMail,
  type NumberedMail,
} from './derive';
import { findReadAnew, findSame, fingerprintOf, type Original, type Identified } from './identity';
import { insertRows } from './insert-rows';
import { LAST_SERIAL, readContents } from './message-reads';
import { addPlaces, LISTED, type NewPlace } from './places';
import type { Sql, Store } from './store';

export const SAMPLE_MAILBOX_ID = 'sample';

const YEAR_MS = 365 * 86_400_000;

export interface Arrival {
  place: MessagePlace;
  content: MailContent;
}

export interface PreparedMessage extends Arrival, Identified {
  /** Works once, however often it is called. */
  derived(): Promise<DerivedMail>;
}

export interface StoredMessage {
  serial: number;
  /** False where the phone already held the mail, which only gained a place. */
  isNew: boolean;
}

interface NewMail extends NumberedMail {
  fingerprint: number;
  isSample: boolean;
}

export function toPrepared(
  place: MessagePlace,
  content: MailContent,
  locale: string,
  pace?: Pace,
): PreparedMessage {
  let derived: Promise<DerivedMail> | undefined;
  return {
    place,
    content,
    fingerprint: fingerprintOf(content),
    derived: () => (derived ??= derive(content, locale, pace)),
  };
}

/** The slow part of storing, done outside the transaction, and skipped for mail that is held. */
export async function deriveUnheld(
  store: Store,
  messages: readonly PreparedMessage[],
  pace?: Pace,
): Promise<void> {
  if (messages.length === 0) return;
  const same = await findSame(store, messages);
  const unread = messages.filter((_, index) => same[index]?.[0]?.readBySchema3 ?? true);
  const contents = unread.map(({ content }) => content);
  (await deriveAll(contents, store.locale, pace)).forEach((derived, index) => {
    unread[index]!.derived = () => Promise.resolve(derived);
  });
}

export async function prepareMessages(
  store: Store,
  arrivals: readonly Arrival[],
  pace?: Pace,
): Promise<PreparedMessage[]> {
  const messages = arrivals.map(({ place, content }) =>
    toPrepared(place, content, store.locale, pace),
  );
  await deriveUnheld(store, messages, pace);
  return messages;
}

const CONTENT_COLUMNS = `fingerprint, sender_name, sender_address, sender_spelling, subject,
  received_at, attachment_names`;

function contentValues(content: MailContent, fingerprint: number): SqlValue[] {
  const { name, address } = content.from;
  const lowerCase = address.toLowerCase();
  return [
    fingerprint,
    name,
    lowerCase,
    address === lowerCase ? null : address,
    content.subject,
    new Date(content.receivedAt).getTime(),
    JSON.stringify(content.attachmentNames),
  ];
}

function writeBodies(sql: Sql, mails: readonly NumberedMail[]): Promise<void> {
  return insertRows(
    sql,
    'mail_body (serial, truncated, recipients, body_text)',
    mails.map(({ serial, content: { truncated, to, bodyText } }) => {
      return [serial, Number(truncated), JSON.stringify(to.map(formatPerson)), bodyText];
    }),
    {
      onConflict: `ON CONFLICT DO UPDATE SET (truncated, recipients, body_text) =
        (excluded.truncated, excluded.recipients, excluded.body_text)`,
    },
  );
}

/** Gives mail from schema 3 a fuller reading, or a whole new one. It keeps its serial and places. */
export async function rewriteMails(
  sql: Sql,
  given: readonly NumberedMail[],
  isWhole = false,
): Promise<void> {
  if (given.length === 0) return;
  // Once each, and not one that was deleted while it was being read.
  const present = await sql.query<{ serial: number }>(
    `SELECT serial FROM mail WHERE serial IN ${LISTED} AND serial NOT IN leaving`,
    [JSON.stringify(given.map(({ serial }) => serial))],
  );
  const mails = present.flatMap(({ serial }) => given.find((it) => it.serial === serial) ?? []);
  await updateMails(
    sql,
    `read_by_schema_3, ${CONTENT_COLUMNS}`,
    mails.map(({ serial, content }) => {
      return [serial, Number(!isWhole), ...contentValues(content, fingerprintOf(content))];
    }),
  );
  await writeBodies(sql, mails);
  await sql.query(`UPDATE place SET to_complete = 0 WHERE serial IN ${LISTED}`, [
    JSON.stringify(mails.map(({ serial }) => serial)),
  ]);
  await replaceDerived(sql, mails);
}

/** For each message, the stored mail that it is a copy of. */
async function findHeld(
  sql: Sql,
  messages: readonly Identified[],
): Promise<(Original | undefined)[]> {
  const same = (await findSame(sql, messages)).map(([first]) => first);
  const taken = new Set(same.map((held) => held?.serial));
  const others = messages.filter((_message, index) => !same[index]);
  const readAnew = await findReadAnew(sql, others, taken);
  return same.map((held) => held ?? readAnew.shift());
}

async function insertMails(sql: Sql, mails: readonly NewMail[]): Promise<void> {
  if (mails.length === 0) return;
  await insertRows(
    sql,
    `mail (serial, message_id_header, is_sample, ${CONTENT_COLUMNS}, ${DERIVED_COLUMNS})`,
    mails.map((mail) => [
      mail.serial,
      mail.content.messageIdHeader,
      Number(mail.isSample),
      ...contentValues(mail.content, mail.fingerprint),
      ...derivedValues(mail),
    ]),
  );
  await writeBodies(sql, mails);
  await sql.query('UPDATE upkeep SET mail_total = mail_total + ?', [mails.length]);
}

async function placeMessages(
  sql: Sql,
  messages: readonly PreparedMessage[],
  held: readonly (Original | undefined)[],
): Promise<StoredMessage[]> {
  const [last] = await sql.query<{ serial: number }>(`SELECT ${LAST_SERIAL} AS serial`);
  const added: NewMail[] = [];
  const reread: NumberedMail[] = [];
  const places: NewPlace[] = [];
  // A batch can itself hold several copies of a mail.
  const serials = new Map<string, number>();
  const positions = new Map<number, number>();

  for (const [index, message] of messages.entries()) {
    const { place, content, fingerprint } = message;
    const key = `${fingerprint} ${content.messageIdHeader ?? content.receivedAt}`;
    const stored = held[index];
    const known = stored?.serial ?? serials.get(key);
    const serial = known ?? (last?.serial ?? 0) + added.length + 1;
    if (known === undefined) {
      const isSample = place.mailboxId === SAMPLE_MAILBOX_ID;
      added.push({ ...(await message.derived()), serial, fingerprint, isSample });
    } else if (stored?.readBySchema3 && !positions.has(serial)) {
      const derived = await message.derived();
      // It stays filed where it was, unless that was 1970.
      const receivedAt =
        stored.time > YEAR_MS ? new Date(stored.time).toISOString() : content.receivedAt;
      reread.push({ ...derived, content: { ...content, receivedAt }, serial });
    }
    const position = (positions.get(serial) ?? stored?.lastPosition ?? -1) + 1;
    serials.set(key, serial);
    positions.set(serial, position);
    places.push({ place, serial, position });
  }

  await insertMails(sql, added);
  await addPlaces(sql, places);
  await rewriteMails(sql, reread, true);
  await insertDerived(sql, added);
  return places.map(({ serial, position }) => ({ serial, isNew: position === 0 }));
}

/** For a transaction. A mail that the phone holds only gains a place. */
export async function insertMessages(
  sql: Sql,
  messages: readonly PreparedMessage[],
): Promise<StoredMessage[]> {
  if (messages.length === 0) return [];
  // Looked up again, as another import or a deletion may have come since they were prepared.
  return placeMessages(sql, messages, await findHeld(sql, messages));
}

/**
 * For a transaction. A file must open as it was given, so it joins a stored mail only where that
 * has its date and recipients too.
 */
export async function insertFromFile(sql: Sql, message: PreparedMessage): Promise<void> {
  const [same = []] = await findSame(sql, [message], true);
  const alike = same.length > 0 ? same : await findReadAnew(sql, [message], new Set());
  const contents = await readContents(
    sql,
    alike.flatMap((held) => held?.serial ?? []),
  );
  const mark = (mail?: MailContent): string =>
    JSON.stringify([mail?.receivedAt, mail?.to.map(formatPerson), mail?.truncated]);
  const held = alike.find((it) => it && mark(contents.get(it.serial)) === mark(message.content));
  await placeMessages(sql, [message], [held]);
}
