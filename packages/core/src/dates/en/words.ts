export const MONTHS = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec'.split('|');
const WEEKDAYS = 'mon|tue|wed|thu|fri|sat|sun'.split('|');
/** How the words open that the English forms of a day are tried at. */
export const DATE_WORDS = [
  ...MONTHS,
  ...WEEKDAYS,
  ...'today|yester|days|tom|toni|tmr|this mor|this aft|this eve|last ni'.split('|'),
];

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)';
export const TOMORROW = '(?:tomm?orr?ow|tmrw?)';
export const SHIFT =
  '(?:(?:this )?(?:past|coming|upcoming)|this|next|last|previous|following|current)';
export const PART = '(?:(early|mid|late|(?:the )?(?:start|beginning|middle|end) of)[ -])?';
export const PLANS =
  '(?:plans?|schedule|agenda|calendar|events|appointments|e?-?mails?|messages)\\b';
/** People leave out the apostrophe of "today's". */
export const WORD_ENDS = '(?=s?(?![a-z\\d]))';

/** What is named after the month that it is for, and so is never a coming one. */
export const BILL =
  '(?:bills?|statements?|invoices?|receipts?|pay ?slips?|pay ?stubs?|salary|rent|payments?|charges?|fees?|usage|' +
  'balance|orders?|purchases?|expenses|spending|tax|energy|electric(?:ity)?|gas|water|newsletters?|reports?|minutes)';
export const MOVE_VERB =
  '(?:(?:mov|chang|reschedul|rearrang|postpon)(?:e|ed|ing)|(?:push|switch|shift|rebook|correct)(?:ed)?|' +
  'extended|delayed|put back|brought forward)';
/** What may stand between a date and the word that joins it to the next. */
export const TIME_OF_DAY = '(?:,? ?(?:at |from )?\\d{1,2}(?:[:.]\\d\\d ?(?:[ap]m)?| ?[ap]m))?';
/** English wording says nothing across Japanese text, and stopping there spares the search. */
export const SENTENCE = '[^.!?\\n\\u3001-\\u9fff]';
export const CLAUSE = '[^.,;!?\\n\\u3001-\\u9fff]';

/** Up to `length` characters of one sentence, with none of the `words`. */
export function upTo(length: number, words: string): string {
  return `(?:(?!\\b(?:${words})\\b)[^.;!?\\n\\u3001-\\u9fff]){0,${length}}`;
}

export function monthOf(name = ''): number {
  return MONTHS.indexOf(name.slice(0, 3)) + 1;
}

export function weekdayNamed(name = ''): number {
  return WEEKDAYS.indexOf(name.slice(0, 3));
}

/** How many weeks, months or years ahead a SHIFT word points. */
export function shiftOf(word = ''): number {
  if (/next|following|coming/.test(word)) return 1;
  return /last|previous|past/.test(word) ? -1 : 0;
}

/** Which third of a period a PART word means; -1 for all of it. */
export function thirdNamed(word = ''): number {
  return [/early|start|beginning/, /mid/, /late|end/].findIndex((third) => third.test(word));
}
