import { TRAIT, type Catalogue } from '../../store/catalogue';
import { blocksOf, both, either, has, setOf, sizeOf, type Blocks } from '../../store/mail-set';
import { FIELD_SHIFT, FIELDS, type Field } from '../../store/postings';
import type { FieldSets, Postings, UseList } from '../retrieve/index-reader';
import { WEIGHTS } from '../weights';

// Without a JIT these loops are most of a search. They call nothing, and add whole numbers, since
// an interpreter allocates for each fraction.

/** What stands for 1 in a strength, and in a wholeness. */
export const STRENGTH_UNIT = 1 << 10;
export const WHOLE = 16;

/** How strongly some mail holds an expression. The arrays run side by side, one entry a mail. */
export interface Entries {
  serials: Int32Array;
  /** About a unit for one use in a short text, and half of one more for all repeats together. */
  strength: Uint16Array;
  /** How much of it is there. In the footer alone, none is. */
  wholeness: Uint8Array;
}

interface Spread {
  /** How many mails hold it, and how many of them are promotions. */
  size: number;
  promotions: number;
}

/** An entry for each mail that holds an expression. */
export interface ListedProfile extends Entries, Spread {
  /** Where each mail's uses begin in `uses`. Null if their positions are not known. */
  places: { starts: Int32Array; uses: UseList } | null;
}

/** Of a common expression, entries are only made for the mail that could reach the list. */
export interface CommonProfile extends Spread {
  sets: FieldSets;
}

export type Profile = ListedProfile | CommonProfile;

const SHORTEST_LENGTH = 100;
/** A word in kana is only there if most of its pairs are: メニュー is no part of スキューバ. */
const MIN_SHARE_OF_PAIRS = 0.5;
const IN_TEXT = FIELDS.map((field) => field === 'body' || field === 'quoted' || field === 'files');

const FIELD_WEIGHTS = FIELDS.map((field) => Math.round(WEIGHTS.field[field] * STRENGTH_UNIT));
const weightOf = (field: Field): number => FIELD_WEIGHTS[FIELDS.indexOf(field)]!;

/** `uses` is the sum of their weights. The least strength lists a mail that has only a footer's. */
function strengthOf(uses: number): number {
  const { presence, saturation } = WEIGHTS;
  const half = Math.round(saturation * STRENGTH_UNIT);
  const ceiling = Math.round((1 - presence) * (STRENGTH_UNIT + half));
  return (
    (uses && Math.floor(Math.round(presence * STRENGTH_UNIT) + (ceiling * uses) / (uses + half))) ||
    1
  );
}

/** The most that a common expression can have, since each of its fields counts once. */
export const TOP_COMMON_STRENGTH = strengthOf(
  weightOf('subject') + weightOf('sender') + weightOf('body'),
);
/** By the sum of weights; 0 until it is first needed. A greater sum is worked out each time. */
const STRENGTHS = new Uint16Array(32 * STRENGTH_UNIT);

/** What a use in the text counts for. In steps, so that mails of much the same length tie. */
function shareForLength(length: number): number {
  const steps = Math.floor(2 * Math.log2(Math.max(length / SHORTEST_LENGTH, 1)));
  const penalty = 1 + (SHORTEST_LENGTH * (2 ** (steps / 2) - 1)) / WEIGHTS.halvingLength;
  return Math.ceil(STRENGTH_UNIT / penalty);
}

interface Tables {
  /** By serial; 0 until it is first needed. */
  lengthShares: Uint16Array;
  /** By serial: one more than the mail's index in the profile being made. All 0 between two. */
  slots: Int32Array;
  profiles: WeakMap<Postings, Profile>;
}

const tablesByCatalogue = new WeakMap<Catalogue, Tables>();

function tablesOf(catalogue: Catalogue): Tables {
  const { length } = catalogue.traits;
  const tables = tablesByCatalogue.get(catalogue) ?? {
    lengthShares: new Uint16Array(length),
    slots: new Int32Array(length),
    profiles: new WeakMap(),
  };
  tablesByCatalogue.set(catalogue, tables);
  return tables;
}

function listedProfile(postings: UseList, catalogue: Catalogue): ListedProfile {
  const { traits, textLength } = catalogue;
  const { lengthShares, slots } = tablesOf(catalogue);
  const [fieldWeights, strengths] = [FIELD_WEIGHTS, STRENGTHS];
  const [inText, shift, promotion] = [IN_TEXT, FIELD_SHIFT, TRAIT.promotion];
  const { serials: used, positions } = postings;
  const { length } = used;
  const [serials, starts, uses] = [0, 0, 0].map(() => new Int32Array(length)) as Triple;
  let count = 0;
  let promotions = 0;

  for (let at = 0; at < length; at++) {
    const serial = used[at]!;
    let slot = slots[serial]! - 1;
    if (!(slot >= 0)) {
      const own = traits[serial];
      if (!own) continue;
      if (own & promotion) promotions++;
      slots[serial] = (slot = count++) + 1;
      serials[slot] = serial;
      starts[slot] = at;
    }
    const field = positions[at]! >> shift;
    uses[slot]! += inText[field]
      ? (fieldWeights[field]! * (lengthShares[serial] ||= shareForLength(textLength[serial]!))) >>
        10
      : fieldWeights[field]!;
  }

  const [strength, wholeness] = [new Uint16Array(count), new Uint8Array(count).fill(WHOLE)];
  for (let slot = 0; slot < count; slot++) {
    const sum = uses[slot]!;
    strength[slot] = strengths[sum] ||= strengthOf(sum);
    if (sum === 0) wholeness[slot] = 0;
    slots[serials[slot]!] = 0;
  }
  return {
    serials: serials.slice(0, count),
    strength,
    wholeness,
    places: postings.hasPositions ? { starts: starts.slice(0, count), uses: postings } : null,
    size: count,
    promotions,
  };
}

type Triple = [Int32Array, Int32Array, Int32Array];

function commonProfile(sets: FieldSets, catalogue: Catalogue): CommonProfile {
  const promotions = sizeOf(both(catalogue.sets.promotions, sets.holders));
  return { sets, size: sizeOf(sets.holders), promotions };
}

export function profileOf(postings: Postings, catalogue: Catalogue): Profile {
  const { profiles } = tablesOf(catalogue);
  const profile =
    profiles.get(postings) ??
    ('holders' in postings
      ? commonProfile(postings, catalogue)
      : listedProfile(postings, catalogue));
  profiles.set(postings, profile);
  return profile;
}

export function isHeldByAny(profile: Profile, serials: readonly number[]): boolean {
  return 'sets' in profile
    ? serials.some((serial) => has(profile.sets.holders, serial))
    : serials.some((serial) => profile.serials.includes(serial));
}

/** The entries of those mails of a set that hold a common expression. */
export function entriesAmong(
  { numbers, bits: wanted }: Blocks,
  { sets: { holders, subject, sender, text }, size }: CommonProfile,
  catalogue: Catalogue,
): Entries {
  const { textLength } = catalogue;
  const { lengthShares } = tablesOf(catalogue);
  const [forSubject, forSender, forText] = [
    weightOf('subject'),
    weightOf('sender'),
    weightOf('body'),
  ];
  const most = Math.min(size, numbers.length * 32);
  const [serials, strength] = [new Int32Array(most), new Uint16Array(most)];
  const wholeness = new Uint8Array(most).fill(WHOLE);
  const [{ clz32 }, strengths] = [Math, STRENGTHS];
  let count = 0;
  for (let at = 0, { length } = numbers; at < length; at++) {
    const block = numbers[at]!;
    let bits = wanted[at]! & holders[block]!;
    if (!bits) continue;
    const inSubject = subject[block]!;
    const inSender = sender[block]!;
    const inText = text[block]!;
    while (bits) {
      const place = 31 - clz32(bits);
      const bit = 1 << place;
      const serial = (block << 5) + place;
      bits ^= bit;
      let uses =
        inText & bit
          ? (forText * (lengthShares[serial] ||= shareForLength(textLength[serial]!))) >> 10
          : 0;
      if (inSubject & bit) uses += forSubject;
      if (inSender & bit) uses += forSender;
      if (uses === 0) wholeness[count] = 0;
      serials[count] = serial;
      strength[count++] = strengths[uses] ||= strengthOf(uses);
    }
  }
  return { serials: serials.subarray(0, count), strength, wholeness };
}

/** The entries of a word's pairs. Of a common pair, only mail with another of them counts. */
function entriesOfPairs(pairs: readonly Profile[], catalogue: Catalogue): readonly Entries[] {
  if (pairs.every((pair) => 'serials' in pair)) return pairs;
  const { length } = catalogue.traits;
  let [once, twice] = [setOf([], length), setOf([], length)];
  for (const pair of pairs) {
    const holders = 'sets' in pair ? pair.sets.holders : setOf(pair.serials, length);
    [once, twice] = [either(once, holders), either(twice, both(holders, once))];
  }
  const mail = blocksOf(twice);
  return pairs.map((pair) => ('sets' in pair ? entriesAmong(mail, pair, catalogue) : pair));
}

/** The profile of a word from those of its pairs. `shares` sum to 1. */
export function jointProfile(
  pairs: readonly Profile[],
  shares: readonly number[],
  catalogue: Catalogue,
): ListedProfile {
  const { traits } = catalogue;
  const [sums, wholes, starts] = [0, 0, 0].map(() => new Int32Array(traits.length)) as Triple;
  const present = new Uint8Array(traits.length);
  const needed = Math.max(2, Math.ceil(pairs.length * MIN_SHARE_OF_PAIRS));
  const found: number[] = [];
  entriesOfPairs(pairs, catalogue).forEach(({ serials: holding, strength, wholeness }, index) => {
    const share = Math.round(shares[index]! * STRENGTH_UNIT);
    for (let at = 0, { length } = holding; at < length; at++) {
      const serial = holding[at]!;
      sums[serial]! += share * strength[at]!;
      wholes[serial]! += share * wholeness[at]!;
      if (++present[serial]! === needed) found.push(serial);
    }
  });
  // The rarest pair is the likeliest to be the word itself, and so stands for where it is.
  const [rarest] = pairs.filter(({ size }) => size > 0).sort((a, b) => a.size - b.size);
  const placed = rarest && 'places' in rarest ? rarest : null;
  starts.fill(-1);
  placed?.places?.starts.forEach((start, at) => (starts[placed.serials[at]!] = start));

  const { length } = found;
  const [strength, wholeness] = [new Uint16Array(length), new Uint8Array(length)];
  const jointStarts = new Int32Array(length);
  for (let at = 0; at < length; at++) {
    const serial = found[at]!;
    const share = present[serial]! / pairs.length / STRENGTH_UNIT;
    strength[at] = sums[serial]! * share + 1;
    wholeness[at] = wholes[serial]! * share + 0.5;
    jointStarts[at] = starts[serial]!;
  }
  const places = placed?.places ? { starts: jointStarts, uses: placed.places.uses } : null;
  return {
    serials: new Int32Array(found),
    strength,
    wholeness,
    places,
    size: length,
    promotions: 0,
  };
}
