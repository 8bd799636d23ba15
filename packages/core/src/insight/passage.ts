import { plainForm } from '../dates/plain-form';
import type { Span } from '../model';
import { findCues, type Cues } from './cues/find-cues';

/** A subject or a body, ready to be read. Offsets into `text` and `plain` agree. */
export interface Passage extends Cues {
  text: string;
  plain: string;
}

export function passageOf(text: string): Passage {
  const plain = plainForm(text);
  const { cues, dateWords, isUnspaced } = findCues(plain);
  return { text, plain, cues, dateWords, isUnspaced };
}

/** Whether any of the ordered spans overlaps the one from `start` to `end`. */
export function overlaps(spans: readonly Span[], start: number, end: number): boolean {
  let low = 0;
  for (let high = spans.length; low < high;) {
    const middle = (low + high) >> 1;
    if (spans[middle]!.end <= start) low = middle + 1;
    else high = middle;
  }
  return low < spans.length && spans[low]!.start < end;
}

export function isWithin(spans: readonly Span[], offset: number): boolean {
  return spans.length > 0 && overlaps(spans, offset, offset + 1);
}

const addLength = (sum: number, { start, end }: Span): number => sum + end - start;

export function lengthOfAll(spans: readonly Span[]): number {
  return spans.reduce(addLength, 0);
}

const LONGEST_REACH = 400;
const ABBREVIATION =
  '\\b(?:[A-Za-z]|Mrs?|Ms|Dr|St|Ave|Rd|[Nn]o|Inc|Ltd|Co|Jan|Feb|Aug|Sept?|Oct|Nov|Dec|Mon|Tues?|Wed|Thur?s?|Fri|Sat|Sun)';
/** A line that was wrapped: a long one that goes on in lower case or fills a usual width, or a Japanese clause. */
const WRAPPED =
  '(?<=[^\\n]{40}[^\\n.!?:]\\n)[a-z]|(?<=(?:^|\\n)[^\\n]{62,78}[a-z,]\\n)[A-Z\\d(](?![^\\n:]{0,24}: )|(?<=[、をにがはのてでと]\\n)[^\\n■●・【※]';
const SENTENCE_END = `[.!?。！？\\n](?:(?<=[。！？])|(?<=[!?])(?!\\w)|(?<=\\.)(?!\\S)(?<!${ABBREVIATION}.)|(?<=\\n)(?!${WRAPPED}))`;
const NEXT_END = new RegExp(SENTENCE_END, 'g');

/** Given what follows the mark that ends it. */
const endBefore = (text: string, past: number): number =>
  text[past - 1] === '\n' ? past - 1 : past;

/** The `end` of `sentenceAround`, without the search for its start. */
export function sentenceEnd(text: string, offset: number): number {
  const from = Math.max(0, offset - LONGEST_REACH);
  const near = text.slice(from, offset + LONGEST_REACH);
  NEXT_END.lastIndex = offset - from;
  return from + (NEXT_END.test(near) ? endBefore(near, NEXT_END.lastIndex) : near.length);
}

/** The sentence that holds an offset, with its full stop. Only a wrapped one spans lines. No start is looked for before `earliest`. */
export function sentenceAround(text: string, offset: number, earliest = 0): Span {
  const from = Math.max(0, offset - LONGEST_REACH);
  const near = text.slice(from, offset + LONGEST_REACH);
  const at = offset - from;
  let start = 0;
  let end = near.length;
  // Most sentences start on their own line or the one before, so the search starts there.
  NEXT_END.lastIndex = Math.max(
    0,
    earliest - 1 - from,
    near.lastIndexOf('\n\n', at),
    near.lastIndexOf('.\n', at - 2),
    near.lastIndexOf('。', at - 1),
  );
  while (NEXT_END.test(near)) {
    const past = NEXT_END.lastIndex;
    if (past <= at) start = past;
    else {
      end = endBefore(near, past);
      break;
    }
  }
  while (start < at && near[start] === ' ') start++;
  return { start: from + start, end: from + end };
}
