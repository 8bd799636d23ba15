import { MAX_REPETITION_STEPS, MAX_RULE_VALUES } from '../limits';
import {
  firstValue,
  readTime,
  type CalendarTime,
  type ClockTime,
  type Component,
  type Ical,
} from './components';

export interface Rule {
  frequency: 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  until: CalendarTime | null;
  /** As ical.js reads it, less UNTIL, which it would compare without regard to the zone. */
  parts: Record<string, unknown>;
}

/** Gives a rule's times from `first` on while `visit` returns true, and whether the rule ran out. */
export type Repeat = (
  rule: Rule,
  first: ClockTime,
  visit: (clock: ClockTime) => boolean,
) => boolean;

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;

/** Null also for a rule that no calendar program writes, such as one for every minute. */
export function ruleOf(component: Component): Rule | null {
  const { until, ...parts } = (firstValue(component, 'rrule') ?? {}) as Record<string, unknown>;
  const frequency = FREQUENCIES.find((each) => each === parts.freq);
  if (!frequency || Object.values(parts).flat().length > MAX_RULE_VALUES) return null;
  return { frequency, interval: Number(parts.interval) || 1, until: readTime(until), parts };
}

/** All the rules that it is given share a number of steps: ical.js seeks 30 February for ever. */
export function createRepeat(ical: Ical): Repeat {
  let stepsLeft = MAX_REPETITION_STEPS;
  let weekdays = 1;
  function spend(steps: number): void {
    stepsLeft -= steps;
    if (stepsLeft < 0) throw new RangeError('The repetition is too long');
  }

  // A step is about the work of one day of a daily rule.
  class BoundedIterator extends ical.RecurIterator {
    override check_contracting_rules(): boolean {
      spend(1);
      return super.check_contracting_rules();
    }
    override increment_monthday(days: number): void {
      spend(days / 7);
      super.increment_monthday(days);
    }
    override increment_month(): void {
      spend(10 * weekdays);
      super.increment_month();
    }
    override increment_year(years: number): void {
      spend(30 * weekdays);
      super.increment_year(years);
    }
  }

  return (rule, first, visit) => {
    weekdays = [rule.parts.byday].flat().length;
    try {
      const iterator = new BoundedIterator({
        rule: ical.Recur.fromData(rule.parts),
        dtstart: ical.Time.fromDateTimeString(new Date(first).toISOString().slice(0, 19)),
      });
      for (let time = iterator.next(); time; time = iterator.next()) {
        const { year, month, day, hour, minute, second } = time;
        if (!visit(Date.UTC(year, month - 1, day, hour, minute, second))) return false;
      }
      return true;
    } catch {
      // Too long, or at odds with itself. The times found so far stand.
      return false;
    }
  };
}
