import { dayOf } from '../../dates/days';
import { plainForm } from '../../dates/plain-form';
import type { Day, DayFact, Fact } from '../../model';
import { lineBefore } from '../../text/lines';
import { isWithin, sentenceAround } from '../passage';
import type { Insight } from '../read-insight';
import { isReplyOrForward, isReply } from '../senders';
import { topicOf, type Topic } from './topic';

/** How two mails are known to belong together, the surest first. `party`: only by who wrote. */
export const TIES = ['invitation', 'reference', 'thread', 'party'] as const;
export type Tie = (typeof TIES)[number];

/** A mail with more days than this lists several things; one with fewer is about one thing. */
const MOST_DAYS_OF_ONE_THING = 3;
const OPENING_LENGTH = 500;

/** A mail as one side of a comparison. Topics are dear, so each is worked out on first use. */
export class Statement {
  readonly day: Day;
  /** What the writer states. A forward states what it passes on. */
  readonly facts: Fact[];
  readonly days: DayFact[];
  readonly plans: DayFact[];
  readonly isList: boolean;
  readonly bookings: string[];
  private readonly topics = new Map<Fact | string, Topic>();

  constructor(
    readonly serial: number,
    readonly insight: Insight,
  ) {
    const { mail, facts, footers, codes } = insight;
    const isForward = isReplyOrForward(mail) && !isReply(mail);
    this.day = dayOf(new Date(mail.receivedAt));
    this.facts = facts.filter(
      (fact) =>
        (isForward || !fact.quoted) && (fact.field === 'subject' || !isWithin(footers, fact.start)),
    );
    this.days = this.facts.filter((fact) => fact.kind === 'day');
    this.plans = this.days.filter(({ role }) => role === 'plan');
    this.isList =
      !mail.invitation && new Set(this.plans.map(({ from }) => from)).size > MOST_DAYS_OF_ONE_THING;
    this.bookings = codes.filter(({ use }) => use === 'booking').map(({ value }) => value);
  }

  private topic(key: Fact | string, read: () => string): Topic {
    let topic = this.topics.get(key);
    if (!topic) {
      // A sender's name is in all of its mail.
      const name = topicOf(plainForm(this.insight.mail.from.name));
      topic = new Set([...topicOf(read())].filter((term) => !name.has(term)));
      this.topics.set(key, topic);
    }
    return topic;
  }

  /** The sentence of a fact, with the line above where that is a bare date or value. */
  wordsAround(fact: Fact): string {
    const { text, plain } = this.insight[fact.field];
    const sentence = sentenceAround(text, fact.start);
    const words = plain.slice(sentence.start, sentence.end);
    const above = topicOf(words).size === 0 && lineBefore(plain, sentence);
    return above ? plain.slice(Math.max(above.start, above.end - 200), sentence.end) : words;
  }

  labelOf(fact: Fact): Topic {
    return this.topic(fact, () => this.wordsAround(fact));
  }

  get subject(): Topic {
    return this.topic('subject', () => this.insight.subject.plain);
  }

  /** The subject and the start of the writer's own text. */
  get opening(): Topic {
    const { subject, body, quoted, footers } = this.insight;
    const ends = [...quoted, ...footers].map(({ start }) => start).filter((start) => start > 40);
    return this.topic(
      'opening',
      () => `${subject.plain}\n${body.plain.slice(0, Math.min(OPENING_LENGTH, ...ends))}`,
    );
  }

  /** What the announced change is about. */
  get focus(): Topic {
    const { subject, announcements } = this.insight;
    const dropped = this.days.filter(({ role }) => role === 'dropped').slice(0, 4);
    return this.topic('focus', () =>
      [
        subject.plain,
        ...announcements.map(({ words }) => words),
        ...dropped.map((day) => this.wordsAround(day)),
      ].join('\n'),
    );
  }
}

export interface Earlier {
  statement: Statement;
  tie: Tie;
}
