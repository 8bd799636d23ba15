import { ahead, behind, holdsAt } from '../../text/sticky';
import { WEEKDAY } from '../forms/english-words';
import { namesItsMonth, type Reading, type Source } from '../reading';

const IN_ADDRESS_BEFORE = behind(
  '(?:://|www\\.|\\.(?:com|org|net|jp)/)[!-~]{0,300}',
  '[@_\\\\]',
  '[a-z]\\.(?<!\\b(?:mon|tues?|wed|thu|thurs?|fri|sat|sun)\\.)(?=[a-z])',
);
const IN_ADDRESS_AFTER = ahead(
  '[\\w.-]{0,30}@\\w',
  '_',
  '\\.(?:com|org|net|co|jp|html?|pdf|docx?|xlsx?|txt|csv|png|jpg|zip)\\b',
);
const IN_CODE_BEFORE = behind(
  `[a-z\\d]-(?<!/\\d{1,4}-|\\d-\\d{1,2}-\\d{2,4}-|\\b${WEEKDAY}-|\\d:\\d\\d-|\\d[ap]m-)`,
);
const IN_CODE_AFTER = ahead(
  `-(?!\\d{1,4}[/:]|\\d{1,4}-\\d{1,2}-\\d|\\d{1,2}(?![\\w-])|${WEEKDAY})\\w`,
);
const NUMBER_LABEL = behind(
  '(?:\\b(?:order|number|no\\.|ref|reference|tracking|serial|code|id|sku|item|model|part|tel|phone|fax|ext|version|ver|release|build|section|chapter)' +
    '|#|番号|品番|型番|電話|コード|バージョン)[.:# ]{0,3}は?',
);
const UNIT = ahead(
  '(?:st|nd|rd|th)s?\\b',
  '["″°%]',
  '[ -]?(?:cups?|tsps?|tbsps?|teaspoons?|tablespoons?|lbs?|pounds?|oz|ounces?|inch(?:es)?|in\\.|ft|foot|feet|miles?|km|kg|[mc]m|ml|' +
    'pints?|gallons?|lit(?:er|re)s?|acres?|hours?|hrs?|min(?:ute)?s?|days?|weeks?|months?|years?|stars?|points?|percent|million|billion|' +
    'price|size|scale|length|full|done|complete|correct|majority|rating|score|of|off(?! to\\b))\\b(?!:)',
  ' ?(?:カップ|拍子|サイズ|スケール|オフ|インチ|ページ|程度|くらい|ぐらい|ほど|以[下上]|未満|ずつ|[個本枚杯株束丁片玉袋缶切量倍点合額人名問件席巻話号]' +
    '(?![\\u4e00-\\u9fff](?<![分程])))',
  '[にへを](?:切|減|縮|薄|抑|短縮|削減|カット|圧縮)',
);
const MEASURE_BEFORE = behind(
  '\\b(?:rat(?:ed|ings?|es?)|scor(?:ed?|es|ing)|g[ai]ves?|graded?|marks|stars?|ratio|overall|verdict|solid|got|odds|vision|pressure)\\b' +
    '(?:(?!\\b(?:on|by|from|until|due|before|of)\\b)[^.!?\\n\\d]){0,40}',
  '\\b(?:pages?|pp?\\.|step|slide|question|size|sizes|ages?|years?|grades?|patch|episode|level|floor|gate|rooms?|apt|flat|unit|lot|seats?|lesson|track|issue|vol)[:. ]{1,2}',
  '(?:満足度|評価|評点|点数|得点|スコア|確率|割合|比率|縮尺|倍率|進捗|[大小]さじ|[大小]匙|サイズ|ページ|[約星★])[はがも: ]{0,2}',
);

const COUNTED_AFTER = ahead(
  ' (?:percent|million|billion|miles|people|times|days|weeks|months|years|hours|minutes)\\b(?!:)',
);
const FACTOR_BEFORE = behind(
  '\\b(?:multipl|divid|reduc|[id][ne]creas|cut|shr[iu]nk)\\w{0,3} (?:\\w{1,9} )?by ',
);
/** A line shorter than 50 was ended by its writer, so no date runs on from it. */
const WRAPPED = behind('[^\\n]{50}');

function isBarePair({ kind, written }: Reading): boolean {
  return kind === 'numeric' && written?.year === undefined;
}

/** Part of an address, a code or a measure, whatever else stands around it. */
export function isLookAlike(reading: Reading, { text }: Source): boolean {
  const { start, end } = reading;
  if (holdsAt(IN_ADDRESS_BEFORE, text, start) || holdsAt(IN_ADDRESS_AFTER, text, end)) return true;
  if (!namesItsMonth(reading)) return false;
  const feed = text.slice(start, end).indexOf('\n');
  if (feed >= 0 && !holdsAt(WRAPPED, text, start + feed)) return true;
  if (reading.kind === 'named')
    return (
      /\d/.test(text.charAt(end - 1)) &&
      reading.written?.year === undefined &&
      holdsAt(COUNTED_AFTER, text, end)
    );
  if (holdsAt(IN_CODE_BEFORE, text, start) || holdsAt(IN_CODE_AFTER, text, end)) return true;
  if (!isBarePair(reading)) return false;
  return (
    text.startsWith('24/7', start) ||
    holdsAt(UNIT, text, end) ||
    holdsAt(FACTOR_BEFORE, text, start)
  );
}

const EVERYDAY_FRACTION = ahead('(?:1/[2348]|2/3|3/[48]|[57]/8|1/1|2/2|3/3)(?!\\d)');
const FRACTION_AFTER = ahead(
  ' (?:people|[a-z]{2,20}s(?<!ss|this|works|suits|sounds|looks|seems|starts|ends|is|as))\\b',
);
const FRACTION_BEFORE = behind(
  '(?:\\bonly|\\b(?<!(?:how|what) )about|\\bnearly|\\ban?|(?<![\\d:])\\d) ',
  '[価格金量体常来分数費]の',
);
const ALONE_BEFORE = behind(
  '(?:^|\\n)[ >*・■●◆-]{0,4}',
  '\\b(?:is|be|do|how about|what about) ',
  'は ?',
);
const OWNER_BEFORE = behind('(?:^|\\n)\\W{0,4}', '\\b(?:the|our|your|my|all) ');
const ALONE_AFTER = ahead('(?! (?!and|or|but|to)[a-z])');

/** Numbers that may be a fraction, a rating or a reference, and so need a sign of being a date. */
export function isDoubtful(reading: Reading, { text, isQuestion }: Source): boolean {
  if (reading.kind !== 'numeric') return false;
  const { start, end, written } = reading;
  if (holdsAt(NUMBER_LABEL, text, start) && !isQuestion) return true;
  if (!isBarePair(reading) || isQuestion) return false;
  if (holdsAt(MEASURE_BEFORE, text, start)) return true;
  if (holdsAt(EVERYDAY_FRACTION, text, start))
    return !(holdsAt(ALONE_BEFORE, text, start) && holdsAt(ALONE_AFTER, text, end));
  const { month = 0, day = 0 } = written ?? {};
  if (month > day || text[start] === '0') return false;
  if (holdsAt(FRACTION_BEFORE, text, start)) return day <= 10 || holdsAt(FRACTION_AFTER, text, end);
  // "9/10 dentists" counts them, but "the 3/12 classes" are that day's.
  const isShare = day === 5 || day === 10 || !holdsAt(OWNER_BEFORE, text, start);
  return isShare && holdsAt(FRACTION_AFTER, text, end);
}
