import dayjs from 'dayjs';
import { dayOf } from '../../dates/days';
import type { DayFact, Fact } from '../../model';
import { changedPlans, repeatedDeliveries } from './changed-days';
import { changedValues } from './changed-values';
import { isLaterOnWeekday, type Plan } from './comparison';
import type { Earlier, Statement } from './statement';

/** What a later mail does to one earlier mail. */
export interface Change {
  serial: number;
  /** Its days that no longer hold. */
  days: DayFact[];
  /**
   * `mail`: it is changed. `quote`: it only quotes or names those days, as the later mail itself
   * may. `repeat`: its day still holds, and
   * falls with the later mail's, as an order's does when the carrier delays the shipping notice's.
   */
  effect: 'mail' | 'quote' | 'repeat';
}

/** A reference that more mails share names the customer, not one booking. */
const MOST_MAILS_OF_A_BOOKING = 8;

/** A booking that takes another's place has a reference of its own. */
const REBOOKED = /rebooked|exchanged|replace[ds]|取り直し/;

const valueOf = (fact: Fact): string =>
  fact.kind === 'day' ? `${fact.from} ${fact.time}` : fact.value;
const differ = (a: string[], b: string[]): boolean =>
  a.length > 0 && b.length > 0 && !a.some((each) => b.includes(each));
const cancels = (statement: Statement): boolean => statement.says('cancel');

/** Calendar programs count their versions, so no wording is needed. */
function invitationChange(later: Statement, statement: Statement): Change | null {
  const now = later.insight.mail.invitation;
  const before = statement.insight.mail.invitation;
  if (!now || !before || before.cancelled || now.sequence < before.sequence) return null;
  if (now.sequence === before.sequence && !now.cancelled && !now.occurrence) return null;
  const { serial, plans } = statement;
  const kept = later.plans.map(valueOf);
  const gone = plans.filter((plan) => plan.to >= later.day && !kept.includes(valueOf(plan)));
  if (now.occurrence) {
    // One lesson of a series: the invitation still holds for the rest.
    const day = dayOf(dayjs(now.occurrence).toDate());
    const isSame = before.occurrence === now.occurrence;
    const days = gone.filter(({ from }) => isSame || (!before.occurrence && from === day));
    return days.length > 0 ? { serial, days, effect: 'mail' } : null;
  }
  if (now.cancelled) return { serial, days: gone, effect: 'mail' };
  if (before.occurrence) return null;
  const placesOf = ({ facts }: Statement): string =>
    facts
      .filter(({ kind }) => kind === 'place')
      .map(valueOf)
      .join();
  return gone.length > 0 || placesOf(later) !== placesOf(statement)
    ? { serial, days: gone, effect: 'mail' }
    : null;
}

/** "Your order was cancelled" and "Your amended booking" need no fact to compare. */
function replacedWhole(later: Statement, earlier: Earlier[]): Statement[] {
  const isAmended = later.insight.announcements.some(
    ({ field, kind }) => kind === 'correct' || (kind === 'move' && field === 'subject'),
  );
  if (!isAmended && !cancels(later)) return [];
  const stated = later.facts.map(valueOf);
  const isOutdated = (statement: Statement): boolean => {
    if (cancels(later) || !statement.says('move', 'correct')) return true;
    // A change is often confirmed twice.
    const known = statement.facts.map(valueOf);
    return stated.some((value) => !known.includes(value));
  };
  return earlier
    .filter(
      ({ statement, tie }) => tie === 'reference' && !cancels(statement) && isOutdated(statement),
    )
    .map(({ statement }) => statement);
}

/** "Saturday is fine", in reply to a plan for a Saturday weeks ahead, means that one. */
function echoes(struck: Plan[], earlier: Earlier[]): Plan[] {
  const proposed = struck.filter(({ tie }) => tie === 'thread');
  if (proposed.length === 0) return [];
  return earlier.flatMap(({ statement, tie }) =>
    statement.plans.flatMap((day) => {
      const isBare = tie === 'thread' && statement.isBareWeekday(day);
      const isEcho = (plan: Plan): boolean =>
        plan.statement.insight.mail.receivedAt < statement.insight.mail.receivedAt &&
        isLaterOnWeekday(plan.day, day);
      return isBare && proposed.some(isEcho) ? [{ statement, tie, day }] : [];
    }),
  );
}

/** What `later` moves, corrects or cancels. `candidates` has the latest first. */
export function findChanges(later: Statement, candidates: Earlier[]): Change[] {
  const invited = candidates.filter(({ tie }) => tie === 'invitation');
  const byInvitation = invited.flatMap(({ statement }) => invitationChange(later, statement) ?? []);

  const isAccount =
    candidates.filter(({ tie }) => tie === 'reference').length > MOST_MAILS_OF_A_BOOKING;
  const isRebooked = REBOOKED.test(later.announced);
  const isOtherBooking = ({ bookings, groups, insight }: Statement): boolean =>
    (!isRebooked && differ(bookings, later.bookings)) ||
    differ(groups, later.groups) ||
    (insight.mail.invitation !== null && later.insight.mail.invitation !== null);
  const earlier = candidates
    .filter(
      ({ statement, tie }) =>
        tie !== 'invitation' && !(tie === 'party' && isOtherBooking(statement)),
    )
    .map((each): Earlier =>
      isAccount && each.tie === 'reference' ? { ...each, tie: 'party' } : each,
    );

  const { struck, altered, unplanned } = changedPlans(later, earlier);
  struck.push(...echoes(struck, earlier));
  const marked = new Set([...struck, ...altered].map(({ statement }) => statement));
  for (const statement of changedValues(later, earlier)) marked.add(statement);
  if (marked.size === 0 || cancels(later))
    for (const statement of replacedWhole(later, earlier)) marked.add(statement);

  const gone = new Set(struck.map(({ day }) => day.from));
  // Unless a mail is marked, no day is struck.
  const changes = (marked.size > 0 ? earlier : []).map(({ statement, tie }): Change => {
    const own = struck.filter((plan) => plan.statement === statement).map(({ day }) => day);
    const quoted = statement.insight.facts.filter(
      (fact): fact is DayFact =>
        fact.kind === 'day' && fact.quoted && tie !== 'party' && gone.has(fact.from),
    );
    return {
      serial: statement.serial,
      days: [...new Set([...own, ...quoted])],
      effect: marked.has(statement) ? 'mail' : 'quote',
    };
  });
  const made = changes.filter(({ days, effect }) => effect === 'mail' || days.length > 0);
  const repeats = repeatedDeliveries(later, earlier)
    .filter(({ statement }) => !made.some(({ serial }) => serial === statement.serial))
    .map(({ statement, day }): Change => ({
      serial: statement.serial,
      days: [day],
      effect: 'repeat',
    }));
  const own: Change[] =
    unplanned.length > 0 ? [{ serial: later.serial, days: unplanned, effect: 'quote' }] : [];
  return [...byInvitation, ...made, ...repeats, ...own];
}
