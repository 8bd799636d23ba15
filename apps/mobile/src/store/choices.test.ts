import { expect, test } from 'vitest';
import { NO_CHOICES, requestOf } from './choices';

const request = (question, choices) =>
  requestOf({ question, choices: { ...NO_CHOICES, ...choices }, overrides: {} }, '2025-03-31');

test('with no question and no filter there is nothing to search for', () => {
  expect(request('', { newestFirst: true })).toBeNull();
});

test('filters alone list their mail newest first', () => {
  expect(request('', { sent: true, from: { name: 'Ana', address: 'ana@example.com' } })).toEqual({
    text: '',
    order: 'newest',
    filters: [{ kind: 'from', text: 'ana@example.com' }, { kind: 'sent' }],
  });
});

test.each([
  ['month', { after: '2025-02-28' }],
  ['lastYear', { after: '2024-01-01', before: '2025-01-01' }],
  ['older', { before: '2024-03-31' }],
])('the days of arrival for %s', (arrival, bounds) => {
  const { filters } = request('bill', { arrival });
  expect(Object.fromEntries(filters.map(({ kind, day }) => [kind, day]))).toEqual(bounds);
});
