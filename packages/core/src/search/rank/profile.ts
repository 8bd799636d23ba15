import { TRAIT, type Catalogue } from '../../store/catalogue';
import { FIELD_SHIFT, FIELDS } from '../../store/postings';
import type { Postings } from '../retrieve/index-reader';
import { WEIGHTS } from '../weights';

// Without a JIT these loops are most of a search. They call nothing, and add whole numbers, since
// an interpreter allocates for each fraction.

/** What stands for 1 in a strength, and in a wholeness. */
export const STRENGTH_UNIT = 1 << 10;
export const WHOLE = 16;

/** How strongly each mail holds an expression. The arrays run side by side, one entry a mail. */
export interface Profile {
  serials: Int32Array;
  /** About a unit for one use in a short text, and half of one more for all repeats together. */
  strength: Uint16Array;
  /** How much of it is there. In the footer alone, none is. */
  wholeness: Uint8Array;
  /** Where each mail's uses begin in `postings`, if they have positions. */
  starts: Int32Array;
  postings: Postings;
  /** How many of the mails are promotions. */
  promotions: number;
}

const SHORTEST_LENGTH = 100;
/** A word in kana is only there if most of its pairs are: メニュー is no part of スキューバ. */
const MIN_SHARE_OF_PAIRS = 0.5;
const IN_TEXT = FIELDS.map((field) => field === 'body' || field === 'quoted' || field === 'files');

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

function makeProfile(postings: Postings, catalogue: Catalogue): Profile {
  const { traits, textLength } = catalogue;
  const { lengthShares, slots } = tablesOf(catalogue);
  const fieldWeights = FIELDS.map((field) => Math.round(WEIGHTS.field[field] * STRENGTH_UNIT));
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
  const presence = Math.round(WEIGHTS.presence * STRENGTH_UNIT);
  const saturation = Math.round(WEIGHTS.saturation * STRENGTH_UNIT);
  const ceiling = Math.round((1 - WEIGHTS.presence) * (STRENGTH_UNIT + saturation));
  for (let slot = 0; slot < count; slot++) {
    const sum = uses[slot]!;
    // The least strength is enough to list a mail that has a word only in its footer.
    strength[slot] = sum === 0 ? 1 : presence + (ceiling * sum) / (sum + saturation);
    if (sum === 0) wholeness[slot] = 0;
    slots[serials[slot]!] = 0;
  }
  return {
    serials: serials.slice(0, count),
    strength,
    wholeness,
    starts: starts.slice(0, postings.hasPositions ? count : 0),
    postings,
    promotions,
  };
}

type Triple = [Int32Array, Int32Array, Int32Array];

export function profileOf(postings: Postings, catalogue: Catalogue): Profile {
  const { profiles } = tablesOf(catalogue);
  const profile = profiles.get(postings) ?? makeProfile(postings, catalogue);
  profiles.set(postings, profile);
  return profile;
}

/** The profile of a word from those of its pairs. `shares` sum to 1. */
export function jointProfile(
  pairs: readonly Profile[],
  shares: readonly number[],
  { traits }: Catalogue,
): Profile {
  const [sums, wholes, starts] = [0, 0, 0].map(() => new Int32Array(traits.length)) as Triple;
  const present = new Uint8Array(traits.length);
  const needed = Math.max(2, Math.ceil(pairs.length * MIN_SHARE_OF_PAIRS));
  const found: number[] = [];
  pairs.forEach(({ serials: holding, strength, wholeness }, index) => {
    const share = Math.round(shares[index]! * STRENGTH_UNIT);
    for (let at = 0, { length } = holding; at < length; at++) {
      const serial = holding[at]!;
      sums[serial]! += share * strength[at]!;
      wholes[serial]! += share * wholeness[at]!;
      if (++present[serial]! === needed) found.push(serial);
    }
  });
  // The rarest pair is the likeliest to be the word itself, and so stands for where it is.
  const [rarest = pairs[0]!] = pairs
    .filter((pair) => pair.serials.length > 0)
    .sort((a, b) => a.serials.length - b.serials.length);
  starts.fill(-1);
  for (let at = 0; at < rarest.starts.length; at++)
    starts[rarest.serials[at]!] = rarest.starts[at]!;

  const { length } = found;
  const joint: Profile = {
    serials: new Int32Array(found),
    strength: new Uint16Array(length),
    wholeness: new Uint8Array(length),
    starts: new Int32Array(length),
    postings: rarest.postings,
    promotions: 0,
  };
  for (let at = 0; at < length; at++) {
    const serial = found[at]!;
    const share = present[serial]! / pairs.length / STRENGTH_UNIT;
    joint.strength[at] = sums[serial]! * share + 1;
    joint.wholeness[at] = wholes[serial]! * share + 0.5;
    joint.starts[at] = starts[serial]!;
  }
  return joint;
}
