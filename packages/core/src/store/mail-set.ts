/**
 * A bit for each serial, 32 to a block. Without a JIT a step costs the same whatever it does, so
 * these take 32 mails at a time. Sets that are combined have the same length.
 */
export type MailSet = Int32Array;

/** `size` is above the highest serial that counts. */
export function setOf(serials: ArrayLike<number>, size: number): MailSet {
  return addTo(new Int32Array(Math.ceil(size / 32)), serials);
}

export function addTo(set: MailSet, serials: ArrayLike<number>): MailSet {
  for (let at = 0, { length } = serials; at < length; at++) {
    const serial = serials[at]!;
    set[serial >> 5]! |= 1 << serial;
  }
  return set;
}

export function has(set: MailSet, serial: number): boolean {
  return (set[serial >> 5]! & (1 << serial)) !== 0;
}

export function both(a: MailSet, b: MailSet): MailSet {
  const set = new Int32Array(a.length);
  for (let at = 0, { length } = a; at < length; at++) {
    const bits = a[at]!;
    if (bits) set[at] = bits & b[at]!;
  }
  return set;
}

export function either(a: MailSet, b: MailSet): MailSet {
  const set = a.slice();
  for (let at = 0, { length } = a; at < length; at++) {
    const bits = b[at]!;
    if (bits) set[at]! |= bits;
  }
  return set;
}

export function without(a: MailSet, b: MailSet): MailSet {
  const set = new Int32Array(a.length);
  for (let at = 0, { length } = a; at < length; at++) {
    const bits = a[at]!;
    if (bits) set[at] = bits & ~b[at]!;
  }
  return set;
}

/** The mail that is in so many of the sets, or more. */
export function inAtLeast(needed: number, sets: readonly MailSet[]): MailSet {
  const { length } = sets[0]!;
  // Each level holds the mail that has been in as many sets so far.
  const levels = Array.from({ length: needed + 1 }, () => new Int32Array(length));
  levels[0]!.fill(-1);
  sets.forEach((set, index) => {
    const lowest = Math.max(1, needed - (sets.length - 1 - index));
    for (let level = Math.min(needed, index + 1); level >= lowest; level--) {
      const [reached, below] = [levels[level]!, levels[level - 1]!];
      for (let at = 0; at < length; at++) reached[at]! |= below[at]! & set[at]!;
    }
  });
  return levels[needed]!;
}

/** How many bits are set in each number of eleven. */
const BIT_COUNTS = new Uint8Array(2048);
for (let bits = 1; bits < 2048; bits++) BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1]! + (bits & 1);

/** Of the mail in both sets. */
export function sizeOf(set: MailSet, within = set): number {
  const counts = BIT_COUNTS;
  let size = 0;
  for (let at = 0, { length } = set; at < length; at++) {
    let bits = set[at]!;
    if (bits && (bits &= within[at]!))
      size += counts[bits & 2047]! + counts[(bits >> 11) & 2047]! + counts[bits >>> 22]!;
  }
  return size;
}

/** The blocks of a set that hold any mail, so that work on a small set is short. */
export interface Blocks {
  numbers: number[];
  bits: number[];
}

/** Those of the mail in both sets. */
export function blocksOf(set: MailSet, within = set): Blocks {
  const [numbers, bits]: [number[], number[]] = [[], []];
  for (let at = 0, count = 0, { length } = set; at < length; at++) {
    let held = set[at]!;
    if (!held || !(held &= within[at]!)) continue;
    numbers[count] = at;
    bits[count++] = held;
  }
  return { numbers, bits };
}

/** What is in the set, and what is not. */
export function divided({ numbers, bits }: Blocks, set: MailSet): [Blocks, Blocks] {
  const inside: Blocks = { numbers: [], bits: [] };
  const outside: Blocks = { numbers: [], bits: [] };
  const [{ numbers: inNumbers, bits: inBits }, { numbers: outNumbers, bits: outBits }] = [
    inside,
    outside,
  ];
  for (let at = 0, ins = 0, outs = 0, { length } = numbers; at < length; at++) {
    const number = numbers[at]!;
    const all = bits[at]!;
    const held = all & set[number]!;
    if (held) {
      inNumbers[ins] = number;
      inBits[ins++] = held;
    }
    if (held !== all) {
      outNumbers[outs] = number;
      outBits[outs++] = all ^ held;
    }
  }
  return [inside, outside];
}

/** The highest serial first. */
export function membersOf(mail: MailSet | Blocks): number[] {
  const { numbers, bits } = 'bits' in mail ? mail : blocksOf(mail);
  const { clz32 } = Math;
  const members: number[] = [];
  for (let at = numbers.length - 1, count = 0; at >= 0; at--) {
    const start = numbers[at]! << 5;
    for (let left = bits[at]!; left;) {
      const place = 31 - clz32(left);
      left ^= 1 << place;
      members[count++] = start + place;
    }
  }
  return members;
}

/** Those of a list that are in a set, in their order. */
export function onlyIn(set: MailSet, serials: ArrayLike<number>): number[] {
  const kept: number[] = [];
  let count = 0;
  for (let at = 0, { length } = serials; at < length; at++) {
    const serial = serials[at]!;
    if (set[serial >> 5]! & (1 << serial)) kept[count++] = serial;
  }
  return kept;
}
