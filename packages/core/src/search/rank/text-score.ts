import { hasUnspaced } from '../../text/scripts';
import type { WeighedWord, WeighedWording } from './weigh';
import { WEIGHTS } from './weights';

/** How well each mail's text matches. The arrays are by serial. */
export interface TextScores {
  /** The mail that holds any word that is more than a hint. */
  matching: number[];
  sum: Float64Array;
  /** The share of the question's words that it holds, by their importance. */
  coverage: Float32Array;
}

/** A word's best wording counts in full, so that repeating one idea in many ways gains little. */
function addWord({ wordings, hint }: WeighedWord, part: number, scores: TextScores): void {
  const { matching, sum, coverage } = scores;
  const { furtherWording } = WEIGHTS;
  const isAlone = wordings.length === 1;
  const best = new Float64Array(isAlone ? 0 : sum.length);
  const covered = new Float32Array(best.length);
  for (const { profile, worth, covers } of wordings) {
    const { serials, strength, ownership } = profile;
    for (let at = 0; at < serials.length; at++) {
      const serial = serials[at]!;
      if (sum[serial] === 0) {
        if (hint) continue;
        matching.push(serial);
      }
      const gain = worth * strength[at]!;
      const cover = part * covers * ownership[at]!;
      if (isAlone) {
        sum[serial]! += gain;
        coverage[serial]! += cover;
        continue;
      }
      const before = best[serial]!;
      sum[serial]! += gain > before ? gain - before * (1 - furtherWording) : gain * furtherWording;
      if (gain > before) best[serial] = gain;
      if (cover > covered[serial]!) {
        coverage[serial]! += cover - covered[serial]!;
        covered[serial] = cover;
      }
    }
  }
}

interface Placed {
  /** Its place among the question's words. */
  order: number;
  wording: WeighedWording;
  gaps: { neighbours: number; sentence: number };
}

/** Only this many of the words before one are compared with it. */
const WORDS_COMPARED = 6;

/** Each word earns once for standing in a sentence with an earlier one, and once for following it. */
function addCloseness(words: readonly WeighedWord[], { sum }: TextScores): void {
  const placed = words.flatMap(({ typed, wordings: [wording] }, order): Placed[] => {
    if (!wording?.profile.postings.hasPositions) return [];
    const script = hasUnspaced(typed) ? 'unspaced' : 'spaced';
    const gaps = {
      neighbours: WEIGHTS.neighbourGap[script],
      sentence: WEIGHTS.sentenceGap[script],
    };
    return [{ order, wording, gaps }];
  });
  if (placed.length < 2) return;
  const { neighbours, sameSentence } = WEIGHTS;
  const startsOf = placed.slice(0, -1).map(({ wording: { profile } }) => {
    const starts = new Int32Array(sum.length);
    const { serials, starts: each } = profile;
    for (let at = 0; at < serials.length; at++) starts[serials[at]!] = each[at]! + 1;
    return starts;
  });

  placed.forEach(({ order, wording, gaps }, index) => {
    const { serials, starts, postings } = wording.profile;
    const { serials: used, positions } = postings;
    const near = new Float32Array(serials.length);
    for (let other = Math.max(0, index - WORDS_COMPARED); other < index; other++) {
      const earlier = placed[other]!;
      const { serials: usedBefore, positions: positionsBefore } = earlier.wording.profile.postings;
      const startsBefore = startsOf[other]!;
      const worth = Math.min(wording.worth, earlier.wording.worth);
      const maxGap = earlier.order === order - 1 ? gaps.neighbours + 1 : 0;
      for (let at = 0; at < serials.length; at++) {
        const serial = serials[at]!;
        let before = startsBefore[serial]! - 1;
        if (before < 0) continue;
        let least = Infinity;
        let follows = false;
        for (let use = starts[at]!; used[use] === serial && usedBefore[before] === serial;) {
          const distance = positions[use]! - positionsBefore[before]!;
          if (distance > 0 && distance <= maxGap) follows = true;
          if (distance < least && -distance < least) least = distance < 0 ? -distance : distance;
          if (distance > 0) before++;
          else use++;
        }
        if (follows) sum[serial]! += neighbours * worth;
        if (least <= gaps.sentence && worth > near[at]!) {
          sum[serial]! += sameSentence * (worth - near[at]!);
          near[at] = worth;
        }
      }
    }
  });
}

/** Scores every mail that holds any of the words. `size` is above the highest serial. */
export function scoreText(words: readonly WeighedWord[], size: number): TextScores {
  const scores = { matching: [], sum: new Float64Array(size), coverage: new Float32Array(size) };
  const meant = words.filter((word) => !word.hint);
  const total = meant.reduce((all, { importance }) => all + importance, 0);
  for (const word of [...meant, ...words.filter((each) => each.hint)]) {
    addWord(word, word.importance / total, scores);
  }
  addCloseness(meant, scores);
  return scores;
}
