const encoder = new TextEncoder();

/** 48 bits: among a million texts, two are alike in one mailbox of 500. */
export function hashOf(text: string): number {
  const bytes = encoder.encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const { imul } = Math;
  let low = bytes.length;
  let high = 0;
  for (let index = 0, count = words.length + 1; index < count; index++) {
    const word = words[index] ?? 0;
    low = imul(low ^ (low >>> 15) ^ word, 0x2c1b3c6d);
    high = imul(high ^ (high >>> 13) ^ word, 0x297a2d39) + low;
  }
  return (high >>> 16) * 2 ** 32 + (low >>> 0);
}
