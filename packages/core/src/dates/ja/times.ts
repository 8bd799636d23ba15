import { KANJI_NUMERAL, numberOf } from '../numbers';
import type { ClockForm, PartOfDay } from '../times';

const NUMBER = `\\d{1,2}|${KANJI_NUMERAL}{1,3}`;

function partNamed(word: string): PartOfDay {
  if (word === '昼') return 'midday';
  if (word.includes('夜')) return 'night';
  return /午前|朝|am/.test(word) ? 'am' : 'pm';
}

/** 午後3時半, 夜8:00, PM3:00, 18-20時, 正午 */
export const JAPANESE_CLOCK: ClockForm = {
  hint: /[時午]|[朝昼方夜晩m]の? ?\d/g,
  pattern: new RegExp(
    '(?:(午前|午後|朝|昼|夕方|深夜|夜|晩|(?<![\\da-z] ?)[ap]m)の? ?)?' +
      `(?<![\\d$£€¥]|\\d[:.,/]|${KANJI_NUMERAL})(${NUMBER})` +
      `(?::(\\d\\d)(?!\\d)| ?時(?![間代期点的])(?:(半)|(${NUMBER})分)?|(?=[~-]\\d\\d?時(?!間)))|正午`,
    'g',
  ),
  read: ([words, part, hours, minutes, half, countedMinutes]) => {
    if (!hours) return { hours: '12', minute: 0, part: 'pm' };
    // 一時 alone means "for a while", and 15:00 alone is every language's.
    if (words === '一時' || (minutes && !part)) return null;
    const minute = half ? 30 : numberOf(minutes ?? countedMinutes ?? '0');
    return { hours, minute, part: part ? partNamed(part) : undefined };
  },
};
