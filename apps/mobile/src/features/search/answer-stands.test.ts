import { expect, test } from 'vitest';
import { answerStands } from './answer-stands';

const found = (serials, more = {}) => ({
  text: 'parking',
  range: null,
  results: serials.map((serial) => ({ id: `m${serial}`, serial, story: serial })),
  ...more,
});
const answering = {
  search: found([1, 2, 3, 4, 5, 6]),
  answer: { sources: [{ message: { serial: 2 } }] },
};

test.each([
  ['nothing changed', found([1, 2, 3, 4, 5, 6]), true],
  ['the order drifted', found([2, 1, 3, 4, 6, 5]), true],
  ['new mail ranks below the top five', found([1, 2, 3, 4, 5, 7, 6]), true],
  ['mail that was no source is gone', found([2, 3]), true],
  ['new mail is in the top five', found([1, 2, 3, 4, 7, 5, 6]), false],
  ['its source is gone', found([1, 3, 4, 5, 6]), false],
  ["another message has its source's id", found([], { results: [{ id: 'm2', serial: 9 }] }), false],
  [
    'its source was changed',
    found([], { results: [{ serial: 2, changedBy: { id: 'm8' } }] }),
    false,
  ],
  ['the day changed', found([1, 2], { range: { from: '2025-10-10', to: '2025-10-10' } }), false],
])('%s', (_, current, stands) => expect(answerStands(answering, current)).toBe(stands));
