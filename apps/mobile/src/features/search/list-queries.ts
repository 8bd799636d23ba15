import { dayOf, type Archive, type Day, type Overview, type SearchResult } from '@mailsearch/core';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { queryClient, queryKeys } from '@/shared/query-client';
import { mailboxesQuery } from '@/shared/use-mailboxes';
import { loadFirstPreviews } from './previews';

/**
 * Each question has a key of its own, so a slow earlier one can never replace a newer one. The day
 * is in the key because "tomorrow" changes at midnight. A blank question gives null.
 */
export function searchQuery(
  archive: Archive,
  question: string,
  today: Day = dayOf(new Date()),
): FetchQueryOptions<SearchResult | null> {
  return {
    queryKey: [...queryKeys.search, question, today],
    async queryFn() {
      if (!question) return null;
      const found = await archive.search.find(question, new Date());
      // A schedule's rows are below its lines, mostly out of sight.
      if (found.kind === 'lookup') await loadFirstPreviews(archive, found.results, found.focus);
      return found;
    },
  };
}

export function holdingsQuery(archive: Archive): FetchQueryOptions<Overview> {
  return {
    queryKey: queryKeys.overview,
    async queryFn() {
      const overview = await archive.search.overview();
      await loadFirstPreviews(archive, overview.newest, null);
      return overview;
    },
  };
}

/** Read behind the splash screen, so that the first frame has its rows. It never rejects. */
export async function loadFirstScreen(archive: Archive): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(holdingsQuery(archive)),
    queryClient.prefetchQuery(mailboxesQuery(archive)),
    queryClient.prefetchQuery(searchQuery(archive, '')),
  ]);
}
