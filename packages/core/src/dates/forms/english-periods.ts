import { ahead, behind, holdsAt } from '../../text/sticky';
import { speaksOfThePast } from '../calendar';
import { ENGLISH_COUNT, numberOf } from '../numbers';
import { MONTH, monthOf, SHIFT, shiftOf } from './english-words';
import { form, type Family } from './form';
import { stretch, thirdOf, wholeMonth, wholeUnit, wholeYear, type Unit } from './periods';

const ENDS = '(?=s?(?![a-z\\d]))';
const UNIT = '(week-?end|week|month|year)';
const COUNT = `(${ENGLISH_COUNT}|(?:a )?(?:few|couple(?: of)?))`;
const PART = '(?:(early|mid|late|(?:the )?(?:start|beginning|middle|end) of)[ -])?';
const PLANS = '(?:plans?|schedule|agenda|calendar|events|appointments|e?-?mails?|messages)\\b';
/** A month's name alone is often a person, or what a bill is called: "the January statement". */
const MONTH_IS_RANGE_BEFORE = behind(
  '\\b(?:in|during|throughout|since|until|till|between) ',
  `${PLANS} (?:for|of) `,
  `\\b${MONTH} (?:to|and|through|-) `,
);
const MONTH_IS_RANGE_AFTER = ahead(`(?:'?s)? ${PLANS}`, ` (?:to|through|-) ${MONTH}`);
const MAYBE_RANGE_BEFORE = behind('^\\W{0,3}', '\\b(?:from|for) ');
const VERB_AHEAD = ahead('(?<=this may) (?:be|not|have|take|need|or)\\b');
const QUESTION_ENDS = ahead('\\W{0,3}$');
const ALSO_A_NAME = /^(?:jan|mar|may|apr|jun|aug)(?!uary|ch)/;

function unitOf(word = ''): Unit {
  return word.replace('-', '') as Unit;
}

function countOf(word = ''): number {
  if (word.includes('few')) return 3;
  return word.includes('couple') ? 2 : numberOf(word);
}

function thirdNamed(word = ''): number {
  return [/early|start|beginning/, /mid/, /late|end/].findIndex((third) => third.test(word));
}

/** For questions only. */
export const ENGLISH_PERIODS: Family = {
  cue: /(?<![a-z\d])[a-z\d]/g,
  forms: [
    form('', "(?:the )?day after(?=\\W{0,3}$|'s| plans)", (_, source) =>
      wholeUnit('day', 2, source),
    ),
    // the week after next
    form(
      '',
      `(?:the )?${UNIT} (after next|before last)\\b(?: (?:week|month|year)\\b)?`,
      ([unit, way], source) => wholeUnit(unitOf(unit), way === 'after next' ? 2 : -2, source),
    ),
    // the next 7 days, the last few weeks
    form(
      '',
      `(?:the )?(next|coming|last|past|previous|within) ${COUNT} (day|week|month|year)${ENDS}s?`,
      ([way, count, unit], source) =>
        stretch(unitOf(unit), countOf(count) * (shiftOf(way) < 0 ? -1 : 1), source),
    ),
    // the past week, in the next month, the coming days
    form(
      '',
      `(?:(?:the |this )?(past)|(?<=\\b(?:in|within|over) )the (last|next)|the (?=coming days)(coming)) (days|week|month|year)\\b`,
      ([past, way, , unit], source) =>
        stretch(unit === 'days' ? 'week' : unitOf(unit), past || way === 'last' ? -1 : 1, source),
    ),
    // two weeks ago, in 3 days; "a few days ago" is anywhere in the last week
    form(
      '',
      `(?:in ${COUNT} (day|week|month|year)s?\\b(?! ago)|${COUNT} (day|week|month|year)s? (ago|from now)\\b)`,
      ([inCount, inUnit, count = inCount, unit = inUnit, way], source) => {
        const sign = way === 'ago' ? -1 : 1;
        if (count?.includes('few')) return stretch(unitOf(unit), 6 * sign, source);
        return wholeUnit(unitOf(unit), countOf(count) * sign, source);
      },
    ),
    // March next year, last March, March 2027, in March
    form(
      '',
      `${PART}(?:(this|next|last) )?(${MONTH})(?:,? (?:of )?(?:(\\d{4})(?!\\d)|(this|next|last) year\\b))?`,
      ([part, shift, name = '', year, yearShift], source, span) => {
        const { text } = source;
        const isAlone =
          holdsAt(MAYBE_RANGE_BEFORE, text, span.start) &&
          holdsAt(QUESTION_ENDS, text, span.end) &&
          !ALSO_A_NAME.test(name);
        const isRange =
          holdsAt(MONTH_IS_RANGE_BEFORE, text, span.start) ||
          (holdsAt(MONTH_IS_RANGE_AFTER, text, span.end) &&
            !/^(?:may|april|june|jan)'/.test(text.slice(span.start)));
        if (!(
          part ||
          year ||
          yearShift ||
          isAlone ||
          isRange ||
          (shift && !holdsAt(VERB_AHEAD, text, span.end))
        ))
          return null;
        const month = monthOf(name);
        const steps = shiftOf(shift);
        const isOtherYear = steps * (month - source.month) <= 0;
        const relativeYear = yearShift
          ? source.year + shiftOf(yearShift)
          : shift
            ? source.year + (isOtherYear ? steps : 0)
            : undefined;
        const whole = wholeMonth(
          month,
          year ? Number(year) : relativeYear,
          source,
          speaksOfThePast(source, span),
        );
        return thirdOf(whole, thirdNamed(part));
      },
    ),
    // 2027/3, 2027-03
    form('(?<![/.-])', '(20\\d\\d)[/-](\\d\\d?)(?![\\w/.-])', ([year, month], source) =>
      wholeMonth(Number(month), Number(year), source),
    ),
    // next week, early next month, the weekend
    form(
      '',
      `${PART}(?:(?:the )?(${SHIFT}) |(?<=\\bof |\\bfor )the |the (?=week-?end)|(?=week-?end(?:'?s)?(?: ${PLANS}|\\W{0,3}$))|(?<=\\bend of ))${UNIT}${ENDS}(?! of )`,
      ([part, shift = '', unit], source) => {
        // The coming weekend is this week's, but the coming week is the next.
        const isThisWeekend = unitOf(unit) === 'weekend' && shift.includes('coming');
        return thirdOf(
          wholeUnit(unitOf(unit), isThisWeekend ? 0 : shiftOf(shift), source),
          thirdNamed(part),
        );
      },
    ),
    form('(?<=\\b(?:in|during|from|since) )', '(\\d{4})(?![\\w/-]|[.,]\\d)', ([year], source) =>
      Math.abs(Number(year) - source.year) <= 30 ? wholeYear(Number(year)) : null,
    ),
  ],
};
