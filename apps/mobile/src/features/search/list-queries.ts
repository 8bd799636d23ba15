import {
  dayOf,
  waitAtMost,
  type Archive,
  type Day,
  type Overview,
  type SearchRequest,
  type SearchResult,
} from '@mailsearch/core';
import type { FetchQueryOptions } from '@tanstack/react-query';
import { standingQuery } from '@/features/refresh/use-standing';
import { queryClient, queryKeys } from '@/shared/query-client';
import { mailboxesQuery } from '@/shared/use-mailboxes';
import { requestOf, type Asked } from '@/store/choices';
import { useQueryRun } from '@/store/query-run';
import { foldsOf } from './list-items';
import { loadFirstPreviews } from './previews';

/** A result with the request that it answers, since it stays on screen while the next is made. */
export interface ShownSearch extends SearchResult {
  request: SearchRequest;
}

/** A quotation of small words can take seconds, and must not hold up the next question. */
const LONGEST_TURN_MS = 1000;
let underWay: Promise<ShownSearch | null> = Promise.resolve(null);

async function search(archive: Archive, request: SearchRequest): Promise<ShownSearch> {
  const found = await archive.search.find(request, new Date());
  // A schedule's rows are below its lines, mostly out of sight.
  if (found.kind === 'lookup') {
    const rows = foldsOf(found.results, request).map(({ lead }) => lead);
    await loadFirstPreviews(archive, rows, found.focus);
  }
  return { ...found, request };
}

/**
 * Each request has a key of its own, so a slow earlier one can never replace a newer one. The day
 * is in the key because "tomorrow" changes at midnight. With nothing to search for, it gives null.
 */
export function searchQuery(
  archive: Archive,
  asked: Asked = useQueryRun.getState(),
  today: Day = dayOf(new Date()),
): FetchQueryOptions<ShownSearch | null> {
  const request = requestOf(asked, today);
  return {
    queryKey: [...queryKeys.search, request, today],
    async queryFn({ signal }) {
      if (!request) return null;
      // Keys can come faster than results. Of those that wait, only the last is still wanted.
      await waitAtMost(underWay, LONGEST_TURN_MS);
      return signal.aborted ? null : (underWay = search(archive, request));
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
    queryClient.prefetchQuery(standingQuery(archive)),
    queryClient.prefetchQuery(searchQuery(archive)),
  ]);
}
