import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { useQueryRun } from '@/store/query-run';
import { searchQuery } from './list-queries';

vi.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
vi.mock('@/features/refresh/use-standing', () => ({}));
vi.mock('@/shared/use-mailboxes', () => ({}));
vi.mock('./previews', () => ({ loadFirstPreviews: async () => undefined }));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Types a question every 200 ms. Each takes the milliseconds given for it. */
async function type(questions) {
  const started = [];
  const find = ({ text }) => {
    started.push(text);
    const found = { kind: 'lookup', text, results: [] };
    return new Promise((resolve) => setTimeout(resolve, questions[text], found));
  };
  const query = (question) =>
    searchQuery({ search: { find } }, { ...useQueryRun.getState(), question });
  const list = new QueryObserver(new QueryClient(), query(''));
  list.subscribe(() => undefined);
  for (const question of Object.keys(questions)) {
    list.setOptions(query(question));
    await vi.advanceTimersByTimeAsync(200);
  }
  await vi.advanceTimersByTimeAsync(1000);
  return { started, shown: list.getCurrentResult().data?.text };
}

it('skips the keys that were overtaken while a search ran', async () => {
  expect(await type({ r: 700, re: 700, ren: 700, rent: 700 })).toEqual({
    started: ['r', 'rent'],
    shown: 'rent',
  });
});

it('does not wait out a very slow search', async () => {
  expect((await type({ '"to be"': 30_000, rent: 50 })).shown).toBe('rent');
});
