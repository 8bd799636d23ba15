import { announcedValues, standingValues } from './changes/changed-values';
import type { Tie } from './changes/statement';
import type { Insight } from './read-insight';
import { isPeriodic, isReply, organisationOf, partyOf, roleOf, withoutPrefixes } from './envelope';

/** Mails that share a key of a kind that `joins` are one story. `tie` is what it says of a change. */
export const KEY_KINDS = [
  { name: 'invitation', joins: true, tie: 'invitation' },
  { name: 'booking', joins: true, tie: 'reference' },
  // It would join a run of bills to the run of their payments.
  { name: 'bill', joins: false, tie: 'reference' },
  { name: 'message', joins: true, tie: 'thread' },
  { name: 'subject', joins: true, tie: 'thread' },
  { name: 'plans', joins: false, tie: 'party' },
  { name: 'values', joins: false, tie: 'party' },
] as const satisfies readonly { name: string; joins: boolean; tie: Tie }[];
type KeyName = (typeof KEY_KINDS)[number]['name'];

/** Something that a mail shares with others. */
export interface StoryKey {
  /** A hash, whose remainder gives its kind. */
  key: number;
  /** Until when a later mail with this key may change this one, in milliseconds since 1970. */
  openUntil: number;
  /** This mail may change earlier ones with this key. */
  looksBack: boolean;
}

export function kindOfKey(key: number): (typeof KEY_KINDS)[number] {
  return KEY_KINDS[key % KEY_KINDS.length]!;
}

const encoder = new TextEncoder();

/** 48 bits: among a million keys, two are alike in one mailbox of 500. */
function keyOf(name: KeyName, text: string): number {
  const bytes = encoder.encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const { imul } = Math;
  let low = bytes.length;
  let high = 0;
  for (let index = 0, count = words.length + 1; index < count; index++) {
    const word = words[index] ?? 0;
    low = imul(low ^ (low >>> 15) ^ word, 0x2c1b3c6d);
    high = imul(high ^ (high >>> 13) ^ word, 0x297a2d39) + low;
  }
  return ((high >>> 16) * 2 ** 32 + (low >>> 0)) * KEY_KINDS.length + KIND_NUMBERS[name];
}
const KIND_NUMBERS = Object.fromEntries(
  KEY_KINDS.map(({ name }, index) => [name, index]),
) as Record<KeyName, number>;

const DAY_MS = 86_400_000;
const OPEN_DAYS = { booking: 550, thread: 120, subject: 60, value: 750 };
/** A mail with more references is a list of orders, and would join them all. */
const MOST_REFERENCES = 3;
const MOST_RECIPIENTS = 3;

/** A short reference may mean something else to another firm. */
const isUnique = (reference: string): boolean => reference.length >= (/\D/.test(reference) ? 6 : 9);

const CHANGING_PARTS =
  /\d+(?:st|nd|rd|th)?|\b(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b|\([月火水木金土日]\)|[ -/:-@[-`{-~]+/g;
/** Subjects of one run that have little else in common. */
const RUN_NAME = /appointment|newsletter|bulletin|\bnews\b|予約|だより|便り|通信/;

/** The subject without what differs from one month to the next. */
function patternOf({ subject, mail }: Insight, isFromPerson: boolean): string {
  const words = withoutPrefixes(subject.plain);
  const run = !isFromPerson && words === subject.plain && !mail.invitation && RUN_NAME.exec(words);
  return run ? run[0] : words.replace(CHANGING_PARTS, '');
}

const BARE_REFERENCE = /\b(?:[A-Z]{0,4}-?\d{2,}(?:-\d{3,}){0,3}|[A-Z\d]{6,20})\b/g;
const OPENING_LENGTH = 600;

/** A notice of a change may quote a booking's number with no label: "Your parcel (4410-2291-8830)". */
function unlabelledReferences({ subject, body }: Insight): string[] {
  const written =
    `${subject.text} ${body.text.slice(0, OPENING_LENGTH)}`.match(BARE_REFERENCE) ?? [];
  return written
    .map((each) => each.replace(/-/g, ''))
    .filter((value) => /\d/.test(value) && isUnique(value) && !/^0\d{9,10}$/.test(value))
    .slice(0, MOST_REFERENCES);
}

/** What ties a mail to others. It depends on nothing but the mail, and on whether the owner wrote it. */
export function storyKeysOf(insight: Insight, isOwn: boolean): StoryKey[] {
  const { mail, facts, codes, announcements } = insight;
  const time = Date.parse(mail.receivedAt);
  const keys = new Map<number, StoryKey>();
  const add = (name: KeyName, text: string, openUntil: number, looksBack: boolean): void => {
    const key = keyOf(name, text);
    if (!keys.has(key)) keys.set(key, { key, openUntil, looksBack });
  };
  const after = (days: number): number => time + days * DAY_MS;

  let lastPlan = '';
  let dropsDay = false;
  let hasFact = false;
  let namesOffer = false;
  for (const fact of facts) {
    hasFact ||= fact.kind !== 'link';
    namesOffer ||=
      !fact.quoted && (fact.kind === 'amount' || (fact.kind === 'day' && fact.role === 'plan'));
    if (fact.kind !== 'day') continue;
    if (fact.role === 'plan' && fact.to > lastPlan) lastPlan = fact.to;
    dropsDay ||= fact.role === 'dropped' && !fact.quoted;
  }
  const announces = dropsDay || announcements.length > 0;
  const answers = isReply(mail) && (announces || namesOffer);
  const sender = mail.from.address.toLowerCase();
  const isFromPerson = roleOf(sender) === 'person';
  const recipients = mail.to.slice(0, MOST_RECIPIENTS).map(({ address }) => address.toLowerCase());
  const parties = isOwn ? recipients.map(partyOf) : [partyOf(sender)];

  const { invitation } = mail;
  if (invitation)
    add(
      'invitation',
      invitation.uid,
      after(OPEN_DAYS.value),
      invitation.cancelled || invitation.sequence > 0 || !!invitation.occurrence,
    );

  const references = codes.filter(({ use }) => use === 'booking' || use === 'invoice');
  let isBooking = false;
  if (
    references.length > 0 &&
    new Set(references.map(({ value }) => value)).size <= MOST_REFERENCES
  ) {
    const periodic = isPeriodic(insight);
    for (const { use, value } of references) {
      const name = use === 'booking' && !periodic ? 'booking' : 'bill';
      add(
        name,
        isUnique(value) ? value : `${value} ${parties[0]}`,
        after(OPEN_DAYS.booking),
        announces || lastPlan !== '',
      );
      isBooking ||= name === 'booking';
    }
  }

  for (const value of announces ? unlabelledReferences(insight) : []) {
    add('booking', value, 0, true);
  }

  for (const id of [mail.references[0], mail.inReplyTo, mail.messageIdHeader]) {
    if (id)
      add(
        'message',
        id,
        hasFact ? after(OPEN_DAYS.thread) : 0,
        answers && id !== mail.messageIdHeader,
      );
  }
  // Two bookings are two stories, however alike their subjects.
  const pattern =
    (isBooking && !isFromPerson) || invitation ? '' : patternOf(insight, isFromPerson);
  for (const recipient of pattern ? (recipients.length > 0 ? recipients : ['']) : []) {
    const pair = sender < recipient ? `${sender} ${recipient}` : `${recipient} ${sender}`;
    add('subject', `${pair} ${pattern}`, hasFact ? after(OPEN_DAYS.subject) : 0, answers);
  }

  const plansUntil = lastPlan ? Date.parse(lastPlan) + 2 * DAY_MS : 0;
  const mayMove = dropsDay || announcements.some(({ kind }) => kind !== 'hint' || lastPlan !== '');
  const announced = new Set(announcedValues(insight).map(({ kind }) => kind));
  const held = new Set(
    standingValues(insight, facts)
      .filter(({ quoted }) => !quoted)
      .map(({ kind }) => kind),
  );
  for (const party of parties) {
    if (plansUntil > time || mayMove) add('plans', party, plansUntil, mayMove);
    for (const kind of held)
      add('values', `${kind} ${party}`, after(OPEN_DAYS.value), announced.has(kind));
  }
  // A teacher may call off what the school's office announced.
  if (mayMove && isFromPerson && !isOwn) add('plans', organisationOf(sender), 0, true);
  return [...keys.values()];
}
