import { ahead, behind, holdsAt } from '../../text/sticky';
import type { Reading, Source } from '../reading';

/** So close to the day of arrival, a 3/4 with no sign either way is more likely a date. */
const NEAR_DAYS = 21;

const NUMBER_LABEL = behind(
  '(?:\\b(?:order|number|no\\.|(?:policy|invoice|ticket) no|ref|reference|tracking|serial|code|id|sku|' +
    'isbn|po|account|item|model|part|tel|phone|fax|ext|version|ver|build|section|chapter)' +
    '|#|番号|品番|型番|電話|コード|バージョン)[.:# ]{0,3}は?',
);
/** The rest of a clause, unless it has a word that leads up to a date. */
const THEN = '(?:(?!\\b(?:on|by|from|until|due|before|of)\\b)[^.!?\\n\\d]){0,40}';
const MEASURE_BEFORE = behind(
  `\\b(?:rated|ratings?|scor(?:ed?|ing)|ratio|odds)\\b${THEN}`,
  '\\b(?:got|pages?|pp?\\.|step|slide|question|sizes?|ages?|years?|grades?|patch|episode|level|floor|' +
    'gate|rooms?|apt|flat|unit|lot|seats?|track|issue|vol|route|progress)[:. ]{1,2}',
  '(?:満足度|評価|レビュー|平均|順位|正答|正解|得票|評点|点数|得点|スコア|確率|割合|比率|縮尺|倍率|進捗|[大小]さじ|[大小]匙|サイズ|ページ|' +
    '残り|点中|[約第星★])[はがも: ]{0,2}',
);
const RATING_BEFORE = behind(
  `\\b(?:rates?|g[ai]ves?|got|gets|earned|awarded|marks|stars?|overall|verdict|solid)\\b${THEN}`,
);
const RATING_SCALES = [5, 10, 20];
const EVERYDAY_FRACTION = ahead('(?:1/[12348]|2/[23]|3/[348]|[57]/8)(?!\\d)');
const SHARE_BEFORE = behind(
  '(?:\\bonly|\\b(?<!(?:how|what) )about|\\bnearly|\\ban?|(?<![\\d:])\\d) ',
  '[価格金量体常来分数費]の',
);
const COUNTED_AFTER = ahead(
  ' (?:people|would (?:recommend|buy)|[a-z]{2,20}s(?<!ss|works|suits|sounds|looks|seems|starts|ends|is|as))\\b',
);
const OWNER_BEFORE = behind('(?:^|\\n)\\W{0,4}', '\\b(?:the|our|your|my|all) ');
const STANDS_ALONE_BEFORE = behind('(?:^|\\n)[ >*・■●◆-]{0,4}', '\\b(?:is|be|do|about) ', 'は ?');
/** Tested on the text as written: "3/4 onion" is a fraction, and "3/4 Field trip" a date. */
const MEASURED_AFTER = ahead(' (?!(?:and|or|but|to)\\b)[a-z]', '[)\\]が]');

function isFraction({ start, end, from }: Reading, { text, original, today }: Source): boolean {
  if (holdsAt(MEASURED_AFTER, original, end) || holdsAt(SHARE_BEFORE, text, start)) return true;
  return Math.abs(from - today) > NEAR_DAYS && !holdsAt(STANDS_ALONE_BEFORE, text, start);
}

/** So many out of so many: "9/10 dentists", but not "the 3/12 classes". */
function isShare({ start, end, written }: Reading, { text, original }: Source): boolean {
  const { month = 0, day = 0 } = written ?? {};
  if (month > day || text[start] === '0') return false;
  const isOnAScale = RATING_SCALES.includes(day);
  if (isOnAScale && holdsAt(RATING_BEFORE, text, start)) return true;
  if (day <= 10 && holdsAt(SHARE_BEFORE, text, start)) return true;
  return (
    holdsAt(COUNTED_AFTER, original, end) && (isOnAScale || !holdsAt(OWNER_BEFORE, text, start))
  );
}

/** Numbers that may be a fraction, a rating or a reference, and so need a sign of being a date. */
export function isDoubtful(reading: Reading, source: Source): boolean {
  if (reading.kind !== 'numeric' || source.isQuestion) return false;
  const { text } = source;
  const { start } = reading;
  if (holdsAt(NUMBER_LABEL, text, start)) return true;
  if (reading.written?.year !== undefined) return false;
  if (holdsAt(MEASURE_BEFORE, text, start)) return true;
  return (holdsAt(EVERYDAY_FRACTION, text, start) ? isFraction : isShare)(reading, source);
}
