import type { Fact, TextFact } from '../../model';
import type { Insight } from '../read-insight';
import { covers } from './announcement';
import { isFormer } from './comparison';
import type { Earlier, Statement } from './statement';
import { REACH, SUM_POINTS, sumPoints } from './sum-evidence';
import { sharedCount } from './topic';

const MOST_VALUES = 8;
/** Unlike a signature's, or a restaurant's. */
const OWN_CONTACT =
  /(?:^|\b(?:my|our|new) )(?:address|mobile|number)\b(?!:)|新住所|新居|引っ?越|[私の]住所|携帯番号/;
const REFUND = /refund|返金|払い?戻/;

/** Values that hold until they are changed: a price, a door code, an address, a phone number. */
export function standingValues({ codes }: Insight, facts: Fact[]): TextFact[] {
  return facts.filter((fact): fact is TextFact => {
    if (fact.kind !== 'code') return fact.kind !== 'day' && fact.kind !== 'link';
    const code = codes.find(({ field, start }) => field === fact.field && start === fact.start);
    return code?.use === 'access' || code?.use === 'other';
  });
}

/** The values that a mail may give in place of others, names as given up, or pays back. */
export function announcedValues(insight: Insight): TextFact[] {
  const { announcements, facts, mayUndo } = insight;
  const opens = insight.codes.filter(({ use }) => use === 'access');
  if (announcements.length + opens.length === 0 && !mayUndo) return [];
  // A door has one code, so another needs no word of change.
  const isAnnounced = (fact: TextFact): boolean =>
    opens.some(({ value }) => value === fact.value) ||
    (mayUndo && (fact.kind === 'amount' || fact.kind === 'code')) ||
    announcements.some((each) => {
      if (each.kind === 'cancel' && !(fact.kind === 'amount' && REFUND.test(each.words)))
        return false;
      return covers(each, fact, each.kind === 'hint' && fact.kind !== 'code' ? 0 : REACH);
    });
  return standingValues(insight, facts)
    .filter((fact) => !fact.quoted && isAnnounced(fact))
    .slice(0, MOST_VALUES);
}

function valuesOf({ insight, facts }: Statement, kind: Fact['kind']): TextFact[] {
  return standingValues(
    insight,
    facts.filter((fact) => fact.kind === kind),
  ).slice(0, MOST_VALUES);
}

function opensDoor({ insight }: Statement, { value }: TextFact): boolean {
  return insight.codes.some((code) => code.use === 'access' && code.value === value);
}

/** "The gate code is now 7042." "Your rent goes from £900 to £950." */
function replaced(later: Statement, earlier: Earlier[], announced: TextFact[]): Statement[] {
  const { insight } = later;
  const former = announced
    .filter(({ field, start, end }) =>
      isFormer(insight[field].plain.slice(0, start), insight[field].plain.slice(end)),
    )
    .map(({ value }) => value);

  // Whoever answers with a sum may be haggling, and only the one who named the first can change it.
  const hasOffered = earlier.some(
    ({ statement, tie }) =>
      tie === 'thread' &&
      statement.sums.length > 0 &&
      statement.insight.mail.from.address === insight.mail.from.address,
  );

  const isReplacedBy = (
    fresh: TextFact,
    { statement, tie }: Earlier,
    isJustBefore: boolean,
  ): boolean => {
    const rivals = valuesOf(statement, fresh.kind);
    if (
      rivals.length === 0 ||
      former.includes(fresh.value) ||
      rivals.some(({ value }) => value === fresh.value)
    )
      return false;
    const kept = valuesOf(later, fresh.kind).map(({ value }) => value);
    const isCorrected = isJustBefore && later.says('correct');
    return rivals.some((rival) => {
      if (kept.includes(rival.value)) return former.includes(rival.value);
      if (fresh.kind === 'amount')
        return (
          sumPoints(later, fresh, { statement, tie }, rival, { isJustBefore, hasOffered }) >=
          SUM_POINTS
        );
      const isSilent = insight.announcements.length === 0;
      if (isSilent && !opensDoor(later, fresh) && !opensDoor(statement, rival)) return false;
      const name = later.nameOf(fresh);
      const other = statement.nameOf(rival);
      const shared = sharedCount(name, other);
      if (isSilent) return shared > 0 && shared === Math.min(name.size, other.size);
      if (tie !== 'party') return shared > 0 || (rivals.length === 1 && isCorrected);
      if (fresh.kind === 'place' || fresh.kind === 'phone') {
        const isOwn = (side: Statement, fact: TextFact): boolean =>
          OWN_CONTACT.test(`${side.insight.subject.plain}\n${side.wordsAround(fact)}`);
        if (isOwn(later, fresh) && isOwn(statement, rival)) return true;
      }
      if (fresh.kind === 'code') return shared > 0;
      const isSameMatter = sharedCount(later.subject, statement.subject) > 0;
      if (isCorrected) return isSameMatter ? shared > 0 : sharedCount(later.focus, other) > 0;
      return (
        isSameMatter && later.isBrief && shared >= 2 && 2 * shared > Math.min(name.size, other.size)
      );
    });
  };
  const found = earlier
    .filter((each, index) => announced.some((fresh) => isReplacedBy(fresh, each, index === 0)))
    .map(({ statement }) => statement);
  // Of a long run of bills at the old rate, only the last could be taken for what holds now.
  const bills = found.filter(({ isPeriodic }) => isPeriodic);
  return bills.length > 3 ? found.filter((each) => bills.indexOf(each) < 1) : found;
}

/** A refund that names no order takes back the purchase of that total and thing. */
function refunded(later: Statement, earlier: Earlier[], announced: TextFact[]): Statement[] {
  const purchase = earlier.find(
    ({ statement }) =>
      !statement.says('cancel') &&
      !statement.isPeriodic &&
      announced.some(
        ({ value }) => parseFloat(value) === Math.max(...statement.sums.map(parseFloat)),
      ) &&
      sharedCount(later.opening, statement.opening) > 1,
  );
  return purchase ? [purchase.statement] : [];
}

/** The earlier mails that give another value for the same thing. `earlier` has the latest first. */
export function changedValues(later: Statement, earlier: Earlier[]): Statement[] {
  const announced = announcedValues(later.insight);
  const find = later.says('cancel') && REFUND.test(later.announced) ? refunded : replaced;
  return announced.length > 0 ? find(later, earlier, announced) : [];
}
