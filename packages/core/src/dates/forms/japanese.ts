import { ahead, behind, holdsAt } from '../../text/sticky';
import {
  dayInMonth,
  dayOfMonth,
  looseWeekday,
  nextWeekday,
  weekdayInWeek,
  writtenDay,
} from '../calendar';
import { JAPANESE_COUNT, KANJI_NUMERAL, numberOf } from '../numbers';
import { oneDay, type Source } from '../reading';
import { patternCues } from './cues';
import { form, type Family, type Form } from './form';
import {
  ERA,
  JAPANESE_SHIFT,
  japaneseShiftOf,
  WEEKDAY_KANJI,
  YEAR_SHIFT,
  yearOfEra,
} from './japanese-words';

export const WHOLE_NUMBER = `(?<!\\d|${KANJI_NUMERAL})(${JAPANESE_COUNT}) ?`;
/** Three groups, for `japaneseYear`. */
export const JAPANESE_YEAR = `(?:(${ERA}) ?(?=.)|)(?:(\\d{1,4}|${KANJI_NUMERAL}{1,5}|元) ?|(${YEAR_SHIFT}))年の? {0,2}`;
const CIRCLED_WEEKDAYS = '㈪㈫㈬㈭㈮㈯㈰';
const KANA_DAYS = 'あした|あす|あさって|きょう|きのう|おととい|おとつい|けさ|こんや';
/** Kana has no spaces, so a word is known by its particles: あすの, but not あすか or とうきょう. */
const KANA_STARTS = '(?<![ぁ-ん](?<![はもがのにでをとらどねよゃ]))';
const KANA_ENDS =
  '(?![ぁ-んー](?<![のはもにがで])(?<!(?=から|まで|よ[ろてる]|くる|きた|なに|とどい|って|と[あき]).))';
/** A day of the month, and not a count of days (3日間, 3日に1回, 最大3日まで). */
const USED_AS_A_DAY = ahead(
  ' ?(?:まで|迄|から|より|[はの](?![間う])|に(?![\\d一]{1,2}[回度]|わた|渡|つき)|午[前後]|\\d{1,2}[時:]|締|必着|$)',
);
const COUNTED = behind(
  '(?:[毎各翌同ヶかカケヵ箇]月の?|[毎約第年週泊~-]|最[大長短低]|あと|残り|生後|通常|[\\d][.,]|から|より) ?',
);

export function japaneseYear(
  [era, year, shift]: (string | undefined)[],
  source: Source,
): number | undefined {
  if (shift) return source.year + japaneseShiftOf(shift);
  if (year === undefined) return undefined;
  const value = numberOf(year);
  if (era) return yearOfEra(era, value);
  if (value >= 100) return value;
  // 26年 is short for 2026, but the 3年 of 3年4月5日 may be a school year or an era's.
  return Math.abs(2000 + value - source.year) <= 5 ? 2000 + value : undefined;
}

function fixed(before: string, fromCue: string, daysAhead: number): Form {
  return form(before, fromCue, (_, source) => oneDay('relative', source.today + daysAhead));
}

function kana(words: string, daysAhead: number): Form {
  return fixed(KANA_STARTS, `(?:${words})${KANA_ENDS}`, daysAhead);
}

export const JAPANESE: Family = {
  cues: patternCues(
    new RegExp(
      `(?=[月日曜(今昨明あおきけこ${CIRCLED_WEEKDAYS}])(?:[月日曜${CIRCLED_WEEKDAYS}]|\\([${WEEKDAY_KANJI}]|[今昨明][朝夜晩]|${KANA_DAYS})`,
      'g',
    ),
  ),
  forms: [
    // 10月9日, 令和8年10月9日, 十月九日, 10月9〜11日
    form(
      `(?:${JAPANESE_YEAR})?${WHOLE_NUMBER}`,
      `月の? {0,2}(${JAPANESE_COUNT})(?: ?[日号](?![間分])|(?=\\([${WEEKDAY_KANJI}]|[~・、,-]\\d{1,2}日))`,
      (groups, source) => {
        const [month, day] = groups.slice(3).map((group) => numberOf(group));
        return writtenDay(
          'named',
          { year: japaneseYear(groups, source), month, day: day ?? 0 },
          source,
        );
      },
    ),
    // 来月20日
    form(`(${JAPANESE_SHIFT})`, `月の? ?(${JAPANESE_COUNT})日(?![間分])`, ([shift, day], source) =>
      dayInMonth(japaneseShiftOf(shift), numberOf(day), source),
    ),
    // 来週の金曜, 今度の金曜日, 金曜
    form(
      `(?:(${JAPANESE_SHIFT})週末?の? ?|(次|今度|この前|この間|この)の?)?([${WEEKDAY_KANJI}])`,
      '曜日?',
      ([week, which, name = ''], source, span) => {
        const weekday = WEEKDAY_KANJI.indexOf(name);
        const { today } = source;
        if (week) return oneDay('relative', weekdayInWeek(weekday, japaneseShiftOf(week), today));
        if (!which || which === 'この')
          return oneDay('weekday', looseWeekday(weekday, source, span));
        return oneDay(
          'relative',
          nextWeekday(weekday, today + (which.startsWith('この') ? -7 : 1)),
        );
      },
    ),
    // (金), (月・祝), ㈮
    form(
      '',
      `(?:\\(([${WEEKDAY_KANJI}])(?:曜日?)?(?:[・/、, ]?[祝休]日?)?\\)|([${CIRCLED_WEEKDAYS}]))`,
      ([plain, circled = ''], source) => {
        const weekday = plain ? WEEKDAY_KANJI.indexOf(plain) : CIRCLED_WEEKDAYS.indexOf(circled);
        return { ...oneDay('weekday', nextWeekday(weekday, source.today)), weak: true };
      },
    ),
    // The guards keep out names (今日子, 明日香) and words that only run into 日 (説明日, 日本日程).
    fixed('今', '日(?![子的]|では|こ[のん]頃|このごろ)', 0),
    fixed('(?<![日基資熊見根脚絵山松坂宮橋岡\\d])本', '日', 0),
    fixed('明[々明]後', '日', 3),
    fixed('明後', '日', 2),
    fixed('(?<![説証発表声判不透照解究釈弁文])明', '日(?![香葉菜美花華佳奈実海])', 1),
    fixed('一昨', '日', -2),
    fixed('昨', '日', -1),
    fixed('', '今[朝夜晩]', 0),
    fixed('(?<![説証照])', '明[朝晩](?![体鮮])', 1),
    fixed('', '昨[夜晩]', -1),
    fixed('し', 'あさって', 3),
    fixed('', 'あさって', 2),
    fixed('', 'おと[とつ]い', -2),
    fixed('', 'あした(?!ば)', 1),
    kana('あす', 1),
    kana('きょう|けさ|こんや', 0),
    kana('きのう', -1),
    // 3日後, unless it counts from something else, as in 接種の3日後
    form(
      `(?<![のら\\u4e00-\\u9fff~-])(?:(?:今日|本日|今)から)?${WHOLE_NUMBER}`,
      '日(後|前(?!後|まで|から|より|迄))',
      ([count, way], source) =>
        way === '後' || source.isQuestion
          ? oneDay('relative', source.today + numberOf(count) * (way === '後' ? 1 : -1))
          : null,
    ),
    // 20日(金), 20日までに
    form(`(?<!月の? ?)${WHOLE_NUMBER}`, '日(?![間分目後前以程ほ])', ([day = ''], source, span) => {
      const meaning = dayOfMonth(numberOf(day), source, span);
      if (!meaning) return null;
      // 1日 and 一日 mostly mean "a day".
      meaning.weak =
        numberOf(day) === 1 ||
        holdsAt(COUNTED, source.text, span.start) ||
        !holdsAt(USED_AS_A_DAY, source.text, span.end);
      return meaning;
    }),
  ],
};
