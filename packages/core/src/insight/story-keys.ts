import { hashOf } from '../text/hash';
import { announcedValues, standingValues } from './changes/changed-values';
import type { Tie } from './changes/statement';
import { CALENDAR_NAMES } from './changes/topic';
import { ownWordsOf, unrestIn } from './changes/unrest';
import { isPeriodic, isReply, organisationOf, partyOf, roleOf, withoutPrefixes } from './envelope';
import type { Insight } from './read-insight';

/** Mails that share a key of a kind that `joins` are one story. `tie` is what it says of a change. */
const KEY_KINDS = [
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
const KEY_NAMES = KEY_KINDS.map(({ name }) => name);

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

function keyOf(name: KeyName, text: string): number {
  return hashOf(text) * KEY_KINDS.length + KEY_NAMES.indexOf(name);
}

const DAY_MS = 86_400_000;
const OPEN_DAYS = { booking: 550, thread: 120, subject: 60, value: 750 };
/** A mail with more references is a list of orders, and would join them all. */
const MOST_REFERENCES = 3;
const MOST_RECIPIENTS = 3;

/** A short reference may mean something else to another firm. */
const isUnique = (reference: string): boolean => reference.length >= (/\D/.test(reference) ? 6 : 9);

const CHANGING_PARTS = new RegExp(
  `\\d+(?:st|nd|rd|th)?|\\b(?:${CALENDAR_NAMES})\\b|\\([月火水木金土日]\\)|[ -/:-@[-\`{-~]+`,
  'g',
);
/** Subjects of one run that have little else in common. */
const RUN_NAME = /appointment|newsletter|bulletin|\bnews\b|予約|だより|便り|通信/;

/** The subject without what differs from one month to the next. */
function patternOf({ subject }: Insight, isFromPerson: boolean): string {
  const words = withoutPrefixes(subject.plain);
  const run = !isFromPerson && words === subject.plain && RUN_NAME.exec(words);
  return run ? run[0] : words.replace(CHANGING_PARTS, '');
}

const BARE_REFERENCE = /\b(?=[A-Z\d-]{6})(?:[A-Z]{0,4}-?\d{2,}(?:-\d{3,}){0,3}|[A-Z\d]{6,20})\b/g;
const OPENING_LENGTH = 600;

/** A booking's number may stand with no label: "Your parcel (4410-2291-8830)". */
function unlabelledReferences({ codes }: Insight, text: string): string[] {
  return (text.match(BARE_REFERENCE) ?? [])
    .map((each) => each.replace(/-/g, ''))
    .filter((value) => /\d/.test(value) && isUnique(value) && !/^0\d{9,10}$/.test(value))
    .filter((value) => !codes.some((code) => code.value === value))
    .slice(0, MOST_REFERENCES);
}

/** What a mail's keys are made from. */
interface Bearing {
  insight: Insight;
  sender: string;
  recipients: string[];
  /** Whom the owner deals with in it. */
  parties: string[];
  /** The last day that it plans, or empty. */
  lastPlan: string;
  announces: boolean;
  dropsDay: boolean;
  /** It may change a plan of its sender's, though it announces nothing. */
  isUnsettling: boolean;
  /** Makes a key that stays open for some days. */
  add: (name: KeyName, text: string, openDays: number, looksBack: boolean) => void;
}

/** Returns whether the mail is about a booking of its own. */
function addReferences({
  insight,
  parties,
  lastPlan,
  announces,
  isUnsettling,
  add,
}: Bearing): boolean {
  const { subject, body } = insight;
  const mayChange = announces || isUnsettling;
  if (lastPlan !== '' && !isPeriodic(insight)) {
    for (const value of unlabelledReferences(insight, subject.text))
      add('booking', value, OPEN_DAYS.thread, mayChange);
  }
  const opening = mayChange ? `${subject.text} ${body.text.slice(0, OPENING_LENGTH)}` : '';
  for (const value of unlabelledReferences(insight, opening)) add('booking', value, 0, true);
  const references = insight.codes.filter(({ use }) => use === 'booking' || use === 'invoice');
  if (
    references.length === 0 ||
    new Set(references.map(({ value }) => value)).size > MOST_REFERENCES
  )
    return false;
  const isBill = isPeriodic(insight);
  for (const { use, value } of references) {
    const text = isUnique(value) ? value : `${value} ${parties[0]}`;
    add(
      use === 'booking' && !isBill ? 'booking' : 'bill',
      text,
      OPEN_DAYS.booking,
      announces || lastPlan !== '',
    );
  }
  return !isBill && references.some(({ use }) => use === 'booking');
}

function addThread(
  { insight, sender, recipients, announces, add }: Bearing,
  isBooking: boolean,
): void {
  const { mail, facts } = insight;
  const hasFact = facts.some(({ kind }) => kind !== 'link');
  const mayChange =
    isReply(mail) &&
    (announces ||
      facts.some(({ kind, quoted }) => !quoted && (kind === 'amount' || kind === 'day')));
  for (const id of [mail.references[0], mail.inReplyTo, mail.messageIdHeader]) {
    if (id)
      add('message', id, hasFact ? OPEN_DAYS.thread : 0, mayChange && id !== mail.messageIdHeader);
  }
  // Two bookings are two stories, however alike their subjects.
  const isFromPerson = roleOf(sender) === 'person';
  const pattern =
    (isBooking && !isFromPerson) || mail.invitation ? '' : patternOf(insight, isFromPerson);
  if (pattern === '') return;
  for (const recipient of recipients.length > 0 ? recipients : ['']) {
    const pair = sender < recipient ? `${sender} ${recipient}` : `${recipient} ${sender}`;
    add('subject', `${pair} ${pattern}`, hasFact ? OPEN_DAYS.subject : 0, mayChange);
  }
}

function addParties({
  insight,
  sender,
  parties,
  lastPlan,
  dropsDay,
  isUnsettling,
  add,
}: Bearing): void {
  const { mail, facts, announcements } = insight;
  // Two days more, as the plan's zone is not known.
  const planDays = lastPlan
    ? Math.ceil((Date.parse(lastPlan) - Date.parse(mail.receivedAt)) / DAY_MS) + 2
    : 0;
  const mayMove =
    dropsDay ||
    isUnsettling ||
    announcements.some(({ kind, words }) => kind !== 'hint' || lastPlan !== '' || /\d/.test(words));
  const announced = announcedValues(insight);
  const held = standingValues(insight, facts).filter(({ quoted }) => !quoted);
  for (const party of parties) {
    if (planDays > 0 || mayMove) add('plans', party, planDays, mayMove);
    for (const kind of new Set(held.map((fact) => fact.kind))) {
      add(
        'values',
        `${kind} ${party}`,
        OPEN_DAYS.value,
        announced.some((fact) => fact.kind === kind),
      );
    }
  }
  // A teacher may call off what the school's office announced.
  if (parties[0] !== sender) return;
  if (mayMove) add('plans', organisationOf(sender), 0, true);
  for (const { kind } of announced) add('values', `${kind} ${organisationOf(sender)}`, 0, true);
}

/** A firm's new day needs no excuse, and a person's needs one. With no new day it takes more. */
function unsettles(insight: Insight, sender: string, lastPlan: string): boolean {
  if (!insight.mayUndo || insight.quoted.length > 0) return false;
  const needed = lastPlan === '' ? 2 : Number(roleOf(sender) === 'person');
  return needed === 0 || unrestIn(ownWordsOf(insight)) >= needed;
}

/** What ties a mail to others. It depends on nothing but the mail, and on whether the owner wrote it. */
export function storyKeysOf(insight: Insight, isOwn: boolean): StoryKey[] {
  const { mail, facts, announcements } = insight;
  const time = Date.parse(mail.receivedAt);
  const keys: StoryKey[] = [];
  const add: Bearing['add'] = (name, text, openDays, looksBack) => {
    const key = keyOf(name, text);
    if (!keys.some((each) => each.key === key))
      keys.push({ key, openUntil: time + openDays * DAY_MS, looksBack });
  };
  let lastPlan = '';
  let dropsDay = false;
  for (const fact of facts) {
    if (fact.kind !== 'day') continue;
    if (fact.role === 'plan' && fact.to > lastPlan) lastPlan = fact.to;
    dropsDay ||= fact.role === 'dropped' && !fact.quoted;
  }
  const sender = mail.from.address.toLowerCase();
  const recipients = mail.to.slice(0, MOST_RECIPIENTS).map(({ address }) => address.toLowerCase());
  const parties = isOwn ? recipients.map((address) => partyOf(address)) : [partyOf(sender)];
  const announces = dropsDay || announcements.length > 0;
  const isUnsettling = !isOwn && unsettles(insight, sender, lastPlan);
  const bearing = {
    insight,
    sender,
    recipients,
    parties,
    lastPlan,
    announces,
    dropsDay,
    isUnsettling,
    add,
  };

  if (mail.invitation) {
    const { uid, cancelled, sequence, occurrence } = mail.invitation;
    add('invitation', uid, OPEN_DAYS.value, cancelled || sequence > 0 || occurrence !== undefined);
  }
  addThread(bearing, addReferences(bearing));
  addParties(bearing);
  return keys;
}
