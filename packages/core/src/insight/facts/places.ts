import type { Span } from '../../model';
import { HAN, KATAKANA } from '../../text/scripts';
import { matchAt } from '../../text/sticky';
import type { Cue } from '../cues/find-cues';
import type { Passage } from '../passage';
import type { FoundValue } from './contacts';

const WAYS =
  'Street|St|Road|Rd|Avenue|Ave|Lane|Ln|Drive|Dr|Boulevard|Blvd|Way|Court|Ct|Place|Pl|Terrace|Close|Crescent|Square|Parade|Highway|Hwy|Parkway|Pkwy|Circle|Trail|Gardens|Grove|Row|Mews|Hill|Walk|Wharf|Plaza|Broadway|Esplanade';
const NAME = "[A-Z][A-Za-z'’.-]{0,20}";
const BRITISH_POSTCODE = '[A-Z]{1,2}\\d[A-Z\\d]? \\d[A-Z]{2}\\b';
const POSTCODE = `(?:[A-Z]{2,3},? {1,2}\\d{4,5}(?:-\\d{4})?\\b|${BRITISH_POSTCODE})`;
const UNIT = '(?:,? (?:Suite|Ste|Apt|Unit|Floor|#)\\.? ?\\w{1,5})?';
const TOWN = `${NAME}(?: ${NAME}){0,2}`;
const NOT_A_NAME =
  '(?![AP]M |(?:Jan|Febr)uary|March|April|May|June|July|August|(?:Septem|Octo|Novem|Decem)ber)';
const STREET_ADDRESS = new RegExp(
  `\\b\\d(?<![:.,$£].)\\d{0,4}[A-Za-z]?(?:[/-]\\d{1,4})? ${NOT_A_NAME}(?:(?:Route|Highway) \\d{1,3}|(?:(?:${NAME}|\\d{1,3}(?:st|nd|rd|th)) ){1,3}(?:${WAYS}))\\b(?: [NS][EW]\\b)?${UNIT}` +
    `(?:\\.?(?:(?:, |,?\\n)${TOWN}){0,2}(?:,? |,?\\n)${POSTCODE}|, ${TOWN}(?=[.\\n]|$))?`,
  'g',
);
const JAPANESE_NAME = `[${HAN}${KATAKANA}ヶ]`;
/** Found by its block number, and then read backwards. Group: the names before the number. */
const BLOCK_NUMBER = new RegExp(
  `[\\d丁](?:(?<=\\D\\d)\\d{0,3}(?:-\\d|丁目|番地)|(?<=[一二三四五六七八九]丁)目)(?<=((?:〒 ?\\d{3}-?\\d{4}\\s{0,2})?${JAPANESE_NAME}{1,12}[市区町村郡](?:${JAPANESE_NAME}|[ぁ-ん](?!\\d)){0,12} ?(?:\\d{1,4}(?:-\\d|丁目|番地)|丁目)))(?:\\d|-(?=\\d)|番地?|号)*`,
  'g',
);
/** Groups: what parts a label from its place, and the place. */
const LABELLED =
  /((?: {0,8}[:】\]]|(?<=[^\0-~])(?: (?=[^\n。]{2,40}(?:\n|$))|は、?(?=[^\n。]{2,30}です)))\s{0,4})([^\n。]{2,100}?)(?= *(?:\n|$|。|です|\. [a-z]{3}| https?:))/y;
const NO_PLACE = /@|https?:|^\W*(?:\d+\.\d+\.|tb[acd]\b|未定)|:$/;
const NO_PLACE_LABEL = /(?:e-?mail|\bip|web|mac|first|second|third|\bin|takes?) $/;

function labelledPlaces(plain: string, labels: Cue[]): Span[] {
  const places: Span[] = [];
  for (const cue of labels) {
    const match = matchAt(LABELLED, plain, cue.end);
    if (!match || NO_PLACE.test(match[2]!)) continue;
    if (NO_PLACE_LABEL.test(plain.slice(Math.max(0, cue.start - 8), cue.start))) continue;
    places.push({ start: cue.end + match[1]!.length, end: cue.end + match[0].length });
  }
  return places;
}

/** Postal addresses and labelled venues. In order, and never overlapping. */
export function findPlaces(passage: Passage, limit: number): FoundValue[] {
  const { text, plain } = passage;
  const spans = labelledPlaces(
    plain,
    passage.cues.filter(({ kind }) => kind === 'placeLabel'),
  );
  const [pattern, source] = passage.isUnspaced ? [BLOCK_NUMBER, plain] : [STREET_ADDRESS, text];
  pattern.lastIndex = 0;
  for (let count = 0, match; count < limit && (match = pattern.exec(source)); count++) {
    const [written, lead] = match;
    const start = lead ? source.lastIndexOf(lead, match.index) : match.index;
    spans.push({ start, end: match.index + written.length });
  }
  if (spans.length === 0) return [];
  const places: FoundValue[] = [];
  for (const { start, end } of spans.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (start < (places[places.length - 1]?.end ?? 0)) continue;
    const value = plain
      .slice(start, end)
      .replace(/[\s,.]+/g, ' ')
      .trim();
    if (places.push({ start, end, value }) === limit) break;
  }
  return places;
}
