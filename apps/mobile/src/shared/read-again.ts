import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Invalidates the queries under a key. TanStack Query takes a first read that is under way for the
 * new one, though it may have begun before the change, so such a read is invalidated once more.
 */
export async function readAgain(client: QueryClient, queryKey: QueryKey): Promise<void> {
  const firstReads = client
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await Promise.all([
    client.invalidateQueries({ queryKey }),
    ...firstReads.map(async (query) => {
      await Promise.allSettled([query.promise]);
      await client.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }),
  ]);
}
