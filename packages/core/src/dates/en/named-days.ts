import { fullYear, writtenDay } from '../calendar';
import { CARDINAL, numberOf, ONES, ORDINAL } from '../numbers';
import type { DateMeaning, DateContext } from '../date-match';
import { MONTH, monthOf } from './words';
import { dateWordCues, form, type Family } from '../form';

const GAP = '(?: {1,2}| {0,2}\\r?\\n)';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const STARTS = '(?<![a-z\\d$£€¥#/]|\\d[:.,])';
/** What shows that a number was the start of a time, an amount or a code. */
export const NUMBER_ENDS = "(?![a-z\\d%]|[:.]\\d|,\\d{3}(?!\\d)| ?[ap]\\.?m\\b| o'?clock|時)";
const SPELLED_YEAR = `(?:\\w{3,5}teen|twenty(?! (?:${ONES})\\b)) (?:oh |zero |hundred )?${CARDINAL}|two thousand(?: and)?(?: ${CARDINAL})?`;
const YEAR = `(?:(?: ?,|\\.| of| in)?${GAP}?((?:19|20)\\d\\d|1\\d{3}(?=[.,;)]|$)|'\\d\\d|(?<=of )\\d\\d(?=[.,]|$)|${SPELLED_YEAR})${NUMBER_ENDS})?`;

const A_VERB =
  '\\b(?:you|we|i|it|they|that|which|and) may(?= [a-z])(?! (?:the|f[io]|s[ei]|t[ehw]|e[il]|ni))';

function yearOf(written: string, context: DateContext): number {
  if (/^\d{4}/.test(written)) return Number(written);
  if (/\d/.test(written)) return fullYear(Number(written.slice(-2)), context);
  const rest = numberOf(written.replace(/^(two thousand|\w+) ?(and|oh|zero|hundred)? ?/, ''));
  return (written.startsWith('two ') ? 20 : numberOf(written.split(' ')[0])) * 100 + rest;
}

function named(
  context: DateContext,
  month?: string,
  day?: string,
  year?: string,
): DateMeaning | null {
  const written = {
    year: year === undefined ? undefined : yearOf(year, context),
    month: monthOf(month),
    day: numberOf(day),
  };
  return writtenDay('named', written, context);
}

export const ENGLISH_NAMED_DAYS: Family = {
  cues: dateWordCues(`${MONTH}(?<!${A_VERB})`),
  forms: [
    // 2026-Oct-09
    form(
      `${STARTS}(\\d{4})[-/ ]`,
      `(${MONTH})[-/ ](\\d{1,2})${NUMBER_ENDS}(?!,? \\d{4})`,
      ([year, month, day], context) => named(context, month, day, year),
    ),
    // 09-Oct-26, 9/Oct/2026, 09OCT26
    form(
      `${STARTS}(\\d{1,2})([-/]?)`,
      `(${MONTH})\\3(\\d{4}|\\d\\d)(?![a-z\\d])`,
      ([day, , month, year], context) => named(context, month, day, year),
    ),
    // 9 Oct 26, where only a year close to this one is not taken for the day
    form(
      `${STARTS}(${DAY}) `,
      `(${MONTH}) (\\d\\d)${NUMBER_ENDS}(?!,? \\d{4})`,
      ([day, month, year], context) =>
        Math.abs(fullYear(Number(year), context) - context.year) <= 1
          ? named(context, month, day, year)
          : null,
    ),
    // Oct-9-2026
    form('', `(${MONTH})([-/])(\\d{1,2})\\3(\\d{4})(?!\\d)`, ([month, , day, year], context) =>
      named(context, month, day, year),
    ),
    // October 9, Oct. 9th 2026, October the ninth
    form(
      `(?<!(?:\\d[a-z]{2}|${ORDINAL}) of )`,
      `(${MONTH})(?:\\.?${GAP}?|[-/]| the |, (?=\\d{1,2}[a-z]))` +
        `(${DAY}|${ORDINAL}|(?!${SPELLED_YEAR})${CARDINAL}(?<!(?:may|march) \\w{1,9})|twenty[ -]${CARDINAL})` +
        `${NUMBER_ENDS}(?!-\\d{1,2}(?::\\d\\d)? ?[ap]m)${YEAR}`,
      ([month, day, year], context) => named(context, month, day, year),
    ),
    // 9 October, the 9th of Oct 2026
    form(
      `${STARTS}(?:the )?(${DAY}|${ORDINAL}|${CARDINAL})((?: day)? of${GAP}|\\.?${GAP}|-|)`,
      `(${MONTH})(?! (?:be|not|have|also|need|take)\\b(?<=may \\w{2,4}))${YEAR}`,
      ([day = '', joint, month, year], context, span) => {
        const meaning = named(context, month, day, year);
        if (!meaning || year || joint?.includes('of') || /\d[a-z]/.test(day)) return meaning;
        // "Step 2 may fail", "one March morning"
        const isVerb = /ma(?:y|rch)$/.test(context.original.slice(span.start, span.end));
        return { ...meaning, doubtful: /^[a-z]/.test(day) || (isVerb && !context.isQuestion) };
      },
    ),
  ],
};
