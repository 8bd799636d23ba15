import { findTimes } from '../../dates/times';
import type { DayFact, Fact } from '../../model';
import { roleOf } from '../envelope';
import { covers } from './announcement';
import type { Earlier, Statement } from './statement';
import { sharedCount } from './topic';

/** One day that an earlier mail plans. */
export interface Plan extends Earlier {
  day: DayFact;
}

export const DEADLINE = /\b(?:by|until|before|refund\w*|rsvp)\b|まで|返金|期限|締/;
const FORMER_BEFORE =
  /(?:\b(?:was|not|instead of|rather than|originally|previously|(?<!\bnow |\bbe |\bis )from)|\b(?:original|previous|old|current)\w*(?: \w+){1,2}|変更前|改定前|現行|旧|誤)\W{0,3}(?:at )?$/;
const FORMER_AFTER = /^ ?(?:→|->|⇒|ではなく|じゃなく)/;
/** 10時から14時に変更 names two starts, not a start and an end. */
const FROM_TO = /から(?=[^。\n]{0,4}\d[^。\n]{0,10}[にへ](?:変|繰|ず|な|改|値))/g;
const STANDS_IN = /(?:in place of|instead of|rather than|replaces) \D{0,32}$/;
const CLOSURE = /休診|休講|休館|運休|欠航/;
const MOST_DAYS = 24;

/** "From 3pm", "£28 → £30": the hour or value between the two texts is the one given up. */
export function isFormer(before: string, after: string): boolean {
  return (
    FORMER_BEFORE.test(before.slice(-32)) ||
    FORMER_AFTER.test(after.slice(0, 24).replace(FROM_TO, '→'))
  );
}

export function agree(a: DayFact, b: DayFact): boolean {
  return a.from === b.from && (a.time === null || b.time === null || a.time === b.time);
}

export function isLaterOnWeekday(day: DayFact, weekday: DayFact): boolean {
  const gap = Date.parse(day.from) - Date.parse(weekday.from);
  return gap >= 0 && gap % (7 * 86_400_000) === 0;
}

export function distanceBetween(a: DayFact, b: DayFact): number {
  const momentOf = ({ from, time }: DayFact): number =>
    Date.parse(`${from}T${time ?? '12:00'}:00Z`);
  return Math.abs(momentOf(a) - momentOf(b));
}

/** The only day of a sentence that calls something off, or one that another stands in for. */
function isGivenUp(later: Statement, day: DayFact): boolean {
  const { announcements, [day.field]: passage } = later.insight;
  if (day.to <= later.day) return false;
  return announcements.some((each) => {
    if (!covers(each, day)) return false;
    if (each.kind !== 'cancel') return STANDS_IN.test(passage.plain.slice(each.start, day.start));
    const [first] = later.days.filter((other) => covers(each, other));
    const isNew = day.role === 'plan' && later.days.some(({ role }) => role === 'dropped');
    return first === day && !isNew && !DEADLINE.test(each.words);
  });
}

/** One later mail held against the plans before it: which it repeats, and which it is about. */
export class Comparison {
  /** The hours that its announcements give up, and those that they set. */
  readonly formerTimes: string[] = [];
  readonly freshTimes: string[] = [];
  /** Where the first of the hours that it sets stands. */
  readonly freshTimeAt?: Pick<Fact, 'field' | 'start'>;
  readonly stated: DayFact[];
  readonly dropped: DayFact[];
  /** The plans that it does not repeat. */
  readonly open: Plan[];
  /** It comes from a person, who may write about anything, and not from a shop or a clinic. */
  readonly isFromPerson: boolean;
  readonly isBetweenTwo: boolean;

  constructor(
    readonly later: Statement,
    readonly plans: Plan[],
    /** How many open mails it is held against. */
    readonly mailCount: number,
  ) {
    const { announcements, mail } = later.insight;
    for (const announcement of announcements) {
      const words = announcement.words.replace(FROM_TO, ' → ');
      for (const { start, end, time } of findTimes(words)) {
        const times = isFormer(words.slice(0, start), words.slice(end))
          ? this.formerTimes
          : this.freshTimes;
        times.push(time);
        if (times === this.freshTimes)
          this.freshTimeAt ??= { field: announcement.field, start: announcement.start + start };
      }
    }
    this.isFromPerson = roleOf(mail.from.address.toLowerCase()) === 'person';
    this.isBetweenTwo = this.isFromPerson && mail.to.length + mail.cc.length === 1;
    const own = later.days
      .filter(({ quoted }) => !quoted)
      .slice(0, 4 * MOST_DAYS)
      .map((day): DayFact => (isGivenUp(later, day) ? { ...day, role: 'dropped' } : day))
      .map((day) => this.inThread(day));
    this.dropped = own.filter(({ role }) => role === 'dropped').slice(0, MOST_DAYS);
    const [freshTime] = this.freshTimes;
    this.stated = own
      .filter((day) => day.role === 'plan' && later.isAhead(day))
      .slice(0, MOST_DAYS)
      .map((day) =>
        freshTime && day.time && this.formerTimes.includes(day.time)
          ? { ...day, time: freshTime }
          : day,
      );
    this.open = plans.filter(({ day }) => !this.repeats(day));
  }

  /** "Saturday", in a thread about a Saturday some weeks ahead, is that one. */
  inThread(day: DayFact): DayFact {
    if (!this.later.isBareWeekday(day) || this.plans.some((plan) => plan.day.from === day.from))
      return day;
    const meant = this.plans.find(
      (plan) => plan.tie === 'thread' && isLaterOnWeekday(plan.day, day),
    )?.day.from;
    return meant ? { ...day, from: meant, to: meant } : day;
  }

  private repeats(day: DayFact): boolean {
    const same = this.stated.filter(({ from }) => from === day.from);
    const timed = same.filter(({ time }) => time !== null);
    if (timed.length > 0) return timed.some((each) => agree(each, day));
    // "I have to work on Friday, so we moved it to Tuesday" does not keep Friday.
    const isExcuse = (named: DayFact): boolean =>
      this.later.insight.announcements.some(
        (each) =>
          each.kind !== 'cancel' &&
          each.field === 'body' &&
          this.stated.some(
            (it) =>
              covers(each, it) &&
              it.from !== named.from &&
              (named.field === 'subject' || it.start > named.start) &&
              !this.plans.some((plan) => plan.day.from === it.from),
          ),
      );
    const isHourGone =
      day.time !== null &&
      (this.formerTimes.includes(day.time) ||
        this.dropped.some((each) => each.time !== null && agree(each, day)));
    return !isHourGone && same.some((named) => this.later.isList || !isExcuse(named));
  }

  /** How many words a plan shares with what the change is about. */
  kinship({ statement, day }: Plan): number {
    const { focus } = this.later;
    const label = sharedCount(focus, statement.labelOf(day));
    return statement.isList ? label : Math.max(label, sharedCount(focus, statement.opening));
  }

  /**
   * What the later mail's clause at a day or hour brings up that the plan's mail did not. "The
   * dinner is at 8" restates a dinner, "it is at 8" is the same matter, and "the taxi is at 8" is new.
   */
  matterOf(
    { statement, day }: Plan,
    at: Pick<Fact, 'field' | 'start'>,
  ): 'restated' | 'same' | 'new' {
    const matter = this.later.matterAt(at);
    const label = statement.labelOf(day);
    const known = matter.filter((term) => label.has(term) || statement.opening.has(term));
    // The last character of a longer Japanese word is a term too, and says nothing more.
    const others = matter.filter(
      (term) => term.length > 1 || !matter.some((pair) => pair[1] === term),
    );
    if (others.length === 0) return 'same';
    if (others.every((term) => known.includes(term))) return 'restated';
    return 2 * known.length > others.length ? 'same' : 'new';
  }

  private likeness({ statement, day, tie }: Plan, named?: DayFact): number {
    const { later } = this;
    const label = statement.labelOf(day);
    return (
      (tie === 'party' ? 0 : 100) +
      (named?.time && named.time === day.time ? 8 : 0) +
      (named ? 3 * sharedCount(later.labelOf(named), label) : 0) +
      2 * sharedCount(later.focus, label) +
      sharedCount(later.opening, statement.isList ? label : statement.opening) -
      (DEADLINE.test(statement.wordsAround(day)) ? 2 : 0)
    );
  }

  /** The likeliest first; of equals, the nearest in time, then the latest written. */
  ranked(plans: Plan[], named?: DayFact): { plan: Plan; likeness: number }[] {
    const distance = ({ day }: Plan): number => (named ? distanceBetween(day, named) : 0);
    return plans
      .map((plan, index) => ({ plan, index, likeness: this.likeness(plan, named) }))
      .sort(
        (a, b) =>
          b.likeness - a.likeness || distance(a.plan) - distance(b.plan) || a.index - b.index,
      );
  }

  /** Whether a plan on a day that the later mail names is the thing that it speaks of. */
  isMeant(plan: Plan, named: DayFact): boolean {
    if (plan.tie !== 'party' || this.kinship(plan) > 0) return true;
    if (plan.statement.isList) return false;
    const { time } = plan.day;
    const isSameHour =
      time !== null && [named.time, ...this.formerTimes, ...this.freshTimes].includes(time);
    return (
      isSameHour ||
      (named.role === 'dropped' &&
        (this.isBetweenTwo ||
          (this.later.isBrief &&
            sharedCount(this.later.opening, plan.statement.labelOf(plan.day)) > 1) ||
          CLOSURE.test(this.later.announced) ||
          this.later.focus.size === 0))
    );
  }

  /** A plan with its reminders, and its mentions in replies. */
  withRepeats(meant: Plan): Plan[] {
    const label = meant.statement.labelOf(meant.day);
    const needed = Math.max(1, Math.min(2, this.kinship(meant)));
    return (this.open.includes(meant) ? this.open : this.plans).filter((plan) => {
      const { statement, day, tie } = plan;
      if (plan === meant || !agree(day, meant.day)) return plan === meant;
      if (statement.isList)
        return this.kinship(plan) >= needed && sharedCount(label, statement.labelOf(day)) > 0;
      if (statement === meant.statement || tie !== 'party') return true;
      return (day.time !== null && day.time === meant.day.time) || this.kinship(plan) >= needed;
    });
  }

  best(plans: Plan[], named?: DayFact): Plan[] {
    const [first] = this.ranked(plans, named);
    return first ? this.withRepeats(first.plan) : [];
  }
}
