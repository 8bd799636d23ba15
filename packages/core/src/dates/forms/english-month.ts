import type { Span } from '../../model';
import { ahead, behind, holdsAt } from '../../text/sticky';
import { speaksOfThePast } from '../calendar';
import type { Source } from '../reading';
import { MONTH, monthOf, PART, PLANS, shiftOf, thirdNamed } from './english-words';
import { form } from './form';
import { thirdOf, wholeMonth } from './periods';

const RANGE_BEFORE = behind(
  '\\b(?:in|during|throughout|since|until|till|between) ',
  `${PLANS} (?:for|of) `,
  `\\b${MONTH} (?:to|and|through|-) `,
);
const RANGE_AFTER = ahead(`(?:'?s)? ${PLANS}`, ` (?:to|through|-) ${MONTH}`);
const ALONE_BEFORE = behind('^\\W{0,3}', '\\b(?:from|for) ');
const ALONE_AFTER = ahead('\\W{0,3}$');
const ALSO_A_NAME = /^(?:jan|may|april|june|august)$/;
const ARRIVAL_AFTER = ahead('(?<=\\bfrom \\w{3,9})\\W{0,3}$', ' (?:e-?)?(?:mails?|messages)\\b');

/** A month's name alone is often a person, or what a bill is called: "the January statement". */
function isRange(name: string, { text }: Source, { start, end }: Span): boolean {
  const mayBePerson = ALSO_A_NAME.test(name);
  if (mayBePerson && text[end] === "'") return false;
  if (holdsAt(RANGE_BEFORE, text, start) || holdsAt(RANGE_AFTER, text, end)) return true;
  return !mayBePerson && holdsAt(ALONE_BEFORE, text, start) && holdsAt(ALONE_AFTER, text, end);
}

/** "Last March" and "next March" are never the present month. */
function shiftedYear(shift: string, month: number, source: Source): number {
  const step = shiftOf(shift);
  return source.year + (step * (month - source.month) <= 0 ? step : 0);
}

/** In March, last March, March 2027, March next year, late March. */
export const WHOLE_MONTH = form(
  '',
  `${PART}(?:(this(?! may (?:be|not|have|take|need|or)\\b)|next|last) )?(${MONTH})` +
    '(?:,? (?:of )?(?:(\\d{4})(?!\\d)|(this|next|last) year\\b))?',
  ([part, shift, name = '', digits, yearShift], source, span) => {
    const month = monthOf(name);
    let year: number | undefined;
    if (digits) year = Number(digits);
    else if (yearShift) year = source.year + shiftOf(yearShift);
    else if (shift) year = shiftedYear(shift, month, source);
    else if (!part && !isRange(name, source, span)) return null;
    const isPast = speaksOfThePast(source, span) || holdsAt(ARRIVAL_AFTER, source.text, span.end);
    return thirdOf(wholeMonth(month, year, source, isPast), thirdNamed(part));
  },
);
