import type { ClockForm } from '../times';
import { MONTH } from './words';

const HALF_OF_DAY = ' ?[ap]\\.?m\\b| in the (?:morning|afternoon|evening)| at night| tonight';
/** "12.30" is a price, unless a half of the day follows or it stands where a time would. */
const DOT =
  `\\.(?=\\d\\d(?:${HALF_OF_DAY}| ?- ?[\\d.:]{1,5} ?[ap]m))|` +
  `(?<=(?:\\bat|day,?|\\d ${MONTH},) \\d{1,2})\\.(?=[0-5][05](?![\\d%]|[.,]\\d| ?(?:p\\b|per|each|usd|gbp|eur|/)))`;
/** In "3-5pm" the end says which half of the day the start is in. */
const END_OF_RANGE = '(?= ?(?:-|to) ?(\\d{1,2})(?:[:.]\\d\\d)? ?([ap])m\\b)';

/** 3pm, 15:00, 3.30pm, at 7, noon */
export const ENGLISH_CLOCK: ClockForm = {
  pattern: new RegExp(
    '(?=[\\dnm])(?:(?<![\\d$£€¥]|\\d[:.,/])(\\d{1,2})' +
      `(?:(?::|${DOT})(\\d\\d)(?::\\d\\d)?(?!\\d)| o'?clock` +
      `|(?=${HALF_OF_DAY}| ?(?:-|to) ?\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m\\b)` +
      '|(?<=\\bat \\d{1,2})(?=[.,!?]?(?:\\s|$)(?![a-z\\d])| (?:on|in|at|for|with|today|tomorrow)\\b))' +
      `(?:(${HALF_OF_DAY})|${END_OF_RANGE}|)|\\b(noon|midday|midnight)\\b)`,
    'g',
  ),
  read: ([, hours, minutes, words, lastHour, lastHalf, name]) => {
    if (name) return { hours: '12', minute: 0, part: name === 'midnight' ? 'am' : 'pm' };
    const minute = Number(minutes ?? 0);
    if (words) {
      const isMorning = /a\.?m|morning/.test(words);
      return { hours, minute, part: isMorning ? 'am' : words.includes('night') ? 'night' : 'pm' };
    }
    if (!lastHalf) return { hours, minute };
    const isAfternoon = lastHalf === 'p' && Number(hours) % 12 <= Number(lastHour) % 12;
    return { hours, minute, part: isAfternoon ? 'pm' : 'am' };
  },
};
