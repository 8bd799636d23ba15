import { dayOf } from '../../dates/days';
import { plainForm } from '../../dates/plain-form';
import { findTimes } from '../../dates/times';
import type { Day, DayFact, Fact } from '../../model';
import { lineBefore } from '../../text/lines';
import { memoize } from '../../text/memoize';
import type { ChangeKind } from '../cues/cue-kinds';
import { isWithin, sentenceAround } from '../passage';
import type { Insight } from '../read-insight';
import { isBrief, isRoutine } from '../reading';
import { isForward, isPeriodic, isReply, isReplyOrForward } from '../envelope';
import type { Announcement } from './announcement';
import { CALENDAR_NAMES, matterAt, topicOf, type Topic } from './topic';
import { asserted, isNote, ownWordsOf, UNREST, unrestIn } from './unrest';

/** How two mails are known to belong together, the surest first. `party`: only by who wrote. */
export const TIES = ['invitation', 'reference', 'thread', 'party'] as const;
export type Tie = (typeof TIES)[number];

/** A mail with more days than this lists several things; one with fewer is about one thing. */
const MOST_DAYS_OF_ONE_THING = 3;
const GROUP = /\b(?:(?:year|grade|class|under) \d\d?|u\d\d?)\b|(?<!\d)\d(?:年|歳児|組)/g;
const NUMBERS_AND_DATES = new RegExp(`\\d+|\\b(?:${CALENDAR_NAMES})\\b`, 'g');
const QUOTE = /\bquot(?:e|ation)|\bestimate\b|見積/;
const MOULD_LENGTH = 14;
const LONGEST_BARE_LINE = 64;
const HOUR_REACH = 80;
const OPENING_LENGTH = 500;
const MOST_MENTIONS = 4;
const CODE_NAME_LENGTH = 60;

/** An itinerary gives a day its own line, and the hour on one just below. */
function timed({ body }: Insight, day: DayFact, next?: DayFact): DayFact {
  if (day.time !== null || day.field !== 'body' || day.line.end - day.end > 8) return day;
  const end = Math.min(
    next?.field === 'body' ? next.line.start : Infinity,
    day.line.end + HOUR_REACH,
  );
  const [below = ''] = body.plain.slice(day.line.end, end).split('\n\n');
  return { ...day, time: findTimes(below)[0]?.time ?? null };
}

const bareDayPattern = memoize(
  (number) =>
    new RegExp(`\\bthe ${number}[a-z]{2}\\b(?! of)|(?<![\\d月])${number}日(?![間前後分])`),
);
const nameTopic = memoize((name) => topicOf(plainForm(name)), 1000);

/** A mail as one side of a comparison. Topics are dear, so each is worked out on first use. */
export class Statement {
  readonly day: Day;
  private readonly hour: string;
  /** Sorts mails by when they came. */
  readonly order: string;
  /** What the writer states. A forward states what it passes on. */
  readonly facts: Fact[];
  readonly days: DayFact[];
  readonly plans: DayFact[];
  readonly isList: boolean;
  readonly isBrief: boolean;
  readonly isNote: boolean;
  readonly isReply: boolean;
  readonly isPeriodic: boolean;
  readonly isRoutine: boolean;
  /** The words of its announcements. */
  readonly announced: string;
  readonly bookings: string[];
  readonly sums: string[];
  private own?: string;
  private subjectMould?: string;
  private unrestKinds?: number;
  private hasReason?: boolean;
  private namesQuote?: boolean;
  private subjectGroups?: string[];
  private readonly sentences = new Map<string, string>();
  private readonly mentions = new Map<Day, string[]>();
  private readonly codeNames = new Map<Fact, Topic>();
  private readonly matters = new Map<string, string[]>();
  private readonly things = new Map<Announcement, Topic>();
  private readonly topics = new Map<Fact | string, Topic>();

  constructor(
    readonly serial: number,
    readonly insight: Insight,
  ) {
    const { mail, facts, footers, codes, announcements } = insight;

    const received = new Date(mail.receivedAt);
    this.day = dayOf(received);
    this.hour = `${received.getHours()}`.padStart(2, '0');
    this.order = `${mail.receivedAt} ${mail.messageIdHeader}`;
    this.isBrief = isBrief(insight);
    this.isNote = isNote(insight);
    this.isReply = isReply(mail);
    this.isPeriodic = isPeriodic(insight);
    this.isRoutine = isRoutine(insight);
    this.announced = announcements.map(({ words }) => words).join('\n');
    const passesOn = isForward(mail);
    this.facts = facts.filter(
      (fact) =>
        (passesOn || !fact.quoted) && (fact.field === 'subject' || !isWithin(footers, fact.start)),
    );
    this.bookings = codes.filter(({ use }) => use === 'booking').map(({ value }) => value);
    this.sums = this.facts.flatMap((fact) => (fact.kind === 'amount' ? [fact.value] : []));
    const days = this.facts.filter((fact) => fact.kind === 'day');
    this.days =
      this.bookings.length > 0
        ? days.map((day, index) => timed(insight, day, days[index + 1]))
        : days;
    this.plans = this.days.filter((day) => day.role === 'plan' && this.isAhead(day));
    this.isList =
      !mail.invitation && new Set(this.plans.map(({ from }) => from)).size > MOST_DAYS_OF_ONE_THING;
  }

  says(...kinds: ChangeKind[]): boolean {
    return this.insight.announcements.some(({ kind }) => kinds.includes(kind));
  }

  get ownWords(): string {
    return (this.own ??= ownWordsOf(this.insight));
  }

  /** How many kinds of unrest it shows. */
  get unrest(): number {
    return (this.unrestKinds ??= unrestIn(asserted(this.ownWords)));
  }

  /** It speaks of a tradesman's quote. */
  get isQuote(): boolean {
    return (this.namesQuote ??= QUOTE.test(this.ownWords));
  }

  get givesReason(): boolean {
    return (this.hasReason ??= UNREST.reason.test(asserted(this.ownWords)));
  }

  /** Whether it is one more notice from the same mould, such as a second booking's. */
  isRoutineAfter(earlier: Statement): boolean {
    if (this.isRoutine) return true;
    const { mould } = earlier;
    return (
      this.mould.startsWith(mould) && mould.trim() !== '' && !isReplyOrForward(this.insight.mail)
    );
  }

  private get mould(): string {
    const { plain } = this.insight.subject;
    return (this.subjectMould ??= plain.replace(NUMBERS_AND_DATES, '').slice(0, MOULD_LENGTH));
  }

  /** Whether a day was still to come when this mail was written. */
  isAhead({ to, time }: DayFact): boolean {
    return to > this.day || (to === this.day && (time === null || time.slice(0, 2) > this.hour));
  }

  /** "Saturday", which in a reply may mean one that is weeks ahead. */
  isBareWeekday({ field, start, end }: DayFact): boolean {
    return /^(?:on )?[a-z]+day$|^.曜日?$/.test(this.insight[field].plain.slice(start, end));
  }

  private topic(key: Fact | string, read: () => string): Topic {
    let topic = this.topics.get(key);
    if (!topic) {
      // A sender's name is in all of its mail.
      topic = topicOf(read(), nameTopic(this.insight.mail.from.name));
      this.topics.set(key, topic);
    }
    return topic;
  }

  /** The sentence of a fact, with the line above where that is a bare date or value. */
  wordsAround(fact: Fact): string {
    const key = fact.field + fact.start;
    if (!this.sentences.has(key)) this.sentences.set(key, this.readAround(fact));
    return this.sentences.get(key)!;
  }

  private readAround(fact: Fact): string {
    const { text, plain } = this.insight[fact.field];
    const sentence = sentenceAround(text, fact.start);
    const words = plain.slice(sentence.start, sentence.end);
    const above =
      words.length <= LONGEST_BARE_LINE && topicOf(words).size === 0 && lineBefore(plain, sentence);
    return above ? plain.slice(Math.max(above.start, above.end - 200), sentence.end) : words;
  }

  /** Its sentences that name a day, if only as "the 18th". */
  mentionsOf(day: Day): string[] {
    if (!this.mentions.has(day)) this.mentions.set(day, this.readMentions(day));
    return this.mentions.get(day)!;
  }

  private readMentions(day: Day): string[] {
    const named = this.days.filter(({ from, quoted }) => from === day && !quoted);
    if (named.length > 0)
      return named.slice(0, MOST_MENTIONS).map((each) => this.wordsAround(each));
    const number = day.slice(8).replace(/^0/, '');
    if (!this.ownWords.includes(number)) return [];
    const bare = bareDayPattern(number);
    if (!bare.test(this.ownWords)) return [];
    return this.ownWords.split(/[.!?。\n]/).filter((sentence) => bare.test(sentence));
  }

  matterAt({ field, start }: Pick<Fact, 'field' | 'start'>): string[] {
    const { text, plain } = this.insight[field];
    const key = field + start;
    if (!this.matters.has(key))
      this.matters.set(key, matterAt(plain, sentenceAround(text, start), start));
    return this.matters.get(key)!;
  }

  /** The classes or teams that its subject is for, as in "Year 4 assembly". */
  get groups(): string[] {
    return (this.subjectGroups ??= this.insight.subject.plain.match(GROUP) ?? []);
  }

  labelOf(fact: Fact): Topic {
    return this.topic(fact, () => this.wordsAround(fact));
  }

  /** The words that name a value: those of its sentence, and for a code those before it. */
  nameOf(fact: Fact): Topic {
    if (fact.kind !== 'code') return this.labelOf(fact);
    if (!this.codeNames.has(fact)) {
      const { plain } = this.insight[fact.field];
      const before = plain.slice(Math.max(0, fact.start - CODE_NAME_LENGTH), fact.start);
      this.codeNames.set(fact, topicOf(before.replace(/code|number|番号|コード/g, ' ')));
    }
    return this.codeNames.get(fact)!;
  }

  /** What one announcement says is changed. */
  thingOf(announcement: Announcement): Topic {
    if (!this.things.has(announcement)) this.things.set(announcement, topicOf(announcement.about));
    return this.things.get(announcement)!;
  }

  get subject(): Topic {
    return this.topic('subject', () => this.insight.subject.plain);
  }

  /** The subject and the start of the writer's own text. */
  get opening(): Topic {
    return this.topic('opening', () => {
      const { subject, body, quoted, footers } = this.insight;
      const ends = [...quoted, ...footers].map(({ start }) => start).filter((start) => start > 40);
      return `${subject.plain}\n${body.plain.slice(0, Math.min(OPENING_LENGTH, ...ends))}`;
    });
  }

  /** What the announced change is about. */
  get focus(): Topic {
    return this.topic('focus', () => {
      const dropped = this.days.filter(({ role }) => role === 'dropped').slice(0, 4);
      const around = dropped.map((day) => this.wordsAround(day));
      return [this.insight.subject.plain, this.announced, ...around].join('\n');
    });
  }
}

export interface Earlier {
  statement: Statement;
  tie: Tie;
}
