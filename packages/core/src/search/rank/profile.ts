import { TRAIT, type Catalogue } from '../../store/catalogue';
import { FIELD_SHIFT, FIELDS } from '../../store/postings';
import type { Postings } from '../retrieve/index-reader';
import { WEIGHTS } from './weights';

/** How strongly each mail holds an expression. The arrays run side by side, one entry a mail. */
export interface Profile {
  serials: number[];
  /** About 1 for one use in a short text, and less than that again for all repeats together. */
  strength: number[];
  /** 1, less where it is only quoted, and 0 where it is only in the footer. */
  ownership: number[];
  /** Where each mail's uses begin in `postings`, if they have positions. */
  starts: number[];
  postings: Postings;
  /** How many of the mails are promotions. */
  promotions: number;
}

const SHORTEST_LENGTH = 100;
/** A word in kana is only there if most of its pairs are: メニュー is no part of スキューバ. */
const MIN_SHARE_OF_PAIRS = 0.5;
const IN_TEXT = FIELDS.map((field) => field === 'body' || field === 'quoted' || field === 'files');

/** In steps, so that mails of much the same length tie and the newer comes first. */
function lengthPenalty(length: number): number {
  const steps = Math.floor(2 * Math.log2(Math.max(length / SHORTEST_LENGTH, 1)));
  return 1 + (SHORTEST_LENGTH * (2 ** (steps / 2) - 1)) / WEIGHTS.halvingLength;
}

interface Tables {
  /** By serial; 0 until it is first needed. */
  penalties: Float32Array;
  /** By serial: one more than the mail's index in the profile being made. All 0 between two. */
  slots: Int32Array;
  profiles: WeakMap<Postings, Profile>;
}

const tablesByCatalogue = new WeakMap<Catalogue, Tables>();

function tablesOf(catalogue: Catalogue): Tables {
  const { length } = catalogue.traits;
  const tables = tablesByCatalogue.get(catalogue) ?? {
    penalties: new Float32Array(length),
    slots: new Int32Array(length),
    profiles: new WeakMap(),
  };
  tablesByCatalogue.set(catalogue, tables);
  return tables;
}

// Without a JIT, these loops are most of a search. They call nothing, and read only locals.
function makeProfile(postings: Postings, catalogue: Catalogue): Profile {
  const { traits, textLength } = catalogue;
  const { penalties, slots } = tablesOf(catalogue);
  const { presence, saturation, footerOnly, coveringQuoted } = WEIGHTS;
  const fieldWeights = FIELDS.map((field) => WEIGHTS.field[field]);
  const owning = FIELDS.map((field) =>
    field === 'footer' ? 0 : field === 'quoted' ? coveringQuoted : 1,
  );
  const [inText, shift, promotion] = [IN_TEXT, FIELD_SHIFT, TRAIT.promotion];
  const { serials: used, positions } = postings;
  const serials: number[] = [];
  const strength: number[] = [];
  const ownership: number[] = [];
  const starts: number[] = [];
  let count = 0;
  let promotions = 0;

  for (let at = 0; at < used.length; at++) {
    const serial = used[at]!;
    let slot = slots[serial]! - 1;
    if (!(slot >= 0)) {
      if (!traits[serial]) continue;
      if (traits[serial]! & promotion) promotions++;
      if (penalties[serial] === 0) penalties[serial] = lengthPenalty(textLength[serial]!);
      slots[serial] = (slot = count++) + 1;
      serials[slot] = serial;
      strength[slot] = 0;
      ownership[slot] = 0;
      starts[slot] = at;
    }
    const field = positions[at]! >> shift;
    strength[slot]! += inText[field]
      ? fieldWeights[field]! / penalties[serial]!
      : fieldWeights[field]!;
    if (owning[field]! > ownership[slot]!) ownership[slot] = owning[field]!;
  }
  const ceiling = (1 - presence) * (1 + saturation);
  for (let slot = 0; slot < count; slot++) {
    const uses = strength[slot]!;
    strength[slot] = uses === 0 ? footerOnly : presence + (ceiling * uses) / (uses + saturation);
    slots[serials[slot]!] = 0;
  }
  return { serials, strength, ownership, starts, postings, promotions };
}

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
  const [sums, owned] = [new Float32Array(traits.length), new Float32Array(traits.length)];
  const present = new Uint8Array(traits.length);
  const needed = Math.max(2, Math.ceil(pairs.length * MIN_SHARE_OF_PAIRS));
  const serials: number[] = [];
  pairs.forEach(({ serials: holding, strength, ownership }, index) => {
    const share = shares[index]!;
    for (let at = 0; at < holding.length; at++) {
      const serial = holding[at]!;
      sums[serial]! += share * strength[at]!;
      owned[serial]! += share * ownership[at]!;
      if (++present[serial]! === needed) serials.push(serial);
    }
  });
  // The rarest pair is the likeliest to be the word itself, and so stands for where it is.
  const [rarest = pairs[0]!] = pairs
    .filter((pair) => pair.serials.length > 0)
    .sort((a, b) => a.serials.length - b.serials.length);
  const starts = new Int32Array(traits.length).fill(-1);
  for (let at = 0; at < rarest.starts.length; at++)
    starts[rarest.serials[at]!] = rarest.starts[at]!;
  const whole = (serial: number): number => present[serial]! / pairs.length;
  return {
    serials,
    strength: serials.map((serial) => sums[serial]! * whole(serial)),
    ownership: serials.map((serial) => owned[serial]! * whole(serial)),
    starts: serials.map((serial) => starts[serial]!),
    postings: rarest.postings,
    promotions: 0,
  };
}
