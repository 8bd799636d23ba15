import { ENGLISH_COUNT, numberOf } from '../numbers';
import { WHOLE_MONTH } from './months';
import { PART, PLANS, SHIFT, shiftOf, thirdNamed, WORD_ENDS } from './words';
import { form, patternCues, type Family } from '../form';
import { asName, stretch, thirdOf, wholeMonth, wholeUnit, wholeYear, type Unit } from '../periods';

const UNIT = '(week-?end|week|month|year)';
const COUNT = `(${ENGLISH_COUNT}|(?:a )?(?:few|couple(?: of)?))`;

const NUMBERED =
  'order|number|no|ref|code|pin|id|room|flight|unit|suite|apt|ext|ending|office|windows';

function unitOf(word = ''): Unit {
  return word.replace('-', '') as Unit;
}

function countOf(word = ''): number {
  if (word.includes('few')) return 3;
  return word.includes('couple') ? 2 : numberOf(word);
}

/** For questions only. */
export const ENGLISH_PERIODS: Family = {
  cues: patternCues(/(?<![a-z\d])[a-z\d]/g),
  forms: [
    form('', "(?:the )?day after(?=\\W{0,3}$|'s| plans)", (_, context) =>
      wholeUnit('day', 2, context),
    ),
    // the week after next
    form(
      '',
      `(?:the )?${UNIT} (after next|before last)\\b(?: (?:week|month|year)\\b)?`,
      ([unit, way], context) => wholeUnit(unitOf(unit), way === 'after next' ? 2 : -2, context),
    ),
    // the next 7 days, the last few weeks
    form(
      '',
      `(?:the )?(next|coming|last|past|previous|within) ${COUNT} (day|week|month|year)${WORD_ENDS}s?`,
      ([way, count, unit], context) =>
        stretch(unitOf(unit), countOf(count) * (shiftOf(way) < 0 ? -1 : 1), context),
    ),
    // the past week, in the next month, the coming days
    form(
      '',
      `(?:(?:the |this )?(past)|(?<=\\b(?:in|within|over) )the (last|next)|the coming(?= days)) (days|week|month|year)\\b`,
      ([past, way, unit], context) =>
        stretch(unit === 'days' ? 'week' : unitOf(unit), past || way === 'last' ? -1 : 1, context),
    ),
    // two weeks ago, in 3 days; "a few days ago" is anywhere in the last week
    form(
      '',
      `(?:in ${COUNT} (day|week|month|year)s?\\b(?! ago)|${COUNT} (day|week|month|year)s? (ago|from now)\\b)`,
      ([inCount, inUnit, count = inCount, unit = inUnit, way], context) => {
        const sign = way === 'ago' ? -1 : 1;
        if (count?.includes('few')) return stretch(unitOf(unit), 6 * sign, context);
        return wholeUnit(unitOf(unit), countOf(count) * sign, context);
      },
    ),
    WHOLE_MONTH,
    // 2027/3, 2027-03
    form('(?<![/.-])', '(20\\d\\d)[/-](\\d\\d?)(?![\\w/.-])', ([year, month], context) =>
      wholeMonth(Number(month), Number(year), context),
    ),
    // next week, early next month, the weekend
    form(
      '',
      `${PART}(?:(?:the )?(${SHIFT}) |(?<=\\bof |\\bfor )the |the (?=week-?end)|` +
        `(?=week-?end(?:'?s)?(?: ${PLANS}|\\W{0,3}$))|(?<=\\bend of ))${UNIT}${WORD_ENDS}(?! of )`,
      ([part, shift = '', unit], context) => {
        // The coming weekend is this week's, but the coming week is the next.
        const isThisWeekend = unitOf(unit) === 'weekend' && shift.includes('coming');
        return thirdOf(
          wholeUnit(unitOf(unit), isThisWeekend ? 0 : shiftOf(shift), context),
          thirdNamed(part),
        );
      },
    ),
    // in 2026
    form('(?<=\\b(?:in|during|from|since) )', '(\\d{4})(?![\\w/-]|[.,]\\d)', ([year], context) =>
      Math.abs(Number(year) - context.year) <= 30 ? wholeYear(Number(year)) : null,
    ),
    // rent 2025, but not order 2025
    form(
      `(?<![$£€¥#/.,:-]|\\d{3} |\\b(?:${NUMBERED})[.:]? )`,
      '(20\\d\\d)(?![\\w/:\\u3040-\\u9fff-]|[., ]\\d)',
      ([digits], context) => {
        const yearsAgo = context.year - Number(digits);
        const isAlone = context.text.trim() === digits;
        return yearsAgo >= -2 && yearsAgo <= 15 && !isAlone
          ? asName(wholeYear(Number(digits)))
          : null;
      },
    ),
  ],
};
