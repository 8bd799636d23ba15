import { behind, holdsAt } from '../text/sticky';
import { fullYear, writtenDay } from './calendar';
import { withDoubt, type DateContext, type DateMeaning } from './date-match';
import { form, patternCues, type Form } from './form';

/** Not the tail of a longer number, a price or a word. */
const STARTS = '(?<![a-z\\d/$£€¥#+=_]|\\d[.,:](?<!/\\d{1,2},))';
export const NUMBERS_END = '(?![\\d%_]|[a-z](?<!\\dt(?=\\d\\d:))|[/.]\\d|/[a-z])';
export const FIRST_NUMBER = `${STARTS}(\\d{1,2})`;
/** 7.3 is a version or a score, wherever it stands. */
export const SHORT_PAIR = '\\d{1,2}(?:-\\d|[.-]\\d\\d)';
const PLACE_NAME = behind('[\\u30a1-\\u30ff\\u4e00-\\u9fff] ?');
/** 24/7, 18/10 steel, a 16/9 screen */
const KNOWN_PAIR = /^(?:24\/[57]|18\/(?:8|10)|(?:16|21)\/9|20\/10)$/;

export function monthFirst(
  context: DateContext,
  month: number,
  day: number,
  year?: number,
): DateMeaning | null {
  return writtenDay('numeric', { year, month, day }, context);
}

/** Month first for now where both orders are dates: a pass settles it from the whole text. */
export function eitherOrder(
  context: DateContext,
  first: number,
  second: number,
  year?: number,
): DateMeaning | null {
  const isDayFirst = first > 12;
  const meaning = isDayFirst
    ? monthFirst(context, second, first, year)
    : monthFirst(context, first, second, year);
  if (!meaning || first === second) return meaning;
  const { kind, from, to, written } = meaning;
  return {
    kind,
    from,
    to,
    written,
    order: isDayFirst ? 'dayFirst' : second > 12 ? 'monthFirst' : 'open',
  };
}

/** Only those who put the day first write dots. */
function withYear(
  context: DateContext,
  [first, mark, second]: (string | undefined)[],
  year: number,
): DateMeaning | null {
  const dotted = mark === '.' ? monthFirst(context, Number(second), Number(first), year) : null;
  return dotted ?? eitherOrder(context, Number(first), Number(second), year);
}

/** Japanese puts a short year first, and so may others: the nearer day wins. */
function withShortYear(context: DateContext, groups: (string | undefined)[]): DateMeaning | null {
  const [first, mark, second, third] = groups;
  const yearLast = withYear(context, groups, fullYear(Number(third), context));
  if (yearLast && Number(first) <= 12 && mark !== '.') return yearLast;
  const year = fullYear(Number(first), context);
  const yearFirst = monthFirst(context, Number(second), Number(third), year);
  if (!yearLast || !yearFirst) return yearLast ?? yearFirst;
  const distance = (meaning: DateMeaning): number => Math.abs(meaning.from - context.today);
  return distance(yearFirst) < distance(yearLast) ? yearFirst : yearLast;
}

/** What follows the first number. Prices and phone numbers, which are most digits, give no cue. */
export const NUMERIC_CUES = patternCues(
  /\d(?=\/ ?\d|[.-] ?\d\d?(?:[.-] ?\d| ?\(|に|(?<=on .{3,5}))|st|nd|rd|th)/g,
  1,
);

/** The forms in digits alone, which every language has. */
export const DIGIT_FORMS: Form[] = [
  // 2026/10/9, 2026-10-09, 2026.10.9
  form(
    `${STARTS}((?:19|20)\\d\\d)`,
    `([/.-]) ?(\\d{1,2})\\3 ?(\\d{1,2})${NUMBERS_END}日?`,
    ([year, , month, day], context) =>
      monthFirst(context, Number(month), Number(day), Number(year)),
  ),
  // 10/9/2026, 21-04-2026, 9.10.2026
  form(
    FIRST_NUMBER,
    `([/.-])(\\d{1,2})(?:\\3|, ?(?<=/\\d{1,2}, ?))((?:19|20)\\d\\d)${NUMBERS_END}`,
    (groups, context) => withYear(context, groups, Number(groups[3])),
  ),
  // 10/9/26, 26/10/09; with dots it is mostly a version, and with dashes a street address
  form(FIRST_NUMBER, `([/.-])(\\d{1,2})\\3(\\d\\d)${NUMBERS_END}`, (groups, context, span) => {
    const meaning = withShortYear(context, groups);
    const isAddress = groups[1] === '-' && holdsAt(PLACE_NAME, context.text, span.start);
    return meaning && withDoubt(meaning, groups[1] === '.' || isAddress);
  }),
  // 10/9, 22/04
  form(FIRST_NUMBER, `/ ?(\\d{1,2})${NUMBERS_END}`, ([first, second], context) => {
    const meaning = eitherOrder(context, Number(first), Number(second));
    return meaning && withDoubt(meaning, KNOWN_PAIR.test(`${first}/${second}`));
  }),
];
