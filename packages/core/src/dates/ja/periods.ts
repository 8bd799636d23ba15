import { ahead, holdsAt } from '../../text/sticky';
import { nextWeekday, speaksOfThePast, weekdayInWeek } from '../calendar';
import { numberOf } from '../numbers';
import { oneDay } from '../date-match';
import { form, patternCues, type Family } from '../form';
import { JAPANESE_YEAR, japaneseYear, WHOLE_NUMBER } from './days';
import { JAPANESE_SHIFT, japaneseShiftOf } from './words';
import { asName, stretch, thirdOf, wholeMonth, wholeUnit, wholeYear, type Unit } from '../periods';

const SHIFT = `(${JAPANESE_SHIFT}|さらい|らい|こん|せん)`;
const KANA_WEEKDAYS = ['げつ', 'か', 'すい', 'もく', 'きん', 'ど', 'にち'];
const PART = '(?:の?(上旬|初旬|初め|はじめ|頭|前半|中旬|半ば|下旬|終わり|後半|末))?';
const UNIT = '(日|週|[かヶヵカケ箇]月|年)間?';
const COUNT = `(?:${WHOLE_NUMBER}|数)`;
/** Otherwise the month is what a thing is called, as in 3月の請求. */
const MONTH_IS_RANGE = ahead(
  '[\\s?。]{0,3}$',
  '[にはで中~-]|から|まで|以[降前]|って|届|来た',
  '[の ]{0,2}(?:予定|よてい|スケジュール|メール|行事|イベント|用事|日程)',
);

function unitOf(word = ''): Unit {
  if (/月|げつ/.test(word)) return 'month';
  if (/週|しゅう/.test(word)) return 'week';
  return word === '年' ? 'year' : 'day';
}

function thirdNamed(word = ''): number {
  return [/[上初頭前]|はじめ/, /[中半]/, /[下終後末]/].findIndex((third) =>
    third.test(word.replace(/(.)半/, '$1')),
  );
}

/** For questions only. */
export const JAPANESE_PERIODS: Family = {
  cues: patternCues(/[^ -/:-g]/g),
  forms: [
    // 今週末, 来週の土日, 週末
    form(
      '',
      `(?:${SHIFT}(?:週|しゅう)(?:末|まつ|の?(?:週末|土日))|(?:(次|今度|この)の?)?(?<!毎)(?:週末|しゅうまつ|土日))`,
      ([shift], context) => wholeUnit('weekend', japaneseShiftOf(shift), context),
    ),
    // らいしゅうのきんよう, きんようび
    form(
      '',
      `(?:${SHIFT}(?:週|しゅう)の?)?(${KANA_WEEKDAYS.join('|')})よう(び)?`,
      ([shift, name = '', suffix], context) => {
        const weekday = KANA_WEEKDAYS.indexOf(name);
        if (shift)
          return oneDay('relative', weekdayInWeek(weekday, japaneseShiftOf(shift), context.today));
        return suffix ? oneDay('weekday', nextWeekday(weekday, context.today)) : null;
      },
    ),
    form('', '次の(週|月)(?![曜末])', ([unit], context) => wholeUnit(unitOf(unit), 1, context)),
    // 来週, 先月, 来月上旬
    form('', `${SHIFT}(週|しゅう|月|げつ)(?![曜刊])${PART}`, ([shift, unit, part], context) =>
      thirdOf(wholeUnit(unitOf(unit), japaneseShiftOf(shift), context), thirdNamed(part)),
    ),
    // 過去7日間, 今後2週間, 3日以内
    form(
      '',
      `(?:(過去|直近|最近|ここ|この|今後|これから|この先|向こう)の?${COUNT}${UNIT}|${COUNT}${UNIT}以内)`,
      ([way, count, unit, laterCount, laterUnit], context, span) => {
        const isPast = way ? /過去|直近|最近|ここ|この$/.test(way) : speaksOfThePast(context, span);
        return stretch(
          unitOf(unit ?? laterUnit),
          numberOf(count ?? laterCount ?? '3') * (isPast ? -1 : 1),
          context,
        );
      },
    ),
    // 2週間前, 3か月後; 数日前 is anywhere in the last week
    form('', `${COUNT}${UNIT}([前後])(?!後|まで)`, ([count, unit, way], context) => {
      const sign = way === '前' ? -1 : 1;
      return count
        ? wholeUnit(unitOf(unit), numberOf(count) * sign, context)
        : stretch(unitOf(unit), 6 * sign, context);
    }),
    // 3月, 去年の12月, 2027年3月下旬
    form(
      '',
      `(?:${JAPANESE_YEAR})?${WHOLE_NUMBER}月(?!曜)([分号])?${PART}`,
      (groups, context, span) => {
        const [month, suffix, part] = groups.slice(3);
        const year = japaneseYear(groups, context);
        const whole = thirdOf(wholeMonth(numberOf(month), year, context), thirdNamed(part));
        const isRange = year || part || holdsAt(MONTH_IS_RANGE, context.text, span.end);
        return isRange && !suffix ? whole : asName(whole);
      },
    ),
    // 去年, 2026年, 令和8年
    form('(?<!\\d)', `${JAPANESE_YEAR}(?![度分間生版賀金]|\\d{1,2}月)`, (groups, context) => {
      const [era, digits] = groups;
      const year =
        era || digits === undefined || digits.length === 4
          ? japaneseYear(groups, context)
          : undefined;
      return year ? wholeYear(year) : null;
    }),
    form('', '(ことし|きょねん|らいねん)', ([word], context) =>
      wholeUnit('year', ['きょねん', 'ことし', 'らいねん'].indexOf(word ?? '') - 1, context),
    ),
    form('(?<![\\u4e00-\\u9fff\\d])', '月末', (_, context) =>
      thirdOf(wholeUnit('month', 0, context), 2),
    ),
  ],
};
