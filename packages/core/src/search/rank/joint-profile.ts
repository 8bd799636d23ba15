import type { Catalogue } from '../../store/catalogue';
import { addTo, blocksOf, divided, inAtLeast, setOf, sizeOf, without } from '../../store/mail-set';
import {
  isCommon,
  isListed,
  STRENGTH_UNIT,
  type Common,
  type Entries,
  type Listed,
  type Profile,
} from './profile';
import { scratch } from './scratch';

/** A word in kana is only there if most of its pairs are: メニュー is no part of スキューバ. */
const MIN_SHARE_OF_PAIRS = 0.5;

/** Where the uses of a pair begin, for each of some other mails. */
function placesFor(serials: Int32Array, pair: Listed, size: number): Listed['places'] {
  if (!pair.places) return null;
  const { starts, uses } = pair.places;
  const bySerial = scratch('pair starts', Int32Array, size).fill(-1);
  pair.serials.forEach((serial, at) => (bySerial[serial] = starts[at]!));
  return { starts: serials.map((serial) => bySerial[serial]!), uses };
}

/** The profile of a word from those of its pairs. `shares` sum to 1. */
export function jointProfile(
  pairs: readonly Profile[],
  shares: readonly number[],
  { traits: { length: size } }: Catalogue,
): Profile {
  const needed = Math.max(2, Math.ceil(pairs.length * MIN_SHARE_OF_PAIRS));
  const parts = pairs.map(({ parts: [part] }) => part!);
  const weights = shares.map((share) => Math.round(share * STRENGTH_UNIT));
  const scaleFor = (present: number): number => present / pairs.length / STRENGTH_UNIT;

  function joined(entries: readonly (Entries | null)[]): Entries {
    const sums = scratch('pair sums', Int32Array, size);
    const wholes = scratch('pair wholes', Int32Array, size);
    const present = scratch('pairs present', Uint16Array, size);
    const found: number[] = [];
    entries.forEach((pair, index) => {
      if (!pair) return;
      const { serials, strength, wholeness } = pair;
      const weight = weights[index]!;
      for (let at = 0, { length } = serials; at < length; at++) {
        const serial = serials[at]!;
        sums[serial]! += weight * strength[at]!;
        wholes[serial]! += weight * wholeness[at]!;
        if (++present[serial]! === needed) found.push(serial);
      }
    });
    const { length } = found;
    const [strength, wholeness] = [new Uint16Array(length), new Uint8Array(length)];
    for (let at = 0; at < length; at++) {
      const serial = found[at]!;
      const scale = scaleFor(present[serial]!);
      strength[at] = sums[serial]! * scale + 1;
      wholeness[at] = wholes[serial]! * scale + 0.5;
    }
    return { serials: new Int32Array(found), strength, wholeness };
  }

  const withRarePair = parts
    .filter(isListed)
    .reduce((set, { serials }) => addTo(set, serials), setOf([], size));
  const mail = blocksOf(withRarePair);
  const entries = joined(parts.map((part) => (isListed(part) ? part : part.entriesAmong(mail))));
  // The rarest pair is the likeliest to be the word itself, and so stands for where it is.
  const rarest = pairs.filter((pair) => pair.size > 0).sort((a, b) => a.size - b.size)[0]?.parts[0];
  const places = rarest && isListed(rarest) ? placesFor(entries.serials, rarest, size) : null;
  const profile: Profile = {
    size: entries.serials.length,
    promotions: 0,
    parts: [{ ...entries, places }],
  };

  const common = parts.filter(isCommon);
  if (common.length < needed) return profile;
  const holders = without(
    inAtLeast(
      needed,
      common.map((part) => part.holders),
    ),
    withRarePair,
  );
  const topOf = (measure: keyof Common['top']): number =>
    parts.reduce(
      (sum, part, at) => sum + (isListed(part) ? 0 : weights[at]! * part.top[measure]),
      0,
    ) *
      scaleFor(common.length) +
    1;
  profile.size += sizeOf(holders);
  profile.parts.push({
    holders,
    top: { strength: topOf('strength'), wholeness: topOf('wholeness') },
    entriesAmong(wanted) {
      const [own] = divided(wanted, holders);
      return joined(parts.map((part) => (isListed(part) ? null : part.entriesAmong(own))));
    },
  });
  return profile;
}
