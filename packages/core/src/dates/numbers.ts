export const ONES = 'one|two|three|four|five|six|seven|eight|nine';
const TEENS = 'ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen';
const TENS = 'twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';
const FIRSTS = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';
const TENTHS = `${TEENS.replace('twelve', 'twelf').replace(/\w+/g, '$&th')}|twentieth`;
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_UNITS: Record<string, number | undefined> = { 十: 10, 廿: 20, 百: 100, 千: 1000 };

/** One to ninety-nine. */
export const CARDINAL = `(?:(?:${TENS})(?:[ -](?:${ONES}))?|${TEENS}|${ONES})`;
/** First to thirty-first. */
export const ORDINAL = `(?:(?:(?:twenty|thirty)[ -])?(?:${FIRSTS})|${TENTHS}|thirtieth)`;
export const ENGLISH_COUNT = `(?:\\d{1,3}|an?|${CARDINAL})`;
export const KANJI_NUMERAL = `[${KANJI_DIGITS}十廿百千]`;
export const JAPANESE_COUNT = `(?:\\d{1,3}|${KANJI_NUMERAL}{1,3})`;

function numbered(words: string, step: number, first: number): [string, number][] {
  return words.split('|').map((word, index) => [word, first + index * step]);
}

const WORD_VALUES = new Map([
  ...numbered(`${ONES}|${TEENS}`, 1, 1),
  ...numbered(`${FIRSTS}|${TENTHS}`, 1, 1),
  ...numbered(TENS, 10, 20),
  ...numbered('a|an|元', 0, 1),
  ['thirtieth', 30],
]);

function kanjiValue(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    const unit = KANJI_UNITS[character];
    if (unit) total += (digits || 1) * unit;
    digits = unit ? 0 : digits * 10 + KANJI_DIGITS.indexOf(character);
  }
  return total + digits;
}

/** Reads "21", "21st", "twenty-first", "二十一" or "二一". */
export function numberOf(written = ''): number {
  const digits = parseInt(written, 10);
  if (!Number.isNaN(digits)) return digits;
  return written
    .split(/[ -]/)
    .reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? kanjiValue(word)), 0);
}
