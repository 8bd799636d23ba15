import { form, type Form } from '../form';
import { FIRST_NUMBER, monthFirst, NUMBERS_END, SHORT_PAIR } from '../numeric';
import { ERA, WEEKDAY_KANJI, yearOfEra } from './words';

/** R8.10.9 */
export const ERA_DATE = form(
  `(${ERA}) ?(\\d{1,2})`,
  `([/.-])(\\d{1,2})\\4(\\d{1,2})${NUMBERS_END}`,
  ([era, first, , month, day], context) =>
    monthFirst(context, Number(month), Number(day), yearOfEra(era, Number(first))),
);

/** These share the cue of the forms in digits alone, and are tried before them. */
export const JAPANESE_NUMERIC: Form[] = [
  // 2026年10/9, 10/9日
  form(
    `(?:(\\d{4})年 ?)?${FIRST_NUMBER}`,
    `/ ?(\\d{1,2})${NUMBERS_END}(?:日(?![帰程曜本分間])|(?<=年 ?[\\d/ ]{3,6}))`,
    ([year, month, day], context) =>
      monthFirst(context, Number(month), Number(day), year ? Number(year) : undefined),
  ),
  // With a dot or a dash, a pair needs more to go by: 10.9(金), は10-9に
  form(
    FIRST_NUMBER,
    `[.-](\\d{1,2})(?:(?= ?\\([${WEEKDAY_KANJI}])|(?<=は${SHORT_PAIR})(?=に(?![な上下増減す]|変|更新|アップ)))`,
    ([month, day], context) => monthFirst(context, Number(month), Number(day)),
  ),
];
