import { TRAIT, type Catalogue } from '../../store/catalogue';
import { has, sizeOf, type Blocks, type MailSet } from '../../store/mail-set';
import { FIELD_SHIFT, FIELDS, type Field, type Uses } from '../../store/postings';
import type { FieldSets, Postings } from '../retrieve/index-reader';
import { WEIGHTS } from '../weights';
import { scratch } from './scratch';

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

/** An entry for each of some mails. */
export interface Listed extends Entries {
  /** Where each mail's uses begin in `uses`. Null if their positions are not known. */
  places: { starts: Int32Array; uses: Uses } | null;
}

/** So many mails that entries are only made for those that could reach the list. */
export interface Common {
  holders: MailSet;
  /** The most that any of them has. */
  top: { strength: number; wholeness: number };
  entriesAmong(mail: Blocks): Entries;
}

/** The mail that holds an expression. */
export interface Profile {
  size: number;
  promotions: number;
  /** No mail is in two of them. */
  parts: (Listed | Common)[];
}

export const isListed = (part: Listed | Common): part is Listed => 'serials' in part;
export const isCommon = (part: Listed | Common): part is Common => !isListed(part);

const SHORTEST_LENGTH = 100;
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
const TOP_COMMON_STRENGTH = strengthOf(weightOf('subject') + weightOf('sender') + weightOf('body'));
/** By the sum of weights; 0 until it is first needed. A greater sum is worked out each time. */
const STRENGTHS = new Uint16Array(32 * STRENGTH_UNIT);

/** What a use in the text counts for. In steps, so that mails of much the same length tie. */
function shareForLength(length: number): number {
  const steps = Math.floor(2 * Math.log2(Math.max(length / SHORTEST_LENGTH, 1)));
  const penalty = 1 + (SHORTEST_LENGTH * (2 ** (steps / 2) - 1)) / WEIGHTS.halvingLength;
  return Math.ceil(STRENGTH_UNIT / penalty);
}

/** By length; 0 until it is first needed. A longer text's is worked out each time. */
const LENGTH_SHARES = new Uint16Array(1 << 16);

function listedProfile(postings: Uses, { traits, textLength }: Catalogue): Profile {
  const [fieldWeights, strengths, lengthShares] = [FIELD_WEIGHTS, STRENGTHS, LENGTH_SHARES];
  const [inText, shift, promotion] = [IN_TEXT, FIELD_SHIFT, TRAIT.promotion];
  const { serials: used, positions } = postings;
  const { length } = used;
  const [serials, starts] = [new Int32Array(length), new Int32Array(length)];
  const [strength, wholeness] = [new Uint16Array(length), new Uint8Array(length).fill(WHOLE)];
  let size = 0;
  let promotions = 0;

  for (let at = 0; at < length;) {
    const serial = used[at]!;
    const chars = textLength[serial] ?? 0;
    const share = (lengthShares[chars] ||= shareForLength(chars));
    let uses = 0;
    starts[size] = at;
    do {
      const field = positions[at]! >> shift;
      uses += inText[field] ? (fieldWeights[field]! * share) >> 10 : fieldWeights[field]!;
    } while (used[++at] === serial);
    const own = traits[serial];
    if (!own) continue;
    if (own & promotion) promotions++;
    if (uses === 0) wholeness[size] = 0;
    serials[size] = serial;
    strength[size++] = strengths[uses] ||= strengthOf(uses);
  }
  const places = postings.hasPositions ? { starts, uses: postings } : null;
  return {
    size,
    promotions,
    parts: [{ serials: serials.subarray(0, size), strength, wholeness, places }],
  };
}

function commonProfile(sets: FieldSets, catalogue: Catalogue): Profile {
  const { holders } = sets;
  const top = { strength: TOP_COMMON_STRENGTH, wholeness: WHOLE };
  return {
    size: sizeOf(holders),
    promotions: sizeOf(catalogue.sets.promotions, holders),
    parts: [{ holders, top, entriesAmong: (mail) => entriesAmong(mail, sets, catalogue) }],
  };
}

/** Postings are read anew for each catalogue. */
const profiles = new WeakMap<Postings, Profile>();

export function profileOf(postings: Postings, catalogue: Catalogue): Profile {
  const profile =
    profiles.get(postings) ??
    ('holders' in postings
      ? commonProfile(postings, catalogue)
      : listedProfile(postings, catalogue));
  profiles.set(postings, profile);
  return profile;
}

export function isHeldByAny({ parts }: Profile, serials: readonly number[]): boolean {
  return parts.some((part) =>
    serials.some((it) => (isListed(part) ? part.serials.includes(it) : has(part.holders, it))),
  );
}

/** The entries of those mails of a set that hold a common expression. */
function entriesAmong(
  { numbers, bits: wanted }: Blocks,
  { holders, subject, sender, text }: FieldSets,
  { textLength }: Catalogue,
): Entries {
  const [forSubject, forSender, forText] = [
    weightOf('subject'),
    weightOf('sender'),
    weightOf('body'),
  ];
  const most = numbers.length * 32;
  const serials = scratch('serials', Int32Array, most);
  const strength = scratch('strength', Uint16Array, most);
  const wholeness = scratch('wholeness', Uint8Array, most).fill(WHOLE);
  const [{ clz32 }, strengths, lengthShares] = [Math, STRENGTHS, LENGTH_SHARES];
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
      const chars = textLength[serial]!;
      let uses =
        inText & bit ? (forText * (lengthShares[chars] ||= shareForLength(chars))) >> 10 : 0;
      if (inSubject & bit) uses += forSubject;
      if (inSender & bit) uses += forSender;
      if (uses === 0) wholeness[count] = 0;
      serials[count] = serial;
      strength[count++] = strengths[uses] ||= strengthOf(uses);
    }
  }
  return {
    serials: serials.slice(0, count),
    strength: strength.slice(0, count),
    wholeness: wholeness.slice(0, count),
  };
}
