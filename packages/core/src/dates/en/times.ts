import { ONES } from '../numbers';
import type { ClockForm, PartOfDay } from '../times';
import { MONTH, WEEKDAY } from './words';

const HALF_OF_DAY =
  ' ?[ap]\\.?m\\b|(?<=:\\d\\d|-\\d)[ap]\\b| in the (?:morning|afternoon|evening)| at night| tonight';
/** "12.30" is a price, unless a half of the day follows or it stands where a time would. */
const DOT =
  `\\.(?=\\d\\d(?:${HALF_OF_DAY}| ?- ?[\\d.:]{1,5} ?[ap]m))|` +
  `(?<=(?:\\bat|day,?|\\d ${MONTH},) \\d{1,2})\\.(?=[0-5][05](?![\\d%]|[.,]\\d| ?(?:p\\b|per|each|usd|gbp|eur|/)))|` +
  `(?<=\\b(?:off|starts?|meet|ko|open|time)(?: is)? \\d{1,2})\\.(?=[0-5][05](?: on\\b|,? ${WEEKDAY}))`;
const UNTIL = '(?: ?(?:-|to) ?|(?<=between [\\d:.]{1,5}) and )';
/** In "3-5pm" the end says which half of the day the start is in. */
const END_OF_RANGE = `(?=${UNTIL}(\\d{1,2})(?:[:.]\\d\\d)? ?([ap])(?:m|(?<=-\\d.))\\b)`;
/** What follows an hour, and not a count or a house number. */
const HOUR_ENDS = `(?=[.,!?]?(?:\\s|$)(?![a-z\\d])| (?:on|in|at|for|with|vs?|outside|sharp|then|if|this|next|today|tomorrow|${WEEKDAY})\\b)`;
const AFTER_A_DAY =
  '(?:day|morrow|night|evening|afternoon|arvo|morning),? (?:at )?(?:around|about|from)';

function partNamed(words: string): PartOfDay {
  if (/^ ?a(?!t)|morning/.test(words)) return 'am';
  return words.includes('night') ? 'night' : 'pm';
}

/** 3pm, 15:00, 3.30pm, 14h30, 0745 hrs, at 7 */
export const ENGLISH_CLOCK: ClockForm = {
  hint: /\d(?:[:.h]\d|\d\d ?h| ?[ap]\.?m|[ap]\b| o'?c|-?ish| in the| at n| toni|(?<=(?:at |@ ?|out |und |from ).))/g,
  pattern: new RegExp(
    '(\\d(?<![\\d$£€¥].|\\d[:.,/].)\\d?)' +
      `(?:(?::|${DOT}|(?<=at \\d\\d?)h|(?<=(?:at |\\b(?=0))\\d\\d)(?=\\d\\d ?h(?:ou)?rs))(\\d\\d)(?::\\d\\d)?(?!\\d)| o'?clock|-?ish\\b` +
      `|(?=${HALF_OF_DAY}|${UNTIL}\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m\\b|-\\dp\\b)` +
      `|(?<=(?:\\bat | @ ?|${AFTER_A_DAY} )\\d{1,2})${HOUR_ENDS})` +
      `(?:(${HALF_OF_DAY})|${END_OF_RANGE}|)`,
    'g',
  ),
  read: ([, hours, minutes, words, lastHour, lastHalf]) => {
    const minute = Number(minutes ?? 0);
    if (words) return { hours, minute, part: partNamed(words) };
    if (!lastHalf) return { hours, minute };
    const isAfternoon = lastHalf === 'p' && Number(hours) % 12 <= Number(lastHour) % 12;
    return { hours, minute, part: isAfternoon ? 'pm' : 'am' };
  },
};

const MINUTES: Record<string, number | undefined> = {
  half: 30,
  'half past': 30,
  'quarter past': 15,
  'quarter to': -15,
};
const SPELLED_HOUR = `${ONES}|ten|eleven|twelve`;

/** At seven, half past six, half 7, quarter to one, ten o'clock, noon */
export const SPOKEN_CLOCK: ClockForm = {
  hint: new RegExp(`noon|mid[dn]|half|quarter|clock|at (?:${SPELLED_HOUR})`, 'g'),
  pattern: new RegExp(
    `\\b(?:(half(?: past)?|quarter (?:past|to)) |(?=[a-z]{3,6} o'?clock|(?<=\\bat )[a-z]))(${SPELLED_HOUR}|1?\\d)` +
      `(?:( thirty)| o'?clock)?(?:(${HALF_OF_DAY})|(?<=clock)|${HOUR_ENDS})|\\b(noon|midday|midnight)\\b`,
    'g',
  ),
  read: ([, share = '', hours, thirty, words, name]) => {
    if (name) return { hours: '12', minute: 0, part: name === 'midnight' ? 'am' : 'pm' };
    const minute = thirty ? 30 : (MINUTES[share] ?? 0);
    return { hours, minute, part: words ? partNamed(words) : undefined };
  },
};
