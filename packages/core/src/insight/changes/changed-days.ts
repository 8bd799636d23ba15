import { addDays } from '../../dates/days';
import { findTimes } from '../../dates/times';
import type { DayFact } from '../../model';
import { roleOf } from '../senders';
import type { Earlier, Statement } from './statement';
import { sharedCount } from './topic';

/** One day that an earlier mail plans. */
export interface Plan extends Earlier {
  day: DayFact;
}

export interface ChangedPlans {
  /** No longer on, as written. */
  struck: Plan[];
  /** Still on that day, which the later mail does not repeat; their hour or place is another. */
  altered: Plan[];
}

/** A parcel is often said to be late only once it is. */
const DAYS_OF_GRACE = 7;
const MOST_PLANS = 120;
const MOST_DAYS_COMPARED = 12;
const LONGEST_PLAN_MS = 21 * 86_400_000;
const FORMER_TIME_BEFORE =
  /(?:\b(?:was|not|instead of|rather than|originally|previously|(?:moved|changed|rescheduled|forward|back) from)|(?:original|previous|old)\w* \w+|変更前|旧|誤)\W{0,3}(?:at )?$/;
const FORMER_TIME_AFTER =
  /^ ?(?:→|->|⇒|ではなく|じゃなく|から[^。\n]{0,4}\d[^。\n]{0,8}[にへ](?:変|繰|ず|な))/;
const DELIVERY = /deliver|arriv|expected|estimated|届け|配達|到着/;
const DEADLINE = /\b(?:by|until|before|refund\w*|rsvp)\b|まで|返金|期限|締/;
const ONE_LEG = /flight|train|outbound|outward|return|\bleg\b|便|往路|復路/;
const VENUE = /venue|location|\broom\b|address|場所|会場|教室/;
const PUT_OFF = /postpon|resched|delay|延期|順延|遅[れ延]/;

const timeOf = (day: DayFact): number => Date.parse(`${day.from}T${day.time ?? '12:00'}:00Z`);
const agree = (a: DayFact, b: DayFact): boolean =>
  a.from === b.from && (a.time === null || b.time === null || a.time === b.time);

/** The hours that a mail's announcements give up, and those that they set. */
function announcedTimes({ insight }: Statement): { former: string[]; fresh: string[] } {
  const times = { former: [] as string[], fresh: [] as string[] };
  for (const { field, start, end } of insight.announcements) {
    const words = insight[field].plain.slice(start, end);
    for (const { start, end, time } of findTimes(words)) {
      const isFormer =
        FORMER_TIME_BEFORE.test(words.slice(0, start)) || FORMER_TIME_AFTER.test(words.slice(end));
      times[isFormer ? 'former' : 'fresh'].push(time);
    }
  }
  return times;
}

/** One later mail held against the plans before it. */
class Comparison {
  private readonly times;
  private readonly stated: DayFact[];
  private readonly dropped: DayFact[];
  /** Those that the later mail does not repeat. */
  private readonly open: Plan[];
  private readonly says: Set<string>;
  private readonly words: string;

  constructor(
    private readonly later: Statement,
    private readonly plans: Plan[],
  ) {
    const { announcements } = later.insight;
    const own = later.days.filter(({ quoted }) => !quoted);
    this.times = announcedTimes(later);
    this.dropped = own.filter(({ role }) => role === 'dropped').slice(0, MOST_DAYS_COMPARED);
    this.stated = own
      .filter(({ role }) => role === 'plan')
      .map((day) =>
        day.time && this.times.former.includes(day.time) && this.times.fresh[0]
          ? { ...day, time: this.times.fresh[0] }
          : day,
      );
    this.open = plans.filter(({ day }) => !this.repeats(day));
    this.says = new Set(announcements.map(({ kind }) => kind));
    this.words = announcements.map(({ words }) => words).join('\n');
  }

  private repeats(day: DayFact): boolean {
    const same = this.stated.filter(({ from }) => from === day.from);
    const timed = same.filter(({ time }) => time !== null);
    if (day.time === null || timed.length > 0)
      return (timed.length > 0 ? timed : same).some((it) => agree(it, day));
    // A day named without an hour does not bring back one that the mail drops or replaces.
    return (
      same.length > 0 &&
      !this.dropped.some((it) => it.time !== null && agree(it, day)) &&
      !this.times.former.includes(day.time)
    );
  }

  /** The words that a plan shares with what the change is about. */
  private kinship({ statement, day }: Plan): number {
    const { focus } = this.later;
    const label = sharedCount(focus, statement.labelOf(day));
    return statement.isList ? label : Math.max(label, sharedCount(focus, statement.opening));
  }

  private likeness(plan: Plan, named?: DayFact): number {
    const { statement, day, tie } = plan;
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
  private ranked(plans: Plan[], named?: DayFact): { plan: Plan; likeness: number }[] {
    const distance = ({ day }: Plan): number => (named ? Math.abs(timeOf(day) - timeOf(named)) : 0);
    return plans
      .map((plan, index) => ({ plan, index, likeness: this.likeness(plan, named) }))
      .sort(
        (a, b) =>
          b.likeness - a.likeness || distance(a.plan) - distance(b.plan) || a.index - b.index,
      );
  }

  /** Whether a plan on a day that the later mail names is the thing that it speaks of. */
  private isMeant(plan: Plan, named: DayFact): boolean {
    if (plan.tie !== 'party' || this.kinship(plan) > 0) return true;
    if (plan.statement.isList) return false;
    const { from, to, cc } = this.later.insight.mail;
    const isBetweenTwo =
      roleOf(from.address.toLowerCase()) === 'person' && to.length + cc.length === 1;
    const isSameHour = named.time !== null && named.time === plan.day.time;
    return (
      isSameHour || (named.role === 'dropped' && (isBetweenTwo || this.later.focus.size === 0))
    );
  }

  /** A plan with its reminders, and its mentions in replies. */
  private withRepeats(meant: Plan): Plan[] {
    const label = meant.statement.labelOf(meant.day);
    return this.open.filter((plan) => {
      const { statement, day, tie } = plan;
      if (plan === meant || !agree(day, meant.day)) return plan === meant;
      if (statement.isList)
        return (
          this.kinship(plan) >= Math.min(2, this.kinship(meant)) &&
          sharedCount(label, statement.labelOf(day)) > 0
        );
      return (
        statement === meant.statement ||
        tie !== 'party' ||
        this.kinship(plan) > 0 ||
        (day.time !== null && day.time === meant.day.time)
      );
    });
  }

  private best(plans: Plan[], named?: DayFact): Plan[] {
    const [first] = this.ranked(plans, named);
    return first ? this.withRepeats(first.plan) : [];
  }

  /** "Tuesday's lesson is cancelled." */
  named(): Plan[] {
    return this.dropped.flatMap((named) => {
      const isShort = Date.parse(named.to) - Date.parse(named.from) <= LONGEST_PLAN_MS;
      const onIt = this.open.filter(
        ({ day }) => day.from === named.from || (isShort && day.from === named.to),
      );
      // The hour beside a dropped day may be the new one.
      const atIt = onIt.filter(
        ({ day }) => named.time === null || day.time === null || day.time === named.time,
      );
      const meant = (
        atIt.length > 0 ? atIt : onIt.filter(({ tie }) => tie !== 'party' || this.stated.length > 0)
      ).filter((plan) => this.isMeant(plan, named));
      return [...new Set(meant.map(({ day }) => day.from))].flatMap((from) =>
        this.best(
          meant.filter(({ day }) => day.from === from),
          named,
        ),
      );
    });
  }

  private get moves(): boolean {
    return this.says.has('move') || this.says.has('correct');
  }

  /** The later mail's days that its announcements are about. */
  private announced(): DayFact[] {
    const { announcements } = this.later.insight;
    const isIn = (day: DayFact): boolean =>
      announcements.some(
        ({ field, start, end }) => field === day.field && day.start >= start && day.start < end,
      );
    const isAbout = (day: DayFact): boolean =>
      isIn(day) ||
      (this.moves &&
        (!this.later.isList ||
          this.later.bookings.length > 0 ||
          sharedCount(this.later.labelOf(day), this.later.focus) > 0));
    return this.stated.slice(0, MOST_PLANS).filter(isAbout).slice(0, MOST_DAYS_COMPARED);
  }

  /** "Your train on 3 June now leaves at 07:45." */
  retimed(): Plan[] {
    return this.announced().flatMap((named) => {
      const isKnown = this.plans.some(
        ({ day, tie }) => tie !== 'party' && day.time !== null && agree(day, named),
      );
      if (named.time === null || isKnown) return [];
      const onIt = this.open.filter(({ day }) => day.from === named.from && day.time !== null);
      return this.best(
        onIt.filter((plan) => this.isMeant(plan, named)),
        named,
      );
    });
  }

  /** Where no day is named, only who wrote ties the mails: the words must leave no doubt. */
  private guess(named?: DayFact): Plan[] {
    const fits = (plan: Plan): boolean => {
      const { statement, day, tie } = plan;
      if (day.from === named?.from) return false;
      if (tie !== 'party')
        return !statement.isList || statement.bookings.length > 0 || this.kinship(plan) > 0;
      if (!this.moves && !this.says.has('cancel')) return false;
      const label = statement.labelOf(day);
      const { focus } = this.later;
      return statement.isList
        ? 2 * this.kinship(plan) >= Math.max(1, label.size)
        : sharedCount(focus, label) + sharedCount(focus, statement.subject) > 0;
    };
    const [first, ...others] = this.ranked(this.open.filter(fits), named);
    if (!first) return [];
    const { statement, tie, day } = first.plan;
    const hasRival = others.some(
      ({ plan, likeness }) =>
        likeness === first.likeness && plan.statement !== statement && plan.day.from !== day.from,
    );
    const isLatestWord = statement.insight.announcements.length > 0;
    return tie === 'party' && hasRival && !isLatestWord ? [] : this.withRepeats(first.plan);
  }

  /** "It will be Friday now." "The picnic is off." */
  unnamed(): Plan[] {
    const fresh = this.announced().filter(
      (named) =>
        !this.plans.some((plan) => plan.day.from === named.from && this.isMeant(plan, named)) &&
        Date.parse(named.to) - Date.parse(named.from) <= LONGEST_PLAN_MS,
    );
    const [first, ...more] = fresh.filter(
      (day) => !DEADLINE.test(this.later.wordsAround(day)) || !this.says.has('cancel'),
    );
    if (!first) {
      const isOff =
        this.says.has('cancel') ||
        (this.stated.length === 0 && PUT_OFF.test(this.words) && this.times.fresh.length === 0);
      return isOff && this.dropped.length === 0 ? this.guess() : [];
    }
    return [...this.guess(first), ...this.byLabel(more)];
  }

  /** Check-out for check-out, return for return. */
  byLabel(days = this.stated.slice(0, MOST_DAYS_COMPARED)): Plan[] {
    return days.flatMap((named) => {
      if (this.plans.some(({ day, tie }) => tie !== 'party' && day.from === named.from)) return [];
      const label = this.later.labelOf(named);
      const isAlike = ({ statement, day, tie }: Plan): boolean =>
        tie === 'reference' &&
        label.size > 0 &&
        2 * sharedCount(label, statement.labelOf(day)) > label.size;
      return this.best(this.open.filter(isAlike), named);
    });
  }

  /** A shipping notice needs no word of change to give another day. */
  redelivered(): Plan[] {
    const due = this.stated
      .slice(0, MOST_DAYS_COMPARED)
      .filter((day) => DELIVERY.test(this.later.wordsAround(day)));
    if (due.length === 0) return [];
    return this.open.filter(
      ({ statement, day, tie }) =>
        tie === 'reference' &&
        DELIVERY.test(statement.wordsAround(day)) &&
        !statement.plans.some((known) =>
          due.some(({ from, to }) => from <= known.to && to >= known.from),
        ),
    );
  }

  /** A cancelled booking takes all its days along, unless one leg of a trip is meant. */
  cancelledWhole(struck: Plan[]): Plan[] {
    if (!this.says.has('cancel') || (this.dropped.length > 0 && ONE_LEG.test(this.words)))
      return [];
    const hit = new Set(struck.map(({ statement }) => statement));
    return this.open.filter(({ statement, tie }) =>
      tie === 'reference'
        ? !statement.isList || this.dropped.length === 0
        : hit.has(statement) && statement.bookings.length > 0 && !statement.isList,
    );
  }

  /** "Make it 8 instead." "We have moved to room 2." */
  altered(): Plan[] {
    const { fresh } = this.times;
    const { announcements } = this.later.insight;
    const isElsewhere = announcements.some(
      ({ kind, words, facts }) =>
        facts.some((fact) => fact.kind === 'place') ||
        (kind !== 'hint' && kind !== 'cancel' && VENUE.test(words)),
    );
    const plans = this.plans.filter((plan) => {
      const { day, tie } = plan;
      const isOtherHour =
        fresh.length > 0 &&
        day.time !== null &&
        !fresh.includes(day.time) &&
        this.stated.every(({ time }) => time === null);
      const isNamed = this.stated.some((named) => agree(named, day)) && this.kinship(plan) > 0;
      return (
        (isOtherHour || isElsewhere) &&
        (tie === 'party' ? isNamed : !plan.statement.isList || isNamed)
      );
    });
    const [first] = this.ranked(plans);
    return first ? plans.filter(({ day }) => agree(day, first.plan.day)) : [];
  }
}

/** Which plans of earlier mail a later one moves or cancels. `earlier` has the latest first. */
export function changedPlans(later: Statement, earlier: Earlier[]): ChangedPlans {
  const lateSince = addDays(later.day, -DAYS_OF_GRACE);
  const plans = earlier
    .flatMap(({ statement, tie }) =>
      statement.plans
        .filter(({ from, to }) => Date.parse(to) - Date.parse(from) <= LONGEST_PLAN_MS)
        .filter(
          (day) =>
            day.to >= later.day ||
            (day.to >= lateSince &&
              tie === 'reference' &&
              DELIVERY.test(statement.wordsAround(day))),
        )
        .map((day) => ({ statement, tie, day })),
    )
    .slice(0, MOST_PLANS);
  if (plans.length === 0) return { struck: [], altered: [] };

  const comparison = new Comparison(later, plans);
  const struck = [...comparison.named(), ...comparison.retimed(), ...comparison.redelivered()];
  if (later.insight.announcements.length > 0) {
    struck.push(...(struck.length > 0 ? comparison.byLabel() : comparison.unnamed()));
    struck.push(...comparison.cancelledWhole(struck));
  }
  return { struck, altered: struck.length > 0 ? [] : comparison.altered() };
}
