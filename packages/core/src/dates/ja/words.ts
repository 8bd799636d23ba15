/** The year before each era's first. */
const ERA_BASES: [string, number][] = [
  ['令和r㋿', 2018],
  ['平成h㍻', 1988],
  ['昭和s㍼', 1925],
];

const SHIFTS: Record<string, number | undefined> = {
  再来: 2,
  さらい: 2,
  来: 1,
  らい: 1,
  先: -1,
  せん: -1,
  昨: -1,
  去: -1,
  きょ: -1,
  先々: -2,
  先先: -2,
  一昨: -2,
};

export const ERA = '(?:令和|平成|昭和|[㋿㍻㍼]|(?<![a-z\\d])[rhs])';
export const WEEKDAY_KANJI = '月火水木金土日';
/** What goes before 週 or 月. */
export const JAPANESE_SHIFT = '(?:再来|先[々先]|[今来先])';
/** What goes before 年. */
export const YEAR_SHIFT = '(?:再来|一昨|[今本来去昨])';

/** What may stand between a date and the word that joins it to the next. */
export const TIME_OF_DAY = '(?: ?の?(?:午[前後])?\\d{1,2}(?::\\d\\d|時(?:半|\\d\\d分)?))?';

export function yearOfEra(era = '', year: number): number {
  return (ERA_BASES.find(([names]) => names.includes(era))?.[1] ?? NaN) + year;
}

export function japaneseShiftOf(word = ''): number {
  return SHIFTS[word] ?? 0;
}
