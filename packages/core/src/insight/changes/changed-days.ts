import { addDays } from '../../dates/days';
import { findTimes } from '../../dates/times';
import type { DayFact } from '../../model';
import { isPeriodic, isReply } from '../envelope';
import { covers, SIDE_MATTER } from './announcement';
import { agree, Comparison, DEADLINE, distanceBetween, type Plan } from './comparison';
import type { Earlier, Statement } from './statement';
import { sharedCount, topicOf } from './topic';

export interface ChangedPlans {
  /** No longer on, as written. */
  struck: Plan[];
  /** Still on that day, at another hour or place. Their line stays, as it may be the only one. */
  altered: Plan[];
}

/** A parcel is often said to be late only once it is. */
const DAYS_OF_GRACE = 7;
const MOST_PLANS = 120;
/** Longer periods are terms and seasons. */
const LONGEST_PLAN_MS = 21 * 86_400_000;
/** How far after an announcement its new day may stand. */
const REACH = 240;
/** A booking gives its hours before its terms. */
const BOOKING_LENGTH = 2000;

const DELIVERY = /deliver|arriv|expected|estimated|届け|配達|到着/;
const FIELD = /^[^a-z\u3040-\u9fff]*(?:new |新しい)?([^\d\n:】]{2,24})[:】]/;
const ONE_LEG = /flight|train|outbound|outward|return|\bleg\b|便|往路|復路/;
const VENUE = /venue|location|\broom\b|場所|会場|教室/;
const PUT_OFF = /postpon|resched|delay|延期|順延|遅[れ延]/;
const PROPOSAL =
  /how about|what about|are you free|shall we|would .{0,40}(?:work|suit)|(?:work|suit|ok|good)(?:s| for you| you)?\?|でどう|はどう|いかが|[空あ]いて/;
const DUE = /\b(?:by|rsvp|due|deadline)\b|まで|期限|締/;
const UNSETTLED =
  /\?|\b(?:if|or|may be|might|maybe|could|would)\b|でしょうか|ですか|ますか|場合|かも/;

const fieldOf = (words: string): string | undefined => FIELD.exec(words)?.[1];
const onlyHints = (later: Statement): boolean => !later.says('move', 'correct', 'cancel');
const isShort = ({ from, to }: DayFact): boolean =>
  Date.parse(to) - Date.parse(from) <= LONGEST_PLAN_MS;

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

/** The later mail's days that its announcements are about. */
function announcedDays({ later, stated }: Comparison): DayFact[] {
  const isOneThing = !later.isList || later.bookings.length > 0;
  return stated.filter((day) =>
    later.insight.announcements.some((each) => {
      if (covers(each, day))
        return each.kind !== 'hint' || day.time !== null || day.from > later.day;
      if (each.kind === 'hint' || each.kind === 'cancel') return false;
      return isOneThing
        ? covers(each, day, REACH)
        : sharedCount(later.labelOf(day), later.focus) > 0;
    }),
  );
}

/** "Your train on 3 June now leaves at 07:45." */
function retimed(comparison: Comparison): Plan[] {
  const { later, plans, open } = comparison;
  return announcedDays(comparison).flatMap((fresh) => {
    const isKnown = plans.some(
      ({ day, tie }) => tie !== 'party' && day.time !== null && agree(day, fresh),
    );
    if (fresh.time === null || isKnown) return [];
    const onIt = open.filter(({ day }) => day.from === fresh.from && day.time !== null);
    return comparison.best(
      onIt.filter(
        (plan) =>
          comparison.isMeant(plan, fresh) &&
          (plan.tie !== 'party' || !onlyHints(later) || !isReply(later.insight.mail)),
      ),
      fresh,
    );
  });
}

/** Nor does one plan at an hour that neither mail shares with the other. */
function silentlyRetimed(comparison: Comparison): Plan[] {
  const { later, stated, open } = comparison;
  const names = ({ insight }: Statement, { time }: DayFact): boolean =>
    findTimes(insight.body.plain.slice(0, BOOKING_LENGTH)).some((each) => each.time === time);
  const isMain = (statement: Statement, day: DayFact): boolean => {
    const words = day.time === null ? null : statement.wordsAround(day);
    return (
      words !== null && ![SIDE_MATTER, DUE, DELIVERY, UNSETTLED].some((sign) => sign.test(words))
    );
  };
  return open.filter((plan) => {
    const { statement, tie, day } = plan;
    return (
      (tie === 'reference' || (tie === 'thread' && statement.plans.length === 1)) &&
      isMain(statement, day) &&
      stated.some(
        (fresh) =>
          fresh.from === day.from &&
          isMain(later, fresh) &&
          !names(later, day) &&
          !names(statement, fresh) &&
          comparison.staysOn(plan, fresh),
      )
    );
  });
}

/** Where only the writer ties two mails and no old day is named, the words must leave no doubt. */
function isSurelyAbout(comparison: Comparison, plan: Plan): boolean {
  const { later, dropped, isFromPerson } = comparison;
  const { statement, day } = plan;
  if (dropped.length > 0) return false;
  // A reply's hints are about its own thread.
  const mayHint = later.isBrief && !statement.isList && !isReply(later.insight.mail);
  if (onlyHints(later) && (!mayHint || isPeriodic(statement.insight))) return false;
  const label = statement.labelOf(day);
  if (statement.isList) return 2 * comparison.kinship(plan) >= Math.max(1, label.size);
  const { subject } = statement;
  const inLabel = sharedCount(later.focus, label);
  const inSubject = sharedCount(later.focus, subject);
  if (!isFromPerson && later.isBrief) return inLabel + inSubject > 0;
  return later.isBrief
    ? 2 * inSubject >= Math.max(1, subject.size) || sharedCount(later.subject, label) > 0
    : inLabel > 0 && inSubject === subject.size;
}

function guess(comparison: Comparison, fresh?: DayFact): Plan[] {
  const fits = (plan: Plan): boolean => {
    const { statement, day, tie } = plan;
    if (day.from === fresh?.from) return false;
    if (fresh && onlyHints(comparison.later) && !comparison.staysOn(plan, fresh)) return false;
    // A day by which to answer replaces no meeting.
    if (fresh && DUE.test(comparison.later.wordsAround(fresh))) {
      const words = statement.wordsAround(day);
      const isMoved = comparison.later.says('move');
      if (!isMoved && !DUE.test(words) && !DELIVERY.test(words)) return false;
    }
    if (tie === 'party') return isSurelyAbout(comparison, plan);
    if (statement.isList && statement.bookings.length === 0) return comparison.kinship(plan) > 0;
    // "Bob's flight was delayed" does not put off the dinner.
    return (
      fresh !== undefined ||
      tie === 'reference' ||
      comparison.later.insight.announcements.some(({ about }) => {
        const topic = topicOf(about);
        return topic.size === 0 || sharedCount(topic, statement.opening) > 0;
      })
    );
  };
  const [first, ...others] = comparison.ranked(comparison.open.filter(fits), fresh);
  if (!first) return [];
  const { statement, tie, day } = first.plan;
  const hasRival = others.some(
    ({ plan, likeness }) =>
      likeness === first.likeness && plan.statement !== statement && plan.day.from !== day.from,
  );
  // Of a booking and the mail that moved it, the second is the one that can be moved again.
  const isLastWord = statement.insight.announcements.length > 0;
  return tie === 'party' && hasRival && !isLastWord ? [] : comparison.withRepeats(first.plan);
}

/** "It will be Friday now." "The picnic is off." */
function unnamed(comparison: Comparison): Plan[] {
  const { later, plans, stated, dropped, freshTimes } = comparison;
  const announced = announcedDays(comparison).filter(
    (day) => isShort(day) && !(later.says('cancel') && DEADLINE.test(later.wordsAround(day))),
  );
  const onDay = (day: DayFact): Plan[] => plans.filter((plan) => plan.day.from === day.from);
  const fresh =
    announced.find((day) => onDay(day).length === 0) ??
    announced.find((day) => !onDay(day).some((plan) => comparison.isMeant(plan, day)));
  if (fresh) return guess(comparison, fresh);
  const isPutOff = stated.length + freshTimes.length === 0 && PUT_OFF.test(later.announced);
  return (later.says('cancel') || isPutOff) && dropped.length === 0 ? guess(comparison) : [];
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

/** A shipping notice needs no word of change to give another day. */
function redelivered({ later, stated, open }: Comparison): Plan[] {
  const booked = open.filter(({ tie }) => tie === 'reference');
  const due =
    booked.length > 0 ? stated.filter((day) => DELIVERY.test(later.wordsAround(day))) : [];
  if (due.length === 0) return [];
  const isDue = (known: DayFact): boolean =>
    due.some(({ from, to }) => from <= known.to && to >= known.from);
  return booked.filter(
    ({ statement, day }) =>
      DELIVERY.test(statement.wordsAround(day)) && !statement.plans.some(isDue),
  );
}

/** Nor does a reply or a notice that gives another day, and speaks of nothing else. */
function resettled(comparison: Comparison): Plan[] {
  const { later, stated, open } = comparison;
  const [fresh] = stated;
  if (!fresh || !later.isBrief || stated.some(({ from }) => from !== fresh.from)) return [];
  if (isPeriodic(later.insight)) return [];
  const replaced = open.filter((plan) => {
    const { statement, day, tie } = plan;
    if (tie === 'party' || statement.isList || distanceBetween(day, fresh) > LONGEST_PLAN_MS)
      return false;
    if (statement.plans.some(({ from }) => from === fresh.from)) return false;
    const answer = later.wordsAround(fresh);
    if ([UNSETTLED, SIDE_MATTER, DEADLINE].some((sign) => sign.test(answer))) return false;
    const words = statement.wordsAround(day);
    const isAsExact = fresh.time !== null || day.time === null;
    if (tie === 'thread' && isAsExact && PROPOSAL.test(words)) return true;
    // The legs of a trip share a reference, and may be confirmed one by one.
    if (tie === 'reference' && (ONE_LEG.test(answer) || /depart|発(?!送)/.test(answer)))
      return false;
    const isOnly = statement.isBrief && statement.plans.every(({ from }) => from === day.from);
    return isOnly && !DUE.test(words) && comparison.staysOn(plan, fresh);
  });
  return replaced.flatMap((plan) => comparison.withRepeats(plan));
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
  const { later, stated, freshTimes, freshTimeAt } = comparison;
  const places = later.facts.filter(({ kind }) => kind === 'place');
  const isElsewhere = later.insight.announcements.some(
    (each) =>
      places.some((place) => covers(each, place)) ||
      (each.kind !== 'hint' && each.kind !== 'cancel' && VENUE.test(each.words)),
  );
  const hasBareHour = freshTimes.length > 0 && stated.every(({ time }) => time === null);
  if (!isElsewhere && !hasBareHour) return [];
  const plans = comparison.plans.filter((plan) => {
    const { statement, day, tie } = plan;
    if (!isElsewhere && (day.time === null || freshTimes.includes(day.time))) return false;
    const isAside = freshTimeAt && onlyHints(later) && !comparison.staysOn(plan, freshTimeAt);
    if (!isElsewhere && isAside) return false;
    const isNamed = stated.some((each) => agree(each, day)) && comparison.kinship(plan) > 0;
    return (
      isNamed ||
      (tie === 'party' ? stated.length === 0 && isSurelyAbout(comparison, plan) : !statement.isList)
    );
  });
  const [first] = comparison.ranked(plans);
  return first ? plans.filter(({ day }) => agree(day, first.plan.day)) : [];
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
        .filter((day) => isShort(day) && (later.isAhead(day) || isLate(day)))
        .map((day) => ({ statement, tie, day }));
    })
    .slice(0, MOST_PLANS);
  if (plans.length === 0) return { struck: [], altered: [] };

  const comparison = new Comparison(later, plans);
  const struck = [...named(comparison), ...retimed(comparison), ...redelivered(comparison)];
  if (later.insight.announcements.length > 0) {
    if (struck.length === 0) struck.push(...unnamed(comparison));
    struck.push(...cancelledWhole(comparison, struck));
  }
  struck.push(...relabelled(comparison));
  if (struck.length === 0) struck.push(...resettled(comparison), ...silentlyRetimed(comparison));
  return { struck, altered: struck.length > 0 ? [] : altered(comparison) };
}
