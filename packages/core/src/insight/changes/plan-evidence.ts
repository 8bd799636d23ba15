import type { DayFact } from '../../model';
import { isPeriodic, isReply } from '../envelope';
import { isRoutine } from '../reading';
import { covers, SIDE_MATTER, type Announcement } from './announcement';
import { agree, DEADLINE, distanceBetween, type Comparison, type Plan } from './comparison';
import { pointsOf, type Signs } from './evidence';
import type { Statement } from './statement';
import { sharedCount, topicOf } from './topic';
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
const MOST = { sharedWords: 2, unrest: 3, mentions: 4, mailsOfOneMatter: 3 };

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

/** The later mail's sentences that name a day, if only as "the 18th". */
function mentionsOf(later: Statement, day: DayFact): string[] {
  const named = later.days.filter(({ from, quoted }) => from === day.from && !quoted);
  if (named.length > 0) return named.slice(0, MOST.mentions).map((each) => later.wordsAround(each));
  const number = Number(day.from.slice(8));
  if (!later.ownWords.includes(`${number}`)) return [];
  const bare = new RegExp(
    `\\bthe ${number}[a-z]{2}\\b(?! of)|(?<![\\d月])${number}日(?![間前後分])`,
  );
  return later.ownWords.split(/[.!?。\n]/).filter((sentence) => bare.test(sentence));
}

/** Who writes, and at what length. These need no reading. */
function settingSigns(
  { later, isFromPerson, mailCount }: Comparison,
  { statement }: Plan,
  isTied: boolean,
): Signs<Sign> {
  const { mail, quoted } = later.insight;
  return {
    fromPerson: isFromPerson && !isTied,
    long: !later.isBrief || (isFromPerson && !statement.isBrief && !statement.isList),
    chatty: isFromPerson && !later.isNote,
    writesOften: isFromPerson && mailCount > MOST.mailsOfOneMatter,
    otherThread: !isTied && (quoted.length > 0 || isReply(mail)),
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

function aboutSigns(
  comparison: Comparison,
  plan: Plan,
  mentions: string[],
  fresh?: DayFact,
): Signs<Sign> {
  const { later, plans } = comparison;
  const { mail, announcements } = later.insight;
  const { statement, day, tie } = plan;
  const known = statement.isList ? statement.labelOf(day) : statement.opening;
  const shared = Math.max(
    comparison.kinship(plan),
    fresh ? sharedCount(later.labelOf(fresh), known) : 0,
    later.isBrief && !later.isList ? sharedCount(later.opening, known) : 0,
  );
  const namesDay = mentions.length > 0;
  const namesSum = later.sums.some((sum) => statement.sums.includes(sum));
  const isAnswer = tie === 'thread' && isReply(mail);
  // A thread about a list of days says nothing of which is meant.
  const isTied =
    (tie === 'reference' || isAnswer) &&
    (!statement.isList || statement.bookings.length > 0 || namesDay);
  // "Bob's flight was delayed" does not put off the dinner.
  const isElsewhere = ({ about }: Announcement): boolean => {
    const topic = topicOf(about);
    return topic.size > 0 && sharedCount(topic, known) === 0;
  };
  return {
    reference: isTied && !isAnswer,
    reply: isTied && isAnswer,
    onlyPlan:
      !isTied &&
      !statement.isList &&
      plans.every((each) => each.day.from === day.from || each.statement === statement),
    namesSum,
    namesDay,
    sharedWord: Math.min(MOST.sharedWords, shared),
    unrelated: !isTied && shared === 0 && !namesDay && !namesSum,
    otherThing:
      tie !== 'reference' &&
      !namesDay &&
      announcements.length > 0 &&
      announcements.every(isElsewhere),
    ...settingSigns(comparison, plan, isTied),
    stands: mentions.some((words) => STANDS.test(words)),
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

/** How surely `fresh`, a day or an hour that the later mail gives, takes a plan's place. */
export function movePoints(comparison: Comparison, plan: Plan, fresh: DayFact): number {
  const { later, stated } = comparison;
  const { statement, day, tie } = plan;
  const wording = wordingOf(later, fresh);
  const { words, said, isFirm, unrest, calm, isDue } = wording;
  const old = statement.wordsAround(day);
  const isAlike = tie !== 'reference' && later.isRoutineAfter(statement);
  const isMoved = fresh.from !== day.from;
  // The days of a list share the words before its first.
  const first = stated.find((each) => each.from !== day.from && later.wordsAround(each) === words);
  const matter = comparison.matterOf(plan, (isMoved && first) || fresh);
  return pointsOf(WEIGHTS, {
    ...aboutSigns(comparison, plan, mentionsOf(later, day), fresh),
    announced: said.length > 0,
    unrest: Math.min(MOST.unrest, unrest),
    calm: calm && tie === 'party',
    routine:
      !isFirm &&
      (isPeriodic(later.insight) || (isAlike && (isRoutine(later.insight) || wording.isQuiet))),
    restated: matter === 'restated',
    sameMatter: matter === 'same',
    bothVisits: isMoved && wording.isVisit && VISIT.test(old),
    proposed: tie === 'thread' && PROPOSAL.test(old),
    bothTimed: day.time !== null && fresh.time !== null,
    oneDayEach:
      isMoved &&
      statement.plans.every(({ from }) => from === day.from) &&
      stated.every(({ from }) => from === fresh.from || from === day.from),
    undated:
      said.length === 0 &&
      isMoved &&
      !/\d/.test(later.insight[fresh.field].plain.slice(fresh.start, fresh.end)) &&
      fresh.time === null,
    asked: calm && words.endsWith('?') && matter !== 'same',
    othersNews:
      matter === 'new' &&
      said.length === 0 &&
      tie === 'thread' &&
      later.insight.mail.from.address !== statement.insight.mail.from.address,
    // What comes before a plan mostly prepares for it: a rehearsal, a payment, the gate's closing.
    sooner:
      said.length === 0 &&
      (tie !== 'reference' || calm) &&
      `${fresh.from} ${fresh.time}` < `${day.from} ${day.time}`,
    far: !isFirm && distanceBetween(day, fresh) > FAR_MS,
    // The legs of a trip share a reference, and may be confirmed one by one.
    oneLeg: isMoved && wording.isLeg,
    aside: wording.isAside,
    // A day by which to answer replaces no meeting.
    deadline:
      (calm ? isDue || DUE.test(old) : isDue !== DUE.test(old)) &&
      !DELIVERY.test(old) &&
      !said.some((each) => each.kind === 'move' && covers(each, fresh)),
  });
}

/** How surely the later mail calls a plan off, with no day in its place. */
export function cancelPoints(comparison: Comparison, plan: Plan): number {
  const { later, stated, dropped, freshTimes } = comparison;
  const { statement, day, tie } = plan;
  const isPutOff = stated.length + freshTimes.length === 0 && PUT_OFF.test(later.announced);
  const cancelled = dropped.length === 0 && (later.says('cancel') || isPutOff);
  if (!cancelled && (!later.isBrief || later.unrest === 0)) return 0;
  const mentions = mentionsOf(later, day).map(asserted);
  const show = (...kinds: RegExp[]): boolean =>
    mentions.some((words) => kinds.some((kind) => kind.test(words)));
  const about = aboutSigns(comparison, plan, mentions);
  const denied = show(UNREST.denial, UNREST.undoing);
  const troubled = show(UNREST.mishap, UNREST.regret);
  const paidBack = (about.namesSum || denied || troubled) && UNREST.moneyBack.test(later.ownWords);
  if (!cancelled && !denied && !troubled && !paidBack) return 0;
  const isRepeated = stated.some((each) => each.time !== null && agree(each, day));
  // Instructions give reasons too.
  const unrest = later.unrest - Number(UNREST.reason.test(asserted(later.ownWords)));
  return pointsOf(WEIGHTS, {
    ...about,
    otherThing: about.otherThing || show(OTHERS_ABSENCE),
    cancelled,
    unrest: later.isBrief ? Math.min(MOST.unrest, unrest) : 0,
    stands: about.stands || (isRepeated && !denied),
    routine: !cancelled && isRoutine(later.insight),
    deadline: tie === 'party' && DEADLINE.test(statement.wordsAround(day)),
    denied,
    troubled,
    paidBack,
  });
}
