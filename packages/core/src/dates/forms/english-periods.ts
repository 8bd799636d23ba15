import { ENGLISH_COUNT, numberOf } from '../numbers';
import { patternCues } from './cues';
import { WHOLE_MONTH } from './english-month';
import { PART, PLANS, SHIFT, shiftOf, thirdNamed, WORD_ENDS } from './english-words';
import { form, type Family } from './form';
import { stretch, thirdOf, wholeMonth, wholeUnit, wholeYear, type Unit } from './periods';

const UNIT = '(week-?end|week|month|year)';
const COUNT = `(${ENGLISH_COUNT}|(?:a )?(?:few|couple(?: of)?))`;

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
      `(?:the )?(next|coming|last|past|previous|within) ${COUNT} (day|week|month|year)${WORD_ENDS}s?`,
      ([way, count, unit], source) =>
        stretch(unitOf(unit), countOf(count) * (shiftOf(way) < 0 ? -1 : 1), source),
    ),
    // the past week, in the next month, the coming days
    form(
      '',
      `(?:(?:the |this )?(past)|(?<=\\b(?:in|within|over) )the (last|next)|the coming(?= days)) (days|week|month|year)\\b`,
      ([past, way, unit], source) =>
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
    WHOLE_MONTH,
    // 2027/3, 2027-03
    form('(?<![/.-])', '(20\\d\\d)[/-](\\d\\d?)(?![\\w/.-])', ([year, month], source) =>
      wholeMonth(Number(month), Number(year), source),
    ),
    // next week, early next month, the weekend
    form(
      '',
      `${PART}(?:(?:the )?(${SHIFT}) |(?<=\\bof |\\bfor )the |the (?=week-?end)|` +
        `(?=week-?end(?:'?s)?(?: ${PLANS}|\\W{0,3}$))|(?<=\\bend of ))${UNIT}${WORD_ENDS}(?! of )`,
      ([part, shift = '', unit], source) => {
        // The coming weekend is this week's, but the coming week is the next.
        const isThisWeekend = unitOf(unit) === 'weekend' && shift.includes('coming');
        return thirdOf(
          wholeUnit(unitOf(unit), isThisWeekend ? 0 : shiftOf(shift), source),
          thirdNamed(part),
        );
      },
    ),
    // in 2026
    form('(?<=\\b(?:in|during|from|since) )', '(\\d{4})(?![\\w/-]|[.,]\\d)', ([year], source) =>
      Math.abs(Number(year) - source.year) <= 30 ? wholeYear(Number(year)) : null,
    ),
  ],
};
