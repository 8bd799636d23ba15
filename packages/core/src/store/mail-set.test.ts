import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  blocksOf,
  both,
  divided,
  either,
  has,
  membersOf,
  onlyIn,
  setOf,
  sizeOf,
  without,
} from './mail-set';

const SIZE = 100;
const EVERY = Array.from({ length: SIZE }, (_, at) => SIZE - 1 - at);

it('agrees with plain lists', () => {
  fc.assert(
    fc.property(fc.subarray(EVERY), fc.subarray(EVERY), (a, b) => {
      const [setA, setB] = [setOf(a, SIZE), setOf(b, SIZE)];
      const shared = a.filter((it) => b.includes(it));
      expect([membersOf(setA), sizeOf(setA)]).toEqual([a, a.length]);
      expect(EVERY.filter((it) => has(setA, it))).toEqual(a);
      expect([membersOf(both(setA, setB)), onlyIn(setB, a)]).toEqual([shared, shared]);
      expect(membersOf(without(setA, setB))).toEqual(a.filter((it) => !b.includes(it)));
      expect(divided(blocksOf(setA), setB)).toEqual([
        blocksOf(setA, setB),
        blocksOf(without(setA, setB)),
      ]);
      expect(membersOf(either(setA, setB))).toEqual(
        EVERY.filter((it) => a.includes(it) || b.includes(it)),
      );
    }),
    propertyRuns(100),
  );
});
