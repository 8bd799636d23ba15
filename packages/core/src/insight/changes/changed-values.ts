import type { Fact, TextFact } from '../../model';
import type { Insight } from '../read-insight';
import { isPeriodic } from '../senders';
import type { Announcement } from './announcement';
import type { Earlier, Statement } from './statement';
import { sharedCount, topicOf } from './topic';

const FORMER_BEFORE =
  /(?:\b(?:from|was|not|instead of|rather than|previously)|(?:old|previous|current)(?: \w+){1,2}|変更前|改定前|現行|旧|誤)\W{0,3}$/;
const FORMER_AFTER = /^ ?(?:→|->|⇒|から|ではなく|じゃなく)/;
/** The value often comes in the sentence after the one that announces it. */
const REACH = 120;
const MOST_VALUES = 6;

/** Values that hold until they are changed: a price, a door code, an address, a phone number. */
export function standingValues({ codes }: Insight, facts: Fact[]): TextFact[] {
  return facts.filter((fact): fact is TextFact => {
    if (fact.kind !== 'code') return fact.kind !== 'day' && fact.kind !== 'link';
    const code = codes.find(({ field, start }) => field === fact.field && start === fact.start);
    return code?.use === 'access' || code?.use === 'other';
  });
}

function announces({ field, kind, start, end }: Announcement, fact: TextFact): boolean {
  if (kind === 'cancel') return false;
  const reach = kind === 'hint' && fact.kind !== 'code' ? 0 : REACH;
  if (field !== fact.field) return field === 'subject' && kind !== 'hint' && fact.start < 3 * REACH;
  return fact.start >= start && fact.start < end + reach;
}

/** The values that a mail gives in place of others, or names as given up. */
export function announcedValues(insight: Insight): TextFact[] {
  const { announcements, facts } = insight;
  if (announcements.length === 0) return [];
  return standingValues(insight, facts)
    .filter((fact) => !fact.quoted && announcements.some((each) => announces(each, fact)))
    .slice(0, MOST_VALUES);
}

/** The words that name a value: those of its sentence, and for a code those of the one before. */
function nameOf(statement: Statement, fact: TextFact): ReadonlySet<string> {
  if (fact.kind !== 'code') return statement.labelOf(fact);
  const before = statement.insight[fact.field].plain.slice(
    Math.max(0, fact.start - 60),
    fact.start,
  );
  return topicOf(before.replace(/code|number|番号|コード/g, ' '));
}

/** The earlier mails that give another value for the same thing. `earlier` has the latest first. */
export function changedValues(later: Statement, earlier: Earlier[]): Statement[] {
  const { insight } = later;
  const announced = announcedValues(insight);
  const isFormer = ({ field, start, end }: TextFact): boolean =>
    FORMER_BEFORE.test(insight[field].plain.slice(Math.max(0, start - 30), start)) ||
    FORMER_AFTER.test(insight[field].plain.slice(end, end + 6));
  const former = announced.filter(isFormer).map(({ value }) => value);
  const fresh = announced.filter((fact) => !isFormer(fact));
  if (fresh.length === 0) return [];
  const kept = standingValues(insight, later.facts)
    .map(({ value }) => value)
    .filter((value) => !former.includes(value));
  const corrects = insight.announcements.some(({ kind }) => kind === 'correct');

  const changes = ({ statement, tie }: Earlier, index: number): boolean => {
    const values = standingValues(statement.insight, statement.facts);
    const isJustBefore = corrects && index === 0;
    return fresh.some((fact) => {
      const rivals = values.filter(({ kind }) => kind === fact.kind);
      if (rivals.some(({ value }) => value === fact.value)) return false;
      // A bill stays true when the price changes.
      if (
        fact.kind === 'amount' &&
        tie === 'party' &&
        !isJustBefore &&
        isPeriodic(statement.insight)
      )
        return false;
      const name = nameOf(later, fact);
      return rivals.slice(0, 2 * MOST_VALUES).some((rival) => {
        if (kept.includes(rival.value)) return false;
        if (former.includes(rival.value)) return true;
        const other = nameOf(statement, rival);
        const shared = sharedCount(name, other);
        if (tie !== 'party') return shared > 0 || (isJustBefore && rivals.length === 1);
        if (fact.kind === 'code') return shared > 0;
        const isSameMatter = sharedCount(later.subject, statement.subject) > 0;
        return (
          isSameMatter &&
          (isJustBefore ? shared > 0 : shared >= 2 && 2 * shared > Math.min(name.size, other.size))
        );
      });
    });
  };
  return earlier.filter(changes).map(({ statement }) => statement);
}
