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

export function sizeOf(set: MailSet): number {
  let size = 0;
  for (let at = 0, { length } = set; at < length; at++) {
    let bits = set[at]!;
    if (!bits) continue;
    // Counts the bits in pairs, then in fours, then in bytes.
    bits = (bits & 0x55555555) + ((bits >> 1) & 0x55555555);
    bits = (bits & 0x33333333) + ((bits >> 2) & 0x33333333);
    bits = (bits + (bits >> 4)) & 0x0f0f0f0f;
    size += (bits + (bits >> 8) + (bits >> 16) + (bits >> 24)) & 0xff;
  }
  return size;
}

/** The highest serial first. */
export function membersOf(set: MailSet): number[] {
  const { clz32 } = Math;
  const members: number[] = [];
  let count = 0;
  for (let at = set.length - 1; at >= 0; at--) {
    for (let bits = set[at]!; bits;) {
      const place = 31 - clz32(bits);
      bits ^= 1 << place;
      members[count++] = (at << 5) + place;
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
