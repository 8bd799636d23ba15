import { writtenDay } from '../calendar';
import type { DateContext, DateMatch, DayOrder, Pass } from '../date-match';
import { weekdayOf } from '../days';
import { holds } from '../signs';

/** Where the month goes before the day, if only after the year. */
const MONTH_FIRST_COUNTRIES = /^(?:us|ca|ph|pr|gu|jp|cn|kr|tw|hu|lt|mn)$/;
const MONTH_FIRST_LANGUAGES = /^(?:en|ja|zh|ko|hu|lt|mn)$/;
/** Endings that are sold to anyone, and so tell no country. */
const WORLDWIDE_ENDINGS = /^(?:ai|cc|co|fm|gg|im|io|la|ly|me|sh|so|to|tv|ws)$/;
/** A weekday that only fits a day further off than this is more likely a slip. */
const WEEKDAY_REACH_DAYS = 120;

/** The same numbers in the other order, where that is open. */
export function swapped(match: DateMatch, context: DateContext): DateMatch {
  if (match.order !== 'open' || !match.written) return match;
  const { year, month = 0, day } = match.written;
  return { ...match, ...writtenDay('numeric', { year, month: day, day: month }, context) };
}

function orderInCountry(country: string): DayOrder {
  return MONTH_FIRST_COUNTRIES.test(country) ? 'monthFirst' : 'dayFirst';
}

function orderOfSender({ sender }: DateContext): DayOrder | undefined {
  const ending = sender.slice(sender.lastIndexOf('.') + 1).toLowerCase();
  if (ending === 'gov' || ending === 'edu') return 'monthFirst';
  return ending.length === 2 && !WORLDWIDE_ENDINGS.test(ending)
    ? orderInCountry(ending)
    : undefined;
}

function orderOfLocale({ locale }: DateContext): DayOrder {
  const [language = '', ...rest] = locale.toLowerCase().split(/[-_.]/);
  const country = rest.find((part) => part.length === 2);
  if (country) return orderInCountry(country);
  return MONTH_FIRST_LANGUAGES.test(language) ? 'monthFirst' : 'dayFirst';
}

/** "Thu 11/3" is day first if only 11 March is a Thursday. */
function orderOfWeekday(
  matches: readonly DateMatch[],
  index: number,
  context: DateContext,
): DayOrder | undefined {
  const [before, match, after] = [matches[index - 1], matches[index], matches[index + 1]];
  if (!match) return undefined;
  const isBeside = (name: DateMatch | undefined, start = 0, end = 0): boolean =>
    (name?.kind === 'weekday' || name?.kind === 'relative') &&
    end - start <= 16 &&
    holds('weekdayJoint', context, start, end);
  const name = isBeside(before, before?.end, match.start)
    ? before
    : isBeside(after, match.end, after?.start) && after;
  if (!name) return undefined;
  const [asWritten, other] = [match, swapped(match, context)].map(
    ({ from }) =>
      weekdayOf(from) === weekdayOf(name.from) &&
      (match.written?.year !== undefined || Math.abs(from - context.today) <= WEEKDAY_REACH_DAYS),
  );
  if (asWritten === other) return undefined;
  return asWritten ? 'monthFirst' : 'dayFirst';
}

function majority(orders: (string | undefined)[]): DayOrder | undefined {
  let lead = 0;
  for (const order of orders) lead += order === 'dayFirst' ? 1 : order === 'monthFirst' ? -1 : 0;
  if (lead === 0) return undefined;
  return lead > 0 ? 'dayFirst' : 'monthFirst';
}

/** A receipt or a notice names the day on which it was sent. */
function orderOfOwnDay(match: DateMatch, context: DateContext): DayOrder | undefined {
  if (match.order !== 'open' || match.written?.year === undefined) return undefined;
  if (match.from === context.today) return 'monthFirst';
  return swapped(match, context).from === context.today ? 'dayFirst' : undefined;
}

/** "9 October" and "October 9, 2026" show a habit; "October 9" alone is written everywhere. */
function orderOfWording(
  matches: readonly DateMatch[],
  { text }: DateContext,
): DayOrder | undefined {
  const named = matches
    .filter(({ kind }) => kind === 'named')
    .map(({ start, end }) => text.slice(start, end));
  const dayFirst = named.filter((words) => /^\d\d?[a-z]{0,2} (?!of)/.test(words));
  if (dayFirst.length > 0) return dayFirst.length === named.length ? 'dayFirst' : undefined;
  return named.some((words) => /^[a-z.]+ \d\d?, \d{4}/.test(words)) ? 'monthFirst' : undefined;
}

function orderOfMail(matches: readonly DateMatch[], context: DateContext): DayOrder | undefined {
  return (
    majority(matches.map((match) => orderOfOwnDay(match, context))) ??
    orderOfSender(context) ??
    orderOfWording(matches, context) ??
    (context.text.includes('£') ? 'dayFirst' : undefined)
  );
}

/**
 * Whether 9/10 is in September: by the weekday beside it, the text's other dates in numbers, the
 * sender's country, the text's dates in words or its pounds, and last the device's locale.
 */
export const settleDayOrder: Pass = (matches, context) => {
  if (context.hasJapanese || !matches.some(({ order }) => order === 'open')) return matches;
  const own = matches.map(({ order, doubtful }, index) => {
    if (order === 'open') return orderOfWeekday(matches, index, context);
    return doubtful ? undefined : order;
  });
  const usual =
    majority(own) ??
    (context.isQuestion ? undefined : orderOfMail(matches, context)) ??
    orderOfLocale(context);
  return matches.map((match, index) =>
    (own[index] ?? usual) === 'dayFirst' ? swapped(match, context) : match,
  );
};
