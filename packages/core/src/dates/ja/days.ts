import { ahead, behind, holdsAt } from '../../text/sticky';
import {
  dayInMonth,
  dayOfMonth,
  dayOnWeekday,
  nextWeekday,
  speaksOfThePast,
  weekdayInWeek,
  writtenDay,
} from '../calendar';
import { JAPANESE_COUNT, KANJI_NUMERAL, numberOf } from '../numbers';
import { oneDay, withDoubt, type DateContext } from '../date-match';
import { partsOf, serialOf } from '../days';
import { form, patternCues, ROW_START, wordCues, type Family, type Form } from '../form';
import {
  ERA,
  JAPANESE_SHIFT,
  japaneseShiftOf,
  WEEKDAY_KANJI,
  YEAR_SHIFT,
  yearOfEra,
} from './words';

export const WHOLE_NUMBER = `(?<!\\d|${KANJI_NUMERAL})(${JAPANESE_COUNT}) ?`;
/** Three groups, for `japaneseYear`. */
export const JAPANESE_YEAR = `(?:(${ERA}) ?(?=.)|)(?:(\\d{1,4}|${KANJI_NUMERAL}{1,5}|元) ?|(${YEAR_SHIFT}))年の? {0,2}`;
const CIRCLED_WEEKDAYS = '㈪㈫㈬㈭㈮㈯㈰';
/** A weekday in a table's cell of its own. */
const BARE_WEEKDAY = `[ |]{1,3}([${WEEKDAY_KANJI}])(?=[ |\\r\\n]|$)`;
/** Kana has no spaces, so a word is known by its particles: あすの, but not あすか or とうきょう. */
const KANA_STARTS = '(?<![ぁ-ん](?<![はもがのにでをとらどねよゃ]))';
const KANA_ENDS =
  '(?![ぁ-んー](?<![のはもにがで])(?<!(?=から|まで|よ[ろてる]|くる|きた|なに|とどい|って|と[あき]).))';
/** A day of the month, and not a count of days (3日間, 3日に1回, 最大3日まで). */
const USED_AS_A_DAY = ahead(
  ' ?(?:まで|迄|から|より|[はの](?![間う])|に(?![\\d一]{1,2}[回度]|わた|渡|つき)|午[前後]|\\d{1,2}[時:]|が?(?:締|期限)|必着|って|を予定|で(?:お願|どう|いかが)|(?<=(?:^|[\\n。])\\d\\d日)、|$)',
);
const COUNTED = behind(
  '(?:[毎各翌同ヶかカケヵ箇]月の?|[毎約第年週泊~-]|最[大長短低]|あと|残り|生後|通常|[\\d][.,]|から|より) ?',
);

export function japaneseYear(
  [era, year, shift]: (string | undefined)[],
  context: DateContext,
): number | undefined {
  if (shift) return context.year + japaneseShiftOf(shift);
  if (year === undefined) return undefined;
  const value = numberOf(year);
  if (era) return yearOfEra(era, value);
  if (value >= 100) return value;
  // 26年 is short for 2026, but the 3年 of 3年4月5日 may be a school year or an era's.
  return Math.abs(2000 + value - context.year) <= 5 ? 2000 + value : undefined;
}

function fixed(before: string, fromCue: string, daysAhead: number): Form {
  return form(before, fromCue, (_, context) => oneDay('relative', context.today + daysAhead));
}

function kana(words: string, daysAhead: number): Form {
  return fixed(KANA_STARTS, `(?:${words})${KANA_ENDS}`, daysAhead);
}

const AT_MONTH: Family = {
  cues: wordCues(['月'], `月の? {0,2}(?:[\\d末]|${KANJI_NUMERAL})`),
  forms: [
    // 10月9日, 令和8年10月9日, 十月九日, 10月9〜11日
    form(
      `(?:${JAPANESE_YEAR})?${WHOLE_NUMBER}`,
      `月の? {0,2}(${JAPANESE_COUNT})(?: ?[日号](?![間分])|(?=\\([${WEEKDAY_KANJI}]|(?:[~・、,-]\\d{1,2}){1,6}日))`,
      (groups, context) => {
        const [month, day] = groups.slice(3).map((group) => numberOf(group));
        return writtenDay(
          'named',
          { year: japaneseYear(groups, context), month, day: day ?? 0 },
          context,
        );
      },
    ),
    // 10月末まで, 今月末日. In a question, the end of a month is its last days.
    form(
      `(?:(${JAPANESE_SHIFT})|(?:${JAPANESE_YEAR})?${WHOLE_NUMBER})`,
      '月末(?:日|(?=まで|迄|[がを]?(?:締|期限)))',
      ([shift, ...groups], context) => {
        const written = {
          year: japaneseYear(groups, context),
          month: numberOf(groups[3]),
          day: 28,
        };
        const late = shift
          ? dayInMonth(japaneseShiftOf(shift), written.day, context)
          : writtenDay('named', written, context);
        if (!late || context.isQuestion) return null;
        const { year, month } = partsOf(late.from);
        return oneDay(late.kind, serialOf(year, month + 1, 0));
      },
    ),
    // 来月20日
    form(`(${JAPANESE_SHIFT})`, `月の? ?(${JAPANESE_COUNT})日(?![間分])`, ([shift, day], context) =>
      dayInMonth(japaneseShiftOf(shift), numberOf(day), context),
    ),
  ],
};

const AT_WEEKDAY: Family = {
  cues: wordCues(['曜']),
  forms: [
    // 来週の金曜, 今度の金曜日, 金曜
    form(
      `(?:(${JAPANESE_SHIFT})週末?の? ?|(次|今度|この前|この間|この)の?)?([${WEEKDAY_KANJI}])`,
      '曜日?',
      ([week, which, name = ''], context) => {
        const weekday = WEEKDAY_KANJI.indexOf(name);
        const { today } = context;
        if (week) return oneDay('relative', weekdayInWeek(weekday, japaneseShiftOf(week), today));
        if (!which || which === 'この') return oneDay('weekday', nextWeekday(weekday, today));
        return oneDay(
          'relative',
          nextWeekday(weekday, today + (which.startsWith('この') ? -7 : 1)),
        );
      },
    ),
  ],
};

const AT_BRACKET: Family = {
  cues: wordCues(['(', ...CIRCLED_WEEKDAYS], `[^(]|.[${WEEKDAY_KANJI}]`),
  forms: [
    // A calendar's row: 17(土)
    form(
      `${ROW_START}(\\d{1,2}) ?`,
      `\\(([${WEEKDAY_KANJI}])(?:・?祝)?\\)`,
      ([day, name = ''], context) =>
        dayOnWeekday(numberOf(day), WEEKDAY_KANJI.indexOf(name), context, true),
    ),
    // (金), (月・祝), ㈮
    form(
      '',
      `(?:\\(([${WEEKDAY_KANJI}])(?:曜日?)?(?:[・/、, ]?[祝休]日?)?\\)|([${CIRCLED_WEEKDAYS}]))`,
      ([plain, circled = ''], context) => {
        const weekday = plain ? WEEKDAY_KANJI.indexOf(plain) : CIRCLED_WEEKDAYS.indexOf(circled);
        const day = nextWeekday(weekday, context.today);
        return { kind: 'weekday', from: day, to: day, doubtful: true };
      },
    ),
  ],
};

const AT_WORD: Family = {
  cues: wordCues(
    '今 明 昨 あさ あし あす おと きょう きのう けさ こんや'.split(' '),
    '[ぁ-ん]|.[朝夜晩]',
  ),
  forms: [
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
  ],
};

const DAYS_AHEAD: Record<string, number | undefined> = {
  一昨: -2,
  昨: -1,
  明: 1,
  明後: 2,
  明々後: 3,
  明明後: 3,
};

const AT_DAY: Family = {
  cues: wordCues(['日'], `(?<=[今本後明昨 \\d]|${KANJI_NUMERAL})(?<!月\\d\\d?)`),
  forms: [
    // The guards keep out names (今日子, 明日香) and words that only run into 日 (説明日, 日本日程).
    form(
      '(今|(?<![日基資熊見根脚絵山松坂宮橋岡\\d])本|明[々明]?後|(?<![説証発表声判不透照解究釈弁文])明|一?昨)',
      '日(?!(?<=今日)(?:[子的]|では|こ[のん]頃|このごろ)|(?<=明日)[香葉菜美花華佳奈実海])',
      ([word = ''], context) => oneDay('relative', context.today + (DAYS_AHEAD[word] ?? 0)),
    ),
    // 3日後, unless it counts from something else, as in 接種の3日後
    form(
      `(?<![のら\\u4e00-\\u9fff~-])(?:(?:今日|本日|今)から)?${WHOLE_NUMBER}`,
      '日(後|前(?!後|まで|から|より|迄))',
      ([count, way], context) =>
        way === '後' || context.isQuestion
          ? oneDay('relative', context.today + numberOf(count) * (way === '後' ? 1 : -1))
          : null,
    ),
    // 17日 土
    form(`(?<!月の? ?)${WHOLE_NUMBER}`, `日${BARE_WEEKDAY}`, ([day, name = ''], context) =>
      dayOnWeekday(numberOf(day), WEEKDAY_KANJI.indexOf(name), context),
    ),
    // 20日(金), 20日までに
    form(`(?<!月の? ?)${WHOLE_NUMBER}`, '日(?![間分目後前以程ほ])', ([day = ''], context, span) => {
      // 1日 and 一日 mostly mean "a day".
      const doubtful =
        numberOf(day) === 1 ||
        !holdsAt(USED_AS_A_DAY, context.text, span.end) ||
        holdsAt(COUNTED, context.text, span.start);
      const meaning = dayOfMonth(
        numberOf(day),
        context,
        !doubtful && speaksOfThePast(context, span),
      );
      return meaning && withDoubt(meaning, doubtful);
    }),
  ],
};

/** A calendar's row without 日: "17 土 運動会" */
const AT_CELL: Family = {
  cues: patternCues(new RegExp(`\\d(?=[ |]{1,3}[${WEEKDAY_KANJI}][ |])`, 'g'), 1),
  forms: [
    form(`${ROW_START}(\\d{1,2})`, BARE_WEEKDAY, ([day, name = ''], context) =>
      dayOnWeekday(numberOf(day), WEEKDAY_KANJI.indexOf(name), context, true),
    ),
  ],
};

export const JAPANESE_DAYS: Family[] = [AT_CELL, AT_MONTH, AT_DAY, AT_WEEKDAY, AT_BRACKET, AT_WORD];

/** A short line that names a month and no day. Groups: the year, the month. */
export const JAPANESE_HEADING = '(?:(\\d{4})年 ?)?(?<!\\d)(\\d{1,2})月(?![\\d分])';

/** から3日間. Groups: the count, its unit. */
export const LASTING = ahead(`(?:から|より)の?(${JAPANESE_COUNT})(日|週)間(?![後前以])`);
