import { join } from 'node:path';
import { findDates } from '@mailsearch/core/internals';
import { readJsonLines } from './data-sets';

interface Label {
  text: string;
  from: string;
  kind: string;
  alternatives?: { from: string }[];
}

interface Sentence {
  text: string;
  /** Local time, with no zone. */
  reference: string;
  expected: Label[];
}

const MONTH_NAME = /(?<![a-z])(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const MONTH_AND_DAY_IN_NUMBERS =
  /\d[/.-]\d(?!\d? ?[ap]m)|^\d{4} ?\d\d ?\d\d$|[\d一二三四五六七八九十]月の?[\d一二三四五六七八九十]+日/;
/** "3 days after May 13" and "the first Friday of July" name another day than a month and a day. */
const COUNTED_FROM_A_DATE = /(days?|weeks?) (after|before|from)|(first|1st) (friday|week)|か月/i;
const DAY_OF_MONTH_ALONE = /the \d+(st|nd|rd|th)/;

function hasMonthAndDay({ kind, text }: Label): boolean {
  if (!['day', 'day-with-time'].includes(kind) || COUNTED_FROM_A_DATE.test(text)) return false;
  return MONTH_NAME.test(text) || MONTH_AND_DAY_IN_NUMBERS.test(text);
}

function isReadRight({ text, reference }: Sentence, label: Label): boolean {
  const days = [label, ...(label.alternatives ?? [])].map(({ from }) => from);
  return findDates(text, new Date(reference)).some(
    ({ from, to }) => from === to && days.includes(from),
  );
}

function evaluateLanguage(dataDir: string, language: string): string {
  const read = (name: string): Sentence[] => readJsonLines(join(dataDir, 'dates', `${name}.jsonl`));
  const verdicts = read(language).flatMap((sentence) =>
    sentence.expected.filter(hasMonthAndDay).map((label) => isReadRight(sentence, label)),
  );
  const right = verdicts.filter(Boolean).length;
  const share = ((100 * right) / verdicts.length).toFixed(1);
  const dateless = read(`${language}-no-date`).filter(({ text }) => !DAY_OF_MONTH_ALONE.test(text));
  const mistaken = dateless.filter(
    ({ text, reference }) => findDates(text, new Date(reference)).length > 0,
  );
  return (
    `dates, ${language}: ${right} of ${verdicts.length} days with a month and a day read right (${share}%); ` +
    `a date found in ${mistaken.length} of ${dateless.length} sentences that have none`
  );
}

export function evaluateDates(dataDir: string): string[] {
  return ['en', 'ja'].map((language) => evaluateLanguage(dataDir, language));
}
