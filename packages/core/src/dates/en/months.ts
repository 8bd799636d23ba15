import type { Span } from '../../model';
import { ahead, behind, holdsAt } from '../../text/sticky';
import type { DateContext } from '../date-match';
import { form } from '../form';
import { asName, thirdOf, wholeMonth } from '../periods';
import { holds } from '../signs';
import { BILL, MONTH, monthOf, PART, PLANS, shiftOf, thirdNamed } from './words';

const RANGE_BEFORE = behind(
  '\\b(?:in|during|throughout|since|until|till|between) ',
  `${PLANS} (?:for|of) `,
  `\\b${MONTH} (?:to|and|through|-) `,
);
const RANGE_AFTER = ahead(`(?:'?s)? ${PLANS}`, ` (?:to|through|-) ${MONTH}`);
const ALONE_BEFORE = behind('^\\W{0,3}', '\\b(?:from|for) ');
const ALONE_AFTER = ahead('\\W{0,3}$');
const ALSO_A_NAME = /^(?:jan|may|april|june|august)$/;
/** A person, a verb or an abbreviation of something else, unless a bill is asked for. */
const ALSO_A_WORD = /^(?:\w{3}|april|june)$/;
const WORD_BEFORE = behind(
  '\\b(?:from|to|with|by|i|we|you|it|they|that|this|aunt|mrs?|ms|protest|a) ',
);
const WORD_AFTER = ahead(' (?:i|we|be|not|have|for|against|on|said|says|sent|wrote)\\b');
const BILL_AFTER = ahead(`(?:'?s)? ${BILL}\\b`);

function isRange(name: string, { text }: DateContext, { start, end }: Span): boolean {
  const mayBePerson = ALSO_A_NAME.test(name);
  if (mayBePerson && text[end] === "'") return false;
  if (holdsAt(RANGE_BEFORE, text, start) || holdsAt(RANGE_AFTER, text, end)) return true;
  return !mayBePerson && holdsAt(ALONE_BEFORE, text, start) && holdsAt(ALONE_AFTER, text, end);
}

/** "The August statement", but not "April's recipe" or "may I pay the bill". */
function namesAThing(name: string, context: DateContext, { start, end }: Span): boolean {
  const { text } = context;
  if (holdsAt(BILL_AFTER, text, end)) return true;
  const hasOtherSense = ALSO_A_NAME.test(name) || name.startsWith('mar');
  const isUsedSo =
    text[end] === "'" || holdsAt(WORD_BEFORE, text, start) || holdsAt(WORD_AFTER, text, end);
  if (hasOtherSense && isUsedSo) return false;
  return !ALSO_A_WORD.test(name) || holds('bill', context, 0, text.length);
}

/** "Last March" and "next March" are never the present month. */
function shiftedYear(shift: string, month: number, context: DateContext): number {
  const step = shiftOf(shift);
  return context.year + (step * (month - context.month) <= 0 ? step : 0);
}

/** In March, last March, March 2027, March next year, late March, the March statement. */
export const WHOLE_MONTH = form(
  '',
  `${PART}(?:(this(?! may (?:be|not|have|take|need|or)\\b)|next|last) )?(${MONTH})` +
    "(?:(?:,|'s)? (?:of )?(?:(\\d{4})(?!\\d)|(this|next|last) year\\b))?",
  ([part, shift, name = '', digits, yearShift], context, span) => {
    const month = monthOf(name);
    let year: number | undefined;
    if (digits) year = Number(digits);
    else if (yearShift) year = context.year + shiftOf(yearShift);
    else if (shift) year = shiftedYear(shift, month, context);
    const whole = thirdOf(wholeMonth(month, year, context), thirdNamed(part));
    if (year || part || isRange(name, context, span)) return whole;
    return namesAThing(name, context, span) ? asName(whole) : null;
  },
);
