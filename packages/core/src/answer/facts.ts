import { dayOf, dayOfSerial, daysIn, startOfDay, weekdayOf, type Serial } from '../dates/days';
import { findDates } from '../dates/find-dates';
import { plainForm } from '../dates/plain-form';
import { contextOf, readDates } from '../dates/read-dates';
import type { DateMatch } from '../dates/date-match';
import { findTimes, type FoundTime } from '../dates/times';
import type { Day, Message, Span } from '../model';
import { findAmounts } from '../insight/facts/amounts';

/** A date, time or amount in the answer. */
export interface Fact extends Span {
  /** For each source, the places that hold the fact. Those past the body's end are its headers. */
  evidence: Span[][];
}

interface Source {
  /** The body, and then the subject. */
  text: string;
  receivedAt: Date;
}

interface HeldDate extends Span {
  days: Day[];
}

/** A source is only read for the kinds of fact that the answer states. */
function check<Stated extends Span, Held>(
  stated: readonly Stated[],
  sources: Source[],
  read: (source: Source) => Held,
  evidenceIn: (held: Held, fact: Stated) => Span[],
): Fact[] {
  const held = stated.length === 0 ? [] : sources.map(read);
  return stated.map((fact) => ({
    start: fact.start,
    end: fact.end,
    evidence: held.map((each) => evidenceIn(each, fact)),
  }));
}

/** Compares only as much as the answer says: "October 9" fits any year, and "Friday" any week. */
function isSameDay({ kind, written }: DateMatch, stated: Serial, held: Day): boolean {
  if (kind === 'weekday') return startOfDay(held).getDay() === (weekdayOf(stated) + 1) % 7;
  const day = dayOfSerial(stated);
  if (kind === 'dayOfMonth') return held.endsWith(day.slice(-'DD'.length));
  return written && !written.year ? held.endsWith(day.slice(-'MM-DD'.length)) : held === day;
}

function sameWords(words: string, text: string): Span[] {
  const start = plainForm(text).indexOf(plainForm(words));
  const end = start + words.length;
  const isInsideNumber = /\d/.test(plainForm(text.charAt(start - 1) + text.charAt(end)));
  return start < 0 || isInsideNumber ? [] : [{ start, end }];
}

function checkDates(answer: string, sources: Source[], now: Date): Fact[] {
  const read = ({ text, receivedAt }: Source): { text: string; dates: HeldDate[] } => ({
    text,
    dates: [
      ...findDates(text, receivedAt).map((date) => ({ ...date, days: daysIn(date) })),
      { start: text.length, end: text.length, days: [dayOf(receivedAt)] },
    ],
  });
  const stated = readDates(contextOf(answer, now));
  return check(stated, sources, read, ({ text, dates }, fact) => {
    const [first = [], last = []] = [fact.from, fact.to].map((end) =>
      dates.filter(({ days }) => days.some((day) => isSameDay(fact, end, day))),
    );
    if (first.length > 0 && last.length > 0) return first;
    // Not made up either: the date of a quoted reply, or a "tomorrow" that is another day by now.
    return sameWords(answer.slice(fact.start, fact.end), text);
  });
}

/** "7:00" and "7時" do not say which half of the day they mean; "07:00" and "7 am" do. */
function readings(text: string, { start, end, time }: FoundTime, latestOpenHour: number): string[] {
  const hour = Number(
    /^([1-9]\d?)(?::\d\d|時.*| o'?clock)?$/.exec(plainForm(text.slice(start, end)))?.[1],
  );
  if (!(hour <= latestOpenHour)) return [time];
  return [hour, hour + 12].map((each) => `${String(each).padStart(2, '0')}${time.slice(2)}`);
}

function checkTimes(answer: string, sources: Source[]): Fact[] {
  // An answer may leave "pm" out, but may only add it where a reader of the mail would.
  const read = ({ text }: Source): (Span & { times: string[] })[] =>
    findTimes(text).map((found) => ({ ...found, times: readings(text, found, 7) }));
  return check(findTimes(answer), sources, read, (held, fact) => {
    const stated = readings(answer, fact, 11);
    return held.filter(({ times }) => times.some((time) => stated.includes(time)));
  });
}

function checkAmounts(answer: string, sources: Source[]): Fact[] {
  return check(
    findAmounts(answer).filter(({ currency }) => currency !== null),
    sources,
    ({ text }) => findAmounts(text),
    (held, fact) =>
      held.filter(
        ({ value, currency }) =>
          value === fact.value && (currency ?? fact.currency) === fact.currency,
      ),
  );
}

/** The answer's dates, times and amounts in order, each with the places in `messages` that hold it. */
export function checkFacts(answer: string, messages: readonly Message[], now: Date): Fact[] {
  const sources = messages.map(({ bodyText, subject, receivedAt }) => ({
    text: `${bodyText}\n\n${subject}`,
    receivedAt: new Date(receivedAt),
  }));
  const facts = [
    ...checkDates(answer, sources, now),
    ...checkTimes(answer, sources),
    ...checkAmounts(answer, sources),
  ].sort((a, b) => a.start - b.start);
  return facts.filter((fact, index) => fact.start >= (facts[index - 1]?.end ?? 0));
}
