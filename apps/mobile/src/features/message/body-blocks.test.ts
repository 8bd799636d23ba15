import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOpeningAt, bodyBlocks, depthIn } from './body-blocks';

const textsOf = (body) => bodyBlocks(body).map(({ start, end }) => body.slice(start, end));

test('a short mail is one block, and an ordinary paragraph is never broken', () => {
  expect(textsOf('Hello\n\nSee you.')).toEqual(['Hello\n\nSee you.']);
  const paragraph = 'word '.repeat(300);
  expect(textsOf(`Hello\n${paragraph}\nBye`)).toEqual(['Hello', paragraph, 'Bye']);
  expect(textsOf('')).toEqual([]);
});

test('a very long line is broken between words', () => {
  const blocks = textsOf('heron '.repeat(40_000));
  expect(blocks.length).toBeGreaterThan(100);
  expect(blocks.filter((text) => !text.startsWith('heron'))).toEqual([]);
});

test('blocks are small, hold every character once and split none', () => {
  const run = fc.tuple(fc.constantFrom('a', ' ', '\n', '🙂', '駐。'), fc.nat(2500));
  const bodies = fc
    .array(run, { maxLength: 8 })
    .map((runs) => `${runs.map(([text, times]) => text.repeat(times)).join('')}.`);
  fc.assert(
    fc.property(bodies, fc.nat(12_000), (body, offset) => {
      const { blocks, first } = blocksOpeningAt(body, offset);
      const lead = first === undefined ? 0 : offset - blocks[first].start;
      expect(lead >= 0 && lead <= 240).toBe(true);
      const joined = blocks.map(
        ({ start, end }, index) =>
          `${start > blocks[index - 1]?.end ? '\n' : ''}${body.slice(start, end)}`,
      );
      expect(joined.join('')).toBe(body);
      expect(joined.filter((text) => !text.isWellFormed())).toEqual([]);
      expect(textsOf(body).filter((text) => text.length > 2000)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('depth counts lines as well as characters', () => {
  const body = 'a\nb\nc\nd\ne';
  const block = { start: 0, end: body.length };
  expect(depthIn(body, block, 0)).toBe(0);
  expect(depthIn(body, block, body.indexOf('c'))).toBeCloseTo(0.5, 1);
  expect(depthIn(body, block, 9999)).toBeLessThan(1);
});
