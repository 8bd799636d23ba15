import { ahead, behind, holdsAt } from '../../text/sticky';
import { WEEKDAY } from '../forms/english-words';
import { namesItsMonth, type Reading, type Source } from '../reading';

const IN_ADDRESS_BEFORE = behind('(?:://|www\\.|\\.(?:com|org|net|jp)/)[!-~]{0,300}', '[@_\\\\]');
const IN_ADDRESS_AFTER = ahead(
  '[\\w.-]{0,30}@\\w',
  '_',
  '\\.(?:com|org|net|co|jp|html?|pdf|docx?|xlsx?|txt|csv|png|jpg|zip)\\b',
);
/** A dash ties numbers into a code, unless a date, a weekday or a time is on its other side. */
const IN_CODE_BEFORE = behind(
  `[a-z\\d]-(?<!/\\d{1,4}-|\\d-\\d{1,2}-\\d{2,4}-|\\b${WEEKDAY}-|\\d:\\d\\d-|\\d[ap]m-)`,
);
const IN_CODE_AFTER = ahead(
  `-(?!\\d{1,4}[/:]|\\d{1,4}-\\d{1,2}-\\d|(?<=/\\d\\d?-)\\d\\d?(?![\\w-])|${WEEKDAY})\\w`,
);
const UNIT = ahead(
  '(?:st|nd|rd|th)s?\\b',
  '["″°%]',
  '[ -]?(?:cups?|tsps?|tbsps?|teaspoons?|tablespoons?|lbs?|pounds?|oz|ounces?|inch(?:es)?|in\\.|ft|' +
    'foot|feet|miles?|km|kg|[mc]m|ml|pints?|gallons?|lit(?:er|re)s?|acres?|stars|percent|' +
    'million|billion|price|of|(?<=1/[234] )off)\\b',
  ' ?(?:カップ|拍子|サイズ|スケール|オフ|インチ|ページ|程度|くらい|ぐらい|ほど|以[下上]|未満|ずつ)',
  // Only as a word of its own: 1/2本, but not 3/12本社.
  ' ?[個本枚杯株束丁片玉袋缶切量倍点合額人名問件席巻話号](?![\\u4e00-\\u9fff](?<![分程]))',
  '[にへを](?:切|減|縮|薄|抑|短縮|削減|カット|圧縮)',
  'の(?:確率|割合|大きさ|量|厚さ|長さ|重さ|価格|値段)',
);
/** Tested on the text as written: with a capital, these start the name of an event. */
const LOWER_CASE_UNIT = ahead(
  '[ -]?(?:(?:hour|hr|min|minute|day|week|month|year|star|point)s?|size|scale|length|full|done|' +
    'completed?|correct|right|wrong|remaining|majority|rating|score)\\b(?!:)',
);
const FACTOR_BEFORE = behind(
  '\\b(?:multipl|divid|reduc|[id][ne]creas|cut|shr[iu]nk)\\w{0,3} (?:\\w{1,9} )?by ',
);
const COUNTED_AFTER = ahead(
  '(?<=[a-z] \\d\\d?) (?:percent|million|billion|miles|people|times|days|weeks|months|years|hours|minutes)\\b(?!:)',
);
/** A line shorter than 50 was ended by its writer, so no date runs on from it. */
const WRAPPED = behind('[^\\n]{50}');

function isMeasure({ start, end }: Reading, { text, original }: Source): boolean {
  return (
    text.startsWith('24/7', start) ||
    holdsAt(UNIT, text, end) ||
    holdsAt(LOWER_CASE_UNIT, original, end) ||
    holdsAt(FACTOR_BEFORE, text, start)
  );
}

/** Part of an address, a code or a measure, whatever else stands around it. */
export function isLookAlike(reading: Reading, source: Source): boolean {
  const { text, original } = source;
  const { start, end } = reading;
  if (holdsAt(IN_ADDRESS_BEFORE, text, start) || holdsAt(IN_ADDRESS_AFTER, text, end)) return true;
  if (!namesItsMonth(reading)) return false;
  if (reading.kind === 'named') {
    const feed = text.slice(start, end).indexOf('\n');
    return feed >= 0
      ? !holdsAt(WRAPPED, text, start + feed)
      : holdsAt(COUNTED_AFTER, original, end);
  }
  if (holdsAt(IN_CODE_BEFORE, text, start) || holdsAt(IN_CODE_AFTER, text, end)) return true;
  return reading.written?.year === undefined && isMeasure(reading, source);
}
