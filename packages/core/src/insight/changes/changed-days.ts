import { addDays } from '../../dates/days';
import { findTimes } from '../../dates/times';
import type { DayFact, DayRange } from '../../model';
import { covers } from './announcement';
import { agree, Comparison, DEADLINE, type Plan } from './comparison';
import {
  cancelPoints,
  DELIVERY,
  isWorthWeighing,
  movePoints,
  ONE_LEG,
  PLAN_POINTS,
  standingOf,
} from './plan-evidence';
import type { Earlier, Statement } from './statement';
import { sharedCount } from './topic';

export interface ChangedPlans {
  /** No longer on, as written. */
  struck: Plan[];
  /** Still on that day, at another hour or place. Their line stays, as it may be the only one. */
  altered: Plan[];
  /** The later mail's own days that only seem to be plans. */
  unplanned: DayFact[];
}

interface Weighed {
  plan: Plan;
  /** What would take its place. */
  fresh?: DayFact;
  points: number;
}

/** A parcel is often said to be late only once it is. */
const DAYS_OF_GRACE = 7;
const MOST_PLANS = 120;
/** Longer periods are terms and seasons. */
const LONGEST_PLAN_MS = 21 * 86_400_000;
const MOST_NEW_DAYS = 6;
/** A booking gives its hours before its terms. */
const BOOKING_LENGTH = 2000;

const FIELD = /^[^a-z\u3040-\u9fff]*(?:new |新しい)?([^\d\n:】]{2,24})[:】]/;
const VENUE = /venue|location|\broom\b|場所|会場|教室/;

const fieldOf = (words: string): string | undefined => FIELD.exec(words)?.[1];
const onlyHints = (later: Statement): boolean => !later.says('move', 'correct', 'cancel');
const isShort = ({ from, to }: DayRange): boolean =>
  from === to || Date.parse(to) - Date.parse(from) <= LONGEST_PLAN_MS;

/** "Tuesday's lesson is cancelled." */
function named(comparison: Comparison): Plan[] {
  const { dropped, open, stated } = comparison;
  return dropped.flatMap((gone) => {
    const onIt = open.filter(
      ({ day }) => day.from === gone.from || (isShort(gone) && day.from === gone.to),
    );
    const atIt = onIt.filter(({ day }) => agree(day, { ...gone, from: day.from }));
    // The hour beside a dropped day may be the new one.
    const fitting =
      atIt.length > 0 ? atIt : onIt.filter(({ tie }) => tie !== 'party' || stated.length > 0);
    const meant = fitting.filter((plan) => comparison.isMeant(plan, gone));
    return [...new Set([gone.from, gone.to])].flatMap((from) =>
      comparison.best(
        meant.filter(({ day }) => day.from === from),
        gone,
      ),
    );
  });
}

/** Of the plans with enough points, the one with the most, and its repeats. */
function likeliest(comparison: Comparison, weighed: Weighed[]): Plan[] {
  const most = weighed.reduce((best, { points }) => Math.max(best, points), PLAN_POINTS);
  const leading = weighed.filter(({ points }) => points === most);
  return comparison.best(
    leading.map(({ plan }) => plan),
    leading[0]?.fresh,
  );
}

/** "Your train on 3 June leaves at 07:45." */
function retimed(comparison: Comparison): Plan[] {
  const { later, plans, open, stated } = comparison;
  const names = ({ insight }: Statement, { time }: DayFact): boolean =>
    findTimes(insight.body.plain.slice(0, BOOKING_LENGTH)).some((each) => each.time === time);
  return stated.flatMap((fresh) => {
    const isKnown = plans.some(
      ({ day, tie }) => tie !== 'party' && day.time !== null && agree(day, fresh),
    );
    if (fresh.time === null || isKnown) return [];
    const onIt = open.filter(
      ({ statement, day }) =>
        day.from === fresh.from &&
        day.time !== null &&
        (later.insight.announcements.length > 0 || !(names(later, day) || names(statement, fresh))),
    );
    return likeliest(
      comparison,
      onIt.map((plan) => ({
        plan,
        fresh,
        points: movePoints(comparison, standingOf(comparison, plan), fresh),
      })),
    );
  });
}

/** "We have you down for Friday." "Your table has been released." */
function movedOrCancelled(comparison: Comparison): Plan[] {
  const { plans, stated, dropped } = comparison;
  const isNews = (fresh: DayFact): boolean =>
    isShort(fresh) &&
    !plans.some((plan) => plan.day.from === fresh.from && comparison.isMeant(plan, fresh));
  const worthy = plans.filter((plan) => isWorthWeighing(comparison, plan));
  if (worthy.length === 0) return [];
  const news = stated.filter(isNews).slice(0, MOST_NEW_DAYS);
  const weighed = worthy.flatMap((plan): Weighed[] => {
    const { statement, day, tie } = plan;
    // It names the day that it gives up, and that is another.
    if (tie === 'party' && dropped.length > 0 && !dropped.some(({ from }) => from === day.from))
      return [];
    const standing = standingOf(comparison, plan);
    const isRepeated = stated.some((each) => each.time !== null && each.from === day.from);
    const moves = news
      .filter(
        (fresh) =>
          !isRepeated &&
          !statement.plans.some(
            ({ from, to }) => from <= fresh.to && to >= fresh.from && isShort({ from, to }),
          ),
      )
      .map((fresh) => ({ plan, fresh, points: movePoints(comparison, standing, fresh) }));
    return [...moves, { plan, points: cancelPoints(comparison, standing) }];
  });
  return likeliest(comparison, weighed);
}

/** Within one booking, a field with another day is a change: check-out for check-out, return for return. */
function relabelled(comparison: Comparison): Plan[] {
  const { later, stated, plans, open } = comparison;
  const booked = open.filter(({ tie }) => tie === 'reference');
  if (booked.length === 0) return [];
  return stated.flatMap((fresh) => {
    if (plans.some(({ day, tie }) => tie !== 'party' && day.from === fresh.from)) return [];
    const label = later.labelOf(fresh);
    const words = later.wordsAround(fresh);
    const field = fieldOf(words);
    if (!later.says('move', 'correct') && (!field || DEADLINE.test(words))) return [];
    const isAlike = ({ statement, day }: Plan): boolean => {
      const other = fieldOf(statement.wordsAround(day));
      return field && other
        ? field === other
        : 2 * sharedCount(label, statement.labelOf(day)) > label.size;
    };
    return comparison.best(booked.filter(isAlike), fresh);
  });
}

/** A cancelled booking takes all its days along, unless one leg of a trip is meant. */
function cancelledWhole({ later, dropped, open }: Comparison, struck: Plan[]): Plan[] {
  if (!later.says('cancel') || (dropped.length > 0 && ONE_LEG.test(later.announced))) return [];
  const hit = new Set(struck.map(({ statement }) => statement));
  return open.filter(({ statement, tie }) =>
    tie === 'reference'
      ? !statement.isList || dropped.length === 0
      : hit.has(statement) && statement.bookings.length > 0 && !statement.isList,
  );
}

/** "Make it 8 instead." "Same time, but in room 2." */
function altered(comparison: Comparison): Plan[] {
  const { later, stated, dropped, freshTimes, freshTimeAt } = comparison;
  const places = later.facts.filter(({ kind }) => kind === 'place');
  const isElsewhere = later.insight.announcements.some(
    (each) =>
      places.some((place) => covers(each, place)) ||
      (each.kind !== 'hint' && each.kind !== 'cancel' && VENUE.test(each.words)),
  );
  const hasBareHour = freshTimes.length > 0 && stated.every(({ time }) => time === null);
  if (!isElsewhere && !hasBareHour) return [];
  const isOnSubject = ({ statement }: Plan): boolean =>
    later.isBrief &&
    !(onlyHints(later) && later.isReply) &&
    2 * sharedCount(later.focus, statement.subject) >= Math.max(1, statement.subject.size);
  const plans = comparison.plans.filter((plan) => {
    const { statement, day, tie } = plan;
    if (!isElsewhere && (day.time === null || freshTimes.includes(day.time))) return false;
    const isAside =
      freshTimeAt && onlyHints(later) && comparison.matterOf(plan, freshTimeAt) === 'new';
    if (!isElsewhere && isAside) return false;
    const isNamed = stated.some((each) => agree(each, day)) && comparison.kinship(plan) > 0;
    return (
      isNamed ||
      (tie === 'party'
        ? stated.length + dropped.length === 0 && isOnSubject(plan)
        : !statement.isList)
    );
  });
  const [first] = comparison.ranked(plans);
  return first ? plans.filter(({ day }) => agree(day, first.plan.day)) : [];
}

/** "Dr Hill is away on the 18th" is no plan, unless something else now happens that day. */
function givenUp({ later, stated, freshTimes }: Comparison, struck: Plan[]): DayFact[] {
  const isGone = ({ day }: Plan): boolean => {
    const isNewHour = (time: string | null): boolean => time !== null && time !== day.time;
    return stated.some(({ from }) => from !== day.from)
      ? !stated.some(({ from, time }) => from === day.from && isNewHour(time))
      : ![...stated.map(({ time }) => time), ...freshTimes].some(isNewHour);
  };
  const gone = struck.filter(isGone).map(({ day }) => day.from);
  return later.isList ? [] : later.plans.filter(({ from }) => gone.includes(from));
}

/** The delivery days that a later mail of the same order gives again. */
export function repeatedDeliveries(later: Statement, earlier: Earlier[]): Plan[] {
  return earlier.flatMap(({ statement, tie }) => {
    const day =
      tie === 'reference' &&
      statement.plans.find(
        (plan) =>
          later.plans.some(({ from }) => from === plan.from) &&
          DELIVERY.test(statement.wordsAround(plan)),
      );
    return day ? [{ statement, tie, day }] : [];
  });
}

/** Which plans of earlier mail a later one moves or cancels. `earlier` has the latest first. */
export function changedPlans(later: Statement, earlier: Earlier[]): ChangedPlans {
  const lateSince = addDays(later.day, -DAYS_OF_GRACE);
  const plans = earlier
    .flatMap(({ statement, tie }) => {
      const isLate = (day: DayFact): boolean =>
        tie === 'reference' && day.to >= lateSince && DELIVERY.test(statement.wordsAround(day));
      return statement.plans
        .filter((day) => (later.isAhead(day) || isLate(day)) && isShort(day))
        .map((day) => ({ statement, tie, day }));
    })
    .slice(0, MOST_PLANS);
  if (plans.length === 0) return { struck: [], altered: [], unplanned: [] };

  const comparison = new Comparison(later, plans, earlier.length);
  const misread = later.plans.filter((day) => {
    const meant = comparison.inThread(day);
    // A day months ahead shares its weekday by chance.
    return meant !== day && isShort({ from: day.from, to: meant.from });
  });
  const struck = [...named(comparison), ...retimed(comparison)];
  struck.push(...relabelled(comparison));
  if (struck.length === 0) struck.push(...movedOrCancelled(comparison));
  struck.push(...cancelledWhole(comparison, struck));
  if (struck.length > 0)
    return { struck, altered: [], unplanned: [...givenUp(comparison, struck), ...misread] };
  const changed = altered(comparison);
  // The later mail has a line of its own for the day, so the one with the old hour can go.
  const isRestated = ({ day }: Plan): boolean =>
    comparison.freshTimes.length > 0 && comparison.stated.some(({ from }) => from === day.from);
  return { struck: changed.filter(isRestated), altered: changed, unplanned: misread };
}
