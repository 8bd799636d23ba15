import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { readAgain } from './read-again';

test('a first read that began before a change is not kept as the result', async () => {
  const client = new QueryClient();
  let stored = 'before';
  const observer = new QueryObserver(client, {
    queryKey: ['mail', 'question'],
    staleTime: Infinity,
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 0, stored)),
  });
  const stop = observer.subscribe(() => {});

  stored = 'after';
  await readAgain(client, ['mail']);
  expect(observer.getCurrentResult().data).toBe('after');
  stop();
  client.clear();
});
