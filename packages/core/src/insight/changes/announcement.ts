import { findTimes } from '../../dates/times';
import type { Fact, Span } from '../../model';
import { holdsAt } from '../../text/sticky';
import type { ChangeKind, CueKind } from '../cues/cue-kinds';
import type { Cue } from '../cues/find-cues';
import { isReplyOrForward } from '../envelope';
import { isWithin, sentenceAround } from '../passage';
import { isBrief, type Reading } from '../reading';

/** A sentence which says that something has changed. */
export interface Announcement extends Span {
  field: Fact['field'];
  kind: ChangeKind;
  /** In plain form. */
  words: string;
  /** What it says is changed, where that is a thing with a name and so may be another than the plan. */
  about: string;
}

const MOST_CUES = 24;
/** How far from its cue the fact or the thing that changed may stand. */
const REACH = 56;
/** How far after an excuse its new hour may stand. */
const EXCUSE_REACH = 200;

/** What comes beside a plan, and not in its place. */
export const SIDE_MATTER =
  /\b(?:also|as well|too\W*$|another \W|extra|added|second|afterwards|rsvp|pick.?up|doors|boarding|opens|arrive (?:by|early))|そのあと|その後|ちなみに|それと|追加|予備日は|開場|受付時間|までに/;
/** In a subject these stand for an excuse. In a body they are too common. */
const REVISED = /\b(?:updated?|changes?|error)\b|再送|再計算|再案内/;
const LATE_ANSWER =
  /\b(?:slow|late|delay\w*)\b.{0,16}(?:repl|respon|getting)|\b(?:the|my) delay\W*$|so long|sorry (?:for the wait|to hear|about your|(?:i|we) missed)|返[事信]|連絡が遅/;

/** When the writer is away is the excuse itself, and no new day. */
const ABSENCE =
  /\b(?:(?:is|am|are|be|'m) (?:away|out|busy|back)|return on)\b(?!.*\b(?:so|but|instead)\b)/;

/** Terms, offers and questions speak of changes that have not happened. */
const SUPPOSED_BEFORE =
  /\b(?:if|unless|whether|should (?:you|we|it|the|there|your)|in (?:case|the event)|(?:may|might|could|can|cannot|can't|would)(?: not| also| only| still)? (?:be|have|need|get)|(?:once|when|until) (?:you|it|an?|your)|any (?:\w+ ?){1,2}$|free $|subject to|right to|wish|in order to|how to|thinking)\b[^;]*$|\b(?:(?:i|we) may|might|could) $|^\W*(?:need|want)\b/;
const DENIED_BEFORE =
  /(?:\b(?:not|no|never|nothing|without|non|free)|n't)[ -](?:(?:has|have|been|be|being|is|yet|else|to|need) ){0,3}$/;
const SUPPOSED_AFTER =
  /^ (?:polic|fee|charge|terms|cover|insurance|deadline|period|rights?|window|is free|free|with(?:in|out| less)|less than|up to|out\b|(?:my|your|our) minds?|(?:if|unless) (?:it|the|there|we)\b|in (?:case|the event))/;
const JAPANESE_SUPPOSED =
  /場合|際[はに、]|とき[はに]|(?<![\d一二三四五六七八九十日])時[はに]|雨天(?:時|中止|順延|は)|荒天[時は]|可能性|ことが(?:あ|ござ)|かも|希望の|なら[、ば]|あれば|なければ|(?:過ぎる|ない)と|ましたら|でしょうか|ですか(?!ら)|ますか(?!ら)/;
const JAPANESE_DENIED_AFTER =
  /^[はもが]?(?:ありません|ございません|な[いくし]|でき(?:ま|かね)|しません|いたしません|せず|ません|不可|可能|無料|料|規定|ポリシー|方法|待ち|期限|手数料|口座|額(?!:)|休[日業]|証明|保育|[・/や]|は|の(?:ご連絡は|手続きは|方法))|^て(?:すみ|ごめん|申し訳)/;
/** 変更, 中止 and their kin are nouns, and tell of a change only with such an ending. */
const JAPANESE_ENDING =
  /^(?:[にと](?:な[りっる]|させ|いたし|致し|し)|(?:いた|致)?し(?:ま|た|て|、)|され|させ|を(?:承|受|お受|決|行|いた|させ|お願)|(?:手続き?|処理)?[がをの]?(?:完了|決ま|決定|確定|あり|ござ|生じ|発生)|[後前日]|です|だ[よねっそ]|で(?:す|お願)|の(?:お知らせ|ご連絡|ご案内|ため)|とのこと|[。!】]|$|版|内容)/;
/** Each looks at the text up to the cue's end. */
const NO_CHANGE =
  /(?:\b(?:password|card|email|settings|preferences)\b.{0,24}(?:changed|updated)|口座振替|パスワード.{0,8}変更|\b(?:kids|children|we|they|you|he|she) ?(?:is|are|'s) off)$/;
/** What must follow a cue that has other meanings. */
const SEQUELS: [RegExp, RegExp][] = [
  [/^(?:cancel+ed|changed|amended|modified)$/, /^(?! until| [a-z]+s (?:cost|are|will|incur|may))/],
  [/\S off$/, /^(?! (?:to|on|work|school|sick|for|at|the|by|until)\b)/],
  [/^cancel+ation$/, /^ (?:of|confirm|is confirm|has been|number|notice)/],
];

/** Verbs that tell of a changed plan wherever they stand. Files, people and laws are moved and changed too. */
const SPEAKS_OF_PLANS =
  /cancel|call|resched|postpon|rebook|retimed|rearrang|refund|rained|ahead|place|^w(?:ill not|on't)|fulfil|skip|^count|plan|date|time|venue|location|late$|off$|ignore|disregard|replaces|^[^a-z]/;
const PLANNED_THING =
  /\b(?:appointment|booking|reservation|order|delivery|package|parcel|shipment|flight|train|itinerary|ticket|visit|meeting|interview|call|class|lesson|session|practice|training|game|match|party|dinner|lunch|event|trip|stay|time|date|venue|room|deadline|code|address|number|price|quote|invoice)s?\b/;
const NOW_AS_CHANGE =
  /(?<=(?:\b(?:is|are|will|be)|'s|'re|'ll) )now\b(?! (?:available|open|live|ready|due(?! on)|on sale|booked|confirmed|paid|been|able|free|in stock|closed|accepting|taking))|now(?: (?:on|at|due on|departs?|leaves?|arriv\w+|starts?|begins?|expected|scheduled)\b|:)|(?<=(?:\d(?:st|nd|rd|th|[ap]m)?|day|\d [a-z]{3,9}) )now\b/y;
/** "New monthly payment: £80", or a new lock, whose code follows. */
const NEW_AS_CHANGE =
  /new (?!balance|charges?|statement|bill|invoice|message|order|booking|appointment|year|york|sign|device)(?:[a-z'-]+(?: [a-z'-]+){0,3} ?(?::|\b(?:is|of|will be)\b)|(?:[a-z-]+ )?(?:code|\w*lock|keypad|password|number|address))/y;

const KINDS: Partial<Record<CueKind, ChangeKind>> = {
  hint: 'hint',
  move: 'move',
  correct: 'correct',
  cancel: 'cancel',
  decline: 'cancel',
};
const tellsOfChange = ({ kind }: Cue): boolean => kind in KINDS;
const FIELDS = ['subject', 'body'] as const;
/** "Unpaid orders will be cancelled" is a rule, unless it names a day. */
const TO_COME = /\b(?:will|to|'ll) (?:\w+ )?be $/;
const CLAUSE_START = /^.*(?:[,;:]|\b(?:so|but|and|because|as)\b)/;
const THE_PLAN = new RegExp(
  `\\b(?:i|we|it|that|this|you)\\b|\\b(?:the|our|your) ${PLANNED_THING.source}|[^\\0-~]`,
);

function isAsserted(cue: Cue, field: Fact['field'], before: string, after: string): boolean {
  const { phrase } = cue;
  if (after.endsWith('?') || NO_CHANGE.test(before.slice(-40) + phrase)) return false;
  if (phrase >= '\u3000') {
    if (JAPANESE_SUPPOSED.test(before + after) || JAPANESE_DENIED_AFTER.test(after)) return false;
    const isNoun = cue.kind !== 'hint' && !/[ぁ-ん]$/.test(phrase);
    return field === 'subject' || !isNoun || JAPANESE_ENDING.test(after);
  }
  if (SUPPOSED_BEFORE.test(before) || DENIED_BEFORE.test(before) || SUPPOSED_AFTER.test(after))
    return false;
  return (
    field === 'subject' ||
    SEQUELS.every(([opening, sequel]) => !opening.test(phrase) || sequel.test(after))
  );
}

/** Whether a cue has near it what could have changed. It is cheap, and most cues end here. */
function hasObject(
  { mail, facts }: Reading,
  field: Fact['field'],
  plain: string,
  cue: Cue,
): boolean {
  const { kind, phrase, start, end } = cue;
  if (phrase === 'now' && !holdsAt(NOW_AS_CHANGE, plain, start)) return false;
  // On a bill it is the day of the debit.
  if (phrase === '振替' && facts.some((fact) => fact.kind === 'amount')) return false;
  if (phrase === 'new' && !holdsAt(NEW_AS_CHANGE, plain, start)) return false;
  if (kind === 'decline' || /^no (?!longer)/.test(phrase)) {
    const reach = phrase >= '\u3000' ? REACH / 2 : 8;
    const hasDay = facts.some(
      (fact) =>
        fact.kind === 'day' &&
        fact.field === field &&
        fact.start < end + reach &&
        fact.end > start - reach,
    );
    return hasDay && (kind !== 'decline' || mail.to.length + mail.cc.length === 1);
  }
  if (kind !== 'hint' && (field === 'subject' || SPEAKS_OF_PLANS.test(phrase))) return true;
  const isNear = (fact: Fact): boolean =>
    fact.start < end + REACH &&
    fact.end > start - REACH &&
    fact.field === field &&
    fact.kind !== 'link' &&
    !fact.quoted &&
    (fact.kind !== 'day' || fact.role !== 'record');
  if (facts.some(isNear)) return true;
  const near = plain.slice(Math.max(0, start - REACH / 2), end + REACH / 2);
  return (
    (kind !== 'hint' && PLANNED_THING.test(near)) || (/\d/.test(near) && findTimes(near).length > 0)
  );
}

function hintAt({ body }: Reading, offset: number): Announcement {
  const { start, end } = sentenceAround(body.text, offset);
  return {
    field: 'body',
    kind: 'hint',
    start,
    end,
    words: body.plain.slice(start, end),
    about: '',
  };
}

/** People seldom write "moved". They say sorry, or why, and then name the new hour. */
function afterExcuse(reading: Reading): Announcement[] {
  const { mail, subject, body, ownCues, facts, quoted, footers } = reading;
  const isSetback = ({ kind }: Cue): boolean => kind === 'setback' || kind === 'correct';
  const isTitled =
    (subject.cues.some(isSetback) || REVISED.test(subject.plain)) && !isReplyOrForward(mail);
  const from = isTitled ? 0 : ownCues.find(isSetback)?.start;
  if (from === undefined || from > EXCUSE_REACH || !isBrief(reading)) return [];
  const excuse = hintAt(reading, from);
  if (LATE_ANSWER.test(excuse.words)) return [];
  const end = from + EXCUSE_REACH;
  return findTimes(body.plain.slice(from, end))
    .map(({ start }) => from + start)
    .filter((offset) => !isWithin(quoted, offset) && !isWithin(footers, offset))
    .map((offset) => hintAt(reading, offset))
    .filter(
      ({ start, words }, index, all) =>
        all.findIndex((each) => each.start === start) === index &&
        !facts.some(
          (fact) =>
            fact.kind === 'day' &&
            fact.field === 'body' &&
            fact.start >= start &&
            fact.start < start + words.length,
        ) &&
        !SIDE_MATTER.test(words) &&
        !ABSENCE.test(words) &&
        !/^\W*(?:if|should)\b|場合|際は/.test(words),
    );
}

/** What the writer's own words announce. A reply's subject counts for nothing, being another's. */
export function announcementsOf(reading: Reading): Announcement[] {
  const found: Announcement[] = [];
  for (const field of FIELDS) {
    const { text, plain } = reading[field];
    const cues = (field === 'body' ? reading.ownCues : reading.subject.cues).filter(tellsOfChange);
    if (cues.length === 0 || (field === 'subject' && isReplyOrForward(reading.mail))) continue;
    for (const cue of cues.slice(0, MOST_CUES)) {
      const kind = KINDS[cue.kind]!;
      if (!hasObject(reading, field, plain, cue)) continue;
      const { start, end } = sentenceAround(text, cue.start);
      const before = plain.slice(start, cue.start);
      // "I can't make Friday, how about Monday?" declines all the same.
      const after = cue.kind === 'decline' ? '' : plain.slice(cue.end, end);
      if (!isAsserted(cue, field, before, after)) continue;
      const clause = before.replace(/\n/g, ' ').replace(CLAUSE_START, '');
      const about = THE_PLAN.test(clause) ? '' : clause;
      // Someone else's absence calls nothing off.
      if (cue.kind === 'decline' && about !== '' && /come|attend|make/.test(cue.phrase)) continue;
      const announcement = { field, kind, start, end, words: plain.slice(start, end), about };
      const namesDay = (): boolean =>
        cue.phrase !== 'refunded' &&
        reading.facts.some((fact) => fact.kind === 'day' && covers(announcement, fact));
      if (kind === 'hint' && SIDE_MATTER.test(announcement.words)) continue;
      if (kind !== 'cancel' || !TO_COME.test(before) || namesDay()) found.push(announcement);
    }
  }
  const isCalledOff = found.some(({ kind }) => kind === 'cancel');
  return found.concat(isCalledOff ? [] : afterExcuse(reading));
}

/** Whether a fact stands in the sentence, or within `reach` after it. A subject reaches into the body. */
export function covers({ field, start, end }: Announcement, fact: Fact, reach = 0): boolean {
  if (field !== fact.field) return field === 'subject' && fact.start < 3 * reach;
  return fact.start >= start && fact.start < end + reach;
}
