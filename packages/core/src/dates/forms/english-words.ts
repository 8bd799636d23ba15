const MONTHS = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const WEEKDAYS = 'mon|tue|wed|thu|fri|sat|sun';

export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)';
export const TOMORROW = '(?:tomm?orr?ow|tmrw?)';
export const SHIFT =
  '(?:this past|this coming|this upcoming|this|next|last|previous|following|coming|upcoming|past|current)';

export function monthOf(name = ''): number {
  return MONTHS.indexOf(name.slice(0, 3)) / 4 + 1;
}

export function weekdayNamed(name = ''): number {
  return WEEKDAYS.indexOf(name.slice(0, 3)) / 4;
}

/** How many weeks, months or years ahead a SHIFT word points. */
export function shiftOf(word = ''): number {
  if (/next|following|coming/.test(word)) return 1;
  return /last|previous|past/.test(word) ? -1 : 0;
}
