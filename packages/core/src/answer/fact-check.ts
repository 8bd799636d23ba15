import type { DateMatch } from '../dates/date-match';
import { dayOf, dayOfSerial, daysIn, startOfDay, weekdayOf, type Serial } from '../dates/days';
import { plainForm } from '../dates/plain-form';
import { contextOf, readDates } from '../dates/read-dates';
import { findTimes, type FoundTime } from '../dates/times';
import { findMoney } from '../insight/facts/amounts';
import type { Day, Fact, Message, Span } from '../model';

/** Where a mail holds a claim: in its body, or (null) in its headers. */
type Evidence = Span | null;

/** A date, time or amount that the answer states. */
export interface Claim extends Span {
  /** For each source, the places that hold it. */
  evidence: Evidence[][];
}

export interface Asking {
  question: string;
  now: Date;
  locale: string;
}

const MOST_AMOUNTS = 100;
/** Long enough to be a sum, in a table whose heading gives the currency. */
const BARE_FIGURE = /(?<![\w.,:/#-])(?=\d[\d,.]{1,2}\d)\d[\d,]*(?:\.\d\d)?(?![\w:/]|[.-]\d)/g;
const ASKS_WHEN_IT_CAME =
  /\b(?:when|what (?:day|date)) (?:did|was|were)\b.*\b(?:sen[dt]|writ(?:e|ten)|e-?mail(?:ed)?|mail(?:ed)?|reply|hear|come|arrive|received?|get)\b|^(?=.*(?:いつ|何日)).*(?:届い|届きまし|来た|来まし|きた|送っ|送られ|送りまし|もらっ|受信|送信)/;

function evidenceOf(field: Fact['field'], { start, end }: Span): Evidence {
  return field === 'body' ? { start, end } : null;
}

/** What `find` finds in the body and in the subject. */
function inText(
  message: Message,
  find: (text: string, field: Fact['field']) => Span[],
): Evidence[] {
  return [...find(message.bodyText, 'body'), ...find(message.subject, 'subject').map(() => null)];
}

/** Compares only as much as the answer says: "October 9" fits any year, and "Friday" any week. */
function isSameDay({ kind, written, weekday }: DateMatch, stated: Serial, held: Day): boolean {
  const named = kind === 'weekday' ? weekdayOf(stated) : weekday;
  if (named !== undefined && startOfDay(held).getDay() !== (named + 1) % 7) return false;
  if (kind === 'weekday') return true;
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

function checkDates(answer: string, sources: readonly Message[], asked: Asking): Claim[] {
  const arrivalCounts = ASKS_WHEN_IT_CAME.test(plainForm(asked.question));
  return readDates(contextOf(answer, asked.now, { locale: asked.locale })).map((date) => ({
    start: date.start,
    end: date.end,
    evidence: sources.map((message) => {
      const held = message.facts.flatMap((fact) =>
        fact.kind === 'day' ? { days: daysIn(fact), place: evidenceOf(fact.field, fact) } : [],
      );
      if (arrivalCounts) held.push({ days: [dayOf(new Date(message.receivedAt))], place: null });
      const [first = [], last = []] = [date.from, date.to].map((end) =>
        held.filter(({ days }) => days.some((day) => isSameDay(date, end, day))),
      );
      if (first.length > 0 && last.length > 0) return first.map(({ place }) => place);
      // Not made up either: the date of a quoted reply, or a "tomorrow" that is another day by now.
      return inText(message, (text) => sameWords(answer.slice(date.start, date.end), text));
    }),
  }));
}

/** "7:00" and "7時" do not say which half of the day they mean; "07:00" and "7 am" do. */
function readings(text: string, { start, end, time }: FoundTime, latestOpenHour: number): string[] {
  const hour = Number(
    /^([1-9]\d?)(?::\d\d|時.*| o'?clock)?$/.exec(plainForm(text.slice(start, end)))?.[1],
  );
  if (!(hour <= latestOpenHour)) return [time];
  return [hour, hour + 12].map((each) => `${String(each).padStart(2, '0')}${time.slice(2)}`);
}

/** A time is stored only with its day, so the clock reader that stored it looks for the others. */
function checkTimes(answer: string, sources: readonly Message[]): Claim[] {
  const claimed = findTimes(answer);
  const held = (claimed.length === 0 ? [] : sources).map(({ facts, bodyText, subject }) => [
    ...facts.flatMap((fact) =>
      fact.kind === 'day' && fact.time
        ? { times: [fact.time], place: evidenceOf(fact.field, fact.timeSpan ?? fact) }
        : [],
    ),
    // An answer may leave "pm" out, but may only add it where a reader of the mail would.
    ...findTimes(bodyText).map((it) => ({ times: readings(bodyText, it, 7), place: it })),
    ...findTimes(subject).map((it) => ({ times: readings(subject, it, 7), place: null })),
  ]);
  return claimed.map((time) => {
    const stated = readings(answer, time, 11);
    const evidence = held.map((all) =>
      all.filter(({ times }) => times.some((it) => stated.includes(it))).map(({ place }) => place),
    );
    return { start: time.start, end: time.end, evidence };
  });
}

function checkAmounts(answer: string, sources: readonly Message[]): Claim[] {
  return findMoney(plainForm(answer), MOST_AMOUNTS).map(({ start, end, value, currency }) => ({
    start,
    end,
    evidence: sources.map((message) => {
      const stored = message.facts.filter(
        (fact) => fact.kind === 'amount' && fact.value === `${value} ${currency}`,
      );
      if (stored.length > 0) return stored.map((fact) => evidenceOf(fact.field, fact));
      return inText(message, (text, field) =>
        [...plainForm(text).matchAll(BARE_FIGURE)]
          .filter(([figure]) => Number(figure.replace(/,/g, '')) === value)
          .map(({ 0: figure, index }) => ({ start: index, end: index + figure.length }))
          .filter(
            (it) =>
              !message.facts.some(
                (fact) => fact.field === field && fact.start < it.end && fact.end > it.start,
              ),
          ),
      );
    }),
  }));
}

/** The answer's dates, times and amounts in order, each with the places in `sources` that hold it. */
export function checkFacts(answer: string, sources: readonly Message[], asked: Asking): Claim[] {
  const claims = [
    ...checkDates(answer, sources, asked),
    ...checkTimes(answer, sources),
    ...checkAmounts(answer, sources),
  ].sort((a, b) => a.start - b.start);
  return claims.filter((claim, index) => claim.start >= (claims[index - 1]?.end ?? 0));
}
