import type { Catalogue } from '../../store/catalogue';
import {
  addTo,
  blocksOf,
  divided,
  type Blocks,
  both,
  either,
  membersOf,
  onlyIn,
  setOf,
  without,
  type MailSet,
} from '../../store/mail-set';
import { hasUnspaced } from '../../text/scripts';
import { WEIGHTS } from '../weights';
import { inBatches, type Bound, type Source } from './batches';
import {
  isCommon,
  isListed,
  STRENGTH_UNIT,
  WHOLE,
  type Common,
  type Entries,
  type Listed,
} from './profile';
import { scratch } from './scratch';
import type { WeighedWord } from './weigh';

/** What stands for all of the question in a coverage. */
export const FULL_COVERAGE = 1 << 16;
/** The weightiest wording's worth in whole numbers. Five hundred words' sum then fits 31 bits. */
const TOP_WORTH = 1000;

/** How well each mail's text matches, in whole numbers. The arrays are by serial. */
export interface TextScores {
  /** The mail that holds any word that is more than a hint, and meets the conditions. */
  matching: MailSet;
  sum: Int32Array;
  /** What 1 in `sum` is worth. */
  unit: number;
  /** The share of the question's words that it holds, by their importance. */
  coverage: Int32Array;
  /**
   * Hands over the matching mail of a set in batches, that with the rarest words first. Only then
   * are its sum and coverage known. It may leave out mail whose bound does not matter, but never
   * one that is changed or changes another.
   */
  visit(
    mail: MailSet,
    matters: (bound: Bound) => boolean,
    take: (serials: readonly number[]) => void,
  ): void;
}

interface Tally {
  sum: Int32Array;
  coverage: Int32Array;
  /** The mail that has a sum, in the order in which it got one. */
  met: number[];
  /** What the word in hand has given each mail so far. All 0 between two words. */
  gained: Int32Array;
  covered: Int32Array;
}

/** A part of a wording, with what a strength and a wholeness of 1 give. */
interface Gain {
  part: Listed | Common;
  worth: number;
  covers: number;
}

function wholeWorth(worth: number, unit: number): number {
  return Math.ceil(worth / unit / STRENGTH_UNIT);
}

/** A word's best wording counts in full, so that repeating one idea in many ways gains little. */
function addWord(wordings: readonly [Gain, Entries][], hint: boolean, tally: Tally): void {
  const { met, sum, coverage, gained, covered } = tally;
  const { furtherWording } = WEIGHTS;
  let count = met.length;
  for (const [index, [{ worth, covers }, { serials, strength, wholeness }]] of wordings.entries()) {
    const isLast = index === wordings.length - 1;
    for (let at = 0, { length } = serials; at < length; at++) {
      const serial = serials[at]!;
      const gain = worth * strength[at]!;
      const cover = covers * wholeness[at]!;
      const soFar = sum[serial]!;
      if (soFar === 0) {
        if (hint) continue;
        met[count++] = serial;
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
  if (wordings.length > 1) gained.fill(0);
}

interface Placed {
  /** Its place among the question's words. */
  order: number;
  worth: number;
  serials: Int32Array;
  places: NonNullable<Listed['places']>;
  closeness: typeof WEIGHTS.closeness.spaced;
}

/** Only this many of the words before one are compared with it. */
const WORDS_COMPARED = 6;

/** Each word earns once for standing in a sentence with an earlier one, and once for following it. */
function addCloseness(words: readonly WeighedWord[], sum: Int32Array, unit: number): void {
  const placed = words.flatMap(({ typed, wordings: [wording] }, order): Placed[] => {
    const listed = wording?.profile.parts.find(isListed);
    if (!wording || !listed?.places) return [];
    const { serials, places } = listed;
    const closeness = WEIGHTS.closeness[hasUnspaced(typed) ? 'unspaced' : 'spaced'];
    return [{ order, worth: wording.worth, serials, places, closeness }];
  });
  const startsOf = placed.slice(0, -1).map(({ serials, places: { starts: each } }, index) => {
    const starts = scratch(`starts ${index}`, Int32Array, sum.length);
    for (let at = 0, { length } = serials; at < length; at++) starts[serials[at]!] = each[at]! + 1;
    return starts;
  });

  placed.forEach(
    ({ order, worth: ownWorth, serials, places: { starts, uses }, closeness }, index) => {
      const neighbours = Math.round(closeness.neighbours.share * STRENGTH_UNIT);
      const sameSentence = Math.round(closeness.sentence.share * STRENGTH_UNIT);
      const reach = closeness.sentence.gap;
      const { serials: used, positions } = uses;
      const near = new Int32Array(serials.length);
      for (let other = Math.max(0, index - WORDS_COMPARED); other < index; other++) {
        const earlier = placed[other]!;
        const { serials: usedBefore, positions: positionsBefore } = earlier.places.uses;
        const startsBefore = startsOf[other]!;
        const worth = wholeWorth(Math.min(ownWorth, earlier.worth), unit);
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
    },
  );
}

/** For each word its wordings. The last need not note what it gives, so the longest goes there. */
function gainsOf(words: readonly WeighedWord[], unit: number): { hint: boolean; gains: Gain[] }[] {
  const meant = words.filter((word) => !word.hint);
  const total = meant.reduce((all, { importance }) => all + importance, 0);
  const rarestFirst = meant.sort((a, b) => b.importance - a.importance);
  return [...rarestFirst, ...words.filter((word) => word.hint)].map(
    ({ hint, wordings, importance }) => ({
      hint,
      gains: [...wordings]
        .sort((a, b) => a.profile.size - b.profile.size)
        .flatMap(({ profile, worth, covers }) =>
          profile.parts.map((part) => ({
            part,
            worth: wholeWorth(worth, unit),
            covers: Math.floor(((importance / total) * covers * FULL_COVERAGE) / WHOLE),
          })),
        ),
    }),
  );
}

function sourceOf({ part, worth, covers }: Gain, word: number): Source[] {
  if (isListed(part)) return [];
  const { holders, top } = part;
  return [{ word, holders, sum: worth * top.strength, coverage: covers * top.wholeness }];
}

/**
 * Scores the mail that has a rare wording or a part in a change at once, and that which has only common
 * ones when it is visited. A hint is never common.
 */
export function scoreText(
  words: readonly WeighedWord[],
  allowed: MailSet | null,
  catalogue: Catalogue,
): TextScores {
  const size = catalogue.traits.length;
  const column = (name: string): Int32Array => scratch(name, Int32Array, size);
  const worths = words.flatMap(({ wordings }) => wordings.map(({ worth }) => worth));
  const unit = worths.reduce((a, b) => Math.max(a, b), Number.EPSILON) / TOP_WORTH / STRENGTH_UNIT;
  const [sum, coverage] = [column('sum'), column('coverage')];
  const tally: Tally = {
    sum,
    coverage,
    met: [],
    gained: column('gained'),
    covered: column('covered'),
  };
  const byWord = gainsOf(words, unit);
  const sources = byWord.flatMap(({ gains }, word) => gains.flatMap((it) => sourceOf(it, word)));

  // The words of "power bill" share their wordings.
  const partsOf = (ofHints: boolean): Gain['part'][] => [
    ...new Set(
      byWord.flatMap(({ hint, gains }) => (hint === ofHints ? gains : [])).map(({ part }) => part),
    ),
  ];
  const common = partsOf(false).filter(isCommon);

  function addWords(mail: Blocks, withListed: boolean): void {
    const entries = new Map(common.map((part) => [part, part.entriesAmong(mail)]));
    for (const { hint, gains } of byWord) {
      const wordings = gains.flatMap((gain): [Gain, Entries][] => {
        const { part } = gain;
        if (!isListed(part)) return [[gain, entries.get(part)!]];
        return withListed ? [[gain, part]] : [];
      });
      addWord(wordings, hint, tally);
    }
  }

  const listedOf = (ofHints: boolean): Int32Array[] =>
    partsOf(ofHints)
      .filter(isListed)
      .map(({ serials }) => serials);
  const listed = listedOf(false).reduce(addTo, setOf([], size));
  const holding = common.reduce((set, { holders }) => either(set, holders), listed);
  const matching = allowed ? both(allowed, holding) : holding;
  const changed = membersOf(catalogue.sets.changed);
  const changes = changed.map((serial) => catalogue.changedBy[serial]!);
  const atOnce = [...listedOf(true), changed, changes].reduce<MailSet>(addTo, listed.slice());
  addWords(blocksOf(matching, atOnce), true);
  addCloseness(
    words.filter((word) => !word.hint),
    sum,
    unit,
  );
  const first = allowed ? onlyIn(allowed, tally.met) : tally.met.slice();
  const others = without(matching, atOnce);
  const waiting = others.slice();

  return {
    matching,
    sum,
    unit,
    coverage,
    visit(mail, matters, take) {
      take(onlyIn(mail, first));
      if (sources.length === 0) return;
      inBatches(blocksOf(mail, others), sources, matters, (batch) => {
        const [fresh] = divided(batch, waiting);
        addWords(fresh, false);
        fresh.numbers.forEach((number, at) => (waiting[number]! ^= fresh.bits[at]!));
        take(membersOf(batch));
      });
    },
  };
}
