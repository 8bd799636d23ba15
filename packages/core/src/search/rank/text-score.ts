import { hasUnspaced } from '../../text/scripts';
import { WEIGHTS } from '../weights';
import { STRENGTH_UNIT, WHOLE } from './profile';
import type { WeighedWord, WeighedWording } from './weigh';

/** What stands for all of the question in a coverage. */
export const FULL_COVERAGE = 1 << 16;
/** The weightiest wording's worth in whole numbers. Five hundred words' sum then fits 31 bits. */
const TOP_WORTH = 1000;

/** How well each mail's text matches, in whole numbers. The arrays are by serial. */
export interface TextScores {
  /** The mail that holds any word that is more than a hint, those with the rarest first. */
  matching: Int32Array;
  sum: Int32Array;
  /** What 1 in `sum` is worth. */
  unit: number;
  /** The share of the question's words that it holds, by their importance. */
  coverage: Int32Array;
}

interface Tally extends TextScores {
  count: number;
  /** What the word in hand has given each mail so far. All 0 between two words. */
  gained: Int32Array;
  covered: Int32Array;
}

function wholeWorth(worth: number, { unit }: TextScores): number {
  return Math.ceil(worth / unit / STRENGTH_UNIT);
}

/** A word's best wording counts in full, so that repeating one idea in many ways gains little. */
function addWord({ wordings, hint }: WeighedWord, part: number, tally: Tally): void {
  const { matching, sum, coverage, gained, covered } = tally;
  const { furtherWording } = WEIGHTS;
  let { count } = tally;
  // The last need not note what it gives, so the longest goes there.
  const inOrder = [...wordings].sort((a, b) => a.profile.serials.length - b.profile.serials.length);
  for (const wording of inOrder) {
    const { serials, strength, wholeness } = wording.profile;
    const worth = wholeWorth(wording.worth, tally);
    const covers = Math.floor((part * wording.covers * FULL_COVERAGE) / WHOLE);
    const isLast = wording === inOrder[inOrder.length - 1];
    for (let at = 0, { length } = serials; at < length; at++) {
      const serial = serials[at]!;
      const gain = worth * strength[at]!;
      const cover = covers * wholeness[at]!;
      const soFar = sum[serial]!;
      if (soFar === 0) {
        if (hint) continue;
        matching[count++] = serial;
        sum[serial] = gain;
        coverage[serial] = cover;
      } else if (gained[serial] === 0) {
        sum[serial] = soFar + gain;
        coverage[serial]! += cover;
      } else {
        const before = gained[serial]!;
        const added = gain > before ? gain - before : 0;
        sum[serial] = soFar + added + (gain - added) * furtherWording;
        gained[serial] = before + added;
        if (cover > covered[serial]!) {
          coverage[serial]! += cover - covered[serial]!;
          covered[serial] = cover;
        }
        continue;
      }
      if (isLast) continue;
      gained[serial] = gain;
      covered[serial] = cover;
    }
  }
  tally.count = count;
  if (inOrder.length > 1) gained.fill(0);
}

interface Placed {
  /** Its place among the question's words. */
  order: number;
  wording: WeighedWording;
  closeness: typeof WEIGHTS.closeness.spaced;
}

/** Only this many of the words before one are compared with it. */
const WORDS_COMPARED = 6;

/** Each word earns once for standing in a sentence with an earlier one, and once for following it. */
function addCloseness(words: readonly WeighedWord[], scores: TextScores): void {
  const placed = words.flatMap(({ typed, wordings: [wording] }, order): Placed[] => {
    if (!wording?.profile.postings.hasPositions) return [];
    return [
      { order, wording, closeness: WEIGHTS.closeness[hasUnspaced(typed) ? 'unspaced' : 'spaced'] },
    ];
  });
  const { sum } = scores;
  const startsOf = placed.slice(0, -1).map(({ wording: { profile } }) => {
    const starts = new Int32Array(sum.length);
    const { serials, starts: each } = profile;
    for (let at = 0; at < serials.length; at++) starts[serials[at]!] = each[at]! + 1;
    return starts;
  });

  placed.forEach(({ order, wording, closeness }, index) => {
    const neighbours = Math.round(closeness.neighbours.share * STRENGTH_UNIT);
    const sameSentence = Math.round(closeness.sentence.share * STRENGTH_UNIT);
    const reach = closeness.sentence.gap;
    const { serials, starts, postings } = wording.profile;
    const { serials: used, positions } = postings;
    const near = new Int32Array(serials.length);
    for (let other = Math.max(0, index - WORDS_COMPARED); other < index; other++) {
      const earlier = placed[other]!;
      const { serials: usedBefore, positions: positionsBefore } = earlier.wording.profile.postings;
      const startsBefore = startsOf[other]!;
      const worth = wholeWorth(Math.min(wording.worth, earlier.wording.worth), scores);
      const maxGap = earlier.order === order - 1 ? closeness.neighbours.gap + 1 : 0;
      for (let at = 0, { length } = serials; at < length; at++) {
        const serial = serials[at]!;
        if (startsBefore[serial] === 0) continue;
        let before = startsBefore[serial]! - 1;
        let isNear = false;
        let follows = false;
        for (let use = starts[at]!; used[use] === serial && usedBefore[before] === serial;) {
          const distance = positions[use]! - positionsBefore[before]!;
          if (distance <= reach && -distance <= reach) isNear = true;
          if (distance > 0 && distance <= maxGap) follows = true;
          if (distance > 0) before++;
          else use++;
        }
        if (follows) sum[serial]! += neighbours * worth;
        if (isNear && worth > near[at]!) {
          sum[serial]! += sameSentence * (worth - near[at]!);
          near[at] = worth;
        }
      }
    }
  });
}

/** Scores every mail that holds any of the words. `size` is above the highest serial. */
export function scoreText(words: readonly WeighedWord[], size: number): TextScores {
  const column = (): Int32Array => new Int32Array(size);
  const worths = words.flatMap(({ wordings }) => wordings.map(({ worth }) => worth));
  const tally: Tally = {
    matching: column(),
    count: 0,
    sum: column(),
    unit: worths.reduce((a, b) => Math.max(a, b), Number.EPSILON) / TOP_WORTH / STRENGTH_UNIT,
    coverage: column(),
    gained: column(),
    covered: column(),
  };
  const meant = words.filter((word) => !word.hint);
  const total = meant.reduce((all, { importance }) => all + importance, 0);
  const rarestFirst = [...meant].sort((a, b) => b.importance - a.importance);
  for (const word of [...rarestFirst, ...words.filter((each) => each.hint)]) {
    addWord(word, word.importance / total, tally);
  }
  addCloseness(meant, tally);
  const { matching, count, sum, unit, coverage } = tally;
  return { matching: matching.subarray(0, count), sum, unit, coverage };
}
