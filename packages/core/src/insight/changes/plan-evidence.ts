import type { DayFact } from '../../model';
import { covers, SIDE_MATTER, type Announcement } from './announcement';
import { agree, DEADLINE, distanceBetween, type Comparison, type Plan } from './comparison';
import { pointsOf, type Signs } from './evidence';
import type { Statement } from './statement';
import { sharedCount } from './topic';
import { asserted, UNREST, unrestIn } from './unrest';

/** From this many points a later mail changes a plan. No sign is needed, and few are enough alone. */
export const PLAN_POINTS = 10;

const WEIGHTS = {
  // That the later mail is about the plan.
  reference: 5,
  reply: 4,
  onlyPlan: 3,
  namesSum: 2,
  namesDay: 1,
  sharedWord: 1,
  unrelated: -7,
  otherThing: -9,
  fromPerson: -1,
  long: -7,
  chatty: -7,
  writesOften: -5,
  otherThread: -7,
  // That it undoes something.
  cancelled: 9,
  announced: 7,
  unrest: 2,
  calm: -2,
  stands: -5,
  routine: -8,
  // That another day or hour takes the plan's place.
  restated: 5,
  sameMatter: 4,
  bothVisits: 4,
  proposed: 4,
  bothTimed: 2,
  oneDayEach: 2,
  sooner: -5,
  far: -2,
  asked: -3,
  othersNews: -2,
  undated: -4,
  oneLeg: -7,
  aside: -8,
  deadline: -9,
  // That nothing does.
  denied: 1,
  troubled: 3,
  paidBack: 2,
};
type Sign = keyof typeof WEIGHTS;

/** How far after an announcement its new day may stand. */
const REACH = 240;
const FAR_MS = 21 * 86_400_000;
const HOPELESS = { announced: -13, silent: -7 };
const MOST = { sharedWords: 2, unrest: 3, mailsOfOneMatter: 3 };
/** The most that the dearest signs can add. They are not looked for where that would not do. */
const BEST = {
  topic: MOST.sharedWords * WEIGHTS.sharedWord,
  matter: Math.max(WEIGHTS.restated, WEIGHTS.sameMatter),
};

export const DELIVERY = /deliver|arriv|expect|estimated|届け|配達|到着/;
export const ONE_LEG = /flight|train|outbound|outward|return|\bleg\b|便|往路|復路/;
const DEPARTURE = /depart|発(?![送表])/;
const VISIT = new RegExp(
  `${DELIVERY.source}|install|collect|ready|お渡し|\\b(?:come|call|visit|be (?:there|with you)|reach you)\\b|伺|訪問|お持ち|設置`,
);
const PUT_OFF = /postpon|resched|delay|延期|順延|遅[れ延]/;
const PROPOSAL =
  /how about|what about|are you free|shall we|would .{0,40}(?:work|suit)|(?:work|suit|ok|good)(?:s| for you| you)?\?|でどう|はどう|いかが|[空あ]いて/;
const DUE = /\b(?:by|until|rsvp|due(?! to)|deadline)\b|まで|期限|締/;
const STANDS =
  /\b(?:still (?:on|going)|as (?:planned|usual|normal)|un(?:changed|affected)|not (?:been )?(?:cancel|affect|chang))|(?<!(?:not|n't)(?: be)? )going ahead|のまま|予定(?:どお|通)り|変更はあり/;
const OTHERS_ABSENCE =
  /\b(?!(?:i|we|you)\b)[a-z]+ (?:can't|cannot|won't) (?:come|make|attend|be there)|(?:さん|くん|ちゃん)[はが].{0,12}(?:欠席|来られ|行けな)/;
const SEQUEL =
  /\b(?:next|follow.?up|following (?:your|the)|after your)\b(?! (?:week|month|\w+day))|次[回の]|回目/;

/** Who writes, and at what length. These need no reading. */
function settingSigns(
  { later, isFromPerson, mailCount }: Comparison,
  { statement }: Plan,
  isTied: boolean,
): Signs<Sign> {
  const { quoted } = later.insight;
  return {
    fromPerson: isFromPerson && !isTied,
    long: !later.isBrief || (isFromPerson && !statement.isBrief && !statement.isList),
    chatty: isFromPerson && !later.isNote,
    writesOften: isFromPerson && mailCount > MOST.mailsOfOneMatter,
    otherThread: !isTied && (quoted.length > 0 || later.isReply),
  };
}

/** Most pairs of mails end here: too much speaks against them for their words to make it up. */
export function isWorthWeighing(comparison: Comparison, plan: Plan): boolean {
  const against = pointsOf(WEIGHTS, settingSigns(comparison, plan, plan.tie !== 'party'));
  return (
    against >
    (comparison.later.insight.announcements.length > 0 ? HOPELESS.announced : HOPELESS.silent)
  );
}

/** How the later mail stands to a plan, whichever of its days is weighed. */
export interface Standing {
  plan: Plan;
  mentions: string[];
  isTied: boolean;
  namesSum: boolean;
  /** From the signs that need no topics. */
  points: number;
}

export function standingOf(comparison: Comparison, plan: Plan): Standing {
  const { later, plans } = comparison;
  const { statement, day, tie } = plan;
  const mentions = later.mentionsOf(day.from);
  const namesDay = mentions.length > 0;
  const namesSum = later.sums.some((sum) => statement.sums.includes(sum));
  const isAnswer = tie === 'thread' && later.isReply;
  // A thread about a list of days says nothing of which is meant.
  const isTied =
    (tie === 'reference' || isAnswer) &&
    (!statement.isList || statement.bookings.length > 0 || namesDay);
  const points =
    pointsOf(WEIGHTS, settingSigns(comparison, plan, isTied)) +
    pointsOf(WEIGHTS, {
      reference: isTied && !isAnswer,
      reply: isTied && isAnswer,
      onlyPlan:
        !isTied &&
        !statement.isList &&
        plans.every((each) => each.day.from === day.from || each.statement === statement),
      namesSum,
      namesDay,
    });
  return { plan, mentions, isTied, namesSum, points };
}

function topicSigns(
  comparison: Comparison,
  { plan, mentions, isTied, namesSum }: Standing,
  fresh?: DayFact,
): Signs<Sign> {
  const { later } = comparison;
  const { announcements } = later.insight;
  const { statement, day, tie } = plan;
  const known = statement.isList ? statement.labelOf(day) : statement.opening;
  const shared = Math.max(
    comparison.kinship(plan),
    fresh ? sharedCount(later.labelOf(fresh), known) : 0,
    later.isBrief && !later.isList ? sharedCount(later.opening, known) : 0,
  );
  const namesDay = mentions.length > 0;
  // "Bob's flight was delayed" does not put off the dinner.
  const isElsewhere = (announcement: Announcement): boolean => {
    const topic = later.thingOf(announcement);
    return topic.size > 0 && sharedCount(topic, known) === 0;
  };
  return {
    sharedWord: Math.min(MOST.sharedWords, shared),
    unrelated: !isTied && shared === 0 && !namesDay && !namesSum,
    otherThing:
      tie !== 'reference' &&
      !namesDay &&
      announcements.length > 0 &&
      announcements.every(isElsewhere),
  };
}

/** How the later mail speaks of one of its days, whichever plan that is held against. */
interface Wording {
  words: string;
  said: Announcement[];
  isFirm: boolean;
  unrest: number;
  calm: boolean;
  /** Neither its sentence nor the subject shows unrest. */
  isQuiet: boolean;
  isVisit: boolean;
  isLeg: boolean;
  isAside: boolean;
  isDue: boolean;
}

const WORDINGS = new WeakMap<DayFact, Wording>();

function wordingOf(later: Statement, fresh: DayFact): Wording {
  const known = WORDINGS.get(fresh);
  if (known) return known;
  const words = later.wordsAround(fresh);
  const isOneThing = !later.isList || later.bookings.length > 0;
  const said = later.insight.announcements.filter((each) => {
    if (covers(each, fresh)) return true;
    if (each.kind === 'hint' || each.kind === 'cancel') return false;
    return isOneThing
      ? covers(each, fresh, REACH)
      : sharedCount(later.labelOf(fresh), later.focus) > 0;
  });
  const isFirm = said.some(({ kind }) => kind !== 'hint');
  const unrest = later.isBrief && isOneThing ? later.unrest : unrestIn(asserted(words));
  const calm = said.length + unrest === 0;
  const wording = {
    words,
    said,
    isFirm,
    unrest,
    calm,
    isQuiet: said.length === 0 && unrestIn(`${later.insight.subject.plain} ${words}`) === 0,
    isVisit: VISIT.test(words),
    isLeg: calm && (ONE_LEG.test(words) || DEPARTURE.test(words)),
    isAside:
      !isFirm &&
      (SIDE_MATTER.test(words) || SEQUEL.test(words) || 2 * asserted(words).length < words.length),
    isDue: DUE.test(words),
  };
  WORDINGS.set(fresh, wording);
  return wording;
}

/**
 * How surely `fresh`, a day or an hour that the later mail gives, takes a plan's place. The cheap
 * signs come first, and a count that can no longer reach `PLAN_POINTS` ends as 0.
 */
export function movePoints(comparison: Comparison, standing: Standing, fresh: DayFact): number {
  const { later, stated } = comparison;
  const { plan, mentions } = standing;
  const { statement, day, tie } = plan;
  const wording = wordingOf(later, fresh);
  const { words, said, isFirm, unrest, calm, isDue } = wording;
  const isMoved = fresh.from !== day.from;
  let points =
    standing.points +
    pointsOf(WEIGHTS, {
      announced: said.length > 0,
      unrest: Math.min(MOST.unrest, unrest),
      calm: calm && tie === 'party',
      routine:
        !isFirm &&
        (later.isPeriodic ||
          (tie !== 'reference' &&
            (later.isRoutine || wording.isQuiet) &&
            later.isRoutineAfter(statement))),
      bothVisits: isMoved && wording.isVisit && VISIT.test(statement.wordsAround(day)),
      proposed: tie === 'thread' && PROPOSAL.test(statement.wordsAround(day)),
      bothTimed: day.time !== null && fresh.time !== null,
      oneDayEach:
        isMoved &&
        stated.every(({ from }) => from === fresh.from || from === day.from) &&
        statement.plans.every(({ from }) => from === day.from),
      aside: wording.isAside,
    });
  if (points + BEST.topic + BEST.matter < PLAN_POINTS) return 0;

  // These only take points away.
  const old = statement.wordsAround(day);
  points += pointsOf(WEIGHTS, {
    stands: mentions.some((each) => STANDS.test(each)),
    undated:
      said.length === 0 &&
      isMoved &&
      fresh.time === null &&
      !/\d/.test(later.insight[fresh.field].plain.slice(fresh.start, fresh.end)),
    // What comes before a plan mostly prepares for it: a rehearsal, a payment, the gate's closing.
    sooner:
      said.length === 0 &&
      (tie !== 'reference' || calm) &&
      `${fresh.from} ${fresh.time}` < `${day.from} ${day.time}`,
    far: !isFirm && distanceBetween(day, fresh) > FAR_MS,
    // The legs of a trip share a reference, and may be confirmed one by one.
    oneLeg: isMoved && wording.isLeg,
    // A day by which to answer replaces no meeting.
    deadline:
      (calm ? isDue || DUE.test(old) : isDue !== DUE.test(old)) &&
      !DELIVERY.test(old) &&
      !said.some((each) => each.kind === 'move' && covers(each, fresh)),
  });
  if (points + BEST.topic + BEST.matter < PLAN_POINTS) return 0;

  points += pointsOf(WEIGHTS, topicSigns(comparison, standing, fresh));
  if (points + BEST.matter < PLAN_POINTS) return 0;

  // The days of a list share the words before its first.
  const first =
    isMoved && stated.find((each) => each.from !== day.from && later.wordsAround(each) === words);
  const matter = comparison.matterOf(plan, first || fresh);
  return (
    points +
    pointsOf(WEIGHTS, {
      restated: matter === 'restated',
      sameMatter: matter === 'same',
      asked: calm && words.endsWith('?') && matter !== 'same',
      othersNews:
        matter === 'new' &&
        said.length === 0 &&
        tie === 'thread' &&
        later.insight.mail.from.address !== statement.insight.mail.from.address,
    })
  );
}

/** How surely the later mail calls a plan off, with no day in its place. */
export function cancelPoints(comparison: Comparison, standing: Standing): number {
  const { later, stated, dropped, freshTimes } = comparison;
  const { statement, day, tie } = standing.plan;
  const isPutOff = stated.length + freshTimes.length === 0 && PUT_OFF.test(later.announced);
  const cancelled = dropped.length === 0 && (later.says('cancel') || isPutOff);
  const isNamed = standing.mentions.length > 0 || standing.namesSum;
  if (!cancelled && (!isNamed || !later.isBrief || later.unrest === 0)) return 0;
  const mentions = standing.mentions.map(asserted);
  const show = (...kinds: RegExp[]): boolean =>
    mentions.some((words) => kinds.some((kind) => kind.test(words)));
  const denied = show(UNREST.denial, UNREST.undoing);
  const troubled = show(UNREST.mishap, UNREST.regret);
  const paidBack =
    (standing.namesSum || denied || troubled) && UNREST.moneyBack.test(later.ownWords);
  if (!cancelled && !denied && !troubled && !paidBack) return 0;
  const isRepeated = stated.some((each) => each.time !== null && agree(each, day));
  // Instructions give reasons too.
  const unrest = later.isBrief ? later.unrest - Number(later.givesReason) : 0;
  const points =
    standing.points +
    pointsOf(WEIGHTS, {
      cancelled,
      unrest: Math.min(MOST.unrest, unrest),
      stands: show(STANDS) || (isRepeated && !denied),
      routine: !cancelled && later.isRoutine,
      deadline: tie === 'party' && DEADLINE.test(statement.wordsAround(day)),
      denied,
      troubled,
      paidBack,
    });
  if (points + BEST.topic < PLAN_POINTS) return 0;
  const signs = topicSigns(comparison, standing);
  signs.otherThing ||= show(OTHERS_ABSENCE);
  return points + pointsOf(WEIGHTS, signs);
}
