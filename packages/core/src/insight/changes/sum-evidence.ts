import type { TextFact } from '../../model';
import { covers, SIDE_MATTER } from './announcement';
import { pointsOf } from './evidence';
import type { Earlier, Statement } from './statement';
import { sharedCount } from './topic';
import { setsRate } from './unrest';

/** From this many points a sum replaces another. */
export const SUM_POINTS = 10;

const WEIGHTS = {
  // That both sums are for one thing.
  tied: 6,
  namesMail: 8,
  sharedWord: 1,
  restated: 3,
  unnamed: 2,
  bothRates: 4,
  bothQuotes: 1,
  onlySums: 1,
  near: 4,
  far: -5,
  unrelated: -2,
  // That the second is in place of the first.
  corrected: 9,
  announced: 6,
  since: 4,
  unrest: 1,
  routine: -7,
  settled: -5,
  aside: -6,
  otherWriter: -8,
  long: -6,
};

/** The value often comes in the sentence after the one that announces it. */
export const REACH = 120;
const RATIO = { near: 1.25, far: 2 };

/** A sum that is paid again and again, unlike the total of one bill. */
const RATE =
  /(?:month|week|fortnight|quarter|year)ly|\b(?:per|an?|each|every) (?:month|year|week|fortnight|term|hour)|\/mo|\brent\b|premium|\bfees?\b|repayment|mortgage|salary|月額|年額|毎月|月々|会費|月謝|家賃|賃料|保険料|返済額/;
const PAID = /\b(?:paid|charged|received|refund\w*|receipt|total)\b|済|領収|合計|返金|でした/;

/** How surely `fresh` takes the place of `rival`, a sum in an earlier mail. */
export function sumPoints(
  later: Statement,
  fresh: TextFact,
  { statement, tie }: Earlier,
  rival: TextFact,
  { isJustBefore, hasOffered }: { isJustBefore: boolean; hasOffered: boolean },
): number {
  const { announcements } = later.insight;
  const tied = tie === 'reference' || (tie === 'thread' && later.isReply);
  const corrected = isJustBefore && later.says('correct');
  const namesMail =
    statement.isPeriodic &&
    statement.day !== later.day &&
    later.days.some(({ from, role }) => role === 'record' && from === statement.day);
  const sum = parseFloat(fresh.value);
  const rivalSum = parseFloat(rival.value);
  const low = Math.min(sum, rivalSum);
  const high = Math.max(sum, rivalSum);
  const far = high > RATIO.far * low && !corrected && !namesMail;
  if (far && !tied) return 0;
  const old = statement.wordsAround(rival);
  const isRate = RATE.test(old);
  const isQuote = statement.isQuote;
  // Two sums from one sender are mostly two prices.
  if (!tied && !namesMail && !isRate && !isQuote && announcements.length === 0) return 0;
  const words = later.wordsAround(fresh);
  const label = statement.labelOf(rival);
  const matter = later.matterAt(fresh);
  const bothRates =
    isRate && !later.isList && (RATE.test(words) || RATE.test(later.insight.subject.plain));
  const since = isRate && setsRate(later.insight);
  return pointsOf(WEIGHTS, {
    tied,
    namesMail,
    sharedWord: Math.min(2, sharedCount(later.labelOf(fresh), label)),
    restated: matter.length > 0 && matter.every((term) => label.has(term)),
    unnamed: tied && matter.length === 0,
    bothRates,
    bothQuotes: isQuote && (tied || later.unrest + announcements.length > 0),
    onlySums: later.sums.length === 1 && statement.sums.length === 1,
    near: high < RATIO.near * low,
    far,
    corrected,
    announced:
      !corrected &&
      announcements.some((each) => covers(each, fresh, each.kind === 'hint' ? 0 : REACH)),
    since,
    unrest: Math.min(2, later.unrest),
    routine:
      !tied &&
      !corrected &&
      !later.says('move') &&
      !since &&
      (later.isRoutineAfter(statement) || (isRate && PAID.test(words))),
    // A bill stays true when the price changes.
    settled:
      !tied &&
      !corrected &&
      !namesMail &&
      !isQuote &&
      !isRate &&
      (statement.isPeriodic || PAID.test(old)),
    aside: SIDE_MATTER.test(words),
    otherWriter: tie === 'thread' && !hasOffered,
    unrelated:
      !tied &&
      !namesMail &&
      sharedCount(later.opening, label) + sharedCount(later.opening, statement.subject) === 0,
    long: !later.isBrief || !statement.isBrief,
  });
}
